import {type BrowserContextOptions, chromium} from '@playwright/test';
import {build, preview} from 'vite';

import {findChromium} from '../../config/chromium';
import {drive, type Driver} from './driver';

const CONFIG = {
  configFile: 'config/vite.config.mts',
  logLevel: 'error',
} as const;

/** Builds the browser app for production, and lends it out in Chromium. */
export async function withProductionBuild<Result>(
  options: BrowserContextOptions,
  visit: (ui: Driver) => Promise<Result>,
): Promise<Result> {
  const executablePath = findChromium();
  await build(CONFIG);
  const server = await preview(CONFIG);
  const browser = await chromium.launch({executablePath});
  try {
    const baseURL = server.resolvedUrls?.local[0];
    return await visit(drive(await browser.newPage({...options, baseURL})));
  } finally {
    await browser.close();
    await server.close();
  }
}
