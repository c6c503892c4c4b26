import {ANA, daily, rule, sms, wait} from '../engine/support/steps';
import {expect, test} from './support/fixtures';

test('a failed forward says why and when it retries, then turns to sent', async ({
  ui,
}) => {
  const {app, modal, panel} = ui;
  await ui.launch({rules: [rule()]});
  await app.tab('History');
  await panel.choose('No signal');
  await ui.receive('Bank', 'Code');
  await app.press(/^Bank.*No signal.*Retries at 08:0\d/);
  await expect(modal.text('could not reach the mobile network')).toBeVisible();
  await expect(modal.text('Keep the phone where it has signal')).toBeVisible();
  await expect(modal.text('Next try')).toBeVisible();

  await panel.choose('Works');
  await panel.press('Jump to next alarm');
  await expect(modal.text('Your carrier accepted the text.')).toBeVisible();
  await modal.press('Close');
  await expect(app.get('button', /^Bank/)).toHaveText([/Sent/]);
});

test('an entry leads to its rule, outlives it, and starts a new one', async ({
  ui,
}) => {
  const {app, modal} = ui;
  await ui.launch({
    rules: [rule({matchType: 'contains', matchValue: 'Ana'})],
    steps: [sms(ANA, 'Hi')],
  });
  await app.tab('History');
  await app.press(/^Ana Ribeiro/);
  await modal.press('Open rule');
  await app.press('Delete rule');
  await modal.press('Delete');

  await app.press(/^Ana Ribeiro/);
  await expect(modal.text('Sender contains “Ana” (deleted)')).toBeVisible();
  await expect(modal.get('button', 'Open rule')).toBeHidden();
  await modal.press('New rule from this sender');
  await expect(app.get('textbox', 'Sender’s number')).toHaveValue(ANA);
  await app.fill('Target number', '555 0100');
  await app.press('Save');
  await expect(ui.rules).toHaveText([/Number is \+12025550111/]);
});

test('a row gains its name once Contacts is granted', async ({ui}) => {
  await ui.launch({
    rules: [rule()],
    steps: [{phone: {contactsPermission: false}}, sms(ANA, 'Hi')],
  });
  const row = ui.app.get('button', /SMS, Sent/);
  await ui.app.tab('History');
  await expect(row).toContainText(ANA);
  await ui.panel.flip('Contacts');
  await expect(row).toContainText('Ana Ribeiro');
});

test('rows stand under their day, and each segment is cleared alone', async ({
  ui,
}) => {
  const {app, modal} = ui;
  await ui.launch({
    rules: [rule()],
    schedules: [daily()],
    steps: [sms('Bank', 'One'), wait('1d'), sms('Bank', 'Two')],
  });
  await app.tab('History');
  await expect(app.get('heading')).toHaveText([
    'History',
    'Today',
    'Yesterday',
  ]);
  await app.press('Clear forwarded history');
  await modal.press('Cancel');
  await expect(app.get('button', /^Bank/)).toHaveCount(2);
  await app.press('Clear forwarded history');
  await modal.press('Clear');
  await expect(app.get('heading', 'Nothing forwarded yet')).toBeVisible();

  await app.tab('Sent');
  await app.press(/Reminder, Daily, Sent/);
  await expect(modal.text('Daily, from 11 Jan')).toBeVisible();
  await modal.press('Close');
  await app.press('Clear sent history');
  await modal.press('Clear');
  await expect(app.get('heading', 'Nothing sent yet')).toBeVisible();
});
