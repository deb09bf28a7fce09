import { describe, expect, it } from 'vitest';
import { pass, settled } from '../../test/support/fakeClock';
import { openApp } from '../../test/support/openApp';
import { NETWORK_KINDS } from '../../test/support/standIns';
import { regroupMany } from './regroupMany';

describe.each(NETWORK_KINDS)('regrouping several radios on a %s station', (kind) => {
    async function start(issis, talkgroup) {
        const app = await openApp(kind);
        const results = [];
        const report = (result) => results.push(result.outcome);
        const done = regroupMany(
            app.connection(),
            issis,
            { talkgroup, action: 'add' },
            { signal: new AbortController().signal, report },
        );
        return { ...app, results, done };
    }

    it('gives a result for each', async () => {
        const { results, done, simulator } = await start([2620004, 2620001, 2620099], 91);
        await settled(done);
        expect(results).toEqual(['accepted', 'redundant', 'gone']);
        expect(simulator.radios.find(2620004).talkgroups).toEqual([9, 91]);
    });

    it('is paced, and sends none of the rest once the link has dropped', async () => {
        const { results, done, simulator, services } = await start([2620001, 2620002, 2620003, 2620004], 500);
        const regrouped = () =>
            [...simulator.radios.registered.values()].filter((radio) => radio.talkgroups.includes(500));
        await pass(400);
        expect(regrouped()).toHaveLength(2);

        services.network.sockets.at(-1).drop();
        await settled(done);
        await pass(30_000);
        expect(results).toEqual(['accepted', 'accepted', 'failed', 'failed']);
        expect(regrouped()).toHaveLength(2);
    });
});
