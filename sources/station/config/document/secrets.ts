import type { ConfigDocument, ConfigTable, ConfigValue, KeyPath } from '@/station/model/config';
import { STRING_LITERAL } from './toml/tokens';
import { isList, leavesOf } from './values';

const MASK = '••••••••';

// Wider than the keys that FlowStation masks, so that the secrets of its forks are covered too.
const SECRET_ENDING = '(?:password|passwd|passphrase|secret|token|psk|(?:auth|api|private)_?key)';
const SECRET_KEY = new RegExp(`${SECRET_ENDING}["']?$`, 'i');

const VALUE = `${STRING_LITERAL}|[^\\s#,}[{<][^\\s,}]*`;
const TOKEN = new RegExp(`#.*|(${STRING_LITERAL}|[\\w-]+)(?:([ \\t]*=[ \\t]*|\\s*:\\s*)(${VALUE}))?`, 'g');

// A colon, or a name such as `password_old`, counts only before a quoted value, because comments also hold prose.
const COMMENTED_SECRET = new RegExp(
    `(${SECRET_ENDING}(?:["']?\\s*=\\s*|[\\w-]{0,20}["']?\\s*[=:]\\s*(?=["'])))(${VALUE})`,
    'gi',
);

/** A secret inside an address, which no station masks. The groups are what leads up to it, and the secret. */
const IN_ADDRESS = [
    // Up to the last `@`, since people leave one in a password unescaped. Digits and a slash are a port.
    /((?::\\?\/\\?\/|\bsips?:)[^\s"/:]{0,99}:)(?!\d+[/?]|<)((?:\\.|[^\s"\\]){1,999})(?=@)/g,
    /(https?:\/\/)([^\s"/:<?#]{1,999})(?=@[^\s"/@]*(?![^\s"/]))/gi,
    new RegExp(`([?&](?:[\\w-]{0,20}${SECRET_ENDING}|key|pass|pwd?|auth|sig)=)([^\\s"'&#<\\\\]+)`, 'gi'),
    // A Telegram bot's token, which its API takes as part of the path.
    /(\d{5}:)([\w-]{30,}|•+)/g,
];

export function isSecret(path: KeyPath): boolean {
    return SECRET_KEY.test(String(path.at(-1)));
}

export function isMask(value: unknown): boolean {
    return typeof value === 'string' && /[•…]/.test(value);
}

function replaceInAddresses(text: string, replace: (secret: string) => string): string {
    return IN_ADDRESS.reduce(
        (soFar, pattern) => soFar.replace(pattern, (_, lead: string, secret: string) => lead + replace(secret)),
        text,
    );
}

function secretsFoundBy(find: typeof replaceInAddresses, text: string): string[] {
    const secrets: string[] = [];
    find(text, (secret) => {
        secrets.push(secret);
        return secret;
    });
    return secrets;
}

function holdsMaskedAddress(value: unknown): boolean {
    return [value].flat().some((item) => isMask(item) && secretsFoundBy(replaceInAddresses, String(item)).some(isMask));
}

/** Whether the station's value is the one that a mask stands for. A password must never follow an address elsewhere. */
export function fitsMask(path: KeyPath, masked: unknown, own: unknown): boolean {
    const hidden = (value: unknown): string => replaceInAddresses([value].flat().join(' '), () => MASK);
    return isSecret(path) ? Boolean(own) : hidden(own) === hidden(masked);
}

/** The value for a mask, given what the operator typed. For an address, that is its secret or the whole of it. */
export function withTypedSecret(path: KeyPath, masked: ConfigValue | undefined, typed: string): ConfigValue {
    if (isSecret(path)) return typed;
    if (isList(masked))
        return masked.map((item) => (holdsMaskedAddress(item) ? withTypedSecret(path, item, typed) : item));
    return typed.includes('://') ? typed.trim() : String(masked).replace(MASK, () => encodeURIComponent(typed));
}

export function maskedSecretsOf(values: ConfigTable | null): KeyPath[] {
    return leavesOf(values).flatMap(({ path, value }) =>
        (isSecret(path) ? isMask(value) : holdsMaskedAddress(value)) ? [path] : [],
    );
}

/** Goes by the words alone, so that it also finds secrets in comments and in text that does not parse. */
function replaceSecretLiterals(text: string, replace: (literal: string) => string): string {
    const replaced = (_: string, lead: string, literal: string): string =>
        lead + (/^("+|'+|true|false|null)$/.test(literal) ? literal : replace(literal));
    return text.replace(TOKEN, (token, key: string, sign: string, literal?: string) => {
        if (token.startsWith('#')) return token.replace(COMMENTED_SECRET, replaced);
        return literal && SECRET_KEY.test(key) ? replaced(token, key + sign, literal) : token;
    });
}

/** Masks the value of each secret key. Line numbers stay as they were. */
export function withSecretKeysMasked(text: string): string {
    return replaceSecretLiterals(text, (literal) => {
        const lineEnds = literal.match(/\r?\n/g)?.join('');
        return lineEnds ? `"""${MASK}${lineEnds}"""` : `"${MASK}"`;
    });
}

/** Masks every secret in full, also those inside an address. */
export function withoutSecrets({ syntax, text }: ConfigDocument): ConfigDocument {
    return { syntax, text: replaceInAddresses(withSecretKeysMasked(text), () => MASK) };
}

/** How much of its secrets a text gives away. `ends` is a mask that shows the first and last characters. */
export type Exposure = 'none' | 'hidden' | 'ends' | 'clear';

export function exposureOf(text: string): Exposure {
    const secrets = [replaceSecretLiterals, replaceInAddresses].flatMap((find) => secretsFoundBy(find, text));
    if (secrets.length === 0) return 'none';
    if (!secrets.every(isMask)) return 'clear';
    return secrets.some((secret) => secret.includes('…')) ? 'ends' : 'hidden';
}

const CUT_MASK = new RegExp(`(${SECRET_ENDING} = ")(.{4,8}….{4})(?="\\r?$)`, 'gmu');

/** FlowStation cuts a long secret with no regard for its escapes, which can leave a mask that is not valid TOML. */
export function withReadableMasks(text: string): string {
    return text.replace(CUT_MASK, (_, lead: string, mask: string) => lead + mask.replace(/["\\]/g, '•'));
}
