import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { space } from '@/theme/metrics';
import { AppText } from './AppText';

/** Stands over a card or a list, in line with the text of its rows. */
export function SectionHeading({ title }: { title: string }): ReactNode {
    return (
        <AppText role="heading" aria-level={2} variant="section" ink="secondary" style={styles.heading}>
            {title}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: space.lg },
});
