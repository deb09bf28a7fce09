import { difference, isEqual } from 'es-toolkit';
import { ascendingSet } from '@/station/link/decoding';
import type { Snapshot } from '@/station/model/events';
import type { Gssi, Instant, Issi } from '@/station/model/identity';
import type { Radio, Signal } from '@/station/model/radio';
import type { FlowFrame, FlowWire } from './frames';
import { clockErrorIn } from './stationCalendar';

function toSignal({ rssi_dbm, rssi_dbfs }: FlowFrame<'ms_rssi'>, at: Instant): Signal | null {
    if (rssi_dbm !== null) return { value: rssi_dbm, unit: 'dBm', at };
    return rssi_dbfs === null ? null : { value: rssi_dbfs, unit: 'dBFS', at };
}

export function radiosOf(snapshot: FlowFrame<'snapshot'>): Pick<Snapshot, 'radios' | 'signals' | 'talkgroupNames'> {
    const signals = new Map<Issi, Signal>();
    const talkgroupNames = new Map<Gssi, string>();
    const clockError = clockErrorIn(snapshot);
    const radios = snapshot.ms.map((entry): Radio => {
        const lastSeenAt = Date.now() - entry.last_seen_secs_ago * 1000;
        const signal = toSignal(entry, lastSeenAt);
        if (signal) signals.set(entry.issi, signal);
        for (const { gssi, mnemonic } of entry.group_catalog) if (mnemonic) talkgroupNames.set(gssi, mnemonic);
        return {
            issi: entry.issi,
            talkgroups: ascendingSet(entry.groups),
            selectedTalkgroup: entry.selected_group,
            energySaving: entry.energy_saving_mode > 0,
            // By the station's clock, which may run ahead of the phone's.
            registeredAt: entry.registered_at && Math.min(entry.registered_at * 1000 - clockError, lastSeenAt),
        };
    });
    return { radios, signals, talkgroupNames };
}

export function translateRadioFrames({ frames, emit }: FlowWire, roster: ReadonlyMap<Issi, Radio>): void {
    function change(issi: Issi, changed: (radio: Radio) => Partial<Radio>): void {
        const before = roster.get(issi);
        const radio = before && { ...before, ...changed(before) };
        if (radio && !isEqual(radio, before)) emit({ type: 'radio', radio });
    }

    function changeGroups(issi: Issi, changed: (talkgroups: readonly Gssi[]) => Gssi[]): void {
        change(issi, (radio) => {
            const talkgroups = ascendingSet(changed(radio.talkgroups));
            const selectedTalkgroup = talkgroups.find((talkgroup) => talkgroup === radio.selectedTalkgroup) ?? null;
            return { talkgroups, selectedTalkgroup };
        });
    }

    // The burst that carries a registration is measured just before the radio is announced.
    let strayBurst: { issi: Issi; signal: Signal } | null = null;

    frames.on('ms_rssi', (frame) => {
        const signal = toSignal(frame, Date.now());
        if (!signal) return;
        if (roster.has(frame.issi)) emit({ type: 'radio.signal', issi: frame.issi, signal });
        else strayBurst = { issi: frame.issi, signal };
    });
    frames.on('ms_registered', ({ issi }) => {
        const radio = { issi, talkgroups: [], selectedTalkgroup: null, energySaving: false, registeredAt: Date.now() };
        emit({ type: 'radio', radio });
        if (strayBurst?.issi === issi) emit({ type: 'radio.signal', ...strayBurst });
        strayBurst = null;
    });
    frames.on('ms_deregistered', ({ issi }) => {
        if (roster.has(issi)) emit({ type: 'radio.left', issi });
    });
    frames.on('ms_energy_saving', ({ issi, mode }) => change(issi, () => ({ energySaving: mode > 0 })));
    frames.on('ms_groups', ({ issi, groups }) => changeGroups(issi, (held) => [...held, ...groups]));
    frames.on('ms_groups_detach', ({ issi, groups }) => changeGroups(issi, (held) => difference(held, groups)));
    frames.on('ms_groups_all', ({ issi, groups }) => changeGroups(issi, () => groups));
    frames.on('ms_group_catalog', ({ issi, groups }) => {
        changeGroups(issi, () => groups.filter((group) => group.is_attached).map((group) => group.gssi));
        for (const { gssi, mnemonic } of groups) {
            if (mnemonic) emit({ type: 'talkgroup.named', talkgroup: gssi, name: mnemonic });
        }
    });
}

/** A radio that leaves the cell it is listed on has gone to another station, and is never deregistered. */
export function followHandovers({ frames, emit }: FlowWire, roster: ReadonlyMap<Issi, Radio>): void {
    let cells = new Map<Issi, number>();
    frames.on('snapshot', ({ ms }) => (cells = new Map(ms.map(({ issi, cell }) => [issi, cell]))));
    frames.on('ms_registered', ({ issi }) => cells.delete(issi));
    frames.on('ms_cell', ({ issi, cell }) => roster.has(issi) && cells.set(issi, cell));
    frames.on('ms_moved_away', ({ issi, cell }) => {
        if (roster.has(issi) && cell === (cells.get(issi) ?? 0)) emit({ type: 'radio.left', issi });
    });
}

/** The station infers a radio's selected talkgroup from where it last spoke, but says so only in snapshots. */
export function followSelectedTalkgroups({ events, emit }: FlowWire, roster: ReadonlyMap<Issi, Radio>): void {
    events.on('call', ({ call }) => {
        const radio = call.speaker === null ? undefined : roster.get(call.speaker);
        if (radio && radio.selectedTalkgroup !== call.talkgroup) {
            emit({ type: 'radio', radio: { ...radio, selectedTalkgroup: call.talkgroup } });
        }
    });
}
