import { expect, it } from 'vitest';
import { formatAge, formatReading, formatTimer } from './format';

it('formats timers, and never a negative one', () => {
    expect([-900, 7900, 750_000, 3_723_000].map(formatTimer)).toEqual(['0:00', '0:07', '12:30', '1:02:03']);
});

it('formats ages in their largest whole unit', () => {
    expect([-1, 59_000, 61_000, 7_200_000, 3e8].map(formatAge)).toEqual([
        'just now',
        '59 s ago',
        '1 min ago',
        '2 h ago',
        '3 d ago',
    ]);
});

it('shows an unknown reading as a dash, and zero as zero', () => {
    const shown = [null, undefined, NaN, Infinity, 0, -0.01, -31.399999].map((value) => formatReading(value, 1, 'dB'));
    expect(shown).toEqual(['—', '—', '—', '—', '0.0 dB', '0.0 dB', '−31.4 dB']);
});
