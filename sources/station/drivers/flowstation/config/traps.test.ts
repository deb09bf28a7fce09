import { describe, expect, it } from 'vitest';
import { patchConfig } from '@/station/config/document';
import { nameOf } from '@/station/config/document/values';
import { makeBackup } from '@/station/config/files/backup';
import { STAND_IN_LOGIN } from '../../../../../dev/logins';
import { editsOf, operate, STAND_IN_TOML, toml } from '../../../../../test/support/configs';
import { pass } from '../../../../../test/support/fakeClock';
import { openApp } from '../../../../../test/support/openApp';

/** `post` is a careless client, which shows that the stand-in has the trap that the app then avoids. */
async function open(configText?) {
    const app = await openApp('flowstation', { configText });
    const connection = app.connection();
    const { requests } = app.services.network;
    const read = async () => (await connection.driver.config.read()).text;
    const masked = await read();
    const { headers } = requests.at(-1);
    return {
        ...app,
        ...operate(connection),
        connection,
        config: app.simulator.config,
        masked,
        read,
        post: (path, body) => app.standIn.answer({ method: 'POST', path, headers, body }),
        posted: () =>
            requests.filter(({ method, path }) => method === 'POST' && path.includes('config')).map(({ path }) => path),
    };
}

describe('masks', () => {
    it('in a station profile become the password when it is copied', async () => {
        const { post, masked, config } = await open();
        post('/api/configs/field.toml', masked);
        post('/api/configs/activate', 'field.toml');
        expect(config.values().dashboard.password).toBe('fake…word');
    });

    it('in a station profile give way to the present secrets when the app activates it', async () => {
        const { post, masked, config, send, stationProfile, posted } = await open();
        const expected = config.text.replace('901', '262');
        post('/api/configs/field.toml', masked.replace('901', '262'));
        await send(await stationProfile('field.toml'));
        expect(config.text).toBe(expected);
        expect(posted()).toEqual(['/api/config']);
    });

    it('do not keep a profile from bringing real secrets of its own', async () => {
        const { config, send, stationProfile } = await open();
        config.profiles.set('club.toml', STAND_IN_TOML.replace('"fake-brew-secret"', '"another-account"'));
        await send(await stationProfile('club.toml'));
        expect(config.values().brew.password).toBe('another-account');
    });

    it('are asked for where a profile has a login that the app does not know', async () => {
        const { config, plan, stationProfile } = await open();
        config.profiles.set('club.toml', STAND_IN_TOML.replace(STAND_IN_LOGIN.password, 'another-login'));
        expect(await plan(await stationProfile('club.toml'))).toMatchObject({
            askedSecrets: [['dashboard', 'password']],
            cutOffs: ['login'],
        });
    });

    it('are asked for when a backup meets a config without those secrets', async () => {
        const { post, masked, config, apply, send } = await open();
        await apply({ brew: undefined });
        const withoutBrew = config.text;
        post('/api/config', masked);
        expect(config.values().brew.password).toBe('fake…cret');

        config.text = withoutBrew;
        const restore = { reason: 'restore', text: masked };
        await expect(send(restore)).rejects.toMatchObject({ fault: { keys: ['brew.password'] } });
        await expect(send(restore, { 'brew.password': 'fake…cret' })).rejects.toThrow('strandedMasks');
        await send(restore, { 'brew.password': 'ty"ped\\' });
        expect(config.values().brew.password).toBe('ty"ped\\');
    });

    it.each([
        ['in single quotes', '"fake…cret"', "'fake…cret'"],
        ['before a comment', '"fake…cret"', '"fake…cret" # account'],
        ['written as an escape', '"fake…cret"', '"fake\\u2026cret"'],
        ['under a respelled header', '[brew]', '[ brew ]'],
    ])('%s are asked for', async (_, from, to) => {
        const { post, masked, config, plan } = await open();
        const text = masked.replace(from, to);
        expect((await plan({ reason: 'apply', text })).askedSecrets.map(nameOf)).toEqual(['brew.password']);
        post('/api/config', text);
        expect(config.values().brew.password).toBe('fake…cret');
    });

    it('do not let one password overwrite another below a header with a comment', async () => {
        const { post, read, config, connection, apply } = await open(
            STAND_IN_TOML.replace('[dashboard]', '[dashboard] # web'),
        );
        const edit = { 'net_info.mcc': 262 };
        await expect(connection.driver.config.change(() => editsOf(edit))).rejects.toThrow('strandedMasks');
        await apply(edit, { 'brew.password': 'fake-brew-secret' });
        expect(config.values()).toMatchObject({ brew: { password: 'fake-brew-secret' }, dashboard: STAND_IN_LOGIN });

        post('/api/config', await read());
        expect(config.values().brew.password).toBe(STAND_IN_LOGIN.password);
    });

    it('that cut an escape in half still let the config be edited', async () => {
        const { config, apply } = await open(STAND_IN_TOML.replace('fake-brew-secret', 'abc\\\\middle\\"xyz'));
        const expected = config.text.replace('901', '262');
        await apply({ 'net_info.mcc': 262 });
        expect(config.text).toBe(expected);
    });

    it('get their secrets back when a broken file is mended', async () => {
        const { config, connection, send } = await open(STAND_IN_TOML.replace('[net_info]', '[net_info'));
        const base = await connection.driver.config.read();
        await expect(connection.driver.config.change(() => [])).rejects.toThrow('brokenOnStation');
        await send({ reason: 'apply', base, text: base.text.replace('[net_info', '[net_info]') });
        expect(config.text).toBe(STAND_IN_TOML);
    });
});

it('keeps secrets that the station sends in clear out of profiles, and says that a backup has them', async () => {
    const { masked, connection, config, apply, send } = await open(
        STAND_IN_TOML.replace('"fake-brew-secret"', "'fake-brew-secret' # account"),
    );
    const before = config.text;
    expect(masked).toMatch(/fake-brew-secret[^]*fake-earlier-secret/);
    expect(makeBackup(await connection.driver.config.read(), 'Hilltop').secrets).toBe('clear');

    const { profiles } = connection.configs;
    await profiles.save('Field');
    const { text } = await profiles.open(profiles.entries.getState()[0].id);
    expect(text).not.toMatch(/fake[-…]/);

    await apply({ 'net_info.mcc': 262 });
    await send({ reason: 'profile', text });
    expect(config.text).toBe(before);
});

describe('an edit made elsewhere', () => {
    it('is undone by stale text, and survives an Apply', async () => {
        const { post, config, edit, send } = await open();
        const draft = await edit({ 'net_info.mcc': 262 });
        draft.text = draft.text.replace('[phy_io]', '# On the roof\n[phy_io]');
        config.patch(editsOf({ 'security.issi_whitelist': [7], 'net_info.mnc': 5 }));
        const expected = config.text.replace('901', '262').replace('[phy_io]', '# On the roof\n[phy_io]');

        await send(draft);
        expect(config.text).toBe(expected);
        post('/api/config', draft.text);
        expect(config.values().security).toBeUndefined();
    });

    it.each([
        ['mine', 262],
        ['theirs', 204],
    ])('to the same key waits for a choice (%s)', async (side, mcc) => {
        const { config, edit, plan, connection } = await open();
        const draft = await edit({ 'net_info.mcc': 262, 'cell_info.colour_code': 9 });
        config.patch(editsOf({ 'net_info.mcc': 204 }));
        expect(await plan(draft)).toMatchObject({ canBeSent: false, clashes: [{ mine: 262, theirs: 204 }] });

        await connection.configs.send(await plan(draft, { 'net_info.mcc': side }), {});
        expect(config.values()).toMatchObject({ net_info: { mcc }, cell_info: { colour_code: 9 } });
    });

    it('that takes the place of a new comment is pointed out', async () => {
        const { config, edit, plan } = await open();
        const draft = await edit({});
        draft.text = draft.text.replace('mnc = 9999', 'mnc = 9999 # ours');
        config.patch(editsOf({ 'net_info.mnc': 5 }));
        expect((await plan(draft)).lostComments).toEqual(['# ours']);
    });
});

describe('a config that the station accepts', () => {
    it.each([
        [{ dashboard: undefined }, ['noDashboard']],
        [{ 'dashboard.port': 9090, 'dashboard.bind': '127.0.0.1' }, ['port', 'bind']],
        [{ 'dashboard.username': 'root' }, ['login']],
        [{ 'dashboard.username': undefined, 'dashboard.password': undefined }, ['noLogin']],
        [{ 'dashboard.http_allowed_networks': [] }, ['otherKeys']],
        [{ stack_mode: 'Mon' }, ['notABaseStation']],
        [{ 'dashboard.port': undefined, 'dashboard.public_overview': true }, []],
    ])('is called out where it would cut the app off: %o', async (values, cutOffs) => {
        const { post, edit, plan } = await open();
        const draft = await edit(values);
        expect(await plan(draft)).toMatchObject({ cutOffs, canBeSent: true });
        expect(post('/api/config', draft.text).body).toBe('OK');
    });

    it.each([{ 'phy_io.backend': 'None' }, { 'net_info.mcc': 1024 }])(
        'is held back where it cannot run: %o',
        async (values) => {
            const { post, edit, plan } = await open();
            const draft = await edit(values);
            expect(await plan(draft)).toMatchObject({
                canBeSent: false,
                problems: [{ path: editsOf(values)[0].path }],
            });
            expect(post('/api/config', draft.text).body).toBe('OK');
            expect((await plan(await edit({ 'net_info.mnc': 5 }))).canBeSent).toBe(true);
        },
    );

    it('leaves its port and login pending through later changes, until a restart brings them', async () => {
        const { apply, connection, simulator, services, standIn } = await open();
        await apply({ 'dashboard.password': 'fresh-password' });
        await apply({ 'dashboard.port': 9090 });
        await apply({ 'net_info.mcc': 262 });
        const next = { address: { port: 9090 }, credentials: { username: 'admin', password: 'fresh-password' } };
        expect(await connection.keyring.readPending()).toMatchObject(next);

        simulator.power.restart(1000);
        services.network.hosts.clear();
        services.network.hosts.set('station.test:9090', standIn);
        await pass(30_000);
        expect(connection.keyring.current()).toMatchObject(next);
        expect(connection.driver.link.status.getState().phase).toBe('online');
    });

    it('is called out where it adds a key on a release that checks nothing', async () => {
        const { simulator, edit, plan } = await open();
        simulator.status.change({ version: '0.3.8' });
        simulator.power.restart(100);
        await pass(5000);
        expect((await plan(await edit({ 'cell_info.colour_code': 2 }))).cutOffs).toEqual([]);
        expect((await plan(await edit({ 'cell_info.hangtime_secs': 2 }))).cutOffs).toEqual(['uncheckedKeys']);
    });

    it('leaves nothing pending once it is refused or taken back', async () => {
        const { apply, connection } = await open();
        await expect(apply({ 'dashboard.port': 9090, 'cell_info.color_code': 1 })).rejects.toThrow('Unrecognized');
        expect(await connection.keyring.readPending()).toBeNull();
        await apply({ 'dashboard.port': 9090 });
        await apply({ 'dashboard.port': 8080 });
        expect(await connection.keyring.readPending()).toBeNull();
    });

    it('leaves its login pending when the reply is lost', async () => {
        const { apply, connection, standIn } = await open();
        const { answer } = standIn;
        standIn.answer = (request) => (answer(request), request.method === 'POST' ? null : answer(request));
        await expect(apply({ 'dashboard.password': 'fake-other-word' })).rejects.toThrow('unreachable');
        expect((await connection.keyring.readPending()).credentials.password).toBe('fake-other-word');
    });
});

describe('a value that makes the station hang up', () => {
    it.each([
        { 'phy_io.soapysdr.rx_gain_lna': 'high' },
        {
            'cell_info.local_ssi_ranges': [
                [0, 90],
                [90, 99],
            ],
        },
        { 'cell_info.duplex_spacing': 8 },
    ])('is named and never sent: %j', async (values) => {
        const { post, masked, plan } = await open();
        const text = patchConfig(toml(masked), editsOf(values));
        expect(post('/api/config', text)).toBeNull();
        expect(await plan({ reason: 'apply', text })).toMatchObject({
            canBeSent: false,
            problems: [{ path: editsOf(values)[0].path }],
        });
    });

    it('is told apart from a lost link when the app could not foresee it', async () => {
        const { apply, standIn } = await open();
        standIn.route('POST /api/config', () => null);
        await expect(apply({ 'net_info.mcc': 262 })).rejects.toThrow('hungUp');
    });
});
