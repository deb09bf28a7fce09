import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';

/** Applies the chosen theme, to the system's own bars and window too. */
export function ThemeKeeper(): ReactNode {
    const choice = useLive(useRuntime().appearance);
    const { theme } = useUnistyles();

    useLayoutEffect(() => {
        UnistylesRuntime.setAdaptiveThemes(choice === 'system');
        if (choice !== 'system') UnistylesRuntime.setTheme(choice);
    }, [choice]);

    useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

    return <StatusBar style={theme.isDark ? 'light' : 'dark'} />;
}
