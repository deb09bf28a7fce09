import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ScrollWatch extends Pick<ScrollViewProps, 'onScroll'> {
    ref: Ref<FlashListRef<never>>;
}

interface ScrolledAway {
    isAway: boolean;
    returnToTop(): void;
    /** Props for the list. */
    watch: ScrollWatch;
}

const TOP_MARGIN = 12;

/** Whether the reader has left the top of a list, where new entries arrive. A new filter returns there. */
export function useScrolledAway(filter: unknown): ScrolledAway {
    const ref = useRef<FlashListRef<never>>(null);
    const [isAway, setAway] = useState(false);
    const watch = useMemo<ScrollWatch>(
        () => ({ ref, onScroll: ({ nativeEvent }) => setAway(nativeEvent.contentOffset.y > TOP_MARGIN) }),
        [],
    );
    const returnToTop = useCallback(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: false });
        setAway(false);
    }, []);

    useEffect(returnToTop, [returnToTop, filter]);
    return { isAway, returnToTop, watch };
}
