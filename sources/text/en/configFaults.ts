export const configFaults = {
    syntax: (reason: string, line: number | null): string =>
        `This does not parse as a config${line === null ? '' : ` near line ${line}`}${reason && `: ${reason}`}.`,
    tooLarge: {
        config: 'The config is larger than 512 KiB, which is the most that a station takes.',
        archive: 'The archive is larger than 5 MB, packed or unpacked, or holds more than 1,000 files.',
    },
    strandedMasks: (keys: string[]): string =>
        `Nothing was sent, because the station would lose ${keys.join(' and ')}. Make the change in Config, which asks for it.`,
    otherSyntax: (found: string, expected: string): string =>
        `This is a ${found.toUpperCase()} config, for another kind of station. This station takes ${expected.toUpperCase()}.`,
    otherSchema: (found: string | null, expected: string): string =>
        found === null
            ? `This config states no schema version. The station needs config_version ${expected}.`
            : `This config has schema version ${found}, and the station needs ${expected}.`,
    missingTables: (tables: string[]): string => `This config lacks what every station needs: ${tables.join(', ')}.`,
    severalConfigs: (names: string[]): string =>
        `The archive holds several configs (${names.slice(0, 3).join(', ')}). Unpack it and pick one.`,
    brokenOnStation:
        'The config on the station is empty or does not parse, so nothing was sent. Mend it in Config first.',
    changedMeanwhile: 'The config on the station changed just now, so nothing was sent. Check the changes again.',
    unpatchable: 'This change would disturb the rest of the file. Make it in the text of the config.',
    hungUp: 'The station closed the connection and saved nothing. It does that on a value it cannot read, so check your changes.',
    blankName: 'Enter a name.',
    nameTaken: 'Another profile has this name.',
    emptyFile: 'The file is empty.',
    notText: 'The file is neither a ZIP nor UTF-8 text. If it is a config, save it as UTF-8.',
    damagedBackup: 'This backup is damaged or cut short. Pick another copy.',
    newerBackup: 'This backup was made by a newer Tetrode. Update the app to restore it.',
    damagedArchive: 'The archive is damaged or has a password.',
    noConfigInArchive: 'The archive holds no .toml or .json file.',
};
