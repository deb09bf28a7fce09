import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, it, vi } from 'vitest';
import { ConfigError } from '@/station/model/config';
import { FACTORY_CONFIG } from '@/station/simulator/config/factoryConfig';
import { onStation, pickedFile, STAND_IN_TOML, toml } from '../../../../test/support/configs';
import { parseConfig } from '../document';
import { makeBackup } from './backup';
import { readRestoreFile } from './restoreFile';

const present = onStation();
const BACKUP = makeBackup(present, 'Hilltop').file.text;

const restore = async (content, name = 'picked') => readRestoreFile(pickedFile(name, await content), present);
const asOnWindows = (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;

function zip(files) {
    const archive = new JSZip();
    Object.entries(files).forEach(([name, content]) => archive.file(name, content, { date: new Date('2027-01-01') }));
    return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

describe('a restore file', () => {
    it.each([
        ['a backup', () => BACKUP],
        ['a backup saved again on Windows', () => asOnWindows(BACKUP)],
        ['a bare config', () => STAND_IN_TOML],
        ['a bare config saved on Windows', () => asOnWindows(STAND_IN_TOML)],
        ['a zipped backup', () => zip({ 'backup.json': BACKUP })],
        [
            'a folder zipped on a Mac',
            () =>
                zip({
                    'Old/CONFIG.TOML': asOnWindows(STAND_IN_TOML),
                    '__MACOSX/Old/._CONFIG.TOML': '\0',
                    'Old/log.json': '[]',
                }),
        ],
    ])('can be %s', async (_, content) => {
        expect(await restore(content())).toBe(STAND_IN_TOML);
    });

    it('can be a backup in the first format', async () => {
        const text = await restore(readFileSync('test/samples/backup-version-1.json'));
        expect(text).toContain('[net_info]\nmcc = 262 # Süd\nmnc = 7\n');
    });

    it.each([
        [{ kind: 'emptyFile' }, () => ' \n'],
        [{ kind: 'notText' }, () => Buffer.from(STAND_IN_TOML, 'utf16le')],
        [{ kind: 'notText' }, () => Buffer.from(`# Süd\n${STAND_IN_TOML}`, 'latin1')],
        [{ kind: 'syntax', line: 30 }, () => STAND_IN_TOML.replace('901', '9O1')],
        [{ kind: 'otherSyntax', found: 'json' }, () => FACTORY_CONFIG.text],
        [{ kind: 'otherSchema', found: '0.5', expected: '0.6' }, () => STAND_IN_TOML.replace('"0.6"', '"0.5"')],
        [{ kind: 'otherSchema', found: null }, () => '[package]\nname = "a"'],
        [{ kind: 'missingTables', tables: ['net_info'] }, () => STAND_IN_TOML.replace('[net_info]', '[other]')],
        [{ kind: 'damagedBackup' }, () => BACKUP.slice(0, 400)],
        [{ kind: 'newerBackup' }, () => BACKUP.replace('"version": 1', '"version": 2')],
        [{ kind: 'tooLarge', what: 'config' }, () => `${STAND_IN_TOML}#${'ü'.repeat(262_144)}`],
        [
            { kind: 'tooLarge', what: 'archive' },
            () => zip({ 'a.toml': STAND_IN_TOML, 'b.bin': new Uint8Array(5_000_000) }),
        ],
        [{ kind: 'damagedArchive' }, async () => (await zip({ 'a.toml': STAND_IN_TOML })).slice(0, 300)],
        [{ kind: 'noConfigInArchive' }, () => zip({ 'notes.txt': 'a' })],
        [
            { kind: 'severalConfigs', names: ['a.toml', 'b.toml'] },
            () => zip({ 'a.toml': STAND_IN_TOML, 'b.toml': `${STAND_IN_TOML}#` }),
        ],
    ])('is refused with %j', async (fault, content) => {
        await expect(restore(content())).rejects.toMatchObject({ fault });
    });

    it('is refused unread when it is too large', async () => {
        const file = { name: 'ALL.ZIP', size: 5_000_001, read: vi.fn() };
        await expect(readRestoreFile(file, present)).rejects.toMatchObject({ fault: { what: 'archive' } });
        expect(file.read).not.toHaveBeenCalled();
    });
});

describe('a damaged restore file', () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 })), {
        minLength: 1,
        maxLength: 3,
    });

    function damaged(original, splices) {
        const bytes = [...Buffer.from(original)];
        for (const [at, lost, gained] of splices) bytes.splice(at % bytes.length, lost, ...gained);
        return bytes;
    }

    const fuzz = (content, check) =>
        fc.assert(
            fc.asyncProperty(content, async (bytes) => {
                await restore(bytes).then(check, (error) => expect(error).toBeInstanceOf(ConfigError));
            }),
            { seed: 1521, numRuns: 150 },
        );

    it.each([
        ['config', STAND_IN_TOML],
        ['backup', BACKUP],
    ])('gives a whole config or a named reason (%s)', (_, original) =>
        fuzz(
            damage.map((splices) => damaged(original, splices)),
            (text) =>
                expect(parseConfig(toml(text))).toMatchObject({
                    phy_io: { soapysdr: {} },
                    net_info: {},
                    cell_info: {},
                }),
        ),
    );

    it('gives the very config that was zipped, or a named reason', async () => {
        const archive = await zip({ 'config.toml': STAND_IN_TOML });
        await fuzz(
            damage.map((splices) => damaged(archive, splices)),
            (text) => expect(text).toBe(STAND_IN_TOML),
        );
    });

    it('is never made of noise', () =>
        fuzz(fc.oneof(fc.uint8Array(), fc.json(), fc.string()), () => expect.unreachable()));
});
