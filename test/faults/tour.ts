import { delay } from 'es-toolkit';
import { saveIntegration } from '@/station/integrations/writes';
import { INTEGRATION_KINDS } from '@/station/model/integrations';
import { connectOnce, findStation } from '@/station/setup/testStation';
import { heardToCsv, logToText, messagesToCsv } from '@/station/traffic/exports';
import { editWhitelist } from '@/station/whitelist/editWhitelist';
import { STAND_IN_LOGIN } from '../../dev/logins';
import { operate } from '../support/configs';
import { pass, settled } from '../support/fakeClock';

/** What the operator types along the way. */
export const TYPED_SECRETS = {
    password: `${STAND_IN_LOGIN.password}-changed`,
    botToken: '42:typed-bot-token',
    paging: 'typed-paging-password',
    wifi: 'typed-wifi-password',
};

const agree = async () => true;
const waitOutRestart = () => delay(7000);
const firstSavedNetwork = (simulator) => simulator.integrations.wifi.read().saved[0]?.id ?? 'none';
const never = () => new AbortController().signal;

/** As on the screen, a plan that is not ready cannot be sent. */
async function apply(station, values) {
    const { edit, plan } = operate(station);
    const planned = await plan(await edit(values));
    if (planned.canBeSent) await station.configs.send(planned, {});
}

/** Everything that an operator can do, without the screens. Each step gets the app and its connection in one. */
export const TOUR = {
    findStation: ({ access, services }) => findStation(access.address, services.network, never()),
    testStation: ({ kind, keyring, services }) => connectOnce(kind, keyring.current(), services.network, never()),
    chooseTheme: ({ runtime }) => runtime.appearance.update(() => 'dark'),
    chooseNotices: ({ runtime }) => runtime.alerts.wanted.update((wanted) => ({ ...wanted, messages: true })),
    allowAlerts: ({ runtime }) => runtime.alerts.permission.request(),
    keepWatching: ({ runtime }) => runtime.glance.preferences.choose({ keepWatching: true }),
    nameRadio: ({ names }) => names.rename('radios', 2620001, 'Mast crew'),
    starRadio: ({ runtime, connection }) => runtime.alerts.watchListOf(connection()).set(2620001, true),

    kick: ({ driver }) => driver.radios.kick(2620012),
    addTalkgroup: ({ driver }) => driver.radios.regroup({ issi: 2620002, talkgroup: 777, action: 'add' }),
    removeTalkgroup: ({ driver }) => driver.radios.regroup({ issi: 2620002, talkgroup: 777, action: 'remove' }),
    lookUpCallsign: ({ driver }) => driver.callsigns.lookup(2620001),
    async followCall({ simulator, runtime, live }) {
        const call = simulator.calls.start({ caller: 2620001, talkgroup: 91 });
        await delay(100);
        await runtime.glance.follower.follow([...live.calls.getState().keys()][0]);
        simulator.calls.end(call);
    },
    sendMessage: ({ driver }) => driver.messages.send(2620001, 'Report in'),
    async receiveMessages({ simulator }) {
        simulator.traffic.transmit({ from: 2620001, text: 'At the mast' });
        simulator.traffic.transmit({ from: 2620003, position: { lat: 50.2, lon: 8.4 } });
    },
    readMessages: ({ driver }) => driver.messages.page(),
    addBroadcast: ({ driver }) => driver.broadcasts.add({ text: 'Net at 8', talkgroup: 91, repeats: 3 }),
    listBroadcasts: ({ driver }) => driver.broadcasts.list(),
    cancelBroadcast: ({ driver }) => driver.broadcasts.cancel('1'),
    raiseEmergencies: async ({ simulator }) => [2620003, 2620004].forEach((issi) => simulator.emergencies.raise(issi)),
    clearEmergency: ({ incidents }) => incidents.clear(incidents.attention.getState()[0]?.id),
    readDetails: ({ driver }) => driver.instruments.readDetails(),

    saveProfile: ({ configs }) => configs.profiles.save('Field'),
    applyConfig: (station) =>
        apply(station, { 'cell_info.colour_code': (station.simulator.config.values().cell_info.colour_code % 63) + 1 }),
    listStationProfiles: ({ driver }) => driver.config.listProfiles(),
    async activateStationProfile({ driver: { config }, configs, simulator }) {
        await configs.keepCopy('profile');
        const present = await config.read();
        const { name } = await config.readProfile([...simulator.config.profiles.keys()][0], present);
        await config.activateProfile(name, present);
    },
    addToWhitelist: (station) => editWhitelist(station, { add: [2620001, 2620002, 2620003] }, agree),
    enforceWhitelist: (station) => editWhitelist(station, { enforced: true }, agree),
    liftWhitelist: (station) => editWhitelist(station, { enforced: false }, agree),

    readIntegrations: ({ driver }) => Promise.all(INTEGRATION_KINDS.map((kind) => driver.integrations.read(kind))),
    verifyBot: ({ driver }) => driver.integrations.bot.verify(TYPED_SECRETS.botToken),
    findChats: ({ driver }) => driver.integrations.bot.findChats(TYPED_SECRETS.botToken),
    testBot: ({ driver }) => driver.integrations.bot.sendTest([1001], TYPED_SECRETS.botToken),
    saveBot: (station) => saveIntegration(station, 'bot', { enabled: true, bot_token: TYPED_SECRETS.botToken }),
    saveWeather: (station) => saveIntegration(station, 'weather', { enabled: true }),
    saveGeoAlarm: (station) => saveIntegration(station, 'geoalarm', { radius_m: 750 }),
    saveDeskPhone: (station) => saveIntegration(station, 'deskphone', { ami_port: 5039 }),
    async sendPage(station) {
        await saveIntegration(station, 'paging', {
            enabled: true,
            username: 'db0test',
            password: TYPED_SECRETS.paging,
        });
        await station.driver.integrations.paging.send({
            text: 'Test',
            callsigns: ['db0test'],
            groups: ['all'],
            emergency: false,
        });
    },
    readPages: ({ driver }) => driver.integrations.paging.readLog(),
    clearPages: ({ driver }) => driver.integrations.paging.clearLog(),
    readWifi: ({ driver }) => driver.wifi.read(),
    scanWifi: ({ driver }) => driver.wifi.scan(),
    joinWifi: ({ driver }) =>
        driver.wifi.apply({ action: 'join', ssid: 'ExampleField', password: TYPED_SECRETS.wifi, hidden: false }),
    leaveWifi: ({ driver }) => driver.wifi.apply({ action: 'disconnect' }),
    rejoinWifi: ({ driver, simulator }) => driver.wifi.apply({ action: 'rejoin', id: firstSavedNetwork(simulator) }),
    forgetWifi: ({ driver, simulator }) => driver.wifi.apply({ action: 'forget', id: firstSavedNetwork(simulator) }),
    switchWifi: ({ driver }) => driver.wifi.apply({ action: 'radio', on: true }),

    readBrightness: ({ driver }) => driver.maintenance.readBrightness(),
    setBrightness: ({ driver }) => driver.maintenance.setBrightness(40),
    readCarrier: ({ driver }) => driver.maintenance.readCarrierSetup(),
    switchCarrier: ({ restarts }) => restarts.switchCarrier({ enabled: true, number: 1546 }).finally(waitOutRestart),
    async changePassword(station) {
        const table = station.kind === 'flowstation' ? 'dashboard' : 'brew';
        await apply(station, { [`${table}.password`]: TYPED_SECRETS.password });
    },
    restart: ({ restarts }) => restarts.restart().finally(waitOutRestart),
    checkForUpdate: ({ driver }) => driver.maintenance.checkForUpdate(),
    readUpdate: ({ restarts }) => restarts.updates.catchUp(),
    async exportFiles(station) {
        const { traffic } = station;
        return [
            messagesToCsv(station, traffic.texts.current().chunks.flat()),
            heardToCsv(station, traffic.heard.current().chunks.flat()),
            logToText(traffic.log.getState().lines),
        ];
    },
    installUpdate: ({ restarts }) => restarts.updates.install(),
};

/** Gives `{ value }` or `{ error }`. */
export async function takeStep(app, name) {
    const step = async () => TOUR[name]({ ...app, ...app.connection() });
    const outcome = await settled(step()).then(
        (value) => ({ value }),
        (error) => ({ error }),
    );
    await pass(300);
    return outcome;
}

/** Gives each step's outcome by its name. */
export async function takeTour(app, afterStep = (_name, _outcome) => undefined) {
    const outcomes = {};
    for (const name of Object.keys(TOUR)) {
        outcomes[name] = await takeStep(app, name);
        await afterStep(name, outcomes[name]);
    }
    return outcomes;
}

/** The fault of each step that failed. */
export function failuresOf(outcomes) {
    const failed = Object.entries(outcomes).filter(([, { error }]) => error);
    return Object.fromEntries(failed.map(([name, { error }]) => [name, error.fault ?? error]));
}
