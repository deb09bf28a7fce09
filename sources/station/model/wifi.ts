export type WifiControl = object;
