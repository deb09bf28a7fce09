import { isTable } from '@/station/config/document/values';
import { parseJson } from '@/station/link/decoding';
import type { ConfigTable } from '@/station/model/config';
import { StationError } from '@/station/model/stationError';
import { json, type StandInReply, type StandInRequest } from '../../standIn';

export function fieldsOf({ body }: StandInRequest): ConfigTable | null {
    const fields = parseJson(body);
    return isTable(fields) ? fields : null;
}

export function jsonComplaint({ body }: StandInRequest): string {
    return `JSON: EOF while parsing an object at line 1 column ${body.length}`;
}

/** These routes answer 200 whether or not they succeed. */
export function okOrNot(run: () => object | void, errorOf = (reason: string): unknown => reason): StandInReply {
    try {
        return json({ ok: true, ...run() });
    } catch (error) {
        if (!(error instanceof StationError)) throw error;
        return json({ ok: false, error: errorOf(error.detail ?? '') });
    }
}
