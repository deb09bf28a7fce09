import type { ConfigDocument, ConfigTable, KeyPath } from '@/station/model/config';
import { leavesOf } from './values';

export const MASK = '••••••••';

// Wider than the keys that FlowStation masks, so that the secrets of its forks are covered too.
const SECRET_ENDING = '(?:password|passwd|passphrase|secret|token|psk|(?:auth|api|private)_?key)';
const SECRET_KEY = new RegExp(`${SECRET_ENDING}$`, 'i');

/** Any of TOML's four kinds of string. The third is also JSON's. */
export const STRING_LITERAL = /"""(?:\\[^]|[^\\])*?"{3,5}|'''[^]*?'{3,5}|"(?:\\.|[^"\\\n])*"|'[^'\n]*'/;

// A colon counts only before a quoted value, because comments use it in plain prose.
const SECRET_ASSIGNMENT = new RegExp(
    `(${SECRET_ENDING}["']?(?:[ \\t]*=[ \\t]*|\\s*:\\s*(?=["'])))(${STRING_LITERAL.source}|[^\\s#,}[{][^\\s,}]*)`,
    'gi',
);

export function isSecret(path: KeyPath): boolean {
    return SECRET_KEY.test(String(path.at(-1)));
}

export function isMask(value: unknown): value is string {
    return typeof value === 'string' && /[•…]/.test(value);
}

export function maskedSecretsOf(values: ConfigTable | null): KeyPath[] {
    return leavesOf(values).flatMap(({ path, value }) => (isSecret(path) && isMask(value) ? [path] : []));
}

function holdsNothing(literal: string): boolean {
    return /^("+|'+|true|false)$/.test(literal);
}

/** Masks every secret, commented-out ones too, even in text that does not parse. Line numbers stay as they were. */
export function withoutSecrets({ syntax, text }: ConfigDocument): ConfigDocument {
    const masked = text.replace(SECRET_ASSIGNMENT, (whole, lead: string, literal: string) => {
        if (holdsNothing(literal)) return whole;
        const lineEnds = literal.replace(/[^\r\n]/g, '');
        return lineEnds ? `${lead}"""${MASK}${lineEnds}"""` : `${lead}"${MASK}"`;
    });
    return { syntax, text: masked };
}

/** How much of its secrets a text gives away. `ends` is a mask that shows the first and last characters. */
export type Exposure = 'none' | 'hidden' | 'ends' | 'clear';

export function exposureOf(text: string): Exposure {
    const literals = [...text.matchAll(SECRET_ASSIGNMENT)].map(([, , literal = '']) => literal);
    const secrets = literals.filter((literal) => !holdsNothing(literal));
    if (secrets.length === 0) return 'none';
    if (!secrets.every(isMask)) return 'clear';
    return secrets.some((secret) => secret.includes('…')) ? 'ends' : 'hidden';
}

const CUT_MASK = new RegExp(`(${SECRET_ENDING} = ")(.{4,8}….{4})(?="\\r?$)`, 'gmu');

/** FlowStation cuts a long secret with no regard for its escapes, which can leave a mask that is not valid TOML. */
export function withReadableMasks(text: string): string {
    return text.replace(CUT_MASK, (_, lead: string, mask: string) => lead + mask.replace(/["\\]/g, '•'));
}
