import {test as base, expect} from '@playwright/test';

import {drive} from '../../../dev/automation/driver';

/** Every test also fails on an error in the browser's console. */
export const test = base.extend({
  ui: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});

export {expect};
