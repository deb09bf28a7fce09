import type { ConfigTable } from '@/station/model/config';
import type { WifiChange } from '@/station/model/wifi';
import { json, plain, type StandInReply } from '../../standIn';
import type { FlowServer } from '../flowServer';
import { fieldsOf, jsonComplaint, okOrNot } from './replies';

const viaNetworkManager = (run: () => object | void): StandInReply =>
    okOrNot(run, (reason) => ({ kind: 'Failed', msg: `Error: ${reason}` }));

export function serveWifi({ route, simulator }: FlowServer): void {
    const { wifi } = simulator.integrations;
    const get = (name: string, read: () => object): void =>
        route(`GET /api/wifi/${name}`, () => viaNetworkManager(read));

    /** Text in place of a change is the complaint of a 400. */
    function post(name: string, changeOf: (posted: ConfigTable) => WifiChange | string): void {
        route(`POST /api/wifi/${name}`, (request) => {
            const posted = fieldsOf(request);
            const change = posted ? changeOf(posted) : `invalid ${jsonComplaint(request)}`;
            return typeof change === 'string' ? plain(change, 400) : viaNetworkManager(() => wifi.apply(change));
        });
    }

    route('GET /api/wifi/available', () => json({ available: true }));
    get('status', () => {
        const { radioOn, joined } = wifi.read();
        const { name = null, ipAddress = null, signal = null } = joined ?? {};
        return {
            status: {
                connected_ssid: name,
                device_present: true,
                ip_address: ipAddress,
                radio_enabled: radioOn,
                signal,
            },
        };
    });
    get('scan', () => ({
        networks: wifi.scan().map(({ secured, connected, ...network }) => ({
            ...network,
            active: connected,
            saved: wifi.read().saved.some(({ name }) => name === network.ssid),
            security: secured ? 'WPA2' : '--',
        })),
    }));
    get('saved', () => ({
        profiles: wifi.read().saved.map(({ id, name, connected }) => ({
            active: connected,
            conn_type: '802-11-wireless',
            name,
            uuid: id,
        })),
    }));

    route('POST /api/wifi/disconnect', () => viaNetworkManager(() => wifi.apply({ action: 'disconnect' })));
    post('connect', ({ uuid, ssid, psk = '', hidden }) => {
        if (typeof uuid === 'string') return { action: 'rejoin', id: uuid };
        if (typeof ssid !== 'string') return 'missing uuid or ssid';
        return { action: 'join', ssid, password: String(psk), hidden: hidden === true };
    });
    post('forget', ({ uuid }) => (typeof uuid === 'string' ? { action: 'forget', id: uuid } : 'missing uuid'));
    post('radio', ({ enabled }) => ({ action: 'radio', on: enabled !== false }));
}
