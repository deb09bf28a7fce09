// Stands in for the Swift and Kotlin halves of the libraries, so that their own JavaScript runs in the tests.
const { AppRegistry, NativeModules } = require('react-native');

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const resolves = (value) => jest.fn(async () => value);
const emitting = { addListener() {}, removeListeners() {} };

function expoModule(name, members) {
    globalThis.expo.modules[name] = { __expo_module_name__: name, addListener: jest.fn(), ...members };
    return globalThis.expo.modules[name];
}

const native = {
    timeline: [],
    activities: new Set(),
    allowsActivities: true,
    headlessTasks: {},
    /** Called with the URL, the options and the body of each HTTP request. Gives the reply. */
    http: jest.fn(),

    keychain: expoModule('ExpoSecureStore', {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        setValueWithKeyAsync: resolves(),
    }),
    sharing: expoModule('ExpoSharing', { shareAsync: resolves() }),
    picker: expoModule('ExpoDocumentPicker', { getDocumentAsync: resolves() }),
    network: expoModule('ExpoNetwork', { getNetworkStateAsync: resolves({ type: 'CELLULAR' }) }),
    screen: expoModule('ExpoKeepAwake', { activate: resolves(), deactivate: resolves() }),
    orientation: expoModule('ExpoScreenOrientation', { lockPlatformAsync: resolves() }),
    scheduler: expoModule('ExpoBackgroundTask', { getStatusAsync: resolves(2), registerTaskAsync: resolves() }),
    tasks: expoModule('ExpoTaskManager', {
        isTaskRegisteredAsync: resolves(false),
        notifyTaskFinishedAsync: resolves(),
    }),

    sockets: { ...emitting, connect: jest.fn(), close: jest.fn() },
    androidWidget: { getWidgetInfo: resolves([{ widgetId: 1 }]), drawWidgetById: jest.fn() },
    notifications: {
        ...emitting,
        getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
        getNotificationSettings: async () => ({ authorizationStatus: Number(native.allowsActivities) }),
        requestPermission: resolves({ authorizationStatus: 0 }),
        isChannelBlocked: resolves(false),
        createChannel: resolves(),
        displayNotification: resolves(),
        cancelAllNotificationsWithIds: resolves(),
        stopForegroundService: resolves(),
    },
};

Object.assign(NativeModules, {
    WebSocketModule: native.sockets,
    AndroidWidget: native.androidWidget,
    NotifeeApiModule: native.notifications,
});
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => {
    native.headlessTasks[name] = (data) => provide()(data);
});

expoModule('ExpoWidgets', {
    Widget: class {
        updateTimeline(entries) {
            native.timeline = entries;
        }
    },
    LiveActivityFactory: class {
        start(props, url, staleDate) {
            if (!native.allowsActivities) throw new Error('Live Activities are not supported');
            const activity = { props, url, staleDate };
            activity.update = async (props, staleDate) => Object.assign(activity, { props, staleDate });
            activity.end = async (policy) => policy === 'immediate' && native.activities.delete(activity);
            native.activities.add(activity);
            return activity;
        }
        getInstances() {
            return [...native.activities];
        }
    },
});

globalThis.expo.modules.ExpoFetchModule.NativeRequest = class {
    constructor(response) {
        this.response = response;
    }
    async start(...request) {
        const cancelled = new Promise((_, reject) => (this.cancel = () => reject(new Error('Cancelled'))));
        this.response.reply = await Promise.race([native.http(...request), cancelled]);
    }
};
globalThis.expo.modules.ExpoFetchModule.NativeResponse = class extends globalThis.expo.SharedObject {
    get status() {
        return this.reply.status;
    }
    get _rawHeaders() {
        return this.reply.headers;
    }
    async text() {
        return this.reply.text;
    }
};

// A phone has React Native's polyfills where Jest has Node's own classes, and they can do less.
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
const { default: WebSocket } = require('react-native/Libraries/WebSocket/WebSocket');
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, {
    AbortController,
    AbortSignal,
    WebSocket,
    Headers,
    Request,
    Response,
    fetch: require('expo/fetch').fetch,
});

module.exports = { native };
