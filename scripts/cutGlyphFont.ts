import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { PROJECT_ROOT } from '../dev/preview/expoCli';

const SOURCES = path.join(PROJECT_ROOT, 'sources');
const OUTPUT = path.join(SOURCES, 'assets/glyphs');

const readIonicons = (file: string): Buffer =>
    readFileSync(require.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`));

/** Cuts Ionicons down to the glyphs whose names stand quoted in the source. */
async function cutGlyphFont(): Promise<void> {
    const source = readdirSync(SOURCES, { recursive: true, encoding: 'utf8' })
        .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
        .map((file) => readFileSync(path.join(SOURCES, file), 'utf8'))
        .join('\n');
    const quoted = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
    const all: Record<string, number> = JSON.parse(readIonicons('glyphmaps/Ionicons.json').toString());
    const used = Object.entries(all).filter(([name]) => quoted.has(name));

    const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
    const font = await subsetFont(readIonicons('Fonts/Ionicons.ttf'), characters, { targetFormat: 'truetype' });
    writeFileSync(path.join(OUTPUT, 'glyphs.ttf'), font);
    writeFileSync(path.join(OUTPUT, 'codePoints.json'), `${JSON.stringify(Object.fromEntries(used), null, 4)}\n`);
}

void cutGlyphFont();
