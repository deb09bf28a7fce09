import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { size } from '@/theme/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a look for pressed and disabled. */
export function Tappable({ onPress, style, ...props }: TappableProps): ReactNode {
    return (
        <Pressable
            role="button"
            {...props}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.target(pressed || Boolean(props.disabled)), style]}
        />
    );
}

const styles = StyleSheet.create({
    target: (faded: boolean) => ({ minHeight: size.target, minWidth: size.target, opacity: faded ? 0.45 : 1 }),
});
