import { noop } from 'es-toolkit';
import { lockPlatformAsync, Orientation } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import type { Readable } from '@/storage/readable';

const TABLET_SHORT_SIDE = 600;
/** Android's SCREEN_ORIENTATION_FULL_USER, which unlike `OrientationLock.ALL` obeys the rotation lock. */
const FULL_USER = 13;

const EVERY_WAY_UP = {
    screenOrientationConstantAndroid: FULL_USER,
    screenOrientationArrayIOS: [
        Orientation.PORTRAIT_UP,
        Orientation.PORTRAIT_DOWN,
        Orientation.LANDSCAPE_LEFT,
        Orientation.LANDSCAPE_RIGHT,
    ],
};

/** Android keeps this per window, and a background launch has none, so it is set at each return to the foreground. */
export function letTabletsTurn(inForeground: Readable<boolean>): void {
    function apply(): void {
        const { width, height } = Dimensions.get('screen');
        const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
        if (isTablet && inForeground.getState()) lockPlatformAsync(EVERY_WAY_UP).catch(noop);
    }
    inForeground.subscribe(apply);
    apply();
}
