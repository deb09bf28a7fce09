import type { Message, MessageStatus } from '@/station/model/traffic';
import { words } from '@/text';
import { formatCoordinates, joinParts } from '@/text/format';
import type { Tone } from '@/theme/palettes';

export const STATUS_TONES: Record<MessageStatus, Tone> = {
    queued: 'warning',
    sent: 'neutral',
    delivered: 'good',
    failed: 'danger',
};

/** The text, or else what kind of message it was. */
export function describeMessage({ text, content, position }: Message): string {
    if (content === 'text' && text !== '') return text;
    return joinParts(words.traffic.messages.contents[content], position ? formatCoordinates(position) : text);
}
