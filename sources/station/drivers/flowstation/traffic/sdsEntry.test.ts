import { expect, test } from 'vitest';
import { toMessage } from './sdsEntry';

test.each([
    [130, 'Hello', 'text'],
    [130, '', 'deliveryReport'],
    [137, '', 'data'],
    [3, '$GPGLL,5013.86,N,00827.52,E', 'position'],
    [131, '', 'position'],
])('protocol %i with the text %j is %s', (protocol_id, text, content) => {
    const entry = { direction: 'rx', source_issi: 2620001, dest_issi: 9999, is_group: false, protocol_id, text };
    expect(toMessage(entry, {}).content).toBe(content);
});
