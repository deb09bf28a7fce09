import { chunk as split } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Batcher } from '@/station/live/batcher';
import type { Readable } from '@/storage/readable';
import { createSerialQueue } from '@/storage/serialQueue';
import type { ChunkFiles } from './chunkFiles';

/** The part of an archive that is in memory. */
export interface Loaded<Entry> {
    /** Latest arrivals first, throughout. A chunk keeps its identity until it changes. */
    chunks: readonly (readonly Entry[])[];
    /** Of every chunk on the device, in the same order. */
    numbers: readonly number[];
    isWhole: boolean;
}

/** A long list on the device, of which only the latest part is in memory unless someone holds more. */
export interface Archive<Entry> extends Readable<Loaded<Entry>>, Pick<ChunkFiles<Entry>, 'saved' | 'clear'> {
    /** Settles once the latest part is in memory. Change nothing before then. */
    opened: Promise<void>;
    /** Ahead of the store, which follows on the next beat. */
    current(): Loaded<Entry>;
    loadUntil(isEnough: (loaded: Loaded<Entry>) => boolean): Promise<void>;
    /** Keeps what is loaded in memory until the returned function is called. */
    hold(): () => void;
    append(oldestFirst: readonly Entry[]): void;
    /** Adds entries from before everything else. */
    prepend(oldestFirst: readonly Entry[]): void;
    /** Passes each entry in memory through `change`, and saves the chunks in which one came back different. */
    revise(change: (entry: Entry) => Entry): void;
    /** Revises one chunk and gives its entries, without taking it into memory. */
    visit(number: number, change: (entry: Entry) => Entry): Promise<readonly Entry[]>;
}

export const CHUNK_SIZE = 200;
/** Enough to cover the 500 entries of FlowStation's log. */
export const RECENT_CHUNKS = 4;

export function openArchive<Entry>(files: ChunkFiles<Entry>, capacity: number, batch: Batcher): Archive<Entry> {
    const { setState, ...readable } = createStore<Loaded<Entry>>(() => ({ chunks: [], numbers: [], isWhole: false }));
    const inTurn = createSerialQueue();
    const maxChunks = Math.ceil(capacity / CHUNK_SIZE) + 1;
    /** Every chunk, highest first. Those that were prepended are negative. */
    let numbers: number[] = [];
    /** The contents of the first few. */
    let chunks: (readonly Entry[])[] = [];
    let holds = 0;

    const current = (): Loaded<Entry> => ({ chunks, numbers, isWhole: chunks.length === numbers.length });
    const publish = (): void => setState(current());

    function settle(next: typeof chunks): void {
        chunks = next.slice(0, holds > 0 ? numbers.length : RECENT_CHUNKS);
        batch(publish);
    }

    async function loadNext(): Promise<void> {
        const number = numbers[chunks.length];
        if (number === undefined) return;
        const entries = await files.read(number);
        if (!entries) numbers = numbers.filter((other) => other !== number);
        else if (numbers[chunks.length] === number) chunks = [...chunks, entries];
        batch(publish);
    }

    async function loadUntil(isEnough: (loaded: Loaded<Entry>) => boolean): Promise<void> {
        while (!current().isWhole && !isEnough(current())) await inTurn(loadNext);
        publish();
    }

    /** Numbers follow the clock, so that a new chunk cannot take the place of one that could not be read. */
    let highest = 0;
    function addChunk(entries: readonly Entry[]): void {
        highest = Math.max(highest + 1, Date.now());
        numbers = [highest, ...numbers];
        files.write(highest, entries);
        // Prepended chunks can be small, so they do not count towards the capacity.
        if ((numbers[maxChunks - 1] ?? 0) > 0) numbers.splice(maxChunks).forEach(files.remove);
        settle([entries, ...chunks]);
    }

    function replaceChunk(index: number, entries: readonly Entry[]): void {
        const number = numbers[index];
        if (number !== undefined) files.write(number, entries);
        settle(chunks.map((chunk, place) => (place === index ? entries : chunk)));
    }

    function reviseChunk(index: number, entries: readonly Entry[], change: (entry: Entry) => Entry): Entry[] {
        const revised = entries.map(change);
        if (revised.some((entry, place) => entry !== entries[place])) replaceChunk(index, revised);
        return revised;
    }

    const opened = files.numbers().then((found) => {
        numbers = found;
        highest = found[0] ?? 0;
        return loadUntil((loaded) => loaded.chunks.length >= RECENT_CHUNKS);
    });

    return {
        ...readable,
        opened,
        current,
        saved: files.saved,
        loadUntil: (isEnough) => opened.then(() => loadUntil(isEnough)),
        hold() {
            holds += 1;
            return () => {
                holds -= 1;
                if (chunks.length > RECENT_CHUNKS) settle(chunks);
            };
        },
        append(oldestFirst) {
            const [latest] = chunks;
            const fitting = oldestFirst.slice(0, latest ? Math.max(0, CHUNK_SIZE - latest.length) : 0);
            const rest = oldestFirst.slice(fitting.length);
            if (latest && fitting.length > 0) replaceChunk(0, [...fitting.reverse(), ...latest]);
            for (const entries of split(rest, CHUNK_SIZE)) addChunk(entries.reverse());
        },
        prepend(oldestFirst) {
            for (const entries of split([...oldestFirst].reverse(), CHUNK_SIZE)) {
                const number = Math.min((numbers.at(-1) ?? 0) - 1, -Date.now());
                const { isWhole } = current();
                numbers = [...numbers, number];
                files.write(number, entries);
                settle(isWhole ? [...chunks, entries] : chunks);
            }
        },
        revise: (change) => chunks.forEach((entries, index) => reviseChunk(index, entries, change)),
        visit: (number, change) =>
            inTurn(async () => {
                const stored = await files.read(number);
                const index = numbers.indexOf(number);
                return reviseChunk(index, chunks[index] ?? stored ?? [], change);
            }),
        async clear() {
            await opened;
            numbers = [];
            chunks = [];
            publish();
            await files.clear();
        },
    };
}
