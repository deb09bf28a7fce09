import { StyleSheet } from 'react-native-unistyles';
import { darkPalette, lightPalette } from './palettes';

const themes = { light: { ...lightPalette, isDark: false }, dark: { ...darkPalette, isDark: true } };

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        light: typeof themes.light;
        dark: typeof themes.dark;
    }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
