import AxeBuilder from '@axe-core/playwright';

import {takeTour} from './support/conditions';
import {expect, test} from './support/fixtures';
import {TOURS} from './support/tour';

const PHONES = {
  'light-en-390': {width: 390, colorScheme: 'light', locale: 'en-GB'},
  'dark-pt-320': {width: 320, colorScheme: 'dark', locale: 'pt-BR'},
  'light-pt-360-large': {
    width: 360,
    colorScheme: 'light',
    locale: 'pt-BR',
    textScale: 1.5,
    wallpaper: 40,
  },
  'dark-en-800': {
    width: 800,
    colorScheme: 'dark',
    locale: 'en-US',
    uses24HourClock: false,
    wallpaper: 255,
  },
};

/** The pickers' library sizes its own controls: days 46, arrows 40, AM and PM 35. */
const leastTarget = screen => (/^(date|time)-/.test(screen) ? 35 : 48);

/** Small controls, and text that runs out of its box or off the screen. */
function findLayoutFaults(least) {
  const root =
    [...document.querySelectorAll('[role=dialog]')].at(-1) ??
    document.querySelector('#app');
  const shown = selector =>
    [...root.querySelectorAll(selector)]
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => ({element, box: element.getBoundingClientRect()}))
      .filter(
        ({box}) => box.width > 0 && box.left < innerWidth && box.right > 0,
      );
  const small = shown(
    'button, input, textarea, [role=switch], [role=tab], [role=radio], [role=checkbox]',
  ).filter(({box}) => Math.round(Math.min(box.width, box.height)) < least);
  const overflowing = shown('div[dir]').filter(
    ({element, box}) =>
      box.right >
      Math.min(
        innerWidth,
        element.parentElement.getBoundingClientRect().right,
      ) +
        1,
  );
  return [...small, ...overflowing].map(
    ({element, box}) =>
      `${element.ariaLabel ?? element.textContent} (${box.width}×${box.height})`,
  );
}

for (const [phoneName, phone] of Object.entries(PHONES)) {
  for (const [tourName, tour] of Object.entries(TOURS)) {
    test(`${tourName} is accessible and unclipped on ${phoneName}`, async ({
      ui,
      page,
    }) => {
      test.slow();
      await takeTour(ui, tour, phone, async name => {
        await page.screenshot({
          path: `test-results/screens/${phoneName}/${name}.png`,
        });
        const {violations} = await new AxeBuilder({page})
          .setLegacyMode()
          .analyze();
        const serious = violations
          .filter(({impact}) => impact === 'serious' || impact === 'critical')
          .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
        expect
          .soft(
            [
              ...serious,
              ...(await page.evaluate(findLayoutFaults, leastTarget(name))),
            ],
            name,
          )
          .toEqual([]);
      });
    });
  }
}
