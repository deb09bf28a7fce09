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

export function ConsoleHeader({ title, actions }: { title?: string; actions?: ReactNode }): ReactNode {
    const { goBack, title: routeTitle } = useContext(PlacementContext);
    const hasStation = useContext(ConnectionContext) !== null;
    const { hasSidebar } = usePaneLayout();
    const heading = (
        <AppText role="heading" variant="title" numberOfLines={1}>
            {title ?? routeTitle}
        </AppText>
    );

    return (
        <View style={styles.header(goBack !== null)}>
            {goBack && <GlyphButton icon="chevron-back" label={words.common.back} onPress={goBack} />}
            <Column grow>{hasStation && !hasSidebar ? <LinkCaption>{heading}</LinkCaption> : heading}</Column>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: (hasBack: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: size.header + space.sm,
        paddingVertical: space.sm,
        paddingLeft: hasBack ? space.xs : space.xl,
        paddingRight: space.md,
    }),
});
