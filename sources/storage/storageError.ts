export type StorageFault =
    /** The record failed its schema and was set aside. */
    | 'damaged'
    /** A later version of the app wrote the record, so this one leaves it alone. */
    | 'newer'
    | 'unreadable'
    | 'notSaved';

/** Tells the operator. */
export type Report = (error: StorageError) => void;

export class StorageError extends Error {
    constructor(
        readonly fault: StorageFault,
        readonly key: string,
        cause?: unknown,
    ) {
        super(`Record ${key}: ${fault}`, { cause });
        this.name = 'StorageError';
    }
}
