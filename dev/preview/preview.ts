import path from 'node:path';
import sirv from 'sirv';
import { PROJECT_ROOT, runExpo } from './expoCli';
import { exitWith, launch, PORT } from './launch';

async function preview(): Promise<void> {
    const output = path.join(PROJECT_ROOT, 'dist', `preview-${PORT}`);
    await runExpo(['export', '--platform', 'web', '--output-dir', output, 'dev']);
    await launch({ request: sirv(output, { single: true, dotfiles: true }), upgrade: (_, socket) => socket.destroy() });
}

preview().catch(exitWith);
