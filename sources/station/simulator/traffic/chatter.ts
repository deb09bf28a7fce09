import { round, sortBy } from 'es-toolkit';
import type { Instant } from '@/station/model/identity';
import { STATION_ISSI, type Message } from '@/station/model/traffic';
import type { Cell } from '../cell';
import type { SimulatedHeard } from './heard';
import type { MessageOrder, SimulatedMessages } from './messages';

const MINUTE_MS = 60_000;
const BEACON_EVERY_MS = 4 * MINUTE_MS;
const VALLEY = { lat: 50.21904, lon: 8.47731 };
const RADIOS_WITH_GPS = [2_620_003, 2_620_005, 2_620_009];

/** By minutes before the simulation starts. */
const EARLIER_MESSAGES: [number, MessageOrder][] = [
    [
        1530,
        { from: 2_620_006, to: 9, toGroup: true, text: 'Antenna work tomorrow from 10:00. Two more hands welcome.' },
    ],
    [1496, { from: 2_620_002, to: 2_620_006, text: 'Count me in, I will bring the analyser' }],
    [
        312,
        { from: STATION_ISSI, to: 2_620_007, text: 'You are very weak here. Try the roof antenna.', status: 'failed' },
    ],
    [187, { from: 2_620_004, text: 'Can you add me to TG 91 for the net tonight?' }],
    [181, { from: STATION_ISSI, to: 2_620_004, text: 'Will do before it starts', status: 'delivered' }],
    [96, { from: 2_620_009, position: VALLEY }],
    [74, { from: 2_620_001, text: 'At the mast. New feeder is in, SWR 1.2' }],
    [72, { from: STATION_ISSI, to: 2_620_001, text: 'Good work. Can you test from the valley?', status: 'delivered' }],
    [41, { from: 2_620_001, text: 'Full copy at the bridge, drops out in the tunnel' }],
    [39, { from: STATION_ISSI, to: 2_620_001, text: 'Better than before. Thanks!' }],
    [17, { from: 2_620_005, position: { lat: 50.24412, lon: 8.43958 } }],
    [8, { from: 2_620_003, to: 91, toGroup: true, text: 'Net tonight on TG 91, all welcome' }],
];

/** Minutes before the start, the talkgroup, and who spoke. */
const EARLIER_CALLS: [number, number, number[]][] = [
    [133, 262, [2_620_011, 2_620_005, 2_620_011]],
    [44, 91, [2_620_001, 2_620_002, 2_620_001, 2_620_006]],
    [5, 9, [2_620_010, 2_620_004, 2_620_010]],
];
const TURN_MS = 20_000;

const REMARKS = [
    'Radio check, how do you read?',
    'Mobile now, back in 20 min',
    'Battery low, switching off soon',
    'Good signal at the summit car park',
    'Is the network link up?',
    'On site. Gate code has changed.',
];

/** Gives the station a past, and keeps its radios writing and reporting their positions. */
export function simulateChatter(cell: Cell, messages: SimulatedMessages, heard: SimulatedHeard): void {
    const { power, radios, random, timers } = cell;
    const before = (minutes: number): Instant => Date.now() - minutes * MINUTE_MS;
    const near = (degrees: number): number => round(degrees + random.noise(0.02), 5);

    function replayPast(): void {
        const texts = EARLIER_MESSAGES.map(([minutes, order]) => ({ ...order, at: before(minutes) }));
        const turns = EARLIER_CALLS.flatMap(([minutes, to, speakers]) =>
            speakers.map((issi, turn) => ({ issi, to, at: before(minutes) + turn * TURN_MS })),
        );
        for (const past of sortBy([...texts, ...turns], ['at'])) {
            if ('from' in past) messages.transmit(past);
            else heard.note({ ...past, activity: 'groupCall', toGroup: true, durationS: round(random.between(4, 19)) });
        }
    }

    function transmitFromOneOf(issis: number[], body: Partial<Pick<Message, 'text' | 'position'>>): void {
        const from = random.pick(issis.filter((issi) => radios.registered.has(issi)));
        if (from !== undefined) messages.transmit({ from, ...body });
    }

    power.on('boot', ({ first }) => {
        if (first) replayPast();
        timers.every(
            () => random.between(1, 3) * MINUTE_MS,
            () => transmitFromOneOf([...radios.registered.keys()], { text: random.pick(REMARKS) }),
        );
        timers.every(BEACON_EVERY_MS, () =>
            transmitFromOneOf(RADIOS_WITH_GPS, { position: { lat: near(VALLEY.lat), lon: near(VALLEY.lon) } }),
        );
    });
}
