import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { GlyphButton } from '@/components/GlyphButton';
import { usePaneLayout } from '@/components/usePaneLayout';
import { ConnectionContext } from '@/hooks/useConnection';
import { words } from '@/text';
import { size, space } from '@/theme/metrics';
import { LinkCaption } from './LinkCaption';
import { PlacementContext } from './placement';

interface ConsoleHeaderProps {
    title?: string;
    actions?: ReactNode;
    wide?: boolean;
}

export function ConsoleHeader({ title, actions, wide = false }: ConsoleHeaderProps): ReactNode {
    const { goBack, title: routeTitle } = useContext(PlacementContext);
    const hasStation = useContext(ConnectionContext) !== null;
    const { hasSidebar } = usePaneLayout();
    const heading = (
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title ?? routeTitle}
        </AppText>
    );

    return (
        <View style={styles.header(goBack !== null, wide)}>
            {goBack && <GlyphButton icon="chevron-back" label={words.common.back} onPress={goBack} />}
            <Column grow style={styles.words}>
                {hasStation && !hasSidebar ? <LinkCaption>{heading}</LinkCaption> : heading}
            </Column>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: (hasBack: boolean, wide: boolean) => ({
        width: '100%',
        maxWidth: wide ? size.widePage : size.page,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: size.header + space.sm,
        paddingVertical: space.sm,
        paddingLeft: hasBack ? space.xs : space.xl,
        paddingRight: space.md,
    }),
    words: { marginRight: space.sm },
});
