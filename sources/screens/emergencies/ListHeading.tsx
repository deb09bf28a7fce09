import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { space } from '@/theme/metrics';

export function ListHeading({ title }: { title: string }): ReactNode {
    return (
        <AppText role="heading" aria-level={2} variant="section" ink="secondary" style={styles.heading}>
            {title}
        </AppText>
    );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.lg } });
