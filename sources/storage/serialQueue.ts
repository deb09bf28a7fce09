import { Mutex } from 'es-toolkit';

export type SerialQueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs read-change-write steps one at a time, so that none works from a value another is replacing. */
export function createSerialQueue(): SerialQueue {
    const mutex = new Mutex();
    return (work) =>
        mutex
            .acquire()
            .then(work)
            .finally(() => mutex.release());
}
