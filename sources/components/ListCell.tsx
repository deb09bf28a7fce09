import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { PlainView } from './plainParts';

/** FlashList throws on a layout event that arrives after its row has gone, so only the present row gets any. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
    const present = useRef(onLayout);
    useLayoutEffect(() => {
        present.current = onLayout;
        return () => (present.current = undefined);
    }, [onLayout]);

    // Unistyles would make a style of every row's offset.
    return <PlainView {...props} onLayout={(event) => present.current?.(event)} />;
}
