import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path, type PathProps, type SvgProps } from 'react-native-svg';
import { SIDE } from './scales';

const VIEW_BOX = `0 0 ${SIDE} ${SIDE}`;

/** With its corner pinned, a browser lays out the SVG alone when it changes, and not the whole page. */
const OVERLAY = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } as const;

/** Fills its plot, and is drawn on in points. */
export function Canvas(props: SvgProps): ReactNode {
    return <Svg width="100%" height="100%" style={OVERLAY} {...props} />;
}

/** A square stretched over its plot. A phone repaints a whole SVG for any change, so what moves gets its own. */
export function Layer({ children }: PropsWithChildren): ReactNode {
    return (
        <Canvas viewBox={VIEW_BOX} preserveAspectRatio="none">
            {children}
        </Canvas>
    );
}

/** A path whose width is in points, however the layer is stretched. */
export function Stroke(props: PathProps): ReactNode {
    return <Path fill="none" vectorEffect="non-scaling-stroke" strokeWidth={1} {...props} />;
}
