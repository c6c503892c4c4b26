import {paletteFor, tones} from '@recado/theme/palettes';

import {displayStandIn} from '../../dev/standIns/display';
import {times} from '../engine/support/steps';

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(hex => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const PAIRS = [
  ...Object.values(tones).map(({ink, ground}) => [ink, ground, 4.5]),
  ...['page', 'card', 'raised'].flatMap(ground => [
    ...['text', 'muted', 'accent', 'onError'].map(ink => [ink, ground, 4.5]),
    ['outline', ground, 3],
  ]),
];

test.each(['light', 'dark'])(
  '%s is readable under a wallpaper of any hue',
  scheme => {
    const faint = [null, ...times(36, step => step * 10)].flatMap(wallpaper => {
      const colors = paletteFor(
        scheme,
        displayStandIn({wallpaper}).systemColors(),
      );
      return PAIRS.filter(
        ([ink, ground, least]) =>
          !(contrast(colors[ink], colors[ground]) >= least),
      ).map(([ink, ground]) => `${ink} on ${ground} at hue ${wallpaper}`);
    });
    expect(faint).toEqual([]);
  },
);
