import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphDisc } from './GlyphDisc';
import { RowFrame, type RowFrameProps } from './RowFrame';
import { Spinner } from './Spinner';

export interface PanelRowProps extends Omit<RowFrameProps, 'children'> {
    title: string;
    subtitle?: string;
    icon?: GlyphName;
    tone?: Tone;
    /** Grey text at the end of the row, or any element that is not a control. */
    value?: ReactNode;
    /** Sets a text value in the mono face. */
    mono?: boolean;
    /** Controls of their own, beside the row's target and not inside it. */
    controls?: ReactNode;
    /** What a press does: `opens` shows a chevron. */
    effect?: 'opens' | 'acts' | 'destroys';
    busy?: boolean;
}

export function PanelRow(props: PanelRowProps): ReactNode {
    const { title, subtitle, icon, tone, value, mono, controls, effect = 'opens', busy, ...frame } = props;
    const destroys = effect === 'destroys';
    const row = (
        <RowFrame {...frame} disabled={frame.disabled || busy}>
            {icon && <GlyphDisc name={icon} tone={destroys ? 'danger' : tone} />}
            <View style={styles.words}>
                <AppText ink={destroys ? 'danger' : 'text'}>{title}</AppText>
                {Boolean(subtitle) && (
                    <AppText variant="detail" ink="secondary">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {typeof value === 'string' ? (
                <AppText variant={mono ? 'mono' : 'body'} ink="secondary" align="right" selectable={!frame.onPress}>
                    {value}
                </AppText>
            ) : (
                value
            )}
            {busy && <Spinner />}
            {frame.onPress && effect === 'opens' && <Glyph name="chevron-forward" size={18} ink="faint" />}
        </RowFrame>
    );

    if (!controls) return row;
    return (
        <View style={styles.withControls}>
            <Column grow>{row}</Column>
            {controls}
        </View>
    );
}

const styles = StyleSheet.create({
    words: { flexGrow: 1, flexShrink: 1, minWidth: 72 },
    withControls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
