import { expect, it } from 'vitest';
import { parseIssiList } from './parseIssiList';

it.each([
    '2620001,2620002',
    ' 2620002 , 2620001, ',
    '2620001 2620002 2620001',
    '2620001\r\n2620002\r\n',
    '2620001;\t2620002',
    '2620001 | 2620002',
    '[2620001, 2620002]',
    '"2620001","2620002"',
    '262 0001\n262-0002',
    '2,620,001; 2.620.002',
    '02620001 02620002',
    '２６２０００１，２６２０００２',
])('reads %j as the same two radios', (typed) => {
    expect(parseIssiList(typed)).toEqual({ issis: [2620001, 2620002] });
});

it.each([
    ['1, 16777215', [1, 16_777_215]],
    ['1001 1002', [1001, 1002]],
    ['101,102,103', [101, 102, 103]],
])('reads %j as a list', (typed, issis) => expect(parseIssiList(typed)).toEqual({ issis }));

it.each([
    [' , ', { problem: 'empty' }],
    ['0', { problem: 'notAnIssi', text: '0' }],
    ['2620001, 16777216', { problem: 'notAnIssi', text: '16777216' }],
    ['2620001 DL1ABC', { problem: 'notAnIssi', text: 'DL1ABC' }],
    ['-5', { problem: 'notAnIssi', text: '-5' }],
    ['262 1234', { problem: 'ambiguous', text: '262 1234' }],
    ['2,620,101', { problem: 'ambiguous', text: '2,620,101' }],
    ['262 0001 262 0002', { problem: 'ambiguous', text: '262 0001 262 0002' }],
    ['1001-1005', { problem: 'ambiguous', text: '1001-1005' }],
    ['2620001,1001-1005', { problem: 'ambiguous', text: '2620001,1001-1005' }],
])('names what is wrong with %j', (typed, problem) => expect(parseIssiList(typed)).toEqual(problem));

it('refuses a huge paste unread', () => {
    expect(parseIssiList('1 '.repeat(1_000_000))).toEqual({ problem: 'tooMany' });
});
