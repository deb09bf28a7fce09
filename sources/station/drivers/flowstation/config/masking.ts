import { isMask } from '@/station/config/document/secrets';

// FlowStation hides and restores secrets line by line, without parsing the file. These are its rules.

interface SecretLine {
    /** The last line above that looks like a table header. One followed by a comment does not. */
    header: string;
    key: string;
    /** As written, escapes included. */
    secret: string;
}

const SECRET_LINE = /^(\s*)(password|token|bot_token|ami_password|rwth_core_authkey)\s*=\s*"(.*)"\s*$/;
const LONGEST_FULLY_HIDDEN = 10;

/** Rewrites each line that the station takes for a secret. Undefined leaves a line as it is. */
export function replaceSecrets(text: string, replace: (line: SecretLine) => string | undefined): string {
    let header = '';
    const lines = text.split(/\r?\n/).map((line) => {
        if (/^\[.*\]$/.test(line.trim())) header = line.trim();
        const [, indent, key, secret = ''] = SECRET_LINE.exec(line) ?? [];
        const replacement = key && replace({ header, key, secret });
        return replacement === undefined ? line : `${indent}${key} = "${replacement}"`;
    });
    return lines.join('\n') + (lines.at(-1) ? '\n' : '');
}

export function maskOf({ key, secret }: Pick<SecretLine, 'key' | 'secret'>): string {
    const characters = [...secret.trim()];
    if (characters.length <= LONGEST_FULLY_HIDDEN) return '•'.repeat(characters.length);
    return [...characters.slice(0, key === 'bot_token' ? 8 : 4), '…', ...characters.slice(-4)].join('');
}

/** What the station stores when `posted` replaces `stored`. A mask that it finds no secret for stays a mask. */
export function unmask(posted: string, stored: string): string {
    const secrets = new Map<string, string>();
    replaceSecrets(stored, ({ header, key, secret }) => void secrets.set(header + key, secret));
    return replaceSecrets(posted, ({ header, key, secret }) =>
        isMask(secret) ? secrets.get(header + key) : undefined,
    );
}
