import type { Radio, Regroup, RegroupProgress, Signal } from '@/station/model/radio';
import { identityIn, secondsSince } from './fields';
import type { FlowServer } from './flowServer';

/** An uncalibrated receiver, with the long tail of a 32-bit float. */
const toDbfs = (signal: Signal): number => Math.fround(signal.value * 0.7 + 28);

function sendStatus(
    { audience }: FlowServer,
    regroup: Regroup,
    source: string,
    accepted: boolean,
    detail: string,
): void {
    const { issi, talkgroup: gssi, action } = regroup;
    audience.send({ accepted, attach: action === 'add', detail, gssi, issi, source, type: 'dgna_status' });
}

function reportRegroup(server: FlowServer, progress: RegroupProgress): void {
    const { issi, talkgroup, stage } = progress;
    const isAssign = progress.action === 'add';
    if (stage === 'waiting') {
        if (isAssign) server.audience.send({ groups: [talkgroup], issi, type: 'ms_groups' });
        const change = isAssign ? `GSSI ${talkgroup} assigned` : `dynamic GSSI ${talkgroup} deassigned`;
        return sendStatus(server, progress, 'MM', true, `Queued: ${change} in MM state`);
    }
    const accepted = stage === 'confirmed';
    const assignment = accepted ? 'Accepted attachment=Attached' : 'CapacityRejected attachment=NotAttached';
    const answer = isAssign ? `ASSIGN ACK assignment=${assignment}` : 'DEASSIGN ACK deassignment=DefinitionRemoved';
    sendStatus(server, progress, 'CMCE', accepted, `SS-DGNA ${answer}`);
}

function reportRadios(server: FlowServer): void {
    const { audience, simulator } = server;
    const { events, radios, power } = simulator;
    const announced = new Set<number>();

    const catalogOf = (radio: Radio): object[] =>
        radio.talkgroups.map((gssi) => {
            const mnemonic = radios.talkgroupNames.get(gssi) ?? null;
            return { attachment_mode: null, gssi, is_attached: true, is_dynamic: mnemonic !== null, mnemonic };
        });

    audience.addToSnapshot(() => ({
        dgna_attachment_mode_picker_enabled: false,
        dgna_default_attachment_mode: 0,
        dgna_log: [],
        ms: [...radios.registered.values()].map((radio) => {
            const signal = radios.signals.get(radio.issi);
            return {
                energy_saving_mode: radio.energySaving ? 1 : 0,
                group_catalog: catalogOf(radio),
                groups: radio.talkgroups,
                issi: radio.issi,
                last_seen_secs_ago: secondsSince(signal?.at ?? Date.now()),
                registered_at: server.journal.unixSeconds(radio.registeredAt ?? 0),
                rssi_dbfs: signal ? toDbfs(signal) : null,
                selected_group: radio.selectedTalkgroup,
            };
        }),
    }));

    events.on('radio', ({ radio }) => {
        const { issi } = radio;
        if (!announced.has(issi)) {
            announced.add(issi);
            const isNew = secondsSince(radio.registeredAt ?? 0) === 0;
            if (isNew) server.journal.summarise('INFO', `MS ${issi} registered`);
            audience.send({ issi, type: 'ms_registered' });
            audience.send({ issi, mode: radio.energySaving ? 1 : 0, type: 'ms_energy_saving' });
        }
        audience.send({ groups: radio.talkgroups, issi, type: 'ms_groups_all' });
        audience.send({ groups: catalogOf(radio), issi, type: 'ms_group_catalog' });
    });
    events.on('radio.left', ({ issi }) => {
        announced.delete(issi);
        audience.send({ issi, type: 'ms_deregistered' });
    });
    events.on('radio.signal', ({ issi, signal }) =>
        audience.send({ issi, rssi_dbfs: toDbfs(signal), type: 'ms_rssi' }),
    );
    events.on('regroup', ({ progress }) => reportRegroup(server, progress));
    power.on('halt', () => announced.clear());
}

export function serveRadios(server: FlowServer): void {
    const { journal } = server;
    const { radios } = server.simulator;
    reportRadios(server);

    server.command('kick', (command) => {
        const issi = identityIn(command, 'issi', journal);
        if (issi === null) return;
        if (radios.registered.has(issi)) radios.kick(issi);
        else journal.write('WARN', `CMCE: kick_ms issi=${issi} not found in subscriber_groups`);
    });

    server.command('dgna', (command) => {
        const issi = identityIn(command, 'issi', journal);
        const talkgroup = identityIn(command, 'gssi', journal);
        if (issi === null || talkgroup === null) return;

        const name = typeof command.mnemonic === 'string' ? command.mnemonic.trim().slice(0, 15) : undefined;
        const regroup: Regroup = { issi, talkgroup, name, action: command.attach === false ? 'remove' : 'add' };
        const reject = (reason: string): void => sendStatus(server, regroup, 'MM', false, `Rejected: ${reason}`);
        const radio = radios.registered.get(issi);
        if (!radio) return reject(`ISSI ${issi} is not registered on this cell`);
        if (regroup.action === 'remove' && !radio.talkgroups.includes(talkgroup)) {
            return reject(`GSSI ${talkgroup} is not attached`);
        }

        radios.regroup(regroup);
        const operation = regroup.action === 'add' ? 'ASSIGN' : 'DEASSIGN';
        sendStatus(server, regroup, 'CMCE', true, `Queued SS-DGNA ${operation} D-FACILITY via MCCH`);
    });
}
