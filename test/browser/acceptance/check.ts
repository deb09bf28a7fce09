import { NETWORK_KINDS, SIZES, test } from '../fixtures';

/** One of the specification's acceptance checks, run at each size and against each of the given stand-ins. */
export function check(number, title, run, kinds = NETWORK_KINDS) {
    for (const [size, viewport] of Object.entries(SIZES)) {
        for (const kind of kinds) {
            test(`${number}. ${title} (${size}, ${kind})`, async ({ app, page, connect, startStation }) => {
                await page.setViewportSize(viewport);
                await run({ app, page, kind, size, startStation, connect: (options) => connect(kind, options) });
            });
        }
    }
}
