import { memo } from 'react';
import { AppText } from '@/components/AppText';
import { useRadioName } from '@/hooks/useRadioName';
import type { Issi } from '@/station/model/identity';

export const RadioTitle = memo(function RadioTitle({ issi, prefix }: { issi: Issi; prefix?: string }) {
    const name = useRadioName(issi);
    return (
        <AppText numberOfLines={1}>
            {prefix}
            <AppText variant="monoStrong">{issi}</AppText>
            {name !== null && `  ${name}`}
        </AppText>
    );
});
