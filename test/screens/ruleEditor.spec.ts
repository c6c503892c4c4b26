import {rule} from '../engine/support/steps';
import {expect, test} from './support/fixtures';

test('each error stands until its field is mended', async ({ui}) => {
  const {app} = ui;
  await ui.launch();
  await app.press('Create rule');
  await app.fill('Target number', 'call me');
  await app.get('checkbox', 'SMS').click();
  await app.get('checkbox', 'RCS').click();
  await app.press('Save');
  await expect(app.get('alert')).toContainText([
    'Enter part of the sender’s name or number',
    'Use only digits',
    'Choose SMS, RCS or both.',
  ]);

  await app.fill('Sender’s name or number contains', 'Bank');
  await app.fill('And the message contains (optional)', 'code');
  await app.fill('Target number', '+1 (202) 555\u20110100');
  await app.get('checkbox', 'SMS').click();
  await expect(app.get('alert')).toHaveCount(0);
  await app.get('button', 'Save').dblclick();
  await app.tab('Redirect');
  await expect(ui.rules).toHaveAccessibleName(
    'Rule 1: Sender contains “Bank”, message has “code”, to +1 (202) 555-0100, SMS',
  );
});

test('the editor warns before harm', async ({ui}) => {
  const {app} = ui;
  await ui.launch();
  await app.press('Create rule');
  await app.choose('Any sender');
  await expect(app.text('bank codes included')).toBeVisible();
  await app.fill('Target number', '28849');
  await expect(app.text('looks like a short code')).toBeVisible();

  await app.choose('Exact number');
  await app.fill('Sender’s number', '+1 202 555 0111');
  await app.fill('Target number', '(202) 555-0111');
  await expect(app.text('the sender’s own number')).toBeVisible();
  await expect(app.text(/bank codes included|short code/)).toHaveCount(0);
});

test('contacts are found by name or number, one row for each number', async ({
  ui,
}) => {
  const {app, modal} = ui;
  await ui.launch();
  const found = modal.get('button', /\+1 202/);
  await app.press('Create rule');
  await app.choose('Contact');
  await modal.fill('Search', 'ana');
  await expect(found).toHaveText([/0111/, /0112/]);
  await found.last().click();
  await app.press('Choose from contacts: Target number');
  await modal.fill('Search', '5550133');
  await expect(found).toHaveText([/João Alves/]);
  await found.click();
  await app.press('Save');

  await ui.receive('+12025550112', 'Hi');
  await expect(ui.sent).toHaveText([/\+12025550133From \+12025550112: Hi/]);
});

test('RCS is inactive until Notification Access is granted', async ({ui}) => {
  const {app, modal} = ui;
  await ui.launch({phone: {granted: {notificationAccess: false}}});
  await app.press('Create rule');
  await expect(app.get('checkbox', 'RCS inactive')).toBeVisible();
  await app.press('Allow access');
  await modal.press('Allow');
  await expect(app.get('checkbox', 'RCS')).toBeChecked();
});

test('leaving an edited rule asks first, and so does deleting it', async ({
  ui,
  page,
}) => {
  const {app, modal} = ui;
  await ui.launch({rules: [rule({name: 'Old'})]});
  await ui.rules.click();
  await app.fill('Name (optional)', 'New');
  await app.press('Back');
  await modal.press('Keep editing');
  await app.press('Delete rule');
  await expect(modal.get('heading', 'Delete this rule?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.get('textbox', 'Name (optional)')).toHaveValue('New');
  await app.press('Back');
  await modal.press('Discard');
  await expect(ui.rules).toHaveText([/Old/]);
});

test('a name that looks like markup or a template stays text', async ({ui}) => {
  const name = '<b>{{target}}</b> $t(app.name) &amp;';
  await ui.launch({rules: [rule({matchType: 'contains', matchValue: name})]});
  await expect(ui.app.text(`Sender contains “${name}”`)).toBeVisible();
  await expect(ui.rules).toHaveAccessibleName(
    `Rule 1: Sender contains “${name}”, to +12025550100, SMS, RCS`,
  );
});

test('a save that the disk refuses says so, and keeps the form', async ({
  ui,
  page,
}) => {
  const {app, modal} = ui;
  await ui.launch({rules: [rule()]});
  await ui.rules.click();
  await app.fill('Name (optional)', 'New');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('No space left on device');
    };
  });
  await app.press('Save');
  await expect(modal.text('storage may be full')).toBeVisible();
  await modal.press('Close');
  await expect(app.get('textbox', 'Name (optional)')).toHaveValue('New');
});
