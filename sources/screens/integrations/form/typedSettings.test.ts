import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { settingsIn } from '@/station/integrations/tables';
import { INTEGRATION_KINDS } from '@/station/model/integrations';
import { pageSchema } from '../paging/pageFields';
import { LAYOUTS } from './layouts';
import { readSettings, typedSettingsOf } from './typedSettings';

function edit(kind, typed, stored = {}) {
    const stated = { kind, settings: { ...settingsIn({}, kind), ...stored } };
    return readSettings({ ...typedSettingsOf(stated), ...typed }, stated);
}

test.each(INTEGRATION_KINDS)('the %s form has only keys of its table', (kind) => {
    const laidOut = LAYOUTS[kind].flatMap(({ gate, keys }) => [gate ?? [], keys].flat());
    expect(difference(laidOut, Object.keys(settingsIn({}, kind)))).toEqual([]);
});

test.each([
    ['geoalarm', 'flowstation_lat', ' 50,2317 ', 50.2317],
    ['geoalarm', 'flowstation_lat', '50,231', 50.231],
    ['geoalarm', 'flowstation_lon', '−8,457', -8.457],
    ['bot', 'chat_ids', '1001; -1001234567890\n7', [1001, -1001234567890, 7]],
    ['bot', 'bot_token', 'https://api.telegram.org/bot123456:made-up_token/getMe', '123456:made-up_token'],
    ['paging', 'ric_issi_routes', '1234 = 2620001\r\n0004520: 262 0002\n', { 1234: 2620001, '0004520': 2620002 }],
    ['paging', 'rwth_core_host', ' Core.Example.org ', 'core.example.org'],
    ['weather', 'periodic_icao', ' eddf', 'EDDF'],
    ['deskphone', 'sds_directions', 'RX, Tx', ['rx', 'tx']],
])('%s reads %s from %j', (kind, key, typed, value) => {
    expect(edit(kind, { [key]: typed })).toEqual({ changes: { [key]: value }, complaints: {} });
});

test.each([
    ['geoalarm', 'flowstation_lat', '123'],
    ['geoalarm', 'flowstation_lat', ''],
    ['geoalarm', 'radius_m', '0'],
    ['geoalarm', 'radius_m', '1,500'],
    ['bot', 'bot_token', 'no colon'],
    ['paging', 'password', '••••••'],
    ['paging', 'ric_issi_routes', '1234 = 0'],
    ['paging', 'ric_issi_routes', '1234 = 1\n1234 = 2'],
    ['paging', 'username', 'a'.repeat(20_001)],
    ['weather', 'service_issi', '16777216'],
    ['weather', 'periodic_icao', 'Frankfurt'],
    ['deskphone', 'ami_host', 'pbx.example.org:5038'],
])('%s refuses a bad %s (%#)', (kind, key, typed) => {
    expect(edit(kind, { [key]: typed })).toEqual({ changes: {}, complaints: { [key]: expect.any(String) } });
});

test('a blank secret and an odd stored value are left alone', () => {
    const result = edit('paging', { enabled: true, password: '  ' }, { sds_source_issi: 0 });
    expect(result).toEqual({ changes: { enabled: true }, complaints: {} });
});

test('a page is tidied, and needs a recipient and 1 to 80 characters', () => {
    const typed = { callsigns: ' DL0TEST; dl0test,oe0abc', groups: '', text: ' Net\r\nat 8 ', emergency: false };
    expect(pageSchema.parse(typed)).toMatchObject({ callsigns: ['dl0test', 'oe0abc'], groups: [], text: 'Net at 8' });
    for (const wrong of [{ callsigns: ' ' }, { text: ' ' }, { text: 'a'.repeat(81) }]) {
        expect(pageSchema.safeParse({ ...typed, ...wrong }).success).toBe(false);
    }
});
