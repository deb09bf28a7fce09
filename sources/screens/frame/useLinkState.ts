import { useLive } from '@/hooks/useLive';
import type { Live } from '@/station/live';
import { words } from '@/text';
import type { Tone } from '@/theme/palettes';

const TONES = {
    connecting: 'info',
    online: 'good',
    standby: 'warning',
    offline: 'neutral',
    rejected: 'danger',
} as const;

export function useLinkState({ link, status }: Live): { label: string; tone: Tone } {
    const phase = useLive(link, (now) => now.phase);
    const isStandingBy = useLive(status, (now) => now.isStandingBy);
    const state = phase === 'online' && isStandingBy ? 'standby' : phase;
    return { label: words.shell.link[state], tone: TONES[state] };
}
