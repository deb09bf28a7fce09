import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Runtime } from '@/runtime';
import { FONTS } from '@/theme/fonts';

/** Holds the splash until the fonts and the saved state are there, and says when they are. */
export function useLaunch({ resumed, appearance }: Runtime): boolean {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const [stateLoaded, setStateLoaded] = useState(false);
    const isReady = stateLoaded && (fontsLoaded || fontError !== null);

    useEffect(() => {
        void Promise.allSettled([resumed, appearance.ready]).then(() => setStateLoaded(true));
    }, [resumed, appearance]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady;
}
