import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/preview/chromium';

const port = process.env.TEST_PORT ?? '8391';

export default defineConfig({
    testDir: 'test/browser',
    testMatch: '*.spec.ts',
    fullyParallel: true,
    workers: 3,
    retries: 0,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${port}`,
        launchOptions: chromiumOptions(),
        viewport: { width: 390, height: 844 },
        actionTimeout: 20_000,
        contextOptions: { reducedMotion: 'reduce' },
        screenshot: 'only-on-failure',
    },
    webServer: { command: 'npm run preview', url: `http://127.0.0.1:${port}`, env: { PORT: port }, timeout: 600_000 },
});
