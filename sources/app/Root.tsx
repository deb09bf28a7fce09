import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectionContext } from '@/hooks/useConnection';
import { useLive } from '@/hooks/useLive';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/runtime';
import { NavigationRoot } from './navigation/NavigationRoot';
import { Shell } from './shell/Shell';
import { ThemeKeeper } from './ThemeKeeper';
import { useLaunch } from './useLaunch';

export function Root({ runtime }: { runtime: Runtime }): ReactNode {
    const connection = useLive(runtime.current);
    if (!useLaunch(runtime)) return null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <RuntimeContext value={runtime}>
                        <ConnectionContext value={connection}>
                            <ThemeKeeper />
                            <NavigationRoot>
                                <Shell />
                            </NavigationRoot>
                        </ConnectionContext>
                    </RuntimeContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
