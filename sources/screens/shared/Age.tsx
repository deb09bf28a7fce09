import { memo } from 'react';
import { AppText, type AppTextProps } from '@/components/AppText';
import { useClock } from '@/hooks/useClock';
import { formatAge } from '@/text/format';

/** "3 min ago", kept current. */
export const Age = memo(function Age({ at, ...text }: AppTextProps & { at: number }) {
    return (
        <AppText variant="detail" ink="secondary" {...text}>
            {useClock((now) => formatAge(now - at))}
        </AppText>
    );
});
