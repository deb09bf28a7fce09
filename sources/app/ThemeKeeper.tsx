import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';
import { useLive } from '@/hooks/useLive';
import { useRuntime } from '@/hooks/useRuntime';

/** Applies the chosen theme, to the system's own bars and window too. */
export function ThemeKeeper(): ReactNode {
    const choice = useLive(useRuntime().appearance);
    const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const wanted = choice === 'system' ? systemTheme : choice;
    const { theme } = useUnistyles();

    // Adaptive themes serve only the first frame: in a browser they miss a change that comes during a render.
    useLayoutEffect(() => {
        UnistylesRuntime.setAdaptiveThemes(false);
        UnistylesRuntime.setTheme(wanted);
    }, [wanted]);

    useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

    return <StatusBar style={theme.isDark ? 'light' : 'dark'} />;
}
