import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { useHeldWhile } from './useHeldWhile';

type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** Keeps a value as it was while a finger is down, so that a live list does not move a row from under it. */
export function useHeldWhileTouched<Value>(value: Value): [Value, TouchHandlers] {
    const [isTouched, setIsTouched] = useState(false);
    const release = (): void => setIsTouched(false);
    const handlers = { onTouchStart: () => setIsTouched(true), onTouchEnd: release, onTouchCancel: release };
    return [useHeldWhile(isTouched, value), handlers];
}
