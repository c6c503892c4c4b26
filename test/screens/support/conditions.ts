import {resolveLanguage} from '@i18n/languages';
import {translations} from '@i18n/translations';

import {PERMISSIONS} from '../../../dev/phone/state';

export const NOTHING_GRANTED = Object.fromEntries(
  PERMISSIONS.map(name => [name, false]),
);

/** Scales type and leaves the rest, as Android's font size setting does. */
function scaleText(scale) {
  for (const {style} of [...document.styleSheets].flatMap(sheet => [
    ...sheet.cssRules,
  ])) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * scale}px`;
      }
    }
  }
}

/** Resolves when nothing has moved for a few frames. */
export async function atRest() {
  await document.fonts.ready;
  const layout = () =>
    [...document.querySelectorAll('[role]')]
      .map(element => element.getBoundingClientRect().top)
      .join();
  for (let last = null, still = 0; still < 12; last = layout()) {
    await new Promise(requestAnimationFrame);
    still = layout() === last ? still + 1 : 0;
  }
}

/** Takes a tour on a phone of the given width, theme, language and text size. */
export async function takeTour(
  ui,
  tour,
  {width, colorScheme, textScale = 1, ...phone},
  visit,
) {
  const {page} = ui;
  await page.setViewportSize({width, height: width < 360 ? 688 : 868});
  await page.emulateMedia({colorScheme});
  await tour(ui, {
    t: translations().getFixedT(resolveLanguage('system', phone.locale)),
    async launch(scenario) {
      await ui.launch({...scenario, phone: {...phone, ...scenario.phone}});
      await page.getByRole('heading').first().waitFor();
      await page.evaluate(scaleText, textScale);
    },
    async visit(name) {
      await page.evaluate(atRest);
      await visit(name);
    },
  });
}
