export interface WifiNetwork {
    ssid: string;
    /** From 0 to 100. */
    signal: number;
    secured: boolean;
    connected: boolean;
}

/** A network that the station remembers. Its name is usually the SSID. */
export interface SavedNetwork {
    id: string;
    name: string;
    connected: boolean;
}

export interface WifiState {
    radioOn: boolean;
    joined: { name: string; signal: number | null; ipAddress: string | null } | null;
    saved: readonly SavedNetwork[];
}

export type WifiChange =
    | { action: 'join'; ssid: string; password: string; hidden: boolean }
    | { action: 'rejoin'; id: string }
    | { action: 'forget'; id: string }
    | { action: 'disconnect' }
    | { action: 'radio'; on: boolean };

export interface WifiControl {
    /** Null when the station has no Wi-Fi to manage. */
    read(): Promise<WifiState | null>;
    /** Strongest first. */
    scan(): Promise<WifiNetwork[]>;
    /** The change itself can cut the link before the reply arrives. */
    apply(change: WifiChange): Promise<void>;
}
