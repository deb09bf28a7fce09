import type { GlyphName } from '@/components/Glyph';
import type { Condition } from '@/station/integrations/condition';
import type { IntegrationKind } from '@/station/model/integrations';
import type { Tone } from '@/theme/palettes';

/** A line of the Integrations list. */
export type Topic = IntegrationKind | 'wifi';

export const TOPIC_ICONS: Record<Topic, GlyphName> = {
    bot: 'paper-plane-outline',
    paging: 'megaphone-outline',
    geoalarm: 'locate-outline',
    weather: 'partly-sunny-outline',
    deskphone: 'desktop-outline',
    sip: 'call-outline',
    wifi: 'wifi-outline',
};

export function isTopic(name: string): name is Topic {
    return Object.hasOwn(TOPIC_ICONS, name);
}

const CONDITION_TONES: Partial<Record<Condition, Tone>> = {
    off: 'neutral',
    unknown: 'neutral',
    on: 'good',
    connected: 'good',
    registered: 'good',
    sendOnly: 'info',
    connecting: 'info',
    failed: 'danger',
};

export function toneOf(condition: Condition): Tone {
    return CONDITION_TONES[condition] ?? 'warning';
}
