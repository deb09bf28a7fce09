import fc from 'fast-check';
import { vi } from 'vitest';

const pick = (items, dice) => [...items][dice % Math.max(1, [...items].length)];
const whileOn = (act) => (scene, dice) =>
    scene.station().simulator.power.isOn() && act(scene.station().simulator, dice, scene);

/** Everything that can happen in a schedule. `dice` is a number from 0 to 99. */
export const MISHAPS = {
    drop: (scene) => scene.weather.openSockets().forEach((socket) => socket.drop()),
    halfOpen: (scene) => scene.weather.leaveHalfOpen(),
    silence: (scene) => scene.station().audience.silence(),
    hangUpgrades: (scene) => scene.weather.change({ upgradesHang: true }),
    delayFrames: (scene, dice) => scene.weather.change({ latencyMs: dice * 20 }),
    delayReplies: (scene) => scene.weather.change({ replyDelayMs: 12_000 }),
    duplicateFrames: (scene) => scene.weather.change({ duplicates: true }),
    calm: (scene) => scene.weather.calm(),
    restart: (scene, dice) => scene.station().simulator.power.restart(dice * 150),
    changeCredentials: (scene) => scene.changeCredentials(),
    background: (scene) => scene.services.inForeground.setState(false),
    foreground: (scene) => scene.services.inForeground.setState(true),
    jumpClock: (_scene, dice) => vi.setSystemTime(Date.now() + (dice - 50) * 600_000),
    switchStation: (scene) => scene.switchStation(),
    deleteStation: (scene) => scene.deleteStation(),
    sendMessage: (scene) => scene.command(({ messages }, mark) => messages.send(2620001, `order ${mark}`)),
    regroup: (scene) =>
        scene.command(({ radios }, talkgroup) => radios.regroup({ issi: 2620002, talkgroup, action: 'add' })),
    kick: (scene) =>
        scene.command(({ radios }, issi) => {
            whileOn((simulator) => simulator.radios.register(issi))(scene);
            return radios.kick(issi);
        }),
    emergency: whileOn((simulator, _dice, scene) => simulator.emergencies.raise(scene.newIssi())),
    emergencyEnds: whileOn(({ emergencies }, dice) => {
        if (emergencies.active.size > 0) emergencies.end(pick(emergencies.active.keys(), dice), 'timeout');
    }),
    radioArrives: whileOn((simulator, _dice, scene) => simulator.radios.register(scene.newIssi())),
    radioLeaves: whileOn(({ radios }, dice) => radios.switchOff(pick(radios.registered.keys(), dice))),
    callStarts: whileOn(({ calls }, dice) => calls.start({ caller: 2620001 + (dice % 12), talkgroup: dice + 1 })),
    callEnds: whileOn(({ calls }, dice) => calls.end(pick(calls.active.keys(), dice))),
};

export const schedules = fc.array(
    fc.record({
        mishap: fc.oneof(
            { weight: 3, arbitrary: fc.constantFrom(...Object.keys(MISHAPS)) },
            { weight: 1, arbitrary: fc.constantFrom('sendMessage', 'emergency', 'calm', 'foreground') },
        ),
        dice: fc.nat(99),
        thenWaitMs: fc.oneof(
            { weight: 40, arbitrary: fc.constantFrom(0, 0, 50, 1000, 4000, 12_000) },
            { weight: 1, arbitrary: fc.constant(61_000) },
        ),
    }),
    { minLength: 3, maxLength: 16, size: 'max' },
);
