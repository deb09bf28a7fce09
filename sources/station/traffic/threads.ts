import { noop, pick, takeWhile, uniq } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { joinStops } from '@/station/model/events';
import type { Issi } from '@/station/model/identity';
import type { Records } from '@/storage/records';
import { CHUNK_SIZE, type Archive, type Loaded } from './archive';
import { correspondentOf, inConversationWith } from './filters';
import { asRead, type KeptMessage } from './formats';
import type { Searchable } from './search';

type Chunk = readonly KeptMessage[];

/** By a chunk's number, the radios in it, each between spaces. A chunk that is not listed has to be read. */
const INDEX = { version: 1, schema: z.record(z.string(), z.string()) };
const INDEX_NAME = 'radios';
const NOTHING: Chunk = [];

/** Gives the texts as one radio's conversation needs them, so that a quiet radio's does not read the whole history. */
export function keepThreads(texts: Archive<KeptMessage>, records: Records): (issi: Issi) => Searchable<KeptMessage> {
    const readIndex = async (): Promise<Record<string, string>> =>
        (await records.read(INDEX_NAME, INDEX).catch(() => null)) ?? {};

    /** Lists only chunks that are full and saved, because no radio can join those. */
    async function addToIndex(chunks: readonly (readonly [number, Chunk])[]): Promise<void> {
        const added = chunks
            .filter(([, entries]) => entries.length >= CHUNK_SIZE)
            .map(([number, entries]) => [number, ` ${uniq(entries.map(correspondentOf)).join(' ')} `] as const);
        if (added.length === 0) return;
        await texts.saved();
        const index = { ...(await readIndex()), ...Object.fromEntries(added) };
        await records.write(INDEX_NAME, INDEX, pick(index, texts.current().numbers.map(String)));
    }

    texts.subscribe(({ chunks, numbers }, before) => {
        const hasNewChunk = before.numbers.length > 0 && numbers[0] !== before.numbers[0];
        if (hasNewChunk) addToIndex(numbers.map((number, place) => [number, chunks[place] ?? NOTHING])).catch(noop);
    });

    return (issi) => {
        const visited = new Map<number, Chunk>();
        const visits = createStore(() => 0);

        function withVisited({ chunks, numbers }: Loaded<KeptMessage>): Loaded<KeptMessage> {
            const older = takeWhile(numbers.slice(chunks.length), (number) => visited.has(number));
            const all = [...chunks, ...older.map((number) => visited.get(number) ?? NOTHING)];
            return { chunks: all, numbers, isWhole: all.length === numbers.length };
        }

        async function loadUntil(isEnough: (loaded: Loaded<KeptMessage>) => boolean): Promise<void> {
            function nextNumber(): number | undefined {
                const loaded = withVisited(texts.current());
                return isEnough(loaded) ? undefined : loaded.numbers[loaded.chunks.length];
            }

            await texts.opened;
            if (nextNumber() === undefined) return;
            const index = await readIndex();
            for (const [number, radios] of Object.entries(index)) {
                if (!radios.includes(` ${issi} `)) visited.set(Number(number), NOTHING);
            }

            const unlisted: [number, Chunk][] = [];
            for (let number = nextNumber(); number !== undefined; number = nextNumber()) {
                const entries = await texts.visit(number, asRead(issi));
                const own = entries.filter(inConversationWith(issi));
                visited.set(number, own);
                if (number in index) continue;
                unlisted.push([number, entries]);
                // Without the index this can take a while, so finds show as they come.
                if (own.length > 0) visits.setState(visited.size);
            }
            visits.setState(visited.size);
            await addToIndex(unlisted).catch(noop);
        }

        return {
            loadUntil,
            hold: texts.hold,
            getState: () => withVisited(texts.getState()),
            subscribe: (listener) => joinStops([texts.subscribe(listener), visits.subscribe(listener)]),
        };
    };
}
