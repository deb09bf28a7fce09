import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { G, Path, type PathProps, type StrokeProps } from 'react-native-svg';
import { useConnection } from '@/hooks/useConnection';
import type { Picture } from '@/station/monitor/picture';

interface TraceProps extends StrokeProps {
    testID: string;
    pathOf(picture: Picture): string;
}

/** On the web, react-native-svg reads these from `style`, and writes a missing `onPress` out as an attribute. */
const asNativeProps = (d: string): PathProps & { style?: object } =>
    Platform.OS === 'web' ? { style: { d, onPress: null } } : { d };

/** A stroke that follows the RF picture. Its path is set directly, because a render costs more than the drawing. */
export function Trace({ pathOf, testID, ...stroke }: TraceProps): ReactNode {
    const { picture } = useConnection().monitor.scope;
    const path = useRef<Path>(null);

    useLayoutEffect(() => {
        const draw = (): void => path.current?.setNativeProps(asNativeProps(pathOf(picture.getState())));
        draw();
        return picture.subscribe(draw);
    }, [pathOf, picture]);

    return (
        <G fill="none" {...stroke}>
            <Path ref={path} testID={testID} d="" vectorEffect="non-scaling-stroke" />
        </G>
    );
}
