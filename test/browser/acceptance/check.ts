import { NETWORK_KINDS, SIZES, test } from '../fixtures';

/** One of the specification's acceptance checks. It runs at both sizes, and the stand-ins take turns at each. */
export function check(number, title, run, kinds = NETWORK_KINDS) {
    Object.entries(SIZES).forEach(([size, viewport], index) => {
        const kind = kinds[(number + index) % kinds.length];
        test(`${number}. ${title} (${size}, ${kind})`, async ({ app, page, connect, startStation }) => {
            await page.setViewportSize(viewport);
            await run({ app, page, kind, size, startStation, connect: (options) => connect(kind, options) });
        });
    });
}
