import type { Message, Occurrence } from '@/station/model/traffic';
import type { FlowFrame } from '../frames';

type SdsEntry = FlowFrame<'sds_log'>;

/** Simple location, LIP and location with SDS-TL. The station logs the NMEA sentence of the first as if it were a text. */
const POSITION_PROTOCOLS = [3, 10, 131];
const STATUS_PROTOCOL = 218;
/**
 * Texts sent with these are acknowledged under the same protocol, by an entry with no text. So are flash texts (137),
 * but the station logs no text for those either.
 */
const ACKNOWLEDGED_PROTOCOLS = [130, 138];
/** Only the Bost fork decodes positions. */
const POSITION_TEXT = /^LIP position: (-?\d{1,2}\.\d+), (-?\d{1,3}\.\d+)$/;

function contentOf({ protocol_id, direction, text }: SdsEntry): Message['content'] {
    if (POSITION_PROTOCOLS.includes(protocol_id)) return 'position';
    if (text !== '') return 'text';
    if (protocol_id === STATUS_PROTOCOL) return 'status';
    if (!ACKNOWLEDGED_PROTOCOLS.includes(protocol_id)) return 'data';
    // The station logs no reports of its own, so an empty one from it is a text with no ASCII in it.
    return direction === 'tx' ? 'text' : 'deliveryReport';
}

export function toMessage(entry: SdsEntry, occurrence: Omit<Occurrence, 'fingerprint'>): Message {
    const { direction, source_issi, dest_issi, is_group, protocol_id, text } = entry;
    const content = contentOf(entry);
    const coordinates = content === 'position' ? POSITION_TEXT.exec(text) : null;
    return {
        ...occurrence,
        fingerprint: [direction, source_issi, dest_issi, protocol_id, text].join(' '),
        from: source_issi,
        to: dest_issi,
        toGroup: is_group,
        direction: direction === 'tx' ? 'out' : 'in',
        content,
        text: content === 'text' ? text : '',
        position: coordinates && { lat: Number(coordinates[1]), lon: Number(coordinates[2]) },
        status: direction === 'tx' ? 'sent' : null,
    };
}
