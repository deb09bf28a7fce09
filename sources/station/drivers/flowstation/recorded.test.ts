import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createLive } from '@/station/live';
import { exchangeNamed, inboundFrames } from '../../../../dev/recordings';
import { html, json } from '../../../../dev/stations/standIn';
import { pass, settled } from '../../../../test/support/fakeClock';
import { openDriver, prepareDriver } from '../../../../test/support/openDriver';
import { FRAMES_UNTIL_MIDDLE, MIDDLE_SNAPSHOT, playRecordings } from '../../../../test/support/recordedStation';
import { flowFrames } from './frames';

async function replay([first, ...rest], prepare = (_standIn) => undefined) {
    const opened = prepareDriver('flowstation');
    const live = createLive(opened.driver, (publish) => publish());
    const send = playRecordings(opened.standIn, first.frame);
    prepare(opened.standIn);
    opened.driver.link.open();
    await pass();

    let now = first.t_ms;
    for (const { t_ms, frame } of rest) {
        await pass(t_ms - now);
        now = t_ms;
        send(frame);
    }
    await pass();
    return { ...opened, live, send };
}

function stateOf(live) {
    const radios = sortBy([...live.radios.getState().values()], ['issi']);
    return {
        radios: radios.map(({ registeredAt, ...radio }) => radio),
        calls: sortBy([...live.calls.getState().values()], ['caller']).map(({ id, startedAt, ...call }) => ({
            ...call,
            ageS: Math.floor((Date.now() - startedAt) / 1000),
        })),
        brew: live.status.getState().brew,
    };
}

describe('recorded FlowStation traffic', () => {
    it('decodes, frame by frame', () => {
        const undecoded = inboundFrames.filter(({ frame }) => !flowFrames[frame.type]?.safeParse(frame).success);
        expect(inboundFrames.length).toBeGreaterThan(600);
        expect(undecoded).toEqual([]);
    });

    it('adds up to what the station’s own snapshot showed at that moment', async () => {
        const replayed = await replay(FRAMES_UNTIL_MIDDLE);
        await pass(141);
        const state = stateOf(replayed.live);

        expect(state).toEqual(stateOf((await replay([{ frame: MIDDLE_SNAPSHOT }])).live));
        expect(state.radios).toHaveLength(12);
        expect(state.calls).toMatchObject([
            { kind: 'group', talkgroup: 91, speaker: 2620003, ageS: 7 },
            { kind: 'individual', peer: 2620009, speaker: null, slots: [{ timeslot: 3 }, { timeslot: 4 }] },
        ]);
    });

    it('tells a radio’s answer to a DGNA from the station’s queueing', async () => {
        const { live } = await replay(FRAMES_UNTIL_MIDDLE);
        const stageOf = (issi) => live.regroups.getState().get(issi).at(-1).stage;
        expect([2620004, 2620007, 2620011].map(stageOf)).toEqual(['confirmed', 'refused', 'waiting']);
    });

    it('shows a station on its fallback config', async () => {
        const { live } = await replay(inboundFrames.filter(({ conn }) => conn === 6));
        expect(live.status.getState().fallback.reason).not.toBe('');
    });

    it('waits out pending callsigns, asking for all of them at once', async () => {
        const { driver, standIn, network } = await openDriver('flowstation');
        const replies = ['first ask, all pending', 'partly resolved', 'two found, one not listed'];
        standIn.route('GET /api/callsigns', () => exchangeNamed(`callsigns: ${replies.shift()}`).response);

        expect(await settled(Promise.all([2620001, 2620004, 2620012].map(driver.callsigns.lookup)))).toEqual([
            { callsign: 'DL0FAKEA', flag: '🇩🇪' },
            { callsign: 'YO0FAKED', flag: '🇷🇴' },
            null,
        ]);
        expect(network.requests.map(({ path }) => path)).toContain('/api/callsigns?ids=2620001,2620004,2620012');
    });
});

describe('other FlowStation versions', () => {
    const radio = {
        issi: 7,
        groups: [9],
        rssi_dbfs: -30,
        registered_at: 1,
        last_seen_secs_ago: 0,
        energy_saving_mode: 0,
    };
    const greeting = [{ frame: { type: 'snapshot', ms: [radio], calls: [], brew_online: false } }];

    it('0.3.4 has one unnumbered carrier, and confirms a DGNA only by its group list', async () => {
        const { driver, live, send } = await replay(greeting, (standIn) => {
            standIn.route('GET /api/system HTTP', () => json({ stack_version: 'v0.3.4-unknown', config_path: 'x' }));
            standIn.route('GET /api/btsinfo HTTP', () => json({ main_carrier: 1521, tx_freq_hz: 438_025_000 }));
        });
        const regrouping = driver.radios.regroup({ issi: 7, talkgroup: 91, action: 'add' });
        send({ type: 'ms_groups_all', issi: 7, groups: [9, 91] });
        send({ type: 'call_started', call_id: 4, call_type: 'group', gssi: 9, caller_issi: 7, ts: 2 });
        await settled(regrouping);

        expect(live.capabilities.getState().reportsRegroupAnswer).toBe(false);
        expect(live.status.getState().carriers).toEqual([{ number: 1521, downlinkHz: 438_025_000, uplinkHz: null }]);
        expect([...live.calls.getState().values()][0].slots).toEqual([{ carrier: null, timeslot: 2 }]);
    });

    it('a missing route is not an error', async () => {
        const { link } = await replay(greeting, (standIn) =>
            standIn.route('GET /api/btsinfo HTTP', () => html('FlowStation')),
        );
        expect(link().phase).toBe('online');
    });

    it('the Bost fork has everything under its own version number, and signal in dBm', async () => {
        const { live, send } = await replay(greeting, (standIn) =>
            standIn.route('GET /api/system HTTP', () =>
                json({ stack_version: 'v0.2.0', product_name: 'Bost FlowStation' }),
            ),
        );
        send({ type: 'hello', boot_id: 'a' });
        send({ type: 'ms_rssi', issi: 7, rssi_dbfs: -31, rssi_dbm: -88 });
        await pass();

        expect(live.capabilities.getState().reportsRegroupAnswer).toBe(true);
        expect(live.signals.getState().trail(7)).toMatchObject([{ value: -88, unit: 'dBm' }]);
    });
});
