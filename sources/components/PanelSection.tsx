import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { radius, space } from '@/theme/metrics';
import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';

interface PanelSectionProps {
    title?: string;
    footer?: string;
    /** For fields, charts and prose. Without it the children are rows, with dividers between them. */
    padded?: boolean;
    children: ReactNode;
}

function withDividers(rows: ReactNode): ReactNode {
    return Children.toArray(rows)
        .filter(isValidElement)
        .map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <View style={styles.divider} />}
                {row}
            </Fragment>
        ));
}

export function PanelSection({ title, footer, padded = false, children }: PanelSectionProps): ReactNode {
    return (
        <View style={styles.section}>
            {title !== undefined && <SectionHeading title={title} />}
            <View style={styles.card(padded)}>{padded ? children : withDividers(children)}</View>
            {footer !== undefined && (
                <AppText variant="caption" ink="secondary" style={styles.footer}>
                    {footer}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    section: { gap: space.sm },
    footer: { paddingHorizontal: space.lg },
    card: (padded: boolean) => ({
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: theme.colors.card,
        padding: padded ? space.lg : 0,
        gap: padded ? space.lg : 0,
    }),
    divider: { height: StyleSheet.hairlineWidth, marginLeft: space.lg, backgroundColor: theme.colors.divider },
}));
