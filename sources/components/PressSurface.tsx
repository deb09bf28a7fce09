import { useState, type ComponentType, type ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { createUnistylesElement } from 'react-native-unistyles';
import { PlainPressable } from './plainParts';

export interface PressSurfaceProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
    style: StyleProp<ViewStyle> | ((pressed: boolean) => StyleProp<ViewStyle>);
}

const StyledPressable: ComponentType<PressableProps> = createUnistylesElement(PlainPressable);

export function PressSurface({ style, ...props }: PressSurfaceProps): ReactNode {
    const [pressed, setPressed] = useState(false);
    return (
        <StyledPressable
            {...props}
            style={typeof style === 'function' ? style(pressed) : style}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
        />
    );
}
