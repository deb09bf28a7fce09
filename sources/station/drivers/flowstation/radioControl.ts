import type { Capabilities } from '@/station/model/capabilities';
import type { Issi } from '@/station/model/identity';
import { isRedundant, type Radio, type RadioControl, type Regroup } from '@/station/model/radio';
import { StationError } from '@/station/model/stationError';
import type { FlowFrame, FlowWire } from './frames';
import { sendAndConfirm } from './socketCommand';

/** Every other status is the station describing its own queue. */
function isRadiosAnswer(status: FlowFrame<'dgna_status'>): boolean {
    return /^(SS-DGNA \w+|Legacy MM) ACK/.test(status.detail);
}

function reportRegroups({ frames, emit }: FlowWire): void {
    const lastQueued = new Map<Issi, Regroup>();
    frames.on('dgna_status', (status) => {
        const stated: Regroup = { issi: status.issi, talkgroup: status.gssi, action: status.attach ? 'add' : 'remove' };
        if (isRadiosAnswer(status)) {
            // A legacy answer may name no group.
            const regroup = status.gssi === 0 ? lastQueued.get(status.issi) : stated;
            const stage = status.accepted ? 'confirmed' : 'refused';
            if (regroup) emit({ type: 'regroup', progress: { ...regroup, stage, at: Date.now() } });
        } else if (status.accepted) {
            lastQueued.set(status.issi, stated);
            emit({ type: 'regroup', progress: { ...stated, stage: 'waiting', at: Date.now() } });
        }
    });
    frames.on('ms_deregistered', ({ issi }) => lastQueued.delete(issi));
}

export function createRadioControl(
    wire: FlowWire,
    roster: ReadonlyMap<Issi, Radio>,
    capabilities: () => Capabilities,
): RadioControl {
    reportRegroups(wire);
    return {
        kick: (issi) =>
            sendAndConfirm(
                wire,
                { type: 'kick', issi },
                {
                    watch: ({ confirm }) =>
                        wire.frames.on('ms_deregistered', (left) => left.issi === issi && confirm()),
                    refusalWarning: new RegExp(`^CMCE: kick_ms issi=${issi} `),
                },
            ),

        async regroup(regroup) {
            const { issi, talkgroup: gssi } = regroup;
            const attach = regroup.action === 'add';
            const { reportsRegroupAnswer } = capabilities();
            const isDone = (): boolean => {
                const radio = roster.get(issi);
                return radio !== undefined && isRedundant(regroup, radio);
            };
            // The station would accept a duplicate.
            if (isDone()) throw new StationError('refused');

            await sendAndConfirm(
                wire,
                { type: 'dgna', issi, gssi, attach, mnemonic: regroup.name },
                {
                    watch({ confirm, refuse }) {
                        if (!reportsRegroupAnswer) {
                            return wire.events.on('radio', () => isDone() && confirm());
                        }
                        return wire.frames.on('dgna_status', (status) => {
                            const isOurs = status.issi === issi && status.gssi === gssi && status.attach === attach;
                            if (!isOurs || isRadiosAnswer(status)) return;
                            if (status.accepted) confirm();
                            else refuse(status.detail);
                        });
                    },
                    refusalWarning: reportsRegroupAnswer ? undefined : new RegExp(`^DGNA: .*ISSI ${issi}\\b`),
                },
            );
        },
    };
}
