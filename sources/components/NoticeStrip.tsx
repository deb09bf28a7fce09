import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { CapsuleButton, type CapsuleButtonProps } from './CapsuleButton';
import { Dimmed } from './dimming';
import { Column } from './Flex';
import { Glyph, type GlyphName } from './Glyph';

interface NoticeStripProps {
    tone: Tone;
    icon?: GlyphName;
    title: string;
    body?: string;
    action?: CapsuleButtonProps;
}

const ICONS: Partial<Record<Tone, GlyphName>> = {
    good: 'checkmark-circle-outline',
    warning: 'warning-outline',
    danger: 'alert-circle-outline',
};

export function NoticeStrip({ tone, icon = ICONS[tone], title, body, action }: NoticeStripProps): ReactNode {
    return (
        <Dimmed value={false}>
            <View role="status" aria-live="polite" style={styles.strip(tone)}>
                <View style={styles.message(Boolean(body))}>
                    <Glyph name={icon ?? 'information-circle-outline'} size={18} ink={tone} />
                    <Column grow>
                        <AppText variant="detailStrong">{title}</AppText>
                        {Boolean(body) && (
                            <AppText variant="detail" ink="secondary">
                                {body}
                            </AppText>
                        )}
                    </Column>
                </View>
                {action && <CapsuleButton small look="card" {...action} />}
            </View>
        </Dimmed>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: (tone: Tone) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: radius.banner,
        borderWidth: 1,
        borderColor: tone === 'neutral' ? theme.colors.faint : theme.tones[tone].solid,
        backgroundColor: theme.tones[tone].fill,
    }),
    // A bare title wraps before it sends the button to a line of its own.
    message: (hasBody: boolean) => ({
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: hasBody ? 200 : 140,
        flexDirection: 'row',
        gap: space.sm,
        paddingVertical: space.sm,
    }),
}));
