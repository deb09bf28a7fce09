import type { ReactNode } from 'react';
import { TrendLine } from '@/components/TrendLine';
import type { Trail } from '@/station/monitor/trail';
import { words } from '@/text';
import type { Tone } from '@/theme/palettes';

interface RecentTrendProps {
    label: string;
    trail: Trail;
    /** The room above and below the values, which keeps noise from looking like a swing. */
    margin: number;
    tone: Tone;
    format(value: number): string;
}

/** A small trend that scales itself to its values. */
export function RecentTrend({ label, trail, margin, tone, format }: RecentTrendProps): ReactNode {
    const values = trail.map(({ value }) => value);
    const [lowest, highest] = [Math.min(...values), Math.max(...values)];
    const summary = trail.length > 0 ? words.instruments.trend.summary(label, format(lowest), format(highest)) : label;
    return (
        <TrendLine
            points={trail}
            low={lowest - margin}
            high={highest + margin}
            height={32}
            tone={tone}
            summary={summary}
        />
    );
}
