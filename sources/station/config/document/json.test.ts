import { expect, it } from 'vitest';
import { parseConfig, patchConfig } from '.';
import { editsOf } from '../../../../test/support/configs';

it('keeps a 64-bit id and a whole-valued float through an edit of another key', () => {
    const text = '{\n\t"id": -1001234567890123456,\n\t"gain": 30.0,\n\t"mcc": 901\n}\n';
    expect(patchConfig({ syntax: 'json', text }, editsOf({ mcc: 262 }))).toBe(text.replace(': 901', ': 262'));
});

it('names the line of a mistake, and quotes none of it', () => {
    expect(() => parseConfig({ syntax: 'json', text: '{\n"password": hunter2\n}' })).toThrow(
        expect.objectContaining({ fault: { kind: 'syntax', line: 2, reason: "Object value expected after ':'" } }),
    );
});
