import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { createDeviceAlerts } from '@/device/alerts';
import { createFakeAlerts } from '../fakes/alerts';
import { pass, press, renderApp } from './renderApp';

// The libraries' own JavaScript runs. Only the native modules under it are replaced, by ones that record any call.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-modules-core', () => {
    const core = jest.requireActual('expo-modules-core');
    const recorders = {};
    const recordAnyCall = {
        get: (module, key) => (/^[a-z]/.test(key.toString()) ? (module[key] ??= jest.fn(async () => null)) : undefined),
    };
    const find = (name) =>
        /Notification|Haptics|Badge|PushToken/.test(name)
            ? (recorders[name] ??= new Proxy({}, recordAnyCall))
            : (core.requireOptionalNativeModule(name) ?? undefined);
    return { ...core, requireNativeModule: (name) => find(name) ?? {}, requireOptionalNativeModule: find };
});

const { requireNativeModule } = jest.requireMock('expo-modules-core');
const scheduler = requireNativeModule('ExpoNotificationScheduler');
const channels = requireNativeModule('ExpoNotificationChannelManager');
const permissions = requireNativeModule('ExpoNotificationPermissionsModule');
const haptics = requireNativeModule('ExpoHaptics');
const isAndroid = Platform.OS === 'android';

const ALERT = { id: 'one', issi: 2620004, title: 'Emergency from 2620004', body: 'Raised 12:00' };
const notificationTo = (path) => ({ request: { identifier: 'one', content: { data: { path } } } });
const onChannel = (channelId) => (isAndroid ? { type: 'channel', channelId } : null);

beforeEach(() => void jest.clearAllMocks());

describe('the phone’s alerts', () => {
    it('vibrate, sound and notify at the highest ordinary importance, with or without a motor', async () => {
        haptics.notificationAsync.mockRejectedValueOnce(new Error('no motor'));
        await createDeviceAlerts().notify(ALERT);

        expect(haptics.notificationAsync).toHaveBeenCalledWith('error');
        const content = { title: ALERT.title, sound: true, priority: 'max', interruptionLevel: 'timeSensitive' };
        expect(scheduler.scheduleNotificationAsync.mock.calls).toMatchObject([
            ['one', { ...content, data: { path: '/emergencies' } }, onChannel('emergencies')],
        ]);
    });

    it('give each kind its own Android channel, and can be withdrawn', async () => {
        const alerts = createDeviceAlerts();
        await alerts.inform({ ...ALERT, kind: 'watch', path: '/radios/1' });
        await alerts.withdraw('one');

        const made = channels.setNotificationChannelAsync.mock.calls.map(
            ([id, { importance }]) => `${id} ${importance}`,
        );
        expect(made).toEqual(isAndroid ? ['emergencies 7', 'watch 5', 'messages 5', 'link 5'] : []);
        expect(scheduler.scheduleNotificationAsync.mock.lastCall[2]).toEqual(onChannel('watch'));
        expect(requireNativeModule('ExpoNotificationPresenter').dismissNotificationAsync).toHaveBeenCalledWith('one');
    });

    it('show in the foreground too', async () => {
        createDeviceAlerts();
        DeviceEventEmitter.emit('onHandleNotification', { id: 'one', notification: notificationTo('/') });
        await pass();
        expect(requireNativeModule('ExpoNotificationsHandlerModule').handleNotificationAsync.mock.calls).toMatchObject([
            ['one', { shouldShowBanner: true, shouldPlaySound: true }],
        ]);
    });

    it('report each tap once, the one that launched the app included', () => {
        let last = { notification: notificationTo('/emergencies') };
        Object.assign(requireNativeModule('ExpoNotificationsEmitter'), {
            getLastNotificationResponse: () => last,
            clearLastNotificationResponse: () => (last = null),
        });
        const opened = jest.fn();
        const alerts = createDeviceAlerts();
        alerts.onOpened(opened)();
        alerts.onOpened(opened);
        DeviceEventEmitter.emit('onDidReceiveNotificationResponse', { notification: notificationTo('/radios/1') });
        expect(opened.mock.calls).toEqual([['/emergencies'], ['/radios/1']]);
    });

    it.each([
        ['askable', { status: 'undetermined', granted: false, canAskAgain: true }, 7],
        ['askable', { status: 'denied', granted: false, canAskAgain: true }, 7],
        ['blocked', { status: 'denied', granted: false, canAskAgain: false }, 7],
        ['blocked', { status: 'denied', granted: true, canAskAgain: true }, 7],
        ['granted', { status: 'granted', granted: true, canAskAgain: true }, 7],
        [isAndroid ? 'blocked' : 'granted', { status: 'granted', granted: true, canAskAgain: true }, 2],
    ])('read the permission as %s from %j and a channel of importance %d', async (expected, answer, importance) => {
        permissions.getPermissionsAsync.mockResolvedValue(answer);
        channels.getNotificationChannelAsync.mockResolvedValue({ importance });
        expect(await createDeviceAlerts().readPermission()).toBe(expected);
    });

    it('ask for alerts and sound, and nothing more', async () => {
        await createDeviceAlerts().askPermission();
        expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith(
            isAndroid ? {} : { allowAlert: true, allowSound: true },
        );
    });
});

describe('the app', () => {
    it('opens on Emergencies after a tap, and speaks each new one', async () => {
        const { simulator } = await renderApp({
            kind: 'token',
            alerts: createFakeAlerts({ launchedBy: '/emergencies' }),
        });
        expect(screen.getByText('No active emergency')).toBeTruthy();
        await act(async () => simulator.emergencies.raise(2620004));
        await pass();
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('2620004'));
    });

    it('gives its reason before asking for the permission, and makes way for an emergency', async () => {
        const alerts = createFakeAlerts({ permission: 'askable', answer: 'blocked' });
        const openSystemSettings = jest.fn();
        const { simulator } = await renderApp({ kind: 'token', alerts, openSystemSettings });
        expect(screen.getByText('Hear about emergencies')).toBeTruthy();

        simulator.emergencies.raise(2620004);
        simulator.emergencies.end(2620004, 'timeout');
        await pass();
        expect(screen.queryByText('Hear about emergencies')).toBeNull();

        await press('Dismiss');
        await press('Allow notifications');
        expect(alerts.timesAsked).toBe(1);

        act(() => alerts.tap('/settings'));
        await pass();
        await press('Open system settings');
        expect(openSystemSettings).toHaveBeenCalled();
    });
});
