import {SHADES, type Display, type TonalPalette} from '@recado/lib/ports';

import {NativeDisplay} from './specs/NativeDisplay';

function readPalette(name: string): TonalPalette | null {
  const entries = SHADES.map(
    shade =>
      [shade, NativeDisplay.systemColor(`system_${name}_${shade}`)] as const,
  );
  return entries.every(([, color]) => color !== null)
    ? (Object.fromEntries(entries) as TonalPalette)
    : null;
}

export const display: Display = {
  uses24HourClock: () => NativeDisplay.uses24HourClock(),

  systemColors() {
    const accent = readPalette('accent1');
    const neutral = readPalette('neutral1');
    const neutralVariant = readPalette('neutral2');
    return accent && neutral && neutralVariant
      ? {accent, neutral, neutralVariant}
      : null;
  },

  styleSystemBars: scheme =>
    NativeDisplay.setLightSystemBars(scheme === 'light'),
};
