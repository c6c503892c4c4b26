import type {Driver} from './driver';
import {LIVED_IN} from './livedIn';
import {withProductionBuild} from './productionBuild';

/** Long enough for a sheet to slide in. */
const SETTLE = 800;

async function photograph({page, app, modal, launch}: Driver) {
  async function shoot(
    name: string,
    subject: Pick<typeof page, 'screenshot'> = app.root,
  ) {
    await page.waitForTimeout(SETTLE);
    await subject.screenshot({path: `docs/screenshots/${name}.png`});
  }

  await launch(LIVED_IN);
  await shoot('panel', page);

  await page.setViewportSize({width: 390, height: 868});
  await shoot('redirect');
  await app.press('Try a message');
  await modal.fill('Sender', '28849');
  await modal.fill('Message', 'Your sign-in code is 4821');
  await shoot('try');
  await modal.press('Close');

  await page.emulateMedia({colorScheme: 'dark'});
  await app.tab('History');
  await shoot('history');
  await app.tab('Schedule');
  await shoot('schedule');
}

withProductionBuild(
  {viewport: {width: 1280, height: 860}, deviceScaleFactor: 1.5},
  photograph,
);
