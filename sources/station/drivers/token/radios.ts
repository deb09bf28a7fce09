import { isEqual } from 'es-toolkit';
import { followRadios } from '@/station/link/radioRoster';
import type { Snapshot } from '@/station/model/events';
import type { Instant } from '@/station/model/identity';
import type { Radio, RadioControl, Signal } from '@/station/model/radio';
import type { TokenFrame, TokenWire } from './frames';

function toRadio({ issi, tg, es }: TokenFrame<'radio.update'>, registeredAt: Instant | null): Radio {
    return { issi, talkgroups: tg, selectedTalkgroup: null, energySaving: es, registeredAt };
}

function toSignal(value: number): Signal {
    return { value, unit: 'dBm', at: Date.now() };
}

export function radiosOf(
    { radios, talkgroups }: TokenFrame<'snapshot'>,
    { toPhoneTime }: TokenWire,
): Pick<Snapshot, 'radios' | 'signals' | 'talkgroupNames'> {
    return {
        radios: radios.map((radio) => toRadio(radio, radio.registeredAt && toPhoneTime(radio.registeredAt))),
        signals: new Map(radios.flatMap(({ issi, rssi }) => (rssi === null ? [] : [[issi, toSignal(rssi)]]))),
        talkgroupNames: new Map(talkgroups.map(({ id, name }) => [id, name])),
    };
}

export function createRadios({ frames, events, emit, api }: TokenWire): RadioControl {
    const roster = followRadios(events);

    frames.on('radio.update', (frame) => {
        const known = roster.get(frame.issi);
        const radio = toRadio(frame, known ? known.registeredAt : Date.now());
        if (!isEqual(radio, known)) emit({ type: 'radio', radio });
        if (frame.rssi !== null) emit({ type: 'radio.signal', issi: frame.issi, signal: toSignal(frame.rssi) });
    });
    frames.on('radio.remove', ({ issi }) => emit({ type: 'radio.left', issi }));
    frames.on('dgna', ({ state, name, ...regroup }) => {
        emit({ type: 'regroup', progress: { ...regroup, stage: state, at: Date.now() } });
        if (name) emit({ type: 'talkgroup.named', talkgroup: regroup.talkgroup, name });
    });

    return {
        async kick(issi) {
            await api.text({ method: 'POST', path: `/radios/${issi}/kick` });
        },
        async regroup({ issi, talkgroup, action, name }) {
            const path = `/radios/${issi}/talkgroups`;
            await api.text(
                action === 'add'
                    ? { method: 'POST', path, json: { talkgroup, name } }
                    : { method: 'DELETE', path: `${path}/${talkgroup}` },
            );
        },
    };
}
