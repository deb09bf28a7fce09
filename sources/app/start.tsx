import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createRuntime } from '@/runtime';
import type { Services } from '@/runtime/services';
import { Root } from './Root';

/** The runtime starts here and not in a component, because a background launch mounts none. */
export function start(services: Services): void {
    void SplashScreen.preventAutoHideAsync();
    const runtime = createRuntime(services);
    registerRootComponent(() => <Root runtime={runtime} />);
}
