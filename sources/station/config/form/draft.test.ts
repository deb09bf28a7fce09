import { describe, expect, it } from 'vitest';
import { onStation, STAND_IN_TOML } from '../../../../test/support/configs';
import { nameOf, valueAt } from '../document/values';
import { createDraft, hasEdits, mistypedIn } from './draft';
import { fieldSpecFor, searchConfig } from './outline';

function open(text = STAND_IN_TOML) {
    const draft = createDraft(onStation(text));
    const form = () => draft.getState().form;
    const value = (name) => valueAt(form().values, name.split('.'));
    function type(name, typed) {
        const path = name.split('.');
        draft.type(path, fieldSpecFor(path, valueAt(form().written, path)), typed);
        return mistypedIn(draft.getState())[0]?.objection.kind ?? value(name);
    }
    return { draft, form, value, type };
}

describe('a field', () => {
    it.each([
        ['net_info.mnc', ' 1 337 ', 1337],
        ['net_info.mnc', '１２', 12],
        ['net_info.mnc', '0x1F', 31],
        ['net_info.mnc', '1.5', 'type'],
        ['net_info.mnc', '16384', 'range'],
        ['net_info.mnc', '', 'missing'],
        ['cell_info.colour_code', '', undefined],
        ['cell_info.call_timeout_secs', '0', 0],
        ['cell_info.call_timeout_secs', '29', 'range'],
        ['phy_io.soapysdr.ppm_err', '−1,5', -1.5],
        ['phy_io.soapysdr.sample_rate', '1,200,000', 1_200_000],
        ['phy_io.soapysdr.sample_rate', '600,000', 'ambiguousComma'],
        ['security.issi_whitelist', '2620001; 2620002\n2620003,', [2620001, 2620002, 2620003]],
        ['security.issi_whitelist', '2620001, 0', 'range'],
        ['telegram_alerts.chat_ids', '-1001234567890', [-1001234567890]],
        [
            'cell_info.local_ssi_ranges',
            '0 – 90, 200',
            [
                [0, 90],
                [200, 200],
            ],
        ],
        ['dapnet.ric_issi_routes', '0632585: 2620001', { '0632585': 2620001 }],
        ['dapnet.ric_issi_routes', '0632585 = 1, 632585 = 2', 'type'],
        ['geoalarm.flowstation_lat', '50,231', 50.231],
        ['security.whitelist_mode', 'Strict', 'Strict'],
        ['stack_mode', 'bs', 'choice'],
        ['brew.host', ' core.example.invalid ', 'core.example.invalid'],
        ['brew.password', ' as typed ', ' as typed '],
        ['brew.password', '', 'fake-brew-secret'],
        ['brew.password', 'wait…', 'looksMasked'],
    ])('for %s reads %j as %j', (name, typed, expected) => {
        expect(open().type(name, typed)).toEqual(expected);
    });

    it('is offered for a key that the catalogue lacks, unless it would harm the value', () => {
        const { draft, type } = open(`${STAND_IN_TOML}[extra]\nlevel = 3\n`);
        type('extra.level', '4');
        expect(draft.toText()).toBe(`${STAND_IN_TOML}[extra]\nlevel = 4\n`);
        expect(fieldSpecFor(['extra', 'names'], ['Hill, north'])).toBeNull();
        expect(fieldSpecFor(['telegram_alerts', 'chat_ids'], [7, -1001234567890123456n])).toBeNull();
        expect(fieldSpecFor(['extra', 'note'], 'two\nlines')).toBeNull();
    });
});

describe('a draft', () => {
    it('is the same bytes once an edit is typed back', () => {
        const { draft, type } = open();
        type('cell_info.main_carrier', '15');
        expect(hasEdits(draft.getState())).toBe(true);
        type('cell_info.main_carrier', '1521');
        expect(hasEdits(draft.getState())).toBe(false);
        expect(draft.toText()).toBe(STAND_IN_TOML);
    });

    it('moves the SDR with the carrier, offset and duplex', () => {
        const { draft, type, value, form } = open();
        type('phy_io.soapysdr.tx_center_freq', '438037500');
        type('cell_info.main_carrier', '1600');
        type('cell_info.duplex_spacing', '0');
        draft.set(['cell_info', 'freq_offset'], 6250);
        draft.set(['cell_info', 'reverse_operation'], true);
        expect(value('phy_io.soapysdr')).toMatchObject({
            tx_freq: 440_006_250,
            rx_freq: 450_006_250,
            tx_center_freq: 440_018_750,
        });
        expect(form().problems).toEqual([]);
    });

    it.each([
        ['cell_info.duplex_spacing', '6', 'noSpacing'],
        ['cell_info.secondary_carrier', '1521', 'sameCarrier'],
        ['cell_info.secondary_carrier', '1534', 'outsidePassband'],
        ['phy_io.soapysdr.rx_freq', '433000000', 'mistuned'],
        ['dashboard.username', '', 'halfLogin'],
    ])('objects to %s = %j', (name, typed, kind) => {
        const { type, form } = open();
        type(name, typed);
        expect(form().problems).toMatchObject([{ kind, path: name.split('.') }]);
    });

    it('adds a key beside the others, and not below a commented-out header', () => {
        const { draft } = open();
        draft.set(['dashboard', 'public_overview'], true);
        expect(draft.toText()).toBe(STAND_IN_TOML.replace('"fake-password"\n', '$&public_overview = true\n'));
    });

    it('keeps a map on one line, where FlowStation rewrites it', () => {
        const { draft, type } = open();
        type('dapnet.ric_issi_routes', '632585 = 7');
        expect(draft.toText()).toContain('[dapnet]\nric_issi_routes = {632585 = 7}');
    });

    it('carries edits between the form and the text, and keeps text that does not parse', () => {
        const { draft, type, value } = open();
        type('net_info.mcc', '262');
        draft.showText();
        const edited = draft.getState().text;
        draft.typeText(edited.replace('mnc = 9999', 'mnc = hunter2'));
        expect(draft.showForm).toThrow(
            expect.objectContaining({ fault: { kind: 'syntax', line: 31, reason: 'Invalid float' } }),
        );
        expect(draft.getState().text).toContain('hunter2');

        draft.typeText(edited.replace('mnc = 9999', 'mnc = 5'));
        draft.showForm();
        expect(value('net_info')).toEqual({ mcc: 262, mnc: 5 });
    });
});

it('finds keys by name or help, and the absent tables that would bring one', () => {
    const { values } = onStation();
    expect(searchConfig(values, 'Colour CODE').keys.map(nameOf)).toEqual(['cell_info.colour_code']);
    expect(searchConfig(values, 'clear_timeout')).toEqual({ keys: [], addable: [['emergency']] });
});
