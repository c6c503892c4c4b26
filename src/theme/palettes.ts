import type {ColorScheme, SystemColors} from '@recado/lib/ports';

const light = {
  page: '#F1F4F3',
  card: '#FFFFFF',
  raised: '#E3E9E7',
  text: '#161D1B',
  muted: '#53605C',
  outline: '#75827E',
  accent: '#006B5B',
  onAccent: '#FFFFFF',
  soft: '#CDF0E6',
  onSoft: '#00382E',
  warning: '#FFEBC7',
  onWarning: '#5E3F00',
  error: '#FFDFDB',
  onError: '#93130F',
  scrim: '#00000099',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#141817',
  card: '#202625',
  raised: '#2E3634',
  text: '#E7ECEA',
  muted: '#A5B2AE',
  outline: '#87938F',
  accent: '#5BDBC0',
  onAccent: '#00382E',
  soft: '#12453B',
  onSoft: '#BDF3E5',
  warning: '#45330E',
  onWarning: '#FFDC9C',
  error: '#54201C',
  onError: '#FFC6BF',
  scrim: '#000000B3',
};

/** Each ground with the ink that is readable on it. */
export const tones = {
  plain: {ground: 'card', ink: 'text'},
  neutral: {ground: 'raised', ink: 'muted'},
  accent: {ground: 'accent', ink: 'onAccent'},
  soft: {ground: 'soft', ink: 'onSoft'},
  warning: {ground: 'warning', ink: 'onWarning'},
  error: {ground: 'error', ink: 'onError'},
} as const satisfies Record<string, {ground: ColorName; ink: ColorName}>;

export type Tone = keyof typeof tones;

/** Warnings and errors keep their own colours under any wallpaper. */
export function paletteFor(
  scheme: ColorScheme,
  system: SystemColors | null,
): Palette {
  if (!system) {
    return scheme === 'light' ? light : dark;
  }
  const {accent, neutral, neutralVariant} = system;
  return scheme === 'light'
    ? {
        ...light,
        page: neutral[50],
        card: neutral[0],
        raised: mix(neutralVariant[100], neutral[50], 0.3),
        text: neutral[900],
        muted: neutralVariant[700],
        outline: neutralVariant[500],
        accent: accent[600],
        onAccent: accent[0],
        soft: mix(accent[100], neutral[50], 0.5),
        onSoft: accent[800],
      }
    : {
        ...dark,
        page: mix(neutral[900], neutral[1000], 0.2),
        card: mix(neutral[900], neutral[800], 0.45),
        raised: mix(neutralVariant[800], neutralVariant[700], 0.2),
        text: neutral[100],
        muted: neutralVariant[300],
        outline: neutralVariant[400],
        accent: accent[200],
        onAccent: accent[800],
        soft: mix(accent[700], neutral[800], 0.35),
        onSoft: accent[100],
      };
}

/** Android's steps are too far apart, and too vivid, for layered grounds. */
function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map(at => {
    const channelOf = (hex: string) => parseInt(hex.slice(at, at + 2), 16);
    const value = Math.round(
      channelOf(from) * (1 - share) + channelOf(to) * share,
    );
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
