import type { StationCore } from '@/station/core';
import type { ConfigDocument, StationConfig } from '@/station/model/config';
import type { Plan } from './change/plan';
import { sendPlan, type TypedSecrets } from './change/send';
import { hasEdits, type Draft } from './form/draft';
import { remember, type CopyReason } from './kept/history';
import { keepProfiles, type Profiles } from './kept/profiles';
import { openShelf, type Shelf } from './kept/shelf';

/** The configs that the phone keeps for one station, and the one way to put a whole config on it. */
export interface ConfigLibrary {
    history: Pick<Shelf, 'entries' | 'open'>;
    profiles: Profiles;
    /** Puts the station's present config in the history. Await it before any write that touches the file. */
    keepCopy(reason: CopyReason): Promise<void>;
    send(plan: Plan, secrets: TypedSecrets): Promise<StationConfig>;
    /** Lets a profile be saved from the draft, until the returned function is called. */
    shareDraft(draft: Draft): () => void;
    hasUnappliedEdits(): boolean;
}

export function keepConfigs(core: StationCore): ConfigLibrary {
    const { driver, records, newId } = core;
    const history = openShelf(records.folder('configHistory'), newId);
    let shared: Draft | null = null;
    const editedDraft = (): Draft | null => (shared && hasEdits(shared.getState()) ? shared : null);

    async function configAsSeen(): Promise<ConfigDocument> {
        const draft = editedDraft();
        return draft ? { syntax: draft.getState().base.syntax, text: draft.toText() } : driver.config.read();
    }

    return {
        history,
        profiles: keepProfiles(openShelf(records.folder('configProfiles'), newId), configAsSeen),
        keepCopy: async (reason) => remember(history, reason, await driver.config.read()),
        send: (plan, secrets) => sendPlan(core, history, plan, secrets),
        hasUnappliedEdits: () => editedDraft() !== null,
        shareDraft(draft) {
            shared = draft;
            return () => (shared = null);
        },
    };
}
