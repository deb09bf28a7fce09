export type WhitelistControl = object;
