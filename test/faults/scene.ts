import { difference, noop } from 'es-toolkit';
import { createFakeAlerts } from '../fakes/alerts';
import { createMemoryNetwork } from '../fakes/memoryNetwork';
import { pass } from '../support/fakeClock';
import { launch } from '../support/openApp';
import { CREDENTIALS, placeStandIn } from '../support/standIns';
import { createWeather } from './weather';

/** The radios that a frame says are in an emergency, and which of the known ones it says are not. */
function emergenciesIn(text, known) {
    const { type, ...frame } = text.includes('emergenc') ? JSON.parse(text) : {};
    const payload = frame.data ?? frame;
    const listed = type === 'snapshot' ? payload.emergencies : type?.startsWith('emergency') ? [payload] : [];
    const issisOf = (emergencies) => emergencies.map(({ issi }) => issi);
    const active = issisOf(listed.filter(({ state }) => state !== 'cleared' && type !== 'emergency_removed'));
    return { active, ended: difference(type === 'snapshot' ? known() : issisOf(listed), active) };
}

/** Notes what really reaches the app, as the measure of what the app then claims. */
function tap(network) {
    const heard = { lastFrameAt: 0, emergencies: new Map(), endedAt: new Map() };
    const { openSocket } = network;
    network.openSocket = (request, listener) =>
        openSocket(request, {
            ...listener,
            received(text) {
                heard.lastFrameAt = performance.now();
                const port = Number(/:(\d+)/.exec(request.url)[1]);
                const known = () =>
                    [...heard.emergencies.keys()].filter((issi) => heard.emergencies.get(issi) === port);
                const { active, ended } = emergenciesIn(text, known);
                for (const issi of active) heard.emergencies.set(issi, port);
                for (const issi of ended) if (!heard.endedAt.has(issi)) heard.endedAt.set(issi, performance.now());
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
    const notified = [];
    const notify = async (alert) => void notified.push({ ...alert, at: performance.now() });
    const app = await launch({ network, alerts: { ...createFakeAlerts(), notify } });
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
    const commands = [];
    let lastIssi = 3_000_000;

    /** Each request or socket that the app has put this mark on. */
    const transmissionsOf = (mark) => [
        ...network.requests.filter(({ method, path, body }) => method !== 'GET' && (path + body).includes(mark)),
        ...network.sockets.flatMap((socket) => socket.sent.filter((sent) => sent.includes(mark)).map(() => socket)),
    ];

    return {
        ...app,
        weather,
        heard,
        commands,
        notified,
        savedSites,
        transmissionsOf,
        station: () => openSite().standIn,
        newIssi: () => ++lastIssi,
        changeCredentials: () => setCredentials(openSite().standIn, CREDENTIALS[kind], '-changed'),
        restoreCredentials: () => sites.forEach(({ standIn }) => setCredentials(standIn, CREDENTIALS[kind], '')),
        switchStation: () => switchboard.open((savedSites().find((site) => site !== openSite()) ?? openSite()).id),
        deleteStation: () => savedSites().length > 1 && switchboard.delete(openSite().id),
        /** The command gets an ISSI of its own, by which it is found in the traffic. */
        async command(send) {
            const { driver, live } = app.connection();
            const wasOnline = live.link.getState().phase === 'online';
            const command = { mark: ++lastIssi, port: openSite().port, wasOnline, isSettled: false };
            void send(driver, command.mark)
                .catch(noop)
                .then(() => (command.isSettled = true));
            await pass();
            commands.push(Object.assign(command, { sentAtOnce: transmissionsOf(command.mark).length }));
        },
    };
}
