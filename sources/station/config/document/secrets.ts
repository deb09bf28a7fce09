import type { ConfigDocument, ConfigTable, KeyPath } from '@/station/model/config';
import { leavesOf } from './values';

const MASK = '••••••••';

// Wider than the keys that FlowStation masks, so that the secrets of its forks are covered too.
const SECRET_ENDING = '(?:password|passwd|passphrase|secret|token|psk|(?:auth|api|private)_?key)';
const SECRET_KEY = new RegExp(`${SECRET_ENDING}["']?$`, 'i');

/** Any of TOML's four kinds of string, closed or not. The third is also JSON's. */
export const STRING_LITERAL =
    /"""(?:\\[^]|[^\\])*?(?:"{3,5}|\\?$)|'''[^]*?(?:'{3,5}|$)|"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|'[^'\n]*'?/.source;

const VALUE = `${STRING_LITERAL}|[^\\s#,}[{<][^\\s,}]*`;
const TOKEN = new RegExp(`#.*|(${STRING_LITERAL}|[\\w-]+)(?:([ \\t]*=[ \\t]*|\\s*:\\s*)(${VALUE}))?`, 'g');

// A colon counts only before a quoted value, because comments also use it in plain prose.
const COMMENTED_SECRET = new RegExp(`(${SECRET_ENDING}["']?\\s*(?:=\\s*|:\\s*(?=["'])))(${VALUE})`, 'gi');

export function isSecret(path: KeyPath): boolean {
    return SECRET_KEY.test(String(path.at(-1)));
}

export function isMask(value: unknown): boolean {
    return typeof value === 'string' && /[•…]/.test(value);
}

export function maskedSecretsOf(values: ConfigTable | null): KeyPath[] {
    return leavesOf(values).flatMap(({ path, value }) => (isSecret(path) && isMask(value) ? [path] : []));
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

/** Masks every secret in full. Line numbers stay as they were. */
export function withoutSecrets({ syntax, text }: ConfigDocument): ConfigDocument {
    const masked = replaceSecretLiterals(text, (literal) => {
        const lineEnds = literal.match(/\r?\n/g)?.join('');
        return lineEnds ? `"""${MASK}${lineEnds}"""` : `"${MASK}"`;
    });
    return { syntax, text: masked };
}

/** How much of its secrets a text gives away. `ends` is a mask that shows the first and last characters. */
export type Exposure = 'none' | 'hidden' | 'ends' | 'clear';

export function exposureOf(text: string): Exposure {
    const secrets: string[] = [];
    replaceSecretLiterals(text, (literal) => {
        secrets.push(literal);
        return literal;
    });
    if (secrets.length === 0) return 'none';
    if (!secrets.every(isMask)) return 'clear';
    return secrets.some((secret) => secret.includes('…')) ? 'ends' : 'hidden';
}

const CUT_MASK = new RegExp(`(${SECRET_ENDING} = ")(.{4,8}….{4})(?="\\r?$)`, 'gmu');

/** FlowStation cuts a long secret with no regard for its escapes, which can leave a mask that is not valid TOML. */
export function withReadableMasks(text: string): string {
    return text.replace(CUT_MASK, (_, lead: string, mask: string) => lead + mask.replace(/["\\]/g, '•'));
}
