export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;

export const radius = {
  chip: 6,
  inner: 8,
  card: 12,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  touch: 48,
  icon: 24,
  smallIcon: 16,
  footer: 72,
  content: 640,
} as const;

/** Android finds a font by its file name, so each weight is a family. */
export const fonts = {
  regular: 'OpenSans-Regular',
  semibold: 'OpenSans-SemiBold',
  bold: 'OpenSans-Bold',
} as const;

const style = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: style(fonts.bold, 26, 34),
  title: style(fonts.bold, 20, 28),
  strong: style(fonts.semibold, 16, 22),
  value: style(fonts.regular, 16, 22),
  heading: style(fonts.bold, 14, 20),
  label: style(fonts.semibold, 14, 20),
  body: style(fonts.regular, 14, 20),
  tag: style(fonts.semibold, 12, 16),
  caption: style(fonts.regular, 12, 16),
};
