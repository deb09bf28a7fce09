import { expect, test } from 'vitest';
import { reconcile } from './reconcile';

const at = Date.parse('2027-03-28T01:00:05Z');
const live = { id: 'a', at, stationTime: at, fingerprint: 'OK', isFromLog: false };
const HOUR_MS = 3_600_000;

test.each([
    ['had just been put forward', { stationTime: at + HOUR_MS }],
    ['is days behind', { stationTime: at - 72 * HOUR_MS, at: at - 72 * HOUR_MS }],
])('finds a live message in the log of a station whose clock %s', (_, times) => {
    expect(reconcile([live], [{ ...live, ...times, id: 'b', isFromLog: true }]).missing).toEqual([]);
});
