import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { typography, type TextVariant } from '@/theme/typography';
import { inkColor, useInk, type Ink } from './dimming';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    ink?: Ink;
    align?: 'center' | 'right';
}

export const AppText = memo(function AppText({ variant = 'body', ink = 'text', align, style, ...props }: AppTextProps) {
    return <Text {...props} style={[styles.text(variant, useInk(ink), align), style]} />;
});

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, ink: Ink, textAlign: AppTextProps['align']) => ({
        ...typography[variant],
        color: inkColor(theme, ink),
        textAlign,
        flexShrink: 1,
        minWidth: 0,
    }),
}));
