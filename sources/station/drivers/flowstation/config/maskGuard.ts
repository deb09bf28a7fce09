import { parseConfig, valuesOrNull } from '@/station/config/document';
import { maskedSecretsOf } from '@/station/config/document/secrets';
import { nameOf, valueAt } from '@/station/config/document/values';
import type { KeyPath, StationConfig, StationProfile } from '@/station/model/config';
import { maskOf, replaceSecrets, unmask } from './masking';

const TABLE_HEADER = /^\s*\[([\w.]+)\]/;

/** For a file that does not parse: the secret that stands under the path's own header. */
function secretUnderHeader(text: string, path: KeyPath): string | undefined {
    const header = `[${nameOf(path.slice(0, -1))}]`;
    const withBareHeaders = text.split('\n').map((line) => TABLE_HEADER.exec(line)?.[0] ?? line);
    const found: string[] = [];
    replaceSecrets(withBareHeaders.join('\n'), (line) => {
        if (line.header === header && line.key === path.at(-1)) found.push(line.secret);
        return undefined;
    });
    return found.length === 1 ? found[0] : undefined;
}

/** Rehearses the save with a numbered tag for each stored secret, and sees which masks get their own tag back. */
export function misplacedMasks(text: string, replacing: StationConfig): KeyPath[] {
    const masked = maskedSecretsOf(parseConfig({ syntax: 'toml', text }));
    if (masked.length === 0) return [];

    let count = 0;
    const tagged = replaceSecrets(replacing.text, ({ secret }) => secret && `tag ${++count}`);
    const stored = valuesOrNull({ syntax: 'toml', text: tagged });
    const saved = valuesOrNull({ syntax: 'toml', text: unmask(text, tagged) });
    return masked.filter((path) => {
        const own = stored ? valueAt(stored, path) : secretUnderHeader(tagged, path);
        return !own || valueAt(saved, path) !== own;
    });
}

/**
 * A profile saved from masked text holds the masks as its secrets, and is served masked once more. Only a mask that
 * masking would change proves a real secret behind it.
 */
export function judgeProfile(
    text: string,
    present: StationConfig,
): Pick<StationProfile, 'isSafeToCopy' | 'ownSecrets'> {
    const values = parseConfig({ syntax: 'toml', text });
    const secrets = maskedSecretsOf(values).map((path) => {
        const remasked = (secret: unknown): string =>
            maskOf({ key: String(path.at(-1)), secret: String(secret ?? '') });
        const [mask, presentMask] = [valueAt(values, path), valueAt(present.values, path)];
        return { path, isReal: mask !== remasked(mask), isOwn: mask !== presentMask && mask !== remasked(presentMask) };
    });
    const ownSecrets = secrets.filter(({ isOwn }) => isOwn).map(({ path }) => path);
    const hasOwnLogin = ownSecrets.some(([table]) => table === 'dashboard');
    return { ownSecrets, isSafeToCopy: !hasOwnLogin && secrets.every(({ isReal }) => isReal) };
}
