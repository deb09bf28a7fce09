import coerce from 'semver/functions/coerce';
import { z } from 'zod';
import { orNull } from '@/station/link/decoding';
import { compareVersions, type MaintenanceControl, type UpdateCheck } from '@/station/model/maintenance';
import type { FlowWire } from '../frames';

/** The station itself waits up to 10 s for GitHub. */
const CHECK_TIMEOUT_MS = 30_000;

const STATES = { idle: 'idle', running: 'running', done_ok: 'nothingNew', done_err: 'failed' } as const;

const check = z.object({
    current: z.string(),
    latest: orNull(z.string()),
    check_failed: z.boolean().catch(false),
    update_available: z.boolean(),
    remote_version: orNull(z.string()),
});
const progress = z.object({ status: z.enum(['idle', 'running', 'done_ok', 'done_err']), log: z.string() });

function judge(reply: z.infer<typeof check>): Omit<UpdateCheck, 'installable'> {
    const latest = reply.check_failed ? null : reply.latest;
    // The Bost fork follows a branch and names a commit, such as `bost@ef012345`, so only it can tell.
    if (latest?.includes('@')) {
        const verdict = reply.update_available ? 'available' : 'upToDate';
        return { latest: reply.remote_version ? `${reply.remote_version} (${latest})` : latest, verdict };
    }
    // Semver would take the build hash for a pre-release.
    return compareVersions(coerce(reply.current)?.version ?? null, latest);
}

/** A POST to any path under `/api/update` starts an update, so the two readers must stay GETs. */
export function createUpdates({
    api,
}: FlowWire): Pick<MaintenanceControl, 'checkForUpdate' | 'startUpdate' | 'readUpdate'> {
    return {
        async checkForUpdate() {
            const reply = await api.json(check, { path: '/api/update/check', timeoutMs: CHECK_TIMEOUT_MS });
            return { ...judge(reply), installable: true };
        },
        startUpdate: async () => void (await api.text({ method: 'POST', path: '/api/update' })),
        async readUpdate() {
            const { status, log } = await api.json(progress, { path: '/api/update/status' });
            // Only the log tells a finished build from having had nothing to build.
            const isRestarting = status === 'done_ok' && /^--- .*Restarting service/m.test(log);
            return { state: isRestarting ? 'restarting' : STATES[status], log };
        },
    };
}
