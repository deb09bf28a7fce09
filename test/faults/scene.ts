import { noop } from 'es-toolkit';
import { createMemoryNetwork } from '../fakes/memoryNetwork';
import { pass } from '../support/fakeClock';
import { launch } from '../support/openApp';
import { CREDENTIALS, placeStandIn } from '../support/standIns';
import { createWeather } from './weather';

function emergenciesIn(text) {
    const frame = text.includes('emergenc') ? JSON.parse(text) : {};
    const payload = frame.data ?? frame;
    if (frame.type === 'snapshot') return payload.emergencies.filter(({ state }) => state !== 'cleared');
    return frame.type === 'emergency_added' || (frame.type === 'emergency' && payload.state === 'active')
        ? [payload]
        : [];
}

/** Notes what really reaches the app, as the measure of what the app then claims. */
function tap(network) {
    const heard = { lastFrameAt: 0, emergencies: new Map() };
    const { openSocket } = network;
    network.openSocket = (request, listener) =>
        openSocket(request, {
            ...listener,
            received(text) {
                heard.lastFrameAt = performance.now();
                for (const { issi } of emergenciesIn(text))
                    heard.emergencies.set(issi, Number(new URL(request.url).port));
                listener.received(text);
            },
        });
    return heard;
}

function setCredentials({ settings, gate }, { token, username, password }, suffix) {
    if (settings) settings.token = token + suffix;
    else gate.login = { username, password: password + suffix };
    gate?.forgetSessions();
}

/** The app with two stations of one kind on one host, on a network that can misbehave. */
export async function createScene(kind) {
    const network = createMemoryNetwork();
    const weather = createWeather(network);
    const heard = tap(network);
    const app = await launch({ network });
    const { switchboard, stations } = app.runtime;

    const sites = [];
    for (const port of [8080, 8081]) {
        const site = placeStandIn(network, kind, { port });
        await switchboard.saveAndOpen({ name: `Site ${port}`, kind, access: site.access });
        sites.push({ ...site, port, id: app.connection().stationId });
    }
    await pass(100);

    const openSite = () => sites.find(({ id }) => id === app.connection().stationId);
    const savedSites = () => sites.filter(({ id }) => stations.getState().has(id));
    const messages = [];
    let lastIssi = 3_000_000;

    /** Each request or socket that the app has put this text on. */
    const transmissionsOf = (text) => [
        ...network.requests.filter(({ body }) => body.includes(text)),
        ...network.sockets.flatMap((socket) => socket.sent.filter((sent) => sent.includes(text)).map(() => socket)),
    ];

    return {
        ...app,
        weather,
        heard,
        messages,
        savedSites,
        transmissionsOf,
        station: () => openSite().standIn,
        newIssi: () => ++lastIssi,
        changeCredentials: () => setCredentials(openSite().standIn, CREDENTIALS[kind], '-changed'),
        restoreCredentials: () => sites.forEach(({ standIn }) => setCredentials(standIn, CREDENTIALS[kind], '')),
        switchStation: () => switchboard.open((savedSites().find((site) => site !== openSite()) ?? openSite()).id),
        deleteStation: () => savedSites().length > 1 && switchboard.delete(openSite().id),
        async sendMessage() {
            const { driver, live } = app.connection();
            const message = { text: `order ${messages.length}.`, port: openSite().port, isSettled: false };
            const wasOnline = live.link.getState().phase === 'online';
            void driver.messages
                .send(2620001, message.text)
                .catch(noop)
                .then(() => (message.isSettled = true));
            await pass();
            messages.push(Object.assign(message, { wasOnline, sentAtOnce: transmissionsOf(message.text).length }));
        },
    };
}
