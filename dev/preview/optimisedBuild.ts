import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_ROOT, runExpo } from './expoCli';
import type { Relay } from './relay';

/** Exports the dev entry in production mode and serves it. Each name gets its own folder, so builds can coexist. */
export async function buildOptimised(name: string): Promise<Relay> {
    const output = path.join(PROJECT_ROOT, 'dist', name);
    await runExpo(['export', '--platform', 'web', '--output-dir', output, 'dev']);
    return { request: sirv(output, { single: true, dotfiles: true }), upgrade: (_, socket) => socket.destroy() };
}
