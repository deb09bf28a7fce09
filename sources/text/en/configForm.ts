import { counted } from './counted';

const CAPITALS =
    /\b(aie|ami|api|bs|ca|dapnet|dgna|dl|dtx|gssi|icao|id|issi|lip|lna|mcc|mnc|ms|pad|pbx|pga|ppm|ric|rssi|rtp|rwth|rx|sds|sip|sndcp|ss|ssi|t351|tdma|tetra|tia|tls|tpg2200|ts|tx|ul|url)(?=s?\b)/g;

const TABLE_TITLES = new Map([
    ['', 'General'],
    ['phy_io', 'Radio hardware'],
    ['soapysdr', 'SDR'],
    ['net_info', 'Network'],
    ['cell_info', 'Cell'],
    ['neighbor_cells_ca', 'Neighbour cell'],
    ['bs_service_details', 'Neighbour’s services'],
    ['commands', 'Status command'],
    ['dashboard', 'Web access'],
    ['brew', 'BREW link'],
    ['health', 'Health monitor'],
    ['telegram_alerts', 'Bot alerts'],
    ['dapnet', 'Paging'],
    ['geoalarm', 'Geo alarms'],
    ['wx_service', 'Weather'],
    ['snom_notify', 'Desk phones'],
    ['asterisk', 'SIP'],
    ['command', 'Remote control'],
]);

function keyTitle(key: string): string {
    const spaced = key
        .replace(/_\*$/, '')
        .replaceAll('_', ' ')
        .replace(CAPITALS, (word) => word.toUpperCase());
    return spaced.charAt(0).toUpperCase() + spaced.slice(1);
}

function range(
    min: number | undefined,
    max: number | undefined,
    aboveMin = false,
    also: readonly number[] = [],
): string {
    const open = aboveMin ? `above ${min}` : `${min} or more`;
    const span = max === undefined ? open : min === undefined ? `${max} or less` : `from ${min} to ${max}`;
    return `Must be ${[...also, span].join(', or ')}.`;
}

export const configForm = {
    keyTitle,
    tableTitle: (name: string): string => TABLE_TITLES.get(name) ?? keyTitle(name),
    search: 'Search settings',
    noMatch: 'No setting matches',
    noMatchBody: 'Search by a key’s name, or by words from its help.',
    moreMatches: 'More settings match. Type more to narrow them down.',
    sections: 'Sections',
    canBeAdded: 'Can be added',
    addSection: 'Add section',
    add: (title: string): string => `Add ${title}`,
    remove: (title: string): string => `Remove ${title}`,
    optional: (count: number): string => counted(count, 'optional setting'),
    unknownKey: 'Tetrode does not know this setting. It is kept, and the station checks it.',
    unknownTable: 'Tetrode does not know this section. It is kept, and the station checks it.',
    textOnly: 'Can be changed only in the text.',
    defaultIs: (value: string): string => `Default: ${value}.`,
    secretUnchanged: 'Unchanged',
    span: (min: number, max: number): string => `${min} to ${max}`,
    stage: {
        label: 'Stage',
        message: 'The name that the SDR gives this stage, such as lna or pad.',
        badName: 'Use letters and digits.',
    },
    downlink: 'Downlink',
    uplink: 'Uplink',
    nowTuned: (downlink: string, uplink: string): string => `Downlink ${downlink}, uplink ${uplink}.`,
    secondDownlink: 'Secondary downlink',
    secondUplink: 'Secondary uplink',
    types: {
        string: 'Must be text.',
        boolean: 'Must be true or false.',
        integer: 'Must be a whole number.',
        float: 'Must be a number.',
        'string[]': 'Must be words with commas between them.',
        'integer[]': 'Must be whole numbers with commas between them.',
        '[integer,integer][]': 'Must be ranges such as 0-90, 1000-1999.',
        'ric[]': 'Must be pager codes with commas between them.',
        'map<ric,integer>': 'Must be pairs such as 0632585 = 2620001, with commas between them and each code once.',
    },
    objections: {
        range,
        choice: (choices: readonly (string | number)[]): string =>
            choices.length === 1 ? `Must be ${choices[0]}.` : `Must be one of ${choices.join(', ')}.`,
        mistuned: (hz: number): string => `Must be ${hz} Hz, to match the cell’s band, carrier, offset and duplex.`,
        missing: 'This is required.',
        noSpacing: 'This band has no such spacing. Pick another, or set a custom duplex spacing.',
        sameCarrier: 'Must differ from the main carrier.',
        needsSampleRate: 'A second carrier needs the SDR’s sample rate to be set.',
        outsidePassband: 'Both carriers must lie within half the sample rate of the SDR’s centre frequency.',
        overlap: 'Each range must run upwards, and none may overlap another.',
        halfLogin: 'Set both the username and the password, or remove both.',
        ambiguousComma: 'This comma could mark thousands or decimals. Leave it out, or use a point.',
        looksMasked: 'A secret cannot contain • or …, because the station would take it for a hidden one.',
    },
};
