import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while enabled. Whatever took it last gets it. */
export function useBackButton(onBack: () => void, enabled = true): void {
    const goBack = useEffectEvent(onBack);
    useEffect(() => {
        if (!enabled || Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
        });
        return () => subscription.remove();
    }, [enabled]);
}
