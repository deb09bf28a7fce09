import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { Linking } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Services } from '@/runtime/services';
import { words } from '@/text';
import { createDeviceAlerts } from './alerts';
import { followAppState } from './appState';
import { createDeviceFiles } from './files';
import { createDeviceGlance } from './glance';
import { deviceNetwork } from './network';
import { letTabletsTurn } from './orientation';
import { deviceSecrets, deviceStorage } from './storage';

export function createDeviceServices(): Services {
    const inForeground = followAppState();
    letTabletsTurn(inForeground);
    return {
        appVersion: Constants.expoConfig?.version ?? words.common.unknown,
        network: deviceNetwork,
        storage: deviceStorage,
        secrets: deviceSecrets,
        files: createDeviceFiles(),
        inForeground,
        alerts: createDeviceAlerts(),
        glance: createDeviceGlance(),
        callsignSourceFor: (driver) => driver.callsigns,
        newId: () => uuid({ random: getRandomBytes(16) }),
        openSystemSettings: () => Linking.openSettings(),
    };
}
