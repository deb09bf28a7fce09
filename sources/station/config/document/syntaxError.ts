import { z } from 'zod';
import { ConfigError } from '@/station/model/config';

const parserError = z.object({ message: z.string(), line: z.number().optional() });

/** Parsers quote the offending text, which may be a secret, so only their words up to the first quotation are kept. */
export function syntaxErrorOf(error: unknown, text: string): ConfigError {
    const { message = '', line } = parserError.safeParse(error).data ?? {};
    const position = /at position (\d+)/.exec(message)?.[1];
    const explanation = line === undefined ? message : (message.split('\n').at(-1) ?? '');
    return new ConfigError({
        kind: 'syntax',
        reason:
            /^(?:[a-z -]|(["'])[=,:.[\]{}]{1,2}\1)*/i
                .exec(explanation.split(/ but | at position /)[0] ?? '')?.[0]
                .trim() ?? '',
        line: line ?? (position ? text.slice(0, Number(position)).split('\n').length : null),
    });
}
