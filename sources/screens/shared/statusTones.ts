import type { Brew, HealthLevel } from '@/station/model/status';
import type { Tone } from '@/theme/palettes';

export const HEALTH_TONES: Record<HealthLevel, Tone> = { green: 'good', amber: 'warning', red: 'danger' };
export const BREW_TONES: Record<Brew, Tone> = { linked: 'good', down: 'warning', notConfigured: 'neutral' };
