export type Instruments = object;
