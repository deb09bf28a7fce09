import { createStore } from 'zustand/vanilla';
import { createMemoryStore } from '@/storage/memoryStore';
import { createFakeAlerts } from './alerts';
import { createFakeGlance } from './glance';
import { createMemoryNetwork } from './memoryNetwork';

function createFakeFiles() {
    const files = {
        shared: [],
        /** What the next pick gives. */
        toPick: null,
        share: async (file) => void files.shared.push(file),
        pick: async () => files.toPick,
    };
    return files;
}

let idCount = 0;

export function createFakeServices(overrides = {}) {
    return {
        appVersion: '1.2.3',
        network: createMemoryNetwork(),
        storage: createMemoryStore(),
        secrets: createMemoryStore(),
        files: createFakeFiles(),
        inForeground: createStore(() => true),
        alerts: createFakeAlerts(),
        glance: createFakeGlance(),
        callsignSourceFor: (driver) => driver.callsigns,
        newId: () => `id-${++idCount}`,
        openSystemSettings: async () => undefined,
        ...overrides,
    };
}
