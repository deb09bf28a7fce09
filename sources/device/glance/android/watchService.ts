import { noop } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { createStore } from 'zustand/vanilla';
import type { WatchService } from '@/glance/services';
import type { Readable } from '@/storage/readable';
import { words } from '@/text';
import { handlePresses, post } from './notifications';

const labels = words.glance.watching;
const SERVICE = { id: 'watching', name: labels.title, importance: AndroidImportance.LOW };
const WARNING = {
    id: 'watching-paused',
    name: labels.pausedChannel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
};
const STOP = { title: labels.stop, pressAction: { id: 'stop' } };

function followWifi(): Readable<boolean> {
    const isOnWifi = createStore(() => true);
    const note = ({ type }: NetworkState): void =>
        isOnWifi.setState(type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET);
    addNetworkStateListener(note);
    getNetworkStateAsync().then(note, noop);
    return isOnWifi;
}

export function createWatchService(): WatchService {
    // React Native runs timers in the background only while a task's promise is pending.
    let task: Promise<void> | null = null;
    let endTask = noop;
    notifee.registerForegroundService(async () => void (await task));

    return {
        isOnWifi: followWifi(),
        run(notice) {
            task ??= new Promise((resolve) => (endTask = resolve));
            return post(SERVICE, notice, {
                asForegroundService: true,
                ongoing: true,
                autoCancel: false,
                actions: [STOP],
            });
        },
        async stop() {
            // The library stops a service that is not running by starting it first.
            if (!task) return;
            task = null;
            endTask();
            await notifee.stopForegroundService();
        },
        warn: (notice) => (notice ? post(WARNING, notice, {}) : notifee.cancelNotification(WARNING.id)),
        onStopPressed: (listener) => handlePresses(async (id) => (id === STOP.pressAction.id ? listener() : undefined)),
    };
}
