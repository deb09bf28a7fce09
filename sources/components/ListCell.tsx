import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { View, ViewProps } from 'react-native';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Unistyles would make a style of every row offset.
const PlainView: typeof View = require('react-native').View;

/** FlashList throws on a layout event that arrives after its row has gone, so only the present row gets any. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
    const present = useRef(onLayout);
    useLayoutEffect(() => {
        present.current = onLayout;
        return () => (present.current = undefined);
    }, [onLayout]);

    return <PlainView {...props} onLayout={(event) => present.current?.(event)} />;
}
