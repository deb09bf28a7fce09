import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path, type PathProps, type SvgProps } from 'react-native-svg';
import { UNITS_PER_POINT, type Box } from './scales';

/** With its corner pinned, a browser lays out the SVG alone when it changes, and not the whole page. */
const OVERLAY = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } as const;

/** Fills its plot, and is drawn on in points. */
export function Canvas(props: SvgProps): ReactNode {
    return <Svg width="100%" height="100%" style={OVERLAY} {...props} />;
}

/** Drawn on in units. A phone repaints a whole SVG for any change in it, so what moves gets a layer of its own. */
export function Layer({ box, children }: PropsWithChildren<{ box: Box }>): ReactNode {
    return <Canvas viewBox={`0 0 ${box.width * UNITS_PER_POINT} ${box.height * UNITS_PER_POINT}`}>{children}</Canvas>;
}

export const THIN_LINE = { fill: 'none', strokeWidth: UNITS_PER_POINT };

export function Stroke(props: PathProps): ReactNode {
    return <Path {...THIN_LINE} {...props} />;
}
