export type AlertServices = object;
