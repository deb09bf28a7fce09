import { isEqual, noop } from 'es-toolkit';
import { createSerialQueue } from '@/storage/serialQueue';

/** Settles, and never rejects, once the system has been told. */
export type Mirror<State> = (state: State) => Promise<void>;

/** Hands states to the system in order, and only when they change. A state that failed is handed over again. */
export function createMirror<State>(apply: (state: State) => Promise<void>): Mirror<State> {
    const inTurn = createSerialQueue();
    let applied: { state: State } | null = null;
    return (state) =>
        inTurn(async () => {
            if (isEqual(applied, { state })) return;
            applied = null;
            await apply(state);
            applied = { state };
        }).catch(noop);
}
