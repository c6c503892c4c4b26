import {backup, savedRule} from '../engine/support/backups';
import {rule} from '../engine/support/steps';
import {expect, test} from './support/fixtures';

const fileOf = fields => Buffer.from(JSON.stringify(backup(fields)));

test.beforeEach(async ({ui}) => {
  await ui.launch({rules: [rule()]});
  await ui.app.tab('Settings');
});

test('the forwarding settings apply at once, and survive a restart', async ({
  ui,
  page,
}) => {
  const {app, panel} = ui;
  await app.flip(/^Add prefix/);
  await app.fill('Prefix', 'w'.repeat(31));
  await expect(app.text(/^w{30} From Bank: Your code is 1234$/)).toBeVisible();
  await app.flip('Allow while roaming');
  await app.flip('Notify on each forward');

  await page.reload();
  await panel.flip('Roaming');
  await ui.receive('Bank', 'Hi');
  await expect(ui.sent).toHaveText([/0100w{30} From Bank: Hi/]);
  await expect(panel.get('heading', 'Notifications · 0')).toBeVisible();
});

test('the theme and the wallpaper recolour the app', async ({ui, page}) => {
  const {app, modal, panel} = ui;
  const row = app.get('button', /^Theme/);
  const DARK_CARD = 'rgb(32, 38, 37)';
  await expect(app.text('This phone has none')).toBeVisible();
  await row.click();
  await modal.choose('Dark');
  await expect(row).toHaveCSS('background-color', DARK_CARD);
  await panel.choose('Plum');
  await expect(row).not.toHaveCSS('background-color', DARK_CARD);
  await app.flip('Dynamic colour');

  await page.reload();
  await app.tab('Settings');
  await expect(row).toHaveCSS('background-color', DARK_CARD);
});

test('the language follows the phone until one is chosen', async ({
  ui,
  page,
}) => {
  const {app, modal, panel} = ui;
  await panel.choose('pt-BR');
  await expect(app.get('heading', 'Ajustes')).toBeVisible();
  await app.press(/^Idioma/);
  await modal.choose('English');
  await expect(app.get('heading', 'Settings')).toBeVisible();
  await page.reload();
  await expect(app.get('heading', 'Redirect')).toBeVisible();
});

test('diagnostics record only while on, and are emptied when off', async ({
  ui,
}) => {
  const {app, modal} = ui;
  await app.flip(/^Anonymous diagnostics/);
  await ui.importFile(fileOf({}));
  await modal.press('Import');
  await app.press('View diagnostics');
  await expect(app.text('Backup imported')).toBeVisible();
  await app.press('Back');

  await app.flip(/^Anonymous diagnostics/);
  await app.flip(/^Anonymous diagnostics/);
  await app.press('View diagnostics');
  await expect(app.get('heading', 'Nothing recorded')).toBeVisible();
});

test('a merge says what it skipped', async ({ui}) => {
  await ui.importFile(fileOf({rules: [savedRule('r1'), savedRule('new')]}));
  await ui.modal.press('Import');
  await expect(ui.app.get('status')).toHaveText(
    'Imported 1 rule and 0 schedules. Skipped 1 that was already here.',
  );
});

test('a refusal names the field, in the owner’s language', async ({ui}) => {
  await ui.panel.choose('pt-BR');
  await ui.importFile(
    fileOf({rules: [savedRule('a'), savedRule('b', {targetNumber: '12'})]}),
    /^Importar,/,
  );
  await expect(
    ui.modal.text(/^rules\[1\]\.targetNumber: .*3 dígitos/),
  ).toBeVisible();
});

test('the source link opens and is copied', async ({ui, page, context}) => {
  const SOURCE = 'https://example.org/recado';
  await context.route(SOURCE, route => route.fulfill({body: 'Source'}));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await ui.app.press('Copy the link');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    SOURCE,
  );
  const opened = context.waitForEvent('page');
  await ui.app.press(`Source code, ${SOURCE}`);
  await expect(await opened).toHaveURL(SOURCE);
});
