import { useLive } from './useLive';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function tickAtNextSecond(): void {
    timer = setTimeout(
        () => {
            tickAtNextSecond();
            listeners.forEach((listener) => listener());
        },
        1000 - (Date.now() % 1000),
    );
}

/** One timer for every clock on screen, which runs only while one is shown. */
const wholeSeconds = {
    getState: (): number => Math.floor(Date.now() / 1000) * 1000,
    subscribe(listener: () => void): () => void {
        if (listeners.add(listener).size === 1) tickAtNextSecond();
        return () => {
            listeners.delete(listener);
            if (listeners.size === 0) clearTimeout(timer);
        };
    },
};

/** Derives a text or number from the time, and draws again only when that result changes. */
export function useClock<Value>(select: (now: number) => Value): Value {
    return useLive(wholeSeconds, select);
}
