export const CONFIG_SYNTAXES = ['toml', 'json'] as const;
export type ConfigSyntax = (typeof CONFIG_SYNTAXES)[number];

/** FlowStation silently drops whatever a request holds beyond this. */
export const MAX_CONFIG_BYTES = 512 * 1024;

export type ConfigValue = string | number | bigint | boolean | Date | null | readonly ConfigValue[] | ConfigTable;

export interface ConfigTable {
    readonly [key: string]: ConfigValue | undefined;
}

/** Table names, list positions and a key, such as `['cell_info', 'main_carrier']`. */
export type KeyPath = readonly (string | number)[];

export interface ConfigEdit {
    path: KeyPath;
    /** Undefined removes the key. Missing tables are created. */
    value: ConfigValue | undefined;
}

export interface ConfigDocument {
    syntax: ConfigSyntax;
    text: string;
}

/** The stored config exactly as the station sent it, which is not always the one that is running. */
export interface StationConfig extends ConfigDocument {
    /** Null when the text does not parse. */
    values: ConfigTable | null;
    schemaVersion: string;
    /** The station saves any text, and finds out only at its next start whether it can run on it. */
    savesUnchecked: boolean;
}

/** A profile that the station holds. */
export interface StationProfile {
    name: string;
    text: string;
    /** Whether the station can copy it over the config with no risk of a mask or an unknown login taking effect. */
    isSafeToCopy: boolean;
    /** Its hidden secrets that are not those of the present config. */
    ownSecrets: readonly KeyPath[];
}

export interface ConfigControl {
    read(): Promise<StationConfig>;
    /** Rejects with a `ConfigError`, and sends nothing, if `replacing` is out of date or a mask would be stored. */
    write(text: string, replacing: StationConfig): Promise<void>;
    /** Changes some keys of the config as it is now, and nothing else. Sends nothing if they already match. */
    change(editsFor: (values: ConfigTable) => readonly ConfigEdit[]): Promise<void>;
    /** The masks in the text for which this station would not put the right secret back. */
    strandedMasks(text: string, replacing: StationConfig): KeyPath[];
    listProfiles(): Promise<string[]>;
    readProfile(name: string, present: StationConfig): Promise<StationProfile>;
    activateProfile(name: string, replacing: StationConfig): Promise<void>;
}

export type ConfigFault =
    | { kind: 'syntax'; reason: string; line: number | null }
    | { kind: 'tooLarge'; what: 'config' | 'archive' }
    | { kind: 'strandedMasks'; keys: string[] }
    | { kind: 'otherSyntax'; found: ConfigSyntax; expected: ConfigSyntax }
    | { kind: 'otherSchema'; found: string | null; expected: string }
    | { kind: 'missingTables'; tables: string[] }
    | { kind: 'severalConfigs'; names: string[] }
    | { kind: PlainConfigFault };

type PlainConfigFault =
    | 'brokenOnStation'
    | 'changedMeanwhile'
    /** The edit cannot be made without disturbing something else in the file. */
    | 'unpatchable'
    /** The station closed the connection, and its config is as it was. */
    | 'hungUp'
    | 'blankName'
    | 'nameTaken'
    | 'emptyFile'
    | 'notText'
    | 'damagedBackup'
    | 'newerBackup'
    | 'damagedArchive'
    | 'noConfigInArchive';

/** Why the app itself would not read or send a config. */
export class ConfigError extends Error {
    constructor(readonly fault: ConfigFault) {
        super(fault.kind);
        this.name = 'ConfigError';
    }
}
