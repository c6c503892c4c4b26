import {PERMISSIONS} from '../../../dev/phone/state';
import {SAMPLE_CONTACTS} from '../../../dev/samples';
import {Player} from '../../../dev/scenario/player';

export const NOTHING_GRANTED = Object.fromEntries(
  PERMISSIONS.map(name => [name, false]),
);

/**
 * Plays a scenario in Node, and returns the phone that it leaves as entries
 * for the browser's storage. `prepare` runs on the engine before the steps.
 */
export async function seedFor({
  phone = {},
  prepare = _app => {},
  ...scenario
} = {}) {
  const player = new Player({
    contacts: SAMPLE_CONTACTS,
    ...scenario,
    settings: {onboarded: true, ...scenario.settings},
  });
  prepare(player.phone.app);
  await player.run(scenario.steps ?? []);

  const {state, storage} = player.phone;
  const clocks = {
    clockOffset: state.clockOffset - Date.now(),
    uptimeOffset: state.uptimeOffset - Date.now(),
  };
  return [
    [
      'recado:phone',
      JSON.stringify({
        ...state,
        ...clocks,
        ...phone,
        granted: {...state.granted, ...phone.granted},
      }),
    ],
    ...Object.entries(storage).flatMap(([name, area]) =>
      area.keys().map(key => [`recado:${name}:${key}`, area.get(key)]),
    ),
  ];
}

/** Opens the app on a phone that holds these entries and nothing else. */
export async function openWith(page, entries) {
  await page.route(
    '**/blank',
    route =>
      route.fulfill({
        contentType: 'text/html',
        body: '<link rel="icon" href="data:,">',
      }),
    {times: 1},
  );
  await page.goto('/blank');
  await page.evaluate(pairs => {
    localStorage.clear();
    pairs.forEach(([key, value]) => localStorage.setItem(key, value));
  }, entries);
  await page.goto('/');
}
