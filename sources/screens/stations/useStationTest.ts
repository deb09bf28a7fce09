import { isEqual } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { StationDetails } from '@/runtime/stationBook';
import type { SignInMethod } from '@/station/model/access';
import type { Snapshot } from '@/station/model/events';
import { connectOnce, findStation, type FoundStation } from '@/station/setup/testStation';
import { credentialsFor, type StationEntry } from './stationFields';

/** How far a test has come. */
export interface TestProgress {
    entry: StationEntry;
    found?: FoundStation;
    outcome?: { snapshot: Snapshot } | { error: unknown } | { missing: 'token' | 'login' };
}

interface StationTest {
    progress: TestProgress | null;
    /** How the station wants to be signed in to, as far as is known. */
    signIn: SignInMethod;
    run(entry: StationEntry): Promise<void>;
    /** What to save, provided that this very address and secret have passed. */
    approve(entry: StationEntry): StationDetails | null;
}

export function useStationTest(saved: StationDetails | undefined): StationTest {
    const { network } = useRuntime().services;
    const [progress, setProgress] = useState<TestProgress | null>(null);
    const [signIn, setSignIn] = useState(saved?.access.credentials.method ?? 'token');
    const [passed, setPassed] = useState<Omit<StationDetails, 'name'> | undefined>(saved);
    const underWay = useRef<AbortController>(null);

    useEffect(() => () => underWay.current?.abort(), []);

    async function run(entry: StationEntry): Promise<void> {
        underWay.current?.abort();
        const { signal } = (underWay.current = new AbortController());
        const report = (step: Partial<TestProgress>): void => {
            if (!signal.aborted) setProgress((before) => ({ ...before, entry, ...step }));
        };

        setProgress({ entry });
        setPassed(saved);
        try {
            const found = await findStation(entry.address, network, signal);
            setSignIn(found.signIn);
            report({ found });

            const credentials = credentialsFor(found.signIn, entry);
            if (!credentials) return report({ outcome: { missing: found.signIn === 'token' ? 'token' : 'login' } });
            const access = { address: entry.address, credentials };
            report({ outcome: { snapshot: await connectOnce(found.kind, access, network, signal) } });
            setPassed({ kind: found.kind, access });
        } catch (error) {
            report({ outcome: { error } });
        }
    }

    function approve(entry: StationEntry): StationDetails | null {
        const access = { address: entry.address, credentials: credentialsFor(signIn, entry) };
        return passed && isEqual(access, passed.access) ? { ...passed, name: entry.name } : null;
    }

    return { progress, signIn, run, approve };
}
