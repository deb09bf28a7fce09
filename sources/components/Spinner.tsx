import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { words } from '@/text';
import { inkColor, type Ink } from './dimming';

export const Spinner = memo(function Spinner({ ink = 'secondary' }: { ink?: Ink }) {
    const { theme } = useUnistyles();
    return <ActivityIndicator aria-label={words.common.loading} color={inkColor(theme, ink)} />;
});
