import { memo } from 'react';
import { AppText, type AppTextProps } from '@/components/AppText';
import { useClock } from '@/hooks/useClock';
import { formatAge, markIfRough } from '@/text/format';

/** "3 min ago", kept current. */
export const Age = memo(function Age({ at, isRough, ...text }: AppTextProps & { at: number; isRough?: boolean }) {
    const age = useClock((now) => formatAge(now - at));
    return (
        <AppText variant="detail" ink="secondary" {...text}>
            {markIfRough(age, isRough)}
        </AppText>
    );
});
