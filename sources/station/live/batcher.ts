/** Leaves a slow phone time to draw a batch before its oldest event is 300 ms old. */
const BATCH_MS = 200;

/** Asks for a store to be published on the next beat. One beat serves every store, so they cost one render. */
export type Batcher = (publish: () => void) => void;

export function createBatcher(lifetime: AbortSignal): Batcher {
    const due = new Set<() => void>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function beat(): void {
        const publishers = [...due];
        due.clear();
        for (const publish of publishers) publish();
    }

    lifetime.addEventListener('abort', () => clearTimeout(timer));

    return (publish) => {
        if (due.size === 0 && !lifetime.aborted) timer = setTimeout(beat, BATCH_MS);
        due.add(publish);
    };
}
