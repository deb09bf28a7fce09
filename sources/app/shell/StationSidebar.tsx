import { NavigationContainerRefContext } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { memo, useCallback, useContext, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Column, Row } from '@/components/Flex';
import { GlyphDisc } from '@/components/GlyphDisc';
import { Tappable } from '@/components/Tappable';
import { SECTIONS } from '@/hooks/routeParams';
import { useGo } from '@/hooks/useGo';
import { LinkCaption } from '@/screens/frame/LinkCaption';
import { RouteBadge } from '@/screens/frame/RouteBadge';
import { RoutesContext, type Route } from '@/screens/frame/routeTable';
import { words } from '@/text';
import { radius, space } from '@/theme/metrics';

/** A detail's path starts with its list's, so the first part names the entry to light. */
function useCurrentArea(routes: readonly Route[]): string | undefined {
    const navigation = useContext(NavigationContainerRefContext);
    const subscribe = useCallback(
        (changed: () => void) => navigation?.addListener('state', changed) ?? noop,
        [navigation],
    );
    const name = useSyncExternalStore(subscribe, () =>
        navigation?.isReady() ? navigation.getCurrentRoute()?.name : undefined,
    );
    return routes.find((route) => route.name === name)?.path.split('/')[0];
}

function Entry({ route: { name, title, menu }, isCurrent }: { route: Route; isCurrent: boolean }): ReactNode {
    const go = useGo();
    if (!menu) return null;
    return (
        <Tappable aria-current={isCurrent && 'page'} onPress={() => go.startAt(name)} style={styles.entry(isCurrent)}>
            <GlyphDisc name={menu.icon} tone={menu.tone} diameter={28} />
            <Column grow>
                <AppText variant={isCurrent ? 'bodyStrong' : 'body'}>{title}</AppText>
            </Column>
            {menu.useBadge && <RouteBadge useBadge={menu.useBadge} />}
        </Tappable>
    );
}

export const StationSidebar = memo(function StationSidebar() {
    const routes = useContext(RoutesContext);
    const area = useCurrentArea(routes);

    return (
        <Column role="navigation" aria-label={words.shell.navigation} grow>
            <Row gap="md" style={styles.brand}>
                <BrandMark size={40} />
                <Column grow>
                    <LinkCaption>
                        <AppText variant="title">{words.common.appName}</AppText>
                    </LinkCaption>
                </Column>
            </Row>
            <ScrollView>
                <View style={styles.groups}>
                    {SECTIONS.map((section) => (
                        <View
                            key={section}
                            role="group"
                            aria-label={words.shell.sections[section]}
                            style={styles.group}
                        >
                            {routes
                                .filter((route) => route.section === section)
                                .map((route) => (
                                    <Entry key={route.name} route={route} isCurrent={route.path === area} />
                                ))}
                        </View>
                    ))}
                </View>
            </ScrollView>
        </Column>
    );
});

const styles = StyleSheet.create((theme, runtime) => ({
    brand: { paddingHorizontal: space.lg, paddingVertical: 10 },
    groups: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: space.xs,
        paddingBottom: space.lg + runtime.insets.bottom,
    },
    group: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: theme.colors.card },
    entry: (isCurrent: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        backgroundColor: isCurrent ? theme.colors.raised : 'transparent',
    }),
}));
