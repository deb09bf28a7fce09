import createIconSet from '@expo/vector-icons/createIconSet';
import codePoints from './codePoints.json';
import font from './glyphs.ttf';

/** The Ionicons that the app uses. After naming another one, run `npm run glyphs`. */
export const GlyphSet = createIconSet(codePoints, 'TetrodeGlyphs', font);
