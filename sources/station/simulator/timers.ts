export interface Timers {
    after(ms: number, run: () => void): void;
    /** A function gives a new period each time. */
    every(ms: number | (() => number), run: () => void): void;
    clear(): void;
}

export function createTimers(): Timers {
    const pending = new Set<ReturnType<typeof setTimeout>>();

    function after(ms: number, run: () => void): void {
        const timer = setTimeout(() => {
            pending.delete(timer);
            run();
        }, ms);
        pending.add(timer);
    }

    function every(ms: number | (() => number), run: () => void): void {
        after(typeof ms === 'number' ? ms : ms(), () => {
            every(ms, run);
            run();
        });
    }

    function clear(): void {
        pending.forEach((timer) => clearTimeout(timer));
        pending.clear();
    }

    return { after, every, clear };
}
