import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { SIDE } from './scales';

const VIEW_BOX = `0 0 ${SIDE} ${SIDE}`;
const OVERLAY = { position: 'absolute', pointerEvents: 'none' } as const;

/** Fills its plot. A phone repaints a whole SVG for any change in it, so what moves gets a layer of its own. */
export function Layer({ children }: PropsWithChildren): ReactNode {
    return (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none" style={OVERLAY}>
            {children}
        </Svg>
    );
}

/** A path whose width is in points, however the layer is stretched. */
export function Stroke(props: PathProps): ReactNode {
    return <Path fill="none" vectorEffect="non-scaling-stroke" strokeWidth={1} {...props} />;
}
