import { partition } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { StationCore } from '@/station/core';
import type { Issi } from '@/station/model/identity';
import type { Readable } from '@/storage/readable';
import { feedLedger } from './feed';
import { isActive, needsAttention, type Incident } from './incident';
import { keepLedger, type KeptLedger } from './keptLedger';
import { amend } from './ledger';

type IncidentList = Readable<readonly Incident[]>;

/** The station's emergencies, live and on record. */
export interface Incidents {
    /** The active ones, then those that ended and are not yet acknowledged; the newest first in each. */
    attention: IncidentList;
    /** The cleared and dismissed ones. */
    history: IncidentList;
    /** Settles, and never rejects, once the record has been read. The lists are live before that. */
    ready: Promise<void>;
    /** Settles, and never rejects, once everything so far is on the device. */
    saved(): Promise<void>;
    /** Clears a radio's alarm, and resolves when the station confirms. One that has just lapsed is acknowledged. */
    clear(id: string): Promise<void>;
    /** Acknowledges those of them that have ended. */
    dismiss(...ids: string[]): void;
    noteAlerts(id: string, alertsGiven: number): void;
    /** Forgets the ended and acknowledged ones. */
    clearHistory(): Promise<void>;
}

function listOf(kept: KeptLedger, select: (incidents: readonly Incident[]) => Incident[]): IncidentList {
    const list = createStore<readonly Incident[]>(() => []);
    kept.subscribe(() => {
        const next = select(kept.getState().incidents);
        if (!shallow(next, list.getState())) list.setState(next, true);
    });
    return list;
}

export function keepIncidents(core: StationCore): Incidents {
    const kept = keepLedger(core.records.folder('emergencies'), core.lifetime);
    const clearing = new Set<Issi>();
    feedLedger(core, kept, clearing);
    core.lifetime.addEventListener('abort', () => void kept.save());

    function amendOne(id: string, change: Partial<Incident>): void {
        kept.change((ledger) => amend(ledger, (incident) => incident.id === id, change));
    }

    function dismiss(...ids: string[]): void {
        const isDismissed = (incident: Incident): boolean => !isActive(incident) && ids.includes(incident.id);
        kept.change((ledger) => amend(ledger, isDismissed, { isAcknowledged: true }));
    }

    async function clear(id: string): Promise<void> {
        const isStillActive = (incident: Incident): boolean => incident.id === id && isActive(incident);
        const issi = kept.getState().incidents.find(isStillActive)?.issi;
        if (!issi) return dismiss(id);

        clearing.add(issi);
        await core.driver.emergencies.clear(issi).finally(() => clearing.delete(issi));
        // The station's reply can overtake its event.
        const end = { at: Date.now(), reason: 'clearedHere' } as const;
        kept.change((ledger) => amend(ledger, isStillActive, { end, isAcknowledged: true }));
    }

    return {
        attention: listOf(kept, (incidents) => partition(incidents.filter(needsAttention), isActive).flat()),
        history: listOf(kept, (incidents) => incidents.filter(({ isAcknowledged }) => isAcknowledged)),
        ready: kept.ready,
        saved: kept.save,
        clear,
        dismiss,
        noteAlerts: (id, alertsGiven) => amendOne(id, { alertsGiven }),
        clearHistory() {
            kept.change((ledger) => ({ ...ledger, incidents: ledger.incidents.filter(needsAttention) }));
            return kept.save();
        },
    };
}
