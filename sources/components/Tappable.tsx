import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { size } from '@/theme/metrics';
import { PressSurface, type PressSurfaceProps } from './PressSurface';

export interface TappableProps extends Omit<PressSurfaceProps, 'style' | 'onPress'> {
    onPress(): void;
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and a look for pressed and disabled. */
export function Tappable({ onPress, style, ...props }: TappableProps): ReactNode {
    return (
        <PressSurface
            role="button"
            {...props}
            onPress={() => onPress()}
            style={(pressed) => [styles.target(pressed || Boolean(props.disabled)), style]}
        />
    );
}

const styles = StyleSheet.create({
    target: (faded: boolean) => ({ minHeight: size.target, minWidth: size.target, opacity: faded ? 0.45 : 1 }),
});
