import {readFile} from 'node:fs/promises';

import {loadSampleSetUp} from '../../dev/samples';
import {rule, sms, times, wait} from '../engine/support/steps';
import {expect, test} from './support/fixtures';
import {drag, pickDate, typeTime} from './support/gestures';

const ANY = {rules: [rule({targetNumber: '555 0100'})]};

test('a fresh install is empty, and its first rule forwards and survives a reload', async ({
  ui,
  page,
}) => {
  const {app, modal} = ui;
  await page.goto('/');
  await app.press('Skip');
  await expect(app.get('heading', 'No rules yet')).toBeVisible();
  await app.press('Create rule');
  await app.fill('Sender’s name or number contains', 'Bank');
  await app.fill('Target number', '555 0100');
  await app.press('Save');
  await expect(ui.rules).toHaveText([/Sender contains “Bank”.*555 0100/]);

  await app.press('Allow SMS');
  await modal.press('Allow');
  await page.reload();
  await expect(ui.rules).toHaveCount(1);
  await ui.receive('Bank', 'Code 1234');
  await expect(ui.sent).toHaveText([/5550100From Bank: Code 1234/]);
});

test('the first match wins, until another rule is dragged above it', async ({
  ui,
}) => {
  await ui.launch({
    rules: [
      {name: 'Everything', targetNumber: '555 0101'},
      {
        name: 'Banks',
        matchType: 'contains',
        matchValue: 'Bank',
        targetNumber: '555 0102',
      },
    ],
  });
  await ui.receive('Bank', 'Hello');
  await expect(ui.sent).toHaveText([/5550101/]);
  await expect(
    ui.app.text('Never runs: rule 1 takes these first'),
  ).toBeVisible();

  await drag(ui.rules.nth(1), ui.rules.nth(0));
  await expect(ui.rules).toHaveText([/Banks/, /Everything/]);
  await expect(ui.app.text('Never runs')).toBeHidden();
  await ui.receive('Bank', 'Hello');
  await expect(ui.sent).toHaveText([/5550102/, /5550101/]);
  await ui.app.tab('History');
  await expect(ui.app.get('button', /^Bank, to/)).toHaveText([
    /555 0102 · Banks/,
    /555 0101 · Everything/,
  ]);
});

test('the prefix leads the outgoing text', async ({ui}) => {
  await ui.launch(ANY);
  await ui.app.tab('Settings');
  await ui.app.flip(/^Add prefix/);
  await ui.receive('Bank', 'Hello');
  await expect(ui.sent).toHaveText([/5550100Fwd: From Bank: Hello/]);
});

test('a text that comes while roaming is skipped, with a row', async ({ui}) => {
  await ui.launch(ANY);
  await ui.app.tab('History');
  await ui.panel.flip('Roaming');
  await ui.receive('Bank', 'Hello');
  await expect(ui.app.get('button', /^Bank.*Skipped: roaming/)).toBeVisible();
  await expect(ui.sent).toHaveCount(0);
});

test('the 51st forward pushes out the oldest', async ({ui, page}) => {
  await ui.launch({
    ...ANY,
    steps: times(50, index => [sms(`Shop${index}`, 'Hi'), wait('1m')]),
  });
  await ui.app.tab('History');
  await ui.receive('Shop50', 'Hi');
  const rows = ui.app.get('button', /^Shop\d/);
  await expect(rows.first()).toContainText('Shop50');

  const senders = new Set();
  await rows.first().hover();
  await expect(async () => {
    const labels = await rows.evaluateAll(all => all.map(row => row.ariaLabel));
    labels.forEach(label => senders.add(label.split(',')[0]));
    await page.mouse.wheel(0, 400);
    expect(senders).toContain('Shop1');
  }).toPass({intervals: [200]});
  expect([...senders]).toEqual(times(50, index => `Shop${50 - index}`));
});

test('a forward is notified, and a tap on that opens History', async ({ui}) => {
  await ui.launch(ANY);
  await ui.receive('Bank', 'Hello');
  await ui.panel.press(/^Forwarded from Bank to 555 0100/);
  await expect(
    ui.app.get('button', /^Bank, to 555 0100, Any sender, SMS, Sent/),
  ).toBeVisible();
});

test('a chat is forwarded, and the same text by SMS is not', async ({ui}) => {
  await ui.launch(ANY);
  await ui.receive('Ana Ribeiro', 'Lunch?', 'Post chat');
  await expect(ui.sent).toHaveText([/From Ana Ribeiro: Lunch\?/]);
  await ui.receive('+12025550111', 'Lunch?');
  await expect(ui.app.text('a duplicate of one already handled')).toBeVisible();
  await expect(ui.sent).toHaveCount(1);
});

async function startSchedule({app}, repeat) {
  await app.tab('Schedule');
  await expect(app.get('heading', 'Nothing scheduled')).toBeVisible();
  await app.press('Schedule a text');
  await app.fill('Recipient', '555 0163');
  await app.fill('Message', 'Rent is due');
  await app.choose(repeat);
}

test('a monthly text from 31 January is next due on 28 February', async ({
  ui,
}) => {
  const {app, modal, panel} = ui;
  await ui.launch({start: '2026-12-20T15:00:00Z'});
  await startSchedule(ui, 'Monthly');
  await app.press(/^Date,/);
  await pickDate(ui, '2027-01-31', 1);
  await app.press(/^Time,/);
  await typeTime(ui, '09:00');
  await modal.press('Done');
  await expect(
    app.text('Sends 31 Jan 2027, 28 Feb 2027, 31 Mar 2027'),
  ).toBeVisible();
  await app.press('Save');

  await panel.press('Jump to next alarm');
  await expect(ui.sent).toHaveText([/5550163Rent is due09:00/]);
  await expect(
    app.get('button', /^555 0163, Active, 28 Feb, 09:00, Monthly/),
  ).toBeVisible();
});

test('a daily text that stops tomorrow finishes after two sends', async ({
  ui,
}) => {
  const {app, panel} = ui;
  await ui.launch();
  await startSchedule(ui, 'Daily');
  await app.press(/^Stop date/);
  await pickDate(ui, '2027-01-12');
  await app.press('Save');

  for (const count of [1, 2]) {
    await panel.press('Jump to next alarm');
    await expect(ui.sent).toHaveCount(count);
  }
  await expect(app.get('button', /^555 0163, Finished/)).toBeVisible();
  await expect(panel.text('No alarm is set')).toBeVisible();
  await app.tab('History');
  await app.tab('Sent');
  await expect(
    app.get('button', /^555 0163, Rent is due, Daily, Sent/),
  ).toHaveCount(2);
});

async function exported({app, page}) {
  await app.tab('Settings');
  const pending = page.waitForEvent('download');
  await app.press(/^Export,/);
  const download = await pending;
  expect(download.suggestedFilename()).toBe('recado-backup-2027-01-11.json');
  const path = await download.path();
  return {
    path,
    setUp: {...JSON.parse(await readFile(path, 'utf8')), exportedAt: null},
  };
}

test('a downloaded backup restores deleted rules', async ({ui}) => {
  const {app, modal} = ui;
  await ui.launch({prepare: loadSampleSetUp});
  const {path, setUp} = await exported(ui);
  await app.tab('Redirect');
  for (let left = 4; left > 0; left--) {
    await expect(ui.rules).toHaveCount(left);
    await ui.rules.first().click();
    await app.press('Delete rule');
    await modal.press('Delete');
  }
  await expect(app.get('heading', 'No rules yet')).toBeVisible();

  await app.tab('Settings');
  await ui.importFile(path);
  await expect(modal.text('4 rules and 4 schedules')).toBeVisible();
  await expect(modal.text('555 0177')).toBeVisible();
  await modal.choose(/^Replace/);
  await modal.press('Import');
  await expect(app.get('status')).toHaveText(
    'Imported 4 rules and 4 schedules.',
  );
  expect((await exported(ui)).setUp).toEqual(setUp);
});

test('a text file is refused, and changes nothing', async ({ui}) => {
  await ui.launch({prepare: loadSampleSetUp});
  const {setUp} = await exported(ui);
  await ui.importFile(Buffer.from('Milk, eggs, bread'));
  await expect(ui.modal.text('It is not a JSON file')).toBeVisible();
  await ui.modal.press('Close');
  expect((await exported(ui)).setUp).toEqual(setUp);
});

test('with Contacts denied, the picker prompts and takes a typed number', async ({
  ui,
}) => {
  const {app, modal} = ui;
  await ui.launch({phone: {granted: {contacts: false}}});
  await app.press('Create rule');
  await app.press('Choose from contacts: Target number');
  await expect(modal.get('button', 'Allow Contacts')).toBeVisible();
  await modal.fill('Phone number', '555.0100');
  await modal.press('Use this number');
  await expect(app.get('textbox', 'Target number')).toHaveValue('555 0100');
});
