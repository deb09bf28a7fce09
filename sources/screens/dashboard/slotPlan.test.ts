import { expect, it } from 'vitest';
import { planSlots } from './slotPlan';

const call = (id, ...slots) => ({ id, slots: slots.map(([carrier, timeslot]) => ({ carrier, timeslot })) });
const drawn = ({ rows }) =>
    rows.map(({ slots }) => slots.map((slot) => slot.call?.id ?? (slot.isControl ? 'C' : '-')).join(''));

it('puts each call on its slots, and reserves only the main carrier’s first', () => {
    const calls = [call('a', [1521, 4], [1522, 1]), call('b', [null, 2])];
    expect(drawn(planSlots([{ number: 1521 }, { number: 1522 }], calls))).toEqual(['Cb-a', 'a---']);
});

it('loses no call that has no slot of its own', () => {
    const plan = planSlots([], [call('a', [1521, 2]), call('b', [1521, 2]), call('c')]);
    expect(drawn(plan)).toEqual(['Ca--']);
    expect(plan.unplaced.map(({ id }) => id)).toEqual(['b', 'c']);
});
