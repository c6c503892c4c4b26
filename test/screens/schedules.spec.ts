import {daily, schedule} from '../engine/support/steps';
import {atRest} from './support/conditions';
import {expect, test} from './support/fixtures';
import {pickDate} from './support/gestures';

test('the counter follows the text, and names what made it Unicode', async ({
  ui,
}) => {
  const {app} = ui;
  await ui.launch();
  await app.tab('Schedule');
  await app.press('Schedule a text');
  await app.fill('Message', 'a'.repeat(100));
  await expect(app.text('60 left · 1 SMS')).toBeVisible();
  await app.get('textbox', 'Message').pressSequentially('ã');
  await expect(app.text('33 left · 2 SMS')).toBeVisible();
  await expect(app.text('“ã” makes this Unicode')).toBeVisible();
});

test('the clock face sets an evening time on a 12-hour phone', async ({
  ui,
  page,
}) => {
  const {app, modal, panel} = ui;
  await ui.launch({
    schedules: [daily()],
    phone: {locale: 'en-US', uses24HourClock: false},
  });
  await app.tab('Schedule');
  await app.press(/Reminder$/);
  await app.press(/^Time,/);
  await modal.press('PM');
  for (const mark of ['7', '45']) {
    await page.evaluate(atRest);
    await modal.text(new RegExp(`^${mark}$`)).click({force: true});
  }
  await modal.press('Done');
  await app.press('Save');
  await expect(app.get('button', /Active, Today, 7:45\sPM/)).toBeVisible();
  await expect(panel.text(/Next alarm: Today, 7:45\sPM/)).toBeVisible();
});

test('pausing, resuming and deleting move the alarm at once', async ({ui}) => {
  const {app, modal, panel} = ui;
  await ui.launch({schedules: [daily()]});
  await app.tab('Schedule');
  await app.flip(/enabled$/);
  await expect(app.get('button', /Paused, No next run/)).toBeVisible();
  await expect(panel.text('No alarm is set')).toBeVisible();
  await app.flip(/enabled$/);
  await expect(panel.text('Next alarm: Today, 09:00')).toBeVisible();
  await app.press(/Reminder$/);
  await app.press('Delete schedule');
  await modal.press('Delete');
  await expect(panel.text('No alarm is set')).toBeVisible();
});

test('a schedule that ran out of retries says why, and saving restarts it', async ({
  ui,
}) => {
  const {app, panel} = ui;
  await ui.launch({start: '2027-01-11T08:30:00Z', schedules: [daily()]});
  await app.tab('Schedule');
  await panel.choose('Airplane mode');
  await panel.press('Wait 1 hour');
  await expect(
    app.text('Stopped: airplane mode. Open it and save'),
  ).toBeVisible();
  await app.press(/Failed.*Reminder$/);
  await app.press('Save');
  await expect(app.get('button', /Active, Tomorrow, 09:00/)).toBeVisible();
});

test('the switch of a missed one-off asks for a new time', async ({ui}) => {
  const {app, panel} = ui;
  await ui.launch({schedules: [schedule()]});
  await app.tab('Schedule');
  await panel.press('Oversleep by 13 hours');
  await expect(app.text('Stopped: missed')).toBeVisible();
  await app.flip(/enabled$/);
  await app.press('Save');
  await expect(app.get('alert')).toContainText('in the future');
  await app.press(/^Date,/);
  await pickDate(ui, '2027-01-12');
  await app.press('Save');
  await panel.press('Jump to next alarm');
  await expect(ui.sent).toHaveText([/Reminder/]);
});

test('a banner asks for SMS, and then for exact alarms', async ({ui}) => {
  const {app, modal} = ui;
  await ui.launch({phone: {granted: {sms: false, exactAlarms: false}}});
  await app.tab('Schedule');
  for (const remedy of ['Allow SMS', 'Allow exact alarms']) {
    await app.press(remedy);
    await modal.press('Allow');
  }
  await expect(app.get('alert')).toHaveCount(0);
});
