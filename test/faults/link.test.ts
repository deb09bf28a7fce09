import assert from 'node:assert';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { pass, resetClock } from '../support/fakeClock';
import { NETWORK_KINDS } from '../support/standIns';
import { NO_TIMEOUT, runs } from './budget';
import { MISHAPS, schedules } from './mishaps';
import { createScene } from './scene';

/** A listener that throws is only logged. */
const logged = vi.spyOn(console, 'error');

const isOnline = (scene) => scene.connection().live.link.getState().phase === 'online';

// This runs every simulated second, where `expect` would cost more than the app does.
async function watch(scene, forMs) {
    for (let left = forMs || 1; left > 0; left -= 1000) {
        await pass(Math.min(left, 1000));
        assert(!isOnline(scene) || performance.now() - scene.heard.lastFrameAt < 9000, 'silence is shown as live');
        assert(scene.weather.openSockets().length <= 1, 'two sockets are open');
        assert((scene.station().gate?.failures ?? 0) < 5, 'the operator is locked out');
    }
}

/** Gives up after the longest backoff. */
async function watchUntilOnline(scene, forS) {
    for (let [waitedS, onlineS] = [0, 0]; waitedS < 55 && onlineS < forS; waitedS++) {
        await watch(scene, 1000);
        onlineS = isOnline(scene) ? onlineS + 1 : 0;
    }
}

function pictureOf(radios, calls, emergencies) {
    return {
        radios: sortBy([...radios.values()], ['issi']).map(({ issi, talkgroups }) => [issi, talkgroups]),
        calls: [...calls.values()]
            .map(({ caller, talkgroup, slots }) => `${caller} ${talkgroup} ${slots[0].timeslot}`)
            .sort(),
        emergencies: [...emergencies].map(({ issi }) => issi).sort(),
    };
}

function expectToMatchStation(scene, { standIn: { simulator }, port }) {
    const { live, incidents } = scene.connection();
    const record = [...incidents.attention.getState(), ...incidents.history.getState()];
    expect(live.link.getState()).toMatchObject({ phase: 'online', problem: null });
    expect(
        pictureOf(
            live.radios.getState(),
            live.calls.getState(),
            record.filter(({ end }) => !end),
        ),
    ).toEqual(pictureOf(simulator.radios.registered, simulator.calls.active, simulator.emergencies.active.values()));

    for (const [issi, heardFrom] of scene.heard.emergencies) {
        const onRecord = record.filter((incident) => incident.issi === issi);
        expect(onRecord, `records of ${issi}`).toHaveLength(heardFrom === port ? 1 : 0);
    }
}

function expectEachEmergencyAlerted({ heard, notified }) {
    for (const issi of heard.emergencies.keys()) {
        const alerts = notified.filter((alert) => alert.issi === issi);
        expect(
            alerts.map(({ isReminder }) => isReminder),
            `alerts for ${issi}`,
        ).toBeOneOf([[false], [false, true]]);
        const [first, reminder] = alerts;
        if (!reminder) continue;
        expect(reminder.at - first.at, `the reminder for ${issi}`).toBeGreaterThanOrEqual(60_000);
        expect(reminder.at, `the reminder for ${issi}`).toBeLessThanOrEqual(heard.endedAt.get(issi) ?? Infinity);
    }
}

function expectEachCommandSentAtMostOnce({ commands, transmissionsOf }) {
    for (const { mark, port, wasOnline, sentAtOnce, isSettled } of commands) {
        expect(sentAtOnce, `${mark} sent at once`).toBe(wasOnline ? 1 : 0);
        expect(transmissionsOf(mark).map(({ host }) => host)).toEqual(wasOnline ? [`station.test:${port}`] : []);
        expect(isSettled, `${mark} settled`).toBe(true);
    }
}

async function play(kind, schedule) {
    resetClock();
    logged.mockClear();
    const scene = await createScene(kind);
    const { switchboard } = scene.runtime;
    for (const { mishap, dice, thenWaitMs } of schedule) {
        await MISHAPS[mishap](scene, dice);
        await watch(scene, thenWaitMs);
    }

    scene.weather.calm();
    scene.restoreCredentials();
    scene.services.inForeground.setState(true);
    // Longer than anything that is still on its way.
    await watchUntilOnline(scene, 13);
    // Only refused credentials may need the operator. From everything else the app comes back by itself.
    const { link } = scene.connection().driver;
    if (link.status.getState().phase === 'rejected') link.retryNow();

    for (const site of sortBy(scene.savedSites(), [({ standIn }) => standIn !== scene.station()])) {
        await watchUntilOnline(scene, 1);
        site.standIn.simulator.timers.clear();
        await watch(scene, 1000);
        expectToMatchStation(scene, site);
        await switchboard.delete(site.id);
    }
    expectEachEmergencyAlerted(scene);
    expectEachCommandSentAtMostOnce(scene);

    for (const { simulator } of scene.services.network.hosts.values()) simulator.power.halt();
    await pass(1);
    expect([vi.getTimerCount(), scene.weather.openSockets(), logged.mock.calls]).toEqual([0, [], []]);
}

it.each(NETWORK_KINDS)(
    'stays truthful through random faults on a %s station',
    (kind) =>
        fc.assert(
            fc.asyncProperty(schedules, (schedule) => play(kind, schedule)),
            runs(500),
        ),
    NO_TIMEOUT,
);
