import dayjs from 'dayjs';
import Papa from 'papaparse';
import { radioNameOf, talkgroupNameOf, type StationCore } from '@/station/core';
import type { Instant } from '@/station/model/identity';
import type { Heard, LogLine, Message } from '@/station/model/traffic';
import { wordingOf } from './filters';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa's own pattern misses a formula that spans lines or follows a space. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

const timeOf = (at: Instant): string => dayjs(at).format();

function toCsv(fields: string[], data: unknown[][]): string {
    return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA });
}

function destinationOf(core: StationCore, { to, toGroup }: Pick<Heard, 'to' | 'toGroup'>): unknown[] {
    if (to === null) return [null, null, null];
    return toGroup ? [to, 'talkgroup', talkgroupNameOf(core, to)] : [to, 'radio', radioNameOf(core, to)];
}

export function messagesToCsv(core: StationCore, messages: readonly Message[]): string {
    return toCsv(
        [
            'time',
            'direction',
            'from',
            'from_name',
            'to',
            'to_kind',
            'to_name',
            'content',
            'text',
            'status',
            'lat',
            'lon',
        ],
        messages.map((message) => [
            timeOf(message.at),
            message.direction,
            message.from,
            radioNameOf(core, message.from),
            ...destinationOf(core, message),
            message.content,
            message.text,
            message.status,
            message.position?.lat,
            message.position?.lon,
        ]),
    );
}

export function heardToCsv(core: StationCore, entries: readonly Heard[]): string {
    return toCsv(
        ['time', 'issi', 'name', 'activity', 'to', 'to_kind', 'to_name', 'duration_s'],
        entries.map((heard) => [
            timeOf(heard.at),
            heard.issi,
            radioNameOf(core, heard.issi),
            heard.activity,
            ...destinationOf(core, heard),
            heard.durationS,
        ]),
    );
}

/** Oldest first, as log files are. */
export function logToText(newestFirst: readonly LogLine[]): string {
    const toRow = (line: LogLine): string => {
        const time = dayjs(line.at).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
        // Indented, so that text inside a line cannot pass for a line of its own.
        return `${time} ${line.level.toUpperCase().padEnd(5)} ${wordingOf(line).replace(/\r\n?|\n/g, '\n    ')}\n`;
    };
    return newestFirst.map(toRow).reverse().join('');
}
