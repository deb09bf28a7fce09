import path from 'node:path';
import type { ViewportSize } from '@playwright/test';
import { PROJECT_ROOT } from '../dev/preview/expoCli';
import { exitWith } from '../dev/preview/launch';
import { createOperator } from '../dev/preview/operator';
import { withBrowser, type OpenPage } from '../dev/preview/withBrowser';

interface Scene {
    link: string;
    colorScheme: 'light' | 'dark';
    withEmergency?: boolean;
}

const IMAGES = path.join(PROJECT_ROOT, 'docs/images');
/** The preview's stand-in for the Home Screen is no part of the app. */
const APP_ONLY = 'aside { display: none }';
const FRAMES = `
    body { display: inline-flex; gap: 24px; margin: 0 }
    img { border: 1px solid #8886; border-radius: 30px }`;
/** Long enough for callsigns to arrive and plots to fill. */
const SETTLE_MS = 1500;

async function capture(openPage: OpenPage, viewport: ViewportSize, scene: Scene): Promise<Buffer> {
    const page = await openPage({ viewport, colorScheme: scene.colorScheme, deviceScaleFactor: 1.25 });
    const app = createOperator(page);
    await app.startDemo();
    const callOnSlot = app.button(/^TS\d/);
    await callOnSlot.first().waitFor();
    if (scene.withEmergency) await app.button('Raise an emergency now').click();
    await app.open(scene.link);
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot({ style: APP_ONLY }).finally(() => page.close());
}

async function draw(openPage: OpenPage, name: string, viewport: ViewportSize, scenes: Scene[]): Promise<void> {
    const shots = await Promise.all(scenes.map((scene) => capture(openPage, viewport, scene)));
    const images = shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`);
    const page = await openPage({});
    await page.setContent(`<!doctype html><style>${FRAMES}</style>${images.join('')}`);
    const { length } = await page.locator('body').screenshot({ path: path.join(IMAGES, name), omitBackground: true });
    console.log(`docs/images/${name}: ${Math.round(length / 1000)} kB`);
}

withBrowser('screenshots', async (openPage) => {
    await draw(openPage, 'phone.png', { width: 392, height: 844 }, [
        { link: '/', colorScheme: 'light' },
        { link: '/rf', colorScheme: 'dark' },
        { link: '/radios', colorScheme: 'light' },
        { link: '/emergencies', colorScheme: 'dark', withEmergency: true },
    ]);
    await draw(openPage, 'tablet.png', { width: 1180, height: 852 }, [{ link: '/', colorScheme: 'light' }]);
}).catch(exitWith);
