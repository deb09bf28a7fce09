import { expect, it } from 'vitest';
import { createRadioSearch } from './radioSearch';

const search = createRadioSearch([
    { issi: 2620001, names: ['Gerätewagen', 'DL0ALFA'], talkgroups: [91], talkgroupNames: ['Worldwide'] },
    { issi: 2620002, names: ['DK0BRAV'], talkgroups: [910], talkgroupNames: [] },
    { issi: 2620010, names: [], talkgroups: [], talkgroupNames: [] },
]);

it.each([
    ['2620001', [2620001]],
    [' 262 001', [2620010]],
    ['2620003', []],
    ['91', [2620001]],
    ['dl0alfa', [2620001]],
    ['dkobrav ', [2620002]],
    ['gerate', [2620001]],
    ['worldwide', [2620001]],
])('a search for %j finds %j', (query, issis) => expect(search(query)).toEqual(issis));
