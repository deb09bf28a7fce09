import { native } from './nativeSide';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, DeviceEventEmitter, Dimensions, Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { followAppState } from '@/device/appState';
import { createDeviceFiles } from '@/device/files';
import { createDeviceGlance } from '@/device/glance';
import { INKS } from '@/device/glance/inks';
import { deviceNetwork } from '@/device/network';
import { letTabletsTurn } from '@/device/orientation';
import { deviceSecrets, deviceStorage } from '@/device/storage';
import { createHttp } from '@/station/link/http';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NOW = new Date(2027, 2, 10, 12).getTime();
const MINUTE = 60_000;
const isIos = Platform.OS === 'ios';
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    native.allowsActivities = true;
});

describe('network', () => {
    const ask = (request) =>
        createHttp(deviceNetwork, new AbortController().signal)(
            { host: 'station.test', port: 8080, tls: false },
            request,
        );

    test('a request keeps out of the cookie jar and the cache, follows no redirect, and can read Set-Cookie', async () => {
        native.http.mockResolvedValue({ status: 200, headers: [['Set-Cookie', 'session=2']], text: 'ok' });
        const reply = await ask({
            method: 'POST',
            path: '/sds',
            json: { text: 'grüß' },
            headers: { Cookie: 'session=1' },
        });

        const [url, options, body] = native.http.mock.lastCall;
        expect(url).toBe('http://station.test:8080/sds');
        expect(options).toMatchObject({ method: 'POST', credentials: 'omit', redirect: 'manual' });
        const headers = new Headers(options.headers);
        expect([headers.get('cookie'), headers.get('cache-control')]).toEqual(['session=1', 'no-store']);
        expect(new TextDecoder().decode(body)).toBe('{"text":"grüß"}');
        expect([reply.text, reply.header('set-cookie')]).toEqual(['ok', 'session=2']);
    });

    test('a station that does not answer is told from one that cannot be reached', async () => {
        native.http.mockReturnValue(new Promise(() => undefined));
        const silence = ask({ path: '/' }).catch((error) => error.fault);
        await pass(10_000);
        expect(await silence).toBe('noAnswer');

        native.http.mockRejectedValue(new Error('Connection refused'));
        await expect(ask({ path: '/' })).rejects.toMatchObject({ fault: 'unreachable' });
    });

    test('a socket carries its headers, and one that opens after it was given up is closed', () => {
        const listener = { opened: jest.fn() };
        const headers = { Cookie: 'session=1' };
        deviceNetwork.openSocket({ url: 'ws://station.test/ws', headers }, listener).close();
        const [, , options, id] = native.sockets.connect.mock.lastCall;
        expect(options).toEqual({ headers });

        native.sockets.close.mockClear();
        DeviceEventEmitter.emit('websocketOpen', { id, protocol: '' });
        expect(native.sockets.close).toHaveBeenCalledWith(1000, '', id);
        expect(listener.opened).not.toHaveBeenCalled();
    });
});

test('secrets go to the keychain, readable while locked and for this device only', async () => {
    await deviceSecrets.set('station.1.current', 'secret');
    await deviceStorage.set('stations/1', 'plain');
    expect(native.keychain.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'station.1.current', {
        keychainAccessible: native.keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    expect([await deviceStorage.keys(), await deviceStorage.get('stations/1')]).toEqual([['stations/1'], 'plain']);
});

describe('files', () => {
    const BACKUP = { name: 'Hill/top.json', mimeType: 'application/json', text: '{}' };

    test('a shared file lasts as long as its receiver needs it', async () => {
        await createDeviceFiles().share(BACKUP);
        const file = new File(native.sharing.shareAsync.mock.lastCall[0]);
        expect([file.name, await file.text()]).toEqual(['Hill-top.json', '{}']);
        await pass();
        expect(file.exists).toBe(!isIos);
        await pass(5 * MINUTE);
        expect(file.exists).toBe(false);
    });

    test('a launch removes what the last one was sharing', async () => {
        await createDeviceFiles().share(BACKUP);
        createDeviceFiles();
        expect(new Directory(Paths.cache).list()).toEqual([]);
    });

    test('picking leaves no copy behind, and never deletes the original', async () => {
        const handedOver = new File(Paths.document, 'backup.json');
        handedOver.create();
        handedOver.write('{}');
        native.picker.getDocumentAsync.mockResolvedValue({
            assets: [{ uri: handedOver.uri, name: 'backup.json', size: 2 }],
        });

        const picked = await createDeviceFiles().pick();
        expect(new TextDecoder().decode(await picked.read())).toBe('{}');
        expect(native.picker.getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
        expect(handedOver.exists).toBe(!isIos);
    });
});

test.each([
    ['background', false],
    ['unknown', false],
    ['inactive', true],
])('a launch in the %s state counts as foreground: %s', (state, expected) => {
    AppState.currentState = state;
    const inForeground = followAppState();
    expect(inForeground.getState()).toBe(expected);
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(inForeground.getState()).toBe(true);
});

test('only a tablet turns every way up, and only once it has a window', () => {
    const inForeground = createStore(() => true);
    const useScreen = (width) => Dimensions.set({ window: { width, height: 1180 }, screen: { width, height: 1180 } });
    useScreen(390);
    letTabletsTurn(inForeground);
    useScreen(820);
    inForeground.setState(false);
    expect(native.orientation.lockPlatformAsync).not.toHaveBeenCalled();
    inForeground.setState(true);
    expect(native.orientation.lockPlatformAsync).toHaveBeenCalledWith(isIos ? [1, 2, 3, 4] : 13);
});

describe('outside the app', () => {
    const READING = { at: NOW, radios: 12, calls: 2, brew: null, emergencies: [] };
    const SUMMARY = { station: 'Hilltop', isOffline: false, reading: READING };
    const CALL = {
        title: 'Fire <North> · TG 91',
        speaker: 'Speaker 2620001',
        note: 'Group call',
        link: 'tetrode://calls',
        startedAt: NOW - MINUTE,
        staleAt: NOW + 2 * MINUTE,
        endsAt: NOW + 240 * MINUTE,
    };
    let glance;
    beforeEach(() => {
        glance = createDeviceGlance();
        glance.watchService?.onStopPressed(glance.watchService.stop);
    });

    test('the system is asked for the background task, and told when its work is done', async () => {
        const work = jest.fn(async () => undefined);
        glance.backgroundTask.define(work);
        await glance.backgroundTask.setScheduled(true);
        const [taskName, options] = native.scheduler.registerTaskAsync.mock.lastCall;
        expect(options).toEqual({ minimumInterval: 15 });

        await native.tasks.addListener.mock.lastCall[1]({ executionInfo: { taskName, eventId: 'a' } });
        expect(work).toHaveBeenCalledTimes(1);
        expect(native.tasks.notifyTaskFinishedAsync).toHaveBeenCalledWith(taskName, { eventId: 'a', result: 1 });
    });

    test('the screen is held and released under one tag', async () => {
        await glance.keepScreenAwake(true);
        await glance.keepScreenAwake(false);
        expect(native.screen.activate).toHaveBeenCalledTimes(1);
        expect(native.screen.deactivate.mock.calls).toEqual(native.screen.activate.mock.calls);
    });

    test('a call is not followed where the system forbids it', async () => {
        native.allowsActivities = false;
        expect(await glance.callActivity.start(CALL)).toBe(false);
    });

    if (isIos) {
        test('the widget has a timeline that turns stale by itself, and holds only what UserDefaults can', async () => {
            for (const summary of [null, { ...SUMMARY, reading: null }, SUMMARY]) {
                await glance.widgets.show(summary);
                expect(native.timeline).toStrictEqual(
                    JSON.parse(JSON.stringify(native.timeline), (_, value) => value ?? undefined),
                );
            }
            expect(native.timeline).toMatchObject([
                { timestamp: NOW, props: { face: { isStale: false } } },
                { timestamp: NOW + 10 * MINUTE, props: { face: { isStale: true } } },
            ]);
        });

        test('a Live Activity is updated in place, and a later launch can end it', async () => {
            await glance.callActivity.start(CALL);
            await glance.callActivity.update({ ...CALL, speaker: 'Speaker 2620002' });
            expect([...native.activities]).toMatchObject([
                { url: 'tetrode://calls', staleDate: CALL.staleAt, props: expect.stringContaining('2620002') },
            ]);
            await createDeviceGlance().callActivity.end();
            expect(native.activities.size).toBe(0);
            await expect(glance.callActivity.update(CALL)).rejects.toThrow();
        });
        return;
    }

    const posted = () => native.notifications.displayNotification.mock.lastCall[0];
    const sendEvent = (event) => native.headlessTasks['app.notifee.notification-event'](event);
    const flatten = ({ props, children = [] }) => [props, ...children.flatMap(flatten)];

    async function drawn(drawing) {
        await drawing;
        await pass();
        const nodes = flatten(native.androidWidget.drawWidgetById.mock.lastCall[0].light);
        return {
            texts: nodes.flatMap(({ text }) => text ?? []),
            links: nodes.flatMap(({ clickActionData }) => clickActionData?.uri ?? []),
            colors: [...new Set(nodes.flatMap(({ color }) => color ?? []))],
        };
    }

    test('the widget shows the figures, an emergency in their place, or that there is no station', async () => {
        expect(await drawn(glance.widgets.show(SUMMARY))).toMatchObject({
            texts: ['Hilltop', '12', 'Radios', '2', 'Calls', '—', 'BREW', 'As of 10 Mar 12:00'],
            links: ['tetrode://', 'tetrode://radios', 'tetrode://calls', 'tetrode://health'],
        });
        const reading = { ...READING, emergencies: [{ radio: '2620001', isActive: true }] };
        expect(await drawn(glance.widgets.show({ ...SUMMARY, reading }))).toMatchObject({
            texts: ['Hilltop', 'Emergency', '2620001', 'As of 10 Mar 12:00'],
            links: ['tetrode://emergencies'],
        });
        expect((await drawn(glance.widgets.show(null))).texts).toContain('No station');
    });

    test('the system’s own update greys an old widget and asks for a snapshot', async () => {
        const work = jest.fn(async () => undefined);
        glance.backgroundTask.define(work);
        await glance.widgets.show(SUMMARY);
        await pass(30 * MINUTE);

        const widget = await drawn(native.headlessTasks.RNWidgetBackgroundTask({ widgetAction: 'WIDGET_UPDATE' }));
        expect(widget.texts).toContain('Stale · 10 Mar 12:00');
        expect(widget.colors).toEqual([INKS.light.secondary]);
        expect(work).toHaveBeenCalledTimes(1);
    });

    test('a followed call is an ongoing notification with its own timer, whose names stay text', async () => {
        await glance.callActivity.start(CALL);
        expect(posted()).toMatchObject({
            title: 'Fire &lt;North&gt; · TG 91',
            android: { ongoing: true, showChronometer: true, timestamp: CALL.startedAt, timeoutAfter: 240 * MINUTE },
        });
        await sendEvent({ type: 1, detail: { notification: posted() } });
        expect(Linking.openURL).toHaveBeenCalledWith('tetrode://calls');

        await glance.callActivity.end();
        expect(native.notifications.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([posted().id]);
    });

    test('the foreground service’s task lasts until Stop is pressed', async () => {
        await glance.watchService.run({ title: 'Watching Hilltop', body: 'Connected' });
        expect(posted().android).toMatchObject({ asForegroundService: true, actions: [{ title: 'Stop' }] });

        const ended = jest.fn();
        native.headlessTasks['app.notifee.foreground-service-headless-task']({}).then(ended);
        await pass(MINUTE);
        expect(ended).not.toHaveBeenCalled();

        await sendEvent({ type: 2, detail: posted().android.actions[0] });
        await pass();
        expect(ended).toHaveBeenCalled();
        expect(native.notifications.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    test('Wi-Fi is told from mobile data', async () => {
        await pass();
        expect(glance.watchService.isOnWifi.getState()).toBe(false);
        native.network.addListener.mock.lastCall[1]({ type: 'WIFI' });
        expect(glance.watchService.isOnWifi.getState()).toBe(true);
    });
});
