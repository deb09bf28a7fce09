import { memo, useContext } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Glyph, type GlyphName } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import { SECTION_ROOTS, SECTIONS, type Section } from '@/hooks/routeParams';
import { useGo } from '@/hooks/useGo';
import { RouteBadge } from '@/screens/frame/RouteBadge';
import { RoutesContext } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

const TABS: Record<Section, { icon: GlyphName; tone: Tone }> = {
    overview: { icon: 'speedometer-outline', tone: 'brand' },
    radios: { icon: 'radio-outline', tone: 'info' },
    activity: { icon: 'pulse-outline', tone: 'good' },
    messages: { icon: 'chatbubbles-outline', tone: 'teal' },
    station: { icon: 'hardware-chip-outline', tone: 'warning' },
};

const Tab = memo(function Tab({ section, isCurrent }: { section: Section; isCurrent: boolean }) {
    const go = useGo();
    const { icon, tone } = TABS[section];
    const useBadge = useContext(RoutesContext).find((route) => route.section === section && route.menu?.useBadge)?.menu
        ?.useBadge;

    return (
        <Tappable
            role="tab"
            aria-selected={isCurrent}
            onPress={() => go.to(SECTION_ROOTS[section])}
            style={styles.tab(isCurrent)}
        >
            <View style={styles.disc(isCurrent ? null : tone)}>
                <Glyph name={icon} size={18} ink={isCurrent ? 'onStrong' : tone} />
            </View>
            <AppText
                variant="tiny"
                ink={isCurrent ? 'onStrong' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {words.shell.sections[section]}
            </AppText>
            {useBadge && (
                <View style={styles.badge}>
                    <RouteBadge useBadge={useBadge} />
                </View>
            )}
        </Tappable>
    );
});

export const TabDock = memo(function TabDock({ current }: { current: Section }) {
    return (
        <View role="navigation" aria-label={words.shell.navigation} style={styles.margin}>
            <View role="tablist" style={styles.dock}>
                {SECTIONS.map((section) => (
                    <Tab key={section} section={section} isCurrent={section === current} />
                ))}
            </View>
        </View>
    );
});

const styles = StyleSheet.create((theme, runtime) => ({
    margin: {
        paddingHorizontal: space.md,
        paddingTop: space.xs,
        paddingBottom: Math.max(space.md, runtime.insets.bottom),
    },
    dock: {
        flexDirection: 'row',
        padding: space.xs,
        borderRadius: radius.dialog,
        backgroundColor: theme.colors.card,
        boxShadow: `0 3px 12px ${theme.colors.shadow}`,
    },
    tab: (isCurrent: boolean) => ({
        flex: 1,
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: 14,
        backgroundColor: isCurrent ? theme.colors.activeTab : 'transparent',
    }),
    disc: (tone: Tone | null) => ({
        width: 28,
        height: 28,
        borderRadius: 14,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tone ? theme.tones[tone].fill : 'transparent',
    }),
    badge: { position: 'absolute', top: 2, left: '56%' },
}));
