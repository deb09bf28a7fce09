import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { pass, settled } from '../../../test/support/fakeClock';
import { openApp } from '../../../test/support/openApp';
import { heardToCsv, logToText, messagesToCsv } from './exports';
import { findAll } from './search';

const rowsOf = (csv) => Papa.parse(csv, { header: true }).data;

test.each([
    ['=1+1', "'=1+1"],
    ['=1+1\nsecond line', "'=1+1\nsecond line"],
    [' @SUM(A1)', "' @SUM(A1)"],
    ['-3 dB, "fine"', '\'-3 dB, "fine"'],
    ['Gerät, 2+2', 'Gerät, 2+2'],
])('a message reading %j stays text in a spreadsheet', async (text, cell) => {
    const app = await openApp('token');
    const message = app.simulator.traffic.transmit({ from: 2620001, text });
    expect(rowsOf(messagesToCsv(app.connection(), [message]))).toMatchObject([{ from: '2620001', text: cell }]);
});

test('a western longitude stays a number', async () => {
    const app = await openApp('token');
    const report = app.simulator.traffic.transmit({ from: 2620001, position: { lat: 40.4, lon: -3.7 } });
    expect(rowsOf(messagesToCsv(app.connection(), [report]))).toMatchObject([{ content: 'position', lon: '-3.7' }]);
});

test('last heard exports who, where to, when and how long', async () => {
    const app = await openApp('token');
    const startedAt = Date.now();
    const call = app.simulator.calls.start({ caller: 2620001, talkgroup: 91 });
    await pass(4000);
    app.simulator.calls.end(call);
    await pass();
    const [row] = rowsOf(heardToCsv(app.connection(), await settled(findAll([app.connection().traffic.heard]))));

    expect(row).toMatchObject({ issi: '2620001', name: 'DL0ALFA', to: '91', to_name: 'Worldwide', duration_s: '4' });
    expect(Date.parse(row.time)).toBe(startedAt);
});

test('the log file runs oldest first, with further lines of an entry indented', () => {
    const text = logToText([
        { at: 2000, level: 'warn', source: 'SDS', text: 'two\nlines' },
        { at: 1000, level: 'info', source: null, text: 'first' },
    ]);
    expect(text).toMatch(/^\S+ INFO {2}first\n\S+ WARN {2}SDS: two\n {4}lines\n$/);
});
