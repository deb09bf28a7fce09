import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { pass, resetClock } from '../support/fakeClock';
import { NETWORK_KINDS } from '../support/standIns';
import { NO_TIMEOUT, runs } from './budget';
import { MISHAPS, schedules } from './mishaps';
import { createScene } from './scene';

async function watch(scene, forMs) {
    for (let left = forMs; left >= 0; left -= 1000) {
        await pass(Math.min(left, 1000));
        const claimsLive = scene.connection().live.link.getState().phase === 'online';
        if (claimsLive) expect(performance.now() - scene.heard.lastFrameAt, 'silence shown as live').toBeLessThan(9000);
        expect(scene.weather.openSockets().length, 'open sockets').toBeLessThanOrEqual(1);
        expect(scene.station().gate?.failures ?? 0, 'failed logins').toBeLessThan(5);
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

function expectEachEmergencyAlerted({ heard, services }) {
    for (const issi of heard.emergencies.keys()) {
        const alerts = services.alerts.notified.filter((alert) => alert.issi === issi);
        expect(
            alerts.map(({ isReminder }) => isReminder),
            `alerts for ${issi}`,
        ).toBeOneOf([[false], [false, true]]);
    }
}

function expectEachCommandSentAtMostOnce({ messages, transmissionsOf }) {
    for (const { text, port, wasOnline, sentAtOnce, isSettled } of messages) {
        expect(sentAtOnce, `${text} sent at once`).toBe(wasOnline ? 1 : 0);
        expect(transmissionsOf(text).map(({ host }) => host)).toEqual(wasOnline ? [`station.test:${port}`] : []);
        expect(isSettled, `${text} settled`).toBe(true);
    }
}

async function play(kind, schedule) {
    resetClock();
    const scene = await createScene(kind);
    const { switchboard } = scene.runtime;
    for (const { mishap, dice, thenWaitMs } of schedule) {
        await MISHAPS[mishap](scene, dice);
        await watch(scene, thenWaitMs);
    }

    scene.weather.calm();
    scene.restoreCredentials();
    scene.services.inForeground.setState(true);
    await watch(scene, 45_000);
    // Only refused credentials may need the operator. From everything else the app comes back by itself.
    const { link } = scene.connection().driver;
    if (link.status.getState().phase === 'rejected') link.retryNow();

    for (const site of sortBy(scene.savedSites(), [({ standIn }) => standIn !== scene.station()])) {
        await watch(scene, 1000);
        expectToMatchStation(scene, site);
        await switchboard.delete(site.id);
    }
    expectEachEmergencyAlerted(scene);
    expectEachCommandSentAtMostOnce(scene);

    for (const { simulator } of scene.services.network.hosts.values()) simulator.power.halt();
    await pass(1);
    expect([vi.getTimerCount(), scene.weather.openSockets()]).toEqual([0, []]);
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
