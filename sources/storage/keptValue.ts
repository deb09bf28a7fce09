import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Readable } from './readable';
import type { RecordFormat } from './recordFormat';
import type { Records } from './records';
import { createSerialQueue } from './serialQueue';

/** One record held in memory as a store. It changes only once the change is saved. */
export interface KeptValue<Value> extends Readable<Value> {
    /** Settles, and never rejects, once the first read has been tried. */
    ready: Promise<void>;
    update(change: (current: Value) => Value): Promise<void>;
}

export function keepValue<Value>(
    records: Records,
    name: string,
    format: RecordFormat<Value>,
    initial: Value,
): KeptValue<Value> {
    const { setState, ...readable } = createStore<Value>(() => initial);
    const inTurn = createSerialQueue();
    let loaded = false;

    async function load(): Promise<void> {
        setState((await records.read(name, format)) ?? initial, true);
        loaded = true;
    }

    return {
        ...readable,
        ready: inTurn(load).catch(noop),
        update: (change) =>
            inTurn(async () => {
                // After a failed read, saving would replace the stored value with one built on the default.
                if (!loaded) await load();
                const next = change(readable.getState());
                if (next === readable.getState()) return;
                await records.write(name, format, next);
                setState(next, true);
            }),
    };
}
