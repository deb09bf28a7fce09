import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How tests, benchmarks and screenshots start the browser that is installed on this machine. */
export function chromiumOptions(): { executablePath: string } {
    const executablePath =
        process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its path.');
    return { executablePath };
}
