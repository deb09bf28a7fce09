import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { AppText } from './AppText';
import { CapsuleButton, type CapsuleButtonProps } from './CapsuleButton';
import type { GlyphName } from './Glyph';
import { GlyphDisc } from './GlyphDisc';
import { PlainScrollView } from './plainParts';
import { Spinner } from './Spinner';

interface BlankSlateProps {
    /** Without one, the slate shows that it is loading. */
    icon?: GlyphName;
    tone?: Tone;
    title: string;
    body?: string;
    action?: CapsuleButtonProps;
}

const FILL_HEIGHT = { flexGrow: 1 };

/** The empty, loading and error state of a screen. It scrolls where large text outgrows the room. */
export function BlankSlate({ icon, tone, title, body, action }: BlankSlateProps): ReactNode {
    return (
        <PlainScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={FILL_HEIGHT}
        >
            <View style={styles.slate}>
                {icon ? <GlyphDisc name={icon} tone={tone} diameter={64} /> : <Spinner />}
                <AppText variant={icon ? 'title' : 'detail'} ink={icon ? 'text' : 'secondary'} align="center">
                    {title}
                </AppText>
                {body !== undefined && (
                    <AppText variant="detail" ink="secondary" align="center">
                        {body}
                    </AppText>
                )}
                {action && <CapsuleButton {...action} />}
            </View>
        </PlainScrollView>
    );
}

const styles = StyleSheet.create({
    slate: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 360,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.md,
        padding: space.xxl,
    },
});
