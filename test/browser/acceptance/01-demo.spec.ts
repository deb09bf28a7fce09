import { expect } from '../fixtures';
import { check } from './check';

check(
    1,
    'a fresh install runs the demo, with radios and a call',
    async ({ app }) => {
        await app.startDemo();
        await expect(app.button(/Radios online 12/)).toBeVisible();
        await expect(app.button(/(Group|Individual) call/).first()).toBeInViewport({ ratio: 1, timeout: 30_000 });
    },
    ['demo'],
);
