export interface Device {
  appVersion(): string;
  osVersion(): string;
  /** The phone's current language tag, such as `pt-BR`. */
  locale(): string;
  /** A random UUID. */
  newId(): string;
}

/** Android's tonal steps, from white (0) to black (1000). */
export const SHADES = [
  0, 10, 50, 100, 200, 300, 400, 500, 600, 700, 800, 900, 1000,
] as const;

/** A `#RRGGBB` colour for each step. */
export type TonalPalette = Record<(typeof SHADES)[number], string>;

export interface SystemColors {
  accent: TonalPalette;
  neutral: TonalPalette;
  neutralVariant: TonalPalette;
}

export type ColorScheme = 'light' | 'dark';

export interface Display {
  uses24HourClock(): boolean;
  /** The wallpaper's palettes; null before Android 12. */
  systemColors(): SystemColors | null;
  /** Keeps the status and navigation bars' icons readable over the app. */
  styleSystemBars(scheme: ColorScheme): void;
}
