import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { PROJECT_ROOT } from '../../dev/preview/expoCli';
import { dependencies } from '../../package.json';

const LIST = path.join(PROJECT_ROOT, 'sources/assets/licences.json');
const BUNDLES = path.join(PROJECT_ROOT, 'dist/release/bundles');

function bundledFolders(): string[] {
    const maps = readdirSync(BUNDLES, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.map'));
    const sources = maps.flatMap((map): string[] => JSON.parse(readFileSync(path.join(BUNDLES, map), 'utf8')).sources);
    return sources.flatMap((source) => /^\/(node_modules\/.*)?node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []);
}

function readLibrary(folder: string): { name: string; licence: string; paragraphs: string[] } {
    const read = (file: string): string => readFileSync(path.join(PROJECT_ROOT, folder, file), 'utf8');
    const { name, license } = JSON.parse(read('package.json'));
    const files = readdirSync(path.join(PROJECT_ROOT, folder)).filter((file) => /^(licen[cs]e|notice)/i.test(file));
    const paragraphs = files.flatMap((file) =>
        read(file)
            .trim()
            .split(/\n\s*\n/),
    );
    return { name, licence: license ?? '', paragraphs: paragraphs.map((text) => text.replace(/\s+/g, ' ').trim()) };
}

/** Rewrites the About screen's list from the bundles of the `bundles` check, and fails if that changed it. */
export function checkLicences(): void {
    const folders = uniq([...Object.keys(dependencies).map((name) => `/node_modules/${name}`), ...bundledFolders()]);
    const found = sortBy(
        uniqBy(folders.map(readLibrary), ({ name }) => name),
        ['name'],
    );

    // Most licences share most of their text, so each paragraph is kept once.
    const paragraphs = uniq(found.flatMap((library) => library.paragraphs));
    const libraries = found.map((library) => ({
        ...library,
        paragraphs: library.paragraphs.map((text) => paragraphs.indexOf(text)),
    }));

    const before = readFileSync(LIST, 'utf8');
    const after = `${JSON.stringify({ libraries, paragraphs })}\n`;
    writeFileSync(LIST, after);
    assert.ok(before === after, 'The list of licences was out of date and has been rewritten. Commit it.');
}
