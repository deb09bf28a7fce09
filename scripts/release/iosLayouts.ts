import assert from 'node:assert/strict';
import { INKS } from '@/device/glance/inks';
import type { CallFace } from '@/glance/callFace';
import type { Reading, Summary } from '@/glance/summary';
import { STALE_AFTER_MS, widgetFace } from '@/glance/widgetFace';
import { buildWidgetExtension, type Layout } from './widgetExtension';

const NOON = new Date(2027, 2, 10, 12).getTime();
const READING: Reading = { at: NOON, radios: 12, calls: 2, brew: 'linked', emergencies: [] };
const CALM: Summary = { station: 'Hilltop', isOffline: false, reading: READING };
const IN_EMERGENCY: Summary = { ...CALM, reading: { ...READING, emergencies: [{ radio: '2620001', isActive: true }] } };

const CALM_TEXTS = {
    systemSmall: ['Hilltop', 'Radios', '12', 'Calls', '2', 'BREW', 'Linked', 'Age'],
    systemMedium: ['Hilltop', '12', 'Radios', '2', 'Calls', 'Linked', 'BREW', 'Age'],
    accessoryRectangular: ['12 radios', '2 calls · BREW linked', 'Age'],
    accessoryCircular: ['12 radios', '12:00'],
    accessoryInline: ['12 radios · 12:00'],
};

const CALL: CallFace = {
    title: 'TG 91',
    speaker: 'Speaker 2620001',
    note: 'Group call',
    isGroup: true,
    isEmergency: false,
    link: 'tetrode://calls',
    startedAt: NOON,
    staleAt: NOON + 60_000,
    endsAt: NOON + 120_000,
};

/** Every value that a view tree holds under this key, in drawing order. */
function collect(tree: unknown, wanted: string): unknown[] {
    if (typeof tree !== 'object' || tree === null) return [];
    return Object.entries(tree).flatMap(([key, value]) =>
        key === wanted && value !== undefined ? [value] : collect(value, wanted),
    );
}

function checkWidget(layout: Layout): void {
    for (const [widgetFamily, texts] of Object.entries(CALM_TEXTS)) {
        const draw = (summary: Summary | null, now = NOON): unknown =>
            layout({ face: widgetFace(summary, now), inks: INKS }, { widgetFamily, colorScheme: 'dark' });
        const stale = draw(CALM, NOON + STALE_AFTER_MS);

        assert.deepEqual(collect(draw(CALM), 'text'), texts);
        assert.deepEqual(collect(draw(CALM), 'date'), texts.includes('Age') ? [NOON] : []);
        assert.deepEqual(collect(draw(CALM), 'url'), ['tetrode://']);
        assert.match(collect(stale, 'text').join(), /Stale/);
        assert.ok(!JSON.stringify(stale).includes(INKS.dark.text), `A stale ${widgetFamily} is not grey`);
        assert.match(collect(draw(IN_EMERGENCY), 'text').join(), /^(Hilltop,)?Emergency/);
        assert.deepEqual(collect(draw(IN_EMERGENCY), 'url'), ['tetrode://emergencies']);
        assert.match(collect(draw(null), 'text').join(), /No station/);
        assert.deepEqual(collect(layout({}, { widgetFamily }), 'text'), []);
        assert.deepEqual(
            collect(draw(CALM), 'destination'),
            widgetFamily === 'systemMedium' ? ['tetrode://radios', 'tetrode://calls', 'tetrode://health'] : [],
        );
    }
}

function checkCall(layout: Layout): void {
    const draw = (isStale: boolean): Record<string, unknown> => layout({ face: CALL, ink: INKS.dark }, { isStale });
    const { banner, minimal, compactTrailing, expandedTrailing, expandedBottom } = draw(false);

    for (const lines of [banner, expandedBottom]) {
        assert.deepEqual(collect(lines, 'text'), ['TG 91', 'Speaker 2620001', 'Group call']);
    }
    for (const timer of [banner, compactTrailing, expandedTrailing]) {
        assert.deepEqual(
            ['lower', 'upper', 'countsDown'].flatMap((key) => collect(timer, key)),
            [CALL.startedAt, CALL.endsAt, false],
        );
    }
    assert.deepEqual(collect(minimal, 'systemName'), ['person.2.fill']);
    assert.deepEqual(collect(draw(true).minimal, 'systemName'), ['clock']);
}

export function checkIosLayouts(): void {
    const load = buildWidgetExtension();
    checkWidget(load('WidgetLayout'));
    checkCall(load('CallLayout'));
}
