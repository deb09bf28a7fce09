import { match } from 'path-to-regexp';
import { z } from 'zod';
import { parseJson } from '@/station/link/decoding';
import { StationError } from '@/station/model/stationError';
import type { StandIn } from '../standIn';
import { refusal, type TokenServer } from './tokenServer';

export const API_ROOT = '/api/v1';

export function createRouter(): Pick<TokenServer, 'route'> & Pick<StandIn, 'answer'> {
    const routes: {
        matches: ReturnType<typeof match<Record<string, string>>>;
        answer: Parameters<TokenServer['route']>[1];
    }[] = [];

    return {
        // Later routes come first, so that a test can replace one.
        route: (pattern, answer) => routes.unshift({ matches: match(pattern.replace(' ', API_ROOT)), answer }),
        async answer(request) {
            const { pathname, searchParams: query } = new URL(request.path, 'http://station');
            for (const { matches, answer } of routes) {
                const found = matches(request.method + pathname);
                if (!found) continue;
                try {
                    const read = <Body>(schema: z.ZodType<Body>): Body => schema.parse(parseJson(request.body));
                    return await answer({ ...request, params: found.params, query, read });
                } catch (error) {
                    if (error instanceof z.ZodError) return refusal(400, z.prettifyError(error));
                    if (error instanceof StationError) return refusal(422, error.detail ?? error.fault);
                    throw error;
                }
            }
            return { status: 404, headers: {}, body: '' };
        },
    };
}
