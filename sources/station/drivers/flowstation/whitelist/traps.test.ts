import { describe, expect, it } from 'vitest';
import { configFileFor } from '../../../../../dev/stations/flowstation/config/configFile';
import { plain } from '../../../../../dev/stations/standIn';
import { openDriver } from '../../../../../test/support/openDriver';

const MULTI_LINE = `
# Who may use the cell
[security]
# Club radios
issi_whitelist = [
    2620001, # Base
    # Lent out
    2620002,
]
max_registered_clients = 50 # Plenty
`;

const FILE = configFileFor(null);

async function open(configText) {
    const opened = await openDriver('flowstation', { login: null, configText });
    const post = (body, headers = {}) =>
        opened.standIn.answer({ method: 'POST', path: '/api/whitelist', headers, body });
    const setList = (entries) => opened.driver.whitelist.change(() => ({ entries, enforced: entries.length > 0 }));
    return { ...opened, post, setList, config: opened.simulator.config };
}

describe('the stand-in, like the real station', () => {
    it('kicks every other radio for a first entry, even in open mode', async () => {
        const { post, simulator } = await open(`${FILE}[security]\nwhitelist_mode = "open"\n`);
        await post('[2620001]');
        expect([...simulator.radios.registered.keys()]).toEqual([2620001]);
    });

    it('empties the list for a body that has no length', async () => {
        const { post, simulator } = await open(`${FILE}[security]\nissi_whitelist = [1]\n`);
        await post('[2620001]', { 'transfer-encoding': 'chunked' });
        expect(simulator.whitelist.current()).toEqual({ entries: [], enforced: false });
    });

    it('says OK and breaks a file whose array spans several lines', async () => {
        const { post, config } = await open(FILE + MULTI_LINE);
        expect(await post('[2620001]')).toMatchObject({ body: 'OK' });
        expect(config.verdictOn(config.text)).toMatchObject({ stage: 'does not parse' });
    });
});

describe.each([
    ['an array over several lines', FILE + MULTI_LINE],
    ['the same with CRLF', (FILE + MULTI_LINE).replaceAll('\n', '\r\n')],
    ['a comment beside the array', `${FILE}[security]\nissi_whitelist = [2620001] # Base\n`],
    ['a spaced header', `${FILE}[ security ]\nissi_whitelist = [2620001]\n`],
    ['a quoted key', `${FILE}[security]\n"issi_whitelist" = [2620001]\n`],
    ['a dotted key', `security.issi_whitelist = [2620001]\n${FILE}`],
    ['an inline table', `security = { issi_whitelist = [2620001] }\n${FILE}`],
])('a config with %s', (_layout, configText) => {
    it('is valid after every request, and keeps its comments and secrets', async () => {
        const { setList, config, network, simulator } = await open(configText);
        const verdicts = new Set();
        const { carry } = network.conditions;
        network.conditions.carry = (leg, deliver) => {
            if (leg === 'reply' && network.requests.at(-1).method === 'POST')
                verdicts.add(config.verdictOn(config.text));
            carry(leg, deliver);
        };

        for (const entries of [[2620001, 2620002, 2620003], []]) {
            expect(await setList(entries)).toBe('saved');
            expect([simulator.whitelist.current().entries, config.values().security.issi_whitelist]).toEqual([
                entries,
                entries,
            ]);
        }
        expect([...verdicts]).toEqual([null]);
        for (const comment of configText.match(/#.*/g)) expect(config.text).toContain(comment);
        expect(config.values().brew).toEqual(config.running().brew);
    });
});

it('adds one line to an array over several lines', async () => {
    const { setList, config } = await open(FILE + MULTI_LINE);
    const before = config.text;
    await setList([2620001, 2620002, 2620003]);
    expect(config.text).toBe(before.replace('    2620002,\n', '$&    2620003,\n'));
});

it('puts the file back as it was when the list is refused', async () => {
    const { setList, config, standIn } = await open(FILE + MULTI_LINE);
    const before = config.text;
    standIn.route('POST /api/whitelist', () => plain('Invalid whitelist', 400));
    await expect(setList([1])).rejects.toMatchObject({ fault: 'refused' });
    expect(config.text).toBe(before);
});

it('reports a list that was applied but not saved', async () => {
    const { setList, standIn } = await open(FILE);
    standIn.route('POST /api/whitelist', () =>
        plain('Applied at runtime; failed to write config file (check permissions)'),
    );
    expect(await setList([1])).toBe('unsaved');
});
