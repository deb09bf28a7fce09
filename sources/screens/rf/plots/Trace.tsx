import { useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Platform } from 'react-native';
import { G, Path, type StrokeProps } from 'react-native-svg';
import { useConnection } from '@/hooks/useConnection';
import type { Picture } from '@/station/monitor/picture';
import { THIN_LINE } from './Layer';

interface TraceProps extends StrokeProps {
    testID: string;
    pathOf(picture: Picture): string;
}

/** react-native-svg's Path on the web, whose `setNativeProps` would rewrite every attribute. */
interface WebPath {
    elementRef: RefObject<SVGElement | null>;
}

function setPath(path: Path, d: string): void {
    if (Platform.OS === 'web') (path as Path & WebPath).elementRef.current?.setAttribute('d', d);
    else path.setNativeProps({ d });
}

/** A stroke that follows the RF picture. Its path is set directly, because a render costs more than the drawing. */
export function Trace({ pathOf, testID, ...stroke }: TraceProps): ReactNode {
    const { picture } = useConnection().monitor.scope;
    const path = useRef<Path>(null);

    useLayoutEffect(() => {
        function draw(): void {
            if (path.current) setPath(path.current, pathOf(picture.getState()));
        }
        draw();
        return picture.subscribe(draw);
    }, [pathOf, picture]);

    return (
        <G {...THIN_LINE} {...stroke}>
            <Path ref={path} testID={testID} d="" />
        </G>
    );
}
