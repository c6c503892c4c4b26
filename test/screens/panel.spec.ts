import {expect, test} from './support/fixtures';

test('the samples load, the phone survives a reload, and Reset empties it', async ({
  ui,
  page,
}) => {
  await page.goto('/');
  await ui.panel.press('Load sample set-up');
  await expect(ui.rules).toHaveCount(4);
  await ui.panel.press('Bank code');
  await expect(ui.sent).toHaveCount(1);
  await page.reload();
  await expect(ui.sent).toHaveText([/5550100From Bank: Your code is/]);

  await ui.panel.press('Reset phone');
  await ui.app.press('Skip');
  await expect(ui.app.get('heading', 'No rules yet')).toBeVisible();
  await expect(ui.sent).toHaveCount(0);
});

test('in a narrow window the panel is behind a button above the app', async ({
  ui,
  page,
}) => {
  await page.setViewportSize({width: 360, height: 740});
  await ui.launch();
  const button = await ui.panel.get('button', 'Phone panel').boundingBox();
  const screen = await ui.app.root.boundingBox();
  expect(button.y + button.height).toBeLessThanOrEqual(screen.y);

  await ui.panel.press('Phone panel');
  await ui.receive('Shop', 'Sale');
  await ui.panel.press('Back to the app');
  await expect(ui.app.text('from Shop: no rule matched')).toBeVisible();
});
