import type { StoreApi } from 'zustand/vanilla';

/** A store without `setState`, so that only its owner can write to it. */
export type Readable<State> = Omit<StoreApi<State>, 'setState'>;
