import '@/theme/configure';
import { v4 as uuid } from 'uuid';
import { start } from '@/app/start';
import { followAppState } from '@/device/appState';
import { version } from '../package.json';
import { STAND_IN_TOKEN } from './logins';
import { previewAlerts } from './services/alerts';
import { browserFiles } from './services/browserFiles';
import { createBrowserStore } from './services/browserStore';
import { fakeDirectory } from './services/fakeDirectory';
import { previewGlance } from './services/glance';
import { relayNetwork } from './services/relayNetwork';

start({
    appVersion: version,
    network: relayNetwork,
    storage: createBrowserStore('tetrode-storage'),
    secrets: createBrowserStore('tetrode-secrets'),
    files: browserFiles,
    inForeground: followAppState(),
    alerts: previewAlerts,
    glance: previewGlance,
    callsignSourceFor: (driver, { credentials }) =>
        credentials.method === 'token' && credentials.token === STAND_IN_TOKEN ? fakeDirectory : driver.callsigns,
    newId: () => uuid(),
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
});
