import { html, json, plain } from '../../dev/stations/standIn';
import { pass } from '../support/fakeClock';
import { launch } from '../support/openApp';
import { placeStandIn } from '../support/standIns';

// Both follow the source of FlowStation v0.3.4 and of Bost FlowStation v0.9.0.

const LATER_ROUTES = /^\/api\/(dapnet|geoalarm|asterisk|snom-notify|dualcarrier|dgna-log)/;
const LATER_FRAMES = ['dgna_status', 'ms_group_catalog', 'dapnet_log'];
const LATER_FIELDS = /^(carriers|carrier_num|peer_\w+|group_catalog|dgna_\w+|\w+(?<!main)_carrier)$/;

function asFirstRelease({ route, command, journal, simulator: { config, radios } }) {
    route('GET /api/config', () => plain(config.text));
    route('POST /api/config', ({ body }) => Object.assign(config, { text: body }) && plain('OK'));
    command('dgna', ({ issi, gssi, attach }) => {
        if (radios.registered.has(issi)) radios.regroup({ issi, talkgroup: gssi, action: attach ? 'add' : 'remove' });
        else
            journal.write(
                'WARN',
                `DGNA: ISSI ${issi} is not registered on this cell — ignoring assign of GSSI ${gssi}`,
            );
    });
    return {
        hasRoute: (path) => !LATER_ROUTES.test(path),
        hasFrame: (type) => !LATER_FRAMES.includes(type),
        rewrite(key, value) {
            if (key === 'stack_version' || key === 'current') return 'v0.3.4-1a2b3c4d';
            return LATER_FIELDS.test(key) ? undefined : value;
        },
    };
}

/** The stack stops, and the dashboard goes on serving its last state. */
function serveStandby({ route, command, journal, simulator: { power, timers } }) {
    let state = 'running';
    power.on('halt', () => (state = 'running'));
    route('GET /api/service/status', () => json({ state }));
    command('shutdown', () => {
        journal.write('WARN', 'Service control: scheduling shutdown in 500ms');
        timers.after(500, () => {
            state = 'standby';
            journal.write('WARN', 'Service control: entering standby (dashboard still serving)');
        });
    });
}

function asFork(standIn) {
    const { route } = standIn;
    serveStandby(standIn);
    const version = 'v0.9.0-abcd1234';
    const check = { current: version, latest: 'bost@ef012345', remote_version: '0.9.0', check_failed: false };
    route('GET /api/update/check', () => json({ ...check, update_available: true }));
    return {
        hasRoute: () => true,
        hasFrame: () => true,
        rewrite(_key, value) {
            if (value?.stack_version) return { ...value, stack_version: version, product_name: 'Bost FlowStation' };
            if (value?.rssi_dbfs) return { ...value, rssi_dbm: -88, cell: null };
            if (value?.protocol_id === 10) return { ...value, text: 'LIP position: 50.200000, 8.400000' };
            return value?.protocol_id === 130 ? { ...value, message_ref: 7 } : value;
        },
    };
}

/** The app on a FlowStation stand-in that behaves as `0.3.4` or as `Bost`. */
export async function openVersion(version, services = {}) {
    const app = await launch(services);
    const { standIn, access } = placeStandIn(app.services.network, 'flowstation');
    const { hasRoute, hasFrame, rewrite } = (version === 'Bost' ? asFork : asFirstRelease)(standIn);
    const translate = (text) => JSON.stringify(JSON.parse(text), rewrite);
    const { answer, upgrade } = standIn;

    standIn.answer = async (request) => {
        const reply = hasRoute(request.path) ? await answer(request) : html('<title>FlowStation</title>');
        return reply?.headers['content-type'] === 'application/json'
            ? { ...reply, body: translate(reply.body) }
            : reply;
    };
    standIn.upgrade = (request) => {
        const admit = upgrade(request);
        if (typeof admit !== 'function') return admit;
        return ({ send, drop }) =>
            admit({ drop, send: (text) => hasFrame(JSON.parse(text).type) && send(translate(text)) });
    };

    access.address.tls = version === 'Bost';
    await app.runtime.switchboard.saveAndOpen({ name: 'Hilltop', kind: 'flowstation', access });
    await pass();
    return { ...app, kind: 'flowstation', standIn, access, simulator: standIn.simulator };
}
