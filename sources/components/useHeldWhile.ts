import { useState } from 'react';

/** The value as it was when `isHeld` turned true, until it turns false again. */
export function useHeldWhile<Value>(isHeld: boolean, value: Value): Value {
    const [held, setHeld] = useState<{ value: Value } | null>(null);
    if (isHeld !== (held !== null)) setHeld(isHeld ? { value } : null);
    return isHeld && held ? held.value : value;
}
