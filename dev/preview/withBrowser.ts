import type { AddressInfo } from 'node:net';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { chromiumOptions } from './chromium';
import { openFrontDoor } from './frontDoor';
import { buildOptimised } from './optimisedBuild';

/** Opens a page with empty storage, whose paths lead to the preview. */
export type OpenPage = (options: BrowserContextOptions) => Promise<Page>;

/** Runs a script against the optimised preview in Chromium. */
export async function withBrowser(name: string, script: (openPage: OpenPage) => Promise<void>): Promise<void> {
    const door = await openFrontDoor(0, await buildOptimised(name));
    const baseURL = `http://localhost:${(door.address() as AddressInfo).port}`;
    const browser = await chromium.launch(chromiumOptions());
    try {
        await script((options) => browser.newPage({ baseURL, ...options }));
    } finally {
        await browser.close();
        door.close().closeAllConnections();
    }
}
