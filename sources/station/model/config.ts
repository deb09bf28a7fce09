export type ConfigControl = object;
