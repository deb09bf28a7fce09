import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Without these the CLI calls Expo's servers, downloads DevTools and announces itself on the network. */
const KEEP_TO_THIS_MACHINE = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
};

export function startExpo(args: string[], stdio: StdioOptions = 'inherit'): ChildProcess {
    const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: PROJECT_ROOT,
        env: { ...process.env, ...KEEP_TO_THIS_MACHINE },
        stdio,
    });
    process.once('exit', () => child.kill());
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
    return child;
}

export async function runExpo(args: string[]): Promise<void> {
    const [code] = await once(startExpo(args), 'exit');
    if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
