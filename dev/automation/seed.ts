import type {Page} from '@playwright/test';

import type {Engine} from '@recado/lib/engine';

import type {PhoneState} from '../phone/state';
import {SAMPLE_CONTACTS} from '../samples';
import {Player} from '../scenario/player';
import type {Scenario} from '../scenario/types';

export interface Seed extends Scenario {
  /** Runs on the engine before the steps. */
  prepare?(app: Engine): void;
  /** Changes to the phone after the steps. */
  phone?: Partial<PhoneState>;
}

/** Plays the scenario in Node, and returns what it leaves in storage. */
async function entriesFor({phone, prepare, steps = [], ...scenario}: Seed) {
  const player = new Player({
    contacts: SAMPLE_CONTACTS,
    ...scenario,
    settings: {onboarded: true, ...scenario.settings},
  });
  prepare?.(player.phone.app);
  await player.run(steps);

  const {state, storage} = player.phone;
  const inBrowser: PhoneState = {
    ...state,
    ...phone,
    granted: {...state.granted, ...phone?.granted},
    clockOffset: state.clockOffset - Date.now(),
    uptimeOffset: state.uptimeOffset - Date.now(),
  };
  return [
    ['phone', JSON.stringify(inBrowser)],
    ...(['setup', 'activity'] as const).flatMap(area =>
      storage[area]
        .keys()
        .map(key => [`${area}:${key}`, storage[area].get(key)]),
    ),
  ];
}

/** Opens the app on a phone that has lived through the scenario. */
export async function openSeeded(page: Page, seed: Seed = {}): Promise<void> {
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
  await page.evaluate(
    entries => {
      localStorage.clear();
      for (const [key, value] of entries) {
        localStorage.setItem(`recado:${key}`, String(value));
      }
    },
    await entriesFor(seed),
  );
  await page.goto('/');
}
