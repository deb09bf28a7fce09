import { isEqual, noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Readable } from '@/storage/readable';
import type { RecordFormat } from '@/storage/recordFormat';
import type { Records } from '@/storage/records';
import { createSaveRetry } from '@/storage/saveRetry';
import { createSerialQueue } from '@/storage/serialQueue';
import { incidentSchema } from './incident';
import type { Ledger } from './ledger';

type Change = (ledger: Ledger) => Ledger;

/** The ledger as a store that changes at once and is saved afterwards, because an emergency never waits for a disk. */
export interface KeptLedger extends Readable<Ledger> {
    /** Settles, and never rejects, once the first read has been tried. */
    ready: Promise<void>;
    change(change: Change): void;
    /** Saves whatever is unsaved. Never rejects: the failure is reported, and it is tried again later. */
    save(): Promise<void>;
}

const NAME = 'ledger';
const EMPTY: Ledger = { incidents: [], marks: [] };
const FORMAT: RecordFormat<Ledger> = {
    version: 1,
    schema: z.object({ incidents: z.array(incidentSchema), marks: z.array(z.string()) }),
};

export function keepLedger(records: Records, lifetime: AbortSignal): KeptLedger {
    const { setState, ...readable } = createStore(() => EMPTY);
    const inTurn = createSerialQueue();
    const beforeLoad: Change[] = [];
    let stored: Ledger | null = null;

    async function load(): Promise<void> {
        stored = (await records.read(NAME, FORMAT)) ?? EMPTY;
        setState(beforeLoad.splice(0).reduce((ledger, change) => change(ledger), stored));
    }

    async function write(): Promise<void> {
        // After a failed read, writing would replace the stored history with this launch's alone.
        if (!stored) await load();
        const ledger = readable.getState();
        if (isEqual(ledger, stored)) return;
        await records.write(NAME, FORMAT, ledger);
        stored = ledger;
    }

    const save = (): Promise<void> => inTurn(write).catch(retry);
    const retry = createSaveRetry(save, lifetime);

    return {
        ...readable,
        ready: inTurn(load).catch(noop),
        save,
        change(change) {
            if (!stored) beforeLoad.push(change);
            const next = change(readable.getState());
            if (next === readable.getState()) return;
            setState(next, true);
            void save();
        },
    };
}
