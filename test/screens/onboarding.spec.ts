import {NOTHING_GRANTED} from './support/conditions';
import {expect, test} from './support/fixtures';

const CARDS = [
  'SMS',
  'Contacts',
  'Phone State',
  'Notification Access',
  'Post Notifications',
  'Battery',
  'Exact alarms',
  'Don’t pause if unused',
];

const install = (ui, phone = {}) =>
  ui.launch({
    settings: {onboarded: false},
    phone: {granted: NOTHING_GRANTED, ...phone},
  });

test('granting every card leads to Redirect with no banner', async ({ui}) => {
  const {app, modal} = ui;
  await install(ui);
  for (const card of CARDS) {
    await expect(app.get('group', card)).toContainText('Not asked');
    await app.press(`Grant ${card}`);
    await modal.press('Allow');
    await expect(app.get('group', card)).toContainText('Granted');
  }
  await app.press('Continue');
  await expect(app.text('Forwarding is on')).toBeVisible();
  await expect(app.get('alert')).toHaveCount(0);
});

test('a denial is remembered, until the owner grants it in Android', async ({
  ui,
  page,
}) => {
  const {app, modal, panel} = ui;
  await install(ui);
  await app.press('Grant SMS');
  await modal.press('Don’t allow');
  await app.press('Continue');
  await expect(app.get('alert')).toContainText('SMS permission is missing');

  await page.reload();
  await app.tab('Settings');
  await app.press('Permissions');
  await expect(app.get('group', 'SMS')).toContainText('Denied');
  await panel.flip('SMS');
  await expect(app.get('group', 'SMS')).toContainText('Granted');
});

test('Skip asks for nothing, and is not asked again', async ({ui, page}) => {
  await install(ui);
  await ui.app.press('Skip');
  await expect(ui.app.get('alert')).toContainText('SMS permission is missing');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(ui.app.get('heading', 'Redirect')).toBeVisible();
});

test('a card that Android refuses leads through App info', async ({ui}) => {
  const {app, modal} = ui;
  await install(ui, {restricted: true});
  await app.press('Grant SMS');
  await expect(app.get('group', 'SMS')).toContainText(
    'Allow restricted settings',
  );
  await app.press('Open App info');
  await modal.press('Allow');
  await app.press('Grant SMS');
  await modal.press('Allow');
  await expect(app.get('group', 'SMS')).toContainText('Granted');
});
