export {makeStyles, type Theme, ThemeContext, useTheme} from './context';
export {type ColorName, paletteFor, type Tone, tones} from './palettes';
export {fonts, radius, size, space, typography} from './tokens';
