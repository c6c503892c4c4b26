import {
  hexFromArgb,
  TonalPalette as Tones,
} from '@material/material-color-utilities';

import {type Display, SHADES, type TonalPalette} from '@recado/lib/ports';

import type {PhoneState} from '../phone/state';

/** Each one's hue. The first is close to Recado's own teal. */
export const WALLPAPERS = {
  lagoon: 180,
  sky: 255,
  plum: 330,
  clay: 40,
  olive: 115,
  none: null,
};

function paletteOf(hue: number, chroma: number): TonalPalette {
  const tones = Tones.fromHueAndChroma(hue, chroma);
  return Object.fromEntries(
    SHADES.map(shade => [shade, hexFromArgb(tones.tone(100 - shade / 10))]),
  ) as TonalPalette;
}

export const displayStandIn = (state: PhoneState): Display => ({
  uses24HourClock: () => state.uses24HourClock,
  systemColors: () =>
    state.wallpaper === null
      ? null
      : {
          accent: paletteOf(state.wallpaper, 36),
          neutral: paletteOf(state.wallpaper, 4),
          neutralVariant: paletteOf(state.wallpaper, 8),
        },
  styleSystemBars(scheme) {
    document.documentElement.style.colorScheme = scheme;
  },
});
