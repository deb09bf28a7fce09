import { useState } from 'react';
import type { ViewProps } from 'react-native';

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Keeps a value as it was while a finger is down, so that a live list does not move a row from under it. */
export function useHeldWhileTouched<Value>(value: Value): [Value, TouchHandlers] {
    const [held, setHeld] = useState<Value | null>(null);
    const release = (): void => setHeld(null);
    return [held ?? value, { onTouchStart: () => setHeld(value), onTouchEnd: release, onTouchCancel: release }];
}
