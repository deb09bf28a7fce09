import { EMERGENCY_PRIORITY, type Call } from '@/station/model/call';
import type { Tone } from '@/theme/palettes';

export function callTone({ priority, kind }: Call): Tone {
    if (priority === EMERGENCY_PRIORITY) return 'danger';
    return kind === 'group' ? 'good' : 'info';
}
