import path from 'node:path';
import type { Page } from '@playwright/test';
import { PROJECT_ROOT } from '../dev/preview/expoCli';
import { exitWith } from '../dev/preview/launch';
import { createOperator } from '../dev/preview/operator';
import { withBrowser, type OpenPage } from '../dev/preview/withBrowser';

interface Size {
    width: number;
    height: number;
}

const IMAGES = path.join(PROJECT_ROOT, 'docs/images');
const PHONE: Size = { width: 390, height: 844 };
const TABLET: Size = { width: 1180, height: 884 };
const deviceScaleFactor = 1.5;
/** The preview's stand-in for the Home Screen is no part of the app. */
const APP_ONLY = 'aside { display: none }';
const FRAMES = `
    body { display: inline-flex; gap: 20px; margin: 0 }
    img { border: 1px solid #8886; border-radius: 24px }`;
/** Long enough for callsigns to arrive and plots to fill. */
const SETTLE_MS = 1500;

async function openDemo(openPage: OpenPage, viewport: Size): Promise<Page> {
    const page = await openPage({ viewport, deviceScaleFactor, reducedMotion: 'reduce' });
    const app = createOperator(page);
    await app.startDemo();
    await app.button(/^TS\d/).first().waitFor();
    return page;
}

async function capture(page: Page, screen: string, colorScheme: 'light' | 'dark'): Promise<Buffer> {
    await page.emulateMedia({ colorScheme });
    await createOperator(page).open(screen);
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot({ style: APP_ONLY });
}

async function saveSideBySide(openPage: OpenPage, name: string, shots: Buffer[], { width }: Size): Promise<void> {
    const page = await openPage({ deviceScaleFactor });
    const images = shots.map((shot) => `<img width="${width}" src="data:image/png;base64,${shot.toString('base64')}">`);
    await page.setContent(`<!doctype html><style>${FRAMES}</style>${images.join('')}`);
    const { length } = await page.locator('body').screenshot({ path: path.join(IMAGES, name), omitBackground: true });
    console.log(`docs/images/${name}: ${Math.round(length / 1000)} kB`);
}

async function drawPhones(openPage: OpenPage): Promise<void> {
    const page = await openDemo(openPage, PHONE);
    const shots = [
        await capture(page, '/', 'light'),
        await capture(page, '/rf', 'dark'),
        await capture(page, '/radios', 'light'),
    ];
    const app = createOperator(page);
    await app.tab('Overview').click();
    await app.button('Raise an emergency now').click();
    shots.push(await capture(page, '/emergencies', 'dark'));
    await saveSideBySide(openPage, 'phone.png', shots, PHONE);
}

async function drawTablet(openPage: OpenPage): Promise<void> {
    const page = await openDemo(openPage, TABLET);
    await saveSideBySide(openPage, 'tablet.png', [await capture(page, '/', 'light')], TABLET);
}

withBrowser('screenshots', async (openPage) => {
    await drawPhones(openPage);
    await drawTablet(openPage);
}).catch(exitWith);
