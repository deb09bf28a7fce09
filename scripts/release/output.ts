import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../dev/preview/expoCli';

/** An empty folder under dist/release. What a check makes there is left for inspection. */
export function freshOutput(name: string): string {
    const folder = path.join(PROJECT_ROOT, 'dist/release', name);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    return folder;
}
