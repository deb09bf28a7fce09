import AxeBuilder from '@axe-core/playwright';
import { SCREEN_PATHS } from '../../dev/preview/screenPaths';
import { expect, SIZES, test } from './fixtures';

for (const [colorScheme, size, kind] of [
    ['light', 'phone', 'flowstation'],
    ['dark', 'tablet', 'token'],
]) {
    test(`no screen has a serious accessibility fault (${colorScheme}, ${size})`, async ({ app, page, connect }) => {
        await page.setViewportSize(SIZES[size]);
        await page.emulateMedia({ colorScheme });
        const { simulator } = await connect(kind, { lively: true });
        simulator.emergencies.raise(2620004);

        for (const path of SCREEN_PATHS) {
            await app.open(path);
            await expect(page.getByRole('progressbar')).toHaveCount(0);
            await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect
                .soft(
                    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
                    path,
                )
                .toEqual([]);
        }
    });
}
