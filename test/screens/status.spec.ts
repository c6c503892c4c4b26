import {rule, TARGET} from '../engine/support/steps';
import {expect, test} from './support/fixtures';

const BLOCKERS = [
  {
    cause: 'SMS',
    title: 'SMS permission is missing',
    remedy: 'Allow SMS',
    asks: true,
  },
  {
    cause: 'Roaming',
    title: 'This phone is roaming',
    remedy: 'Allow while roaming',
  },
  {
    cause: 'Notification Access',
    title: 'RCS chats are not being seen',
    remedy: 'Allow access',
    asks: true,
  },
  {
    cause: 'Listener connected',
    title: 'Notification Access is disconnected',
    remedy: 'Reconnect',
  },
  {
    cause: 'Battery',
    title: 'Battery saving may delay texts',
    remedy: 'Lift the restriction',
    asks: true,
  },
];

test('blockers show one at a time, most serious first, until mended', async ({
  ui,
}) => {
  const {app, modal, panel} = ui;
  await ui.launch({rules: [rule()]});
  for (const {cause} of BLOCKERS) {
    await panel.flip(cause);
  }
  for (const {title, remedy, asks} of BLOCKERS) {
    await expect(app.get('alert')).toHaveText([new RegExp(title)]);
    await app.press(remedy);
    if (asks) {
      await modal.press('Allow');
    }
  }
  await expect(app.get('alert')).toHaveCount(0);
  await expect(app.text('Forwarding is on')).toBeVisible();
});

test('a sender at its limit goes again after Resume', async ({ui}) => {
  const {app, panel} = ui;
  await ui.launch({rules: [rule()]});
  await panel.press('101 texts');
  await expect(app.text('not forwarded, daily limit')).toBeVisible();
  await panel.press('Wait 1 hour');
  await expect(panel.get('heading', 'Texts that left · 100')).toBeVisible();
  await expect(app.get('alert')).toContainText('1234 reached the daily limit');

  await app.press('Resume');
  await expect(app.get('alert')).toHaveCount(0);
  await ui.receive('1234', 'One more');
  await expect(ui.sent.first()).toContainText('One more');
});

test('damaged rules are set aside until the owner deletes them', async ({
  ui,
  page,
}) => {
  const {app, modal, panel} = ui;
  await ui.launch({rules: [rule()]});
  await panel.press('Damage the stored rules');
  await app.press('Review');
  const download = page.waitForEvent('download');
  await modal.press('Save a copy');
  const copy = await (await (await download).createReadStream()).toArray();
  expect(copy.join('')).toContain(TARGET);
  await modal.press('Delete the damaged data');
  await modal.press('Delete');
  await expect(app.get('alert')).toHaveCount(0);
});

test('the card says what became of the last text', async ({ui}) => {
  const {app, panel} = ui;
  await ui.launch({
    rules: [
      rule({matchType: 'exact', matchValue: TARGET}),
      rule({matchType: 'contains', matchValue: 'Bank'}),
    ],
  });
  async function expectFate(from, text, fate) {
    await ui.receive(from, text);
    await expect(app.text(`from ${from}: ${fate}`)).toBeVisible();
  }
  await expect(app.text('No text has come yet')).toBeVisible();
  await expectFate('Shop', 'Sale', 'no rule matched');
  await expectFate(TARGET, 'Thanks', 'a loop, it came from the rule’s target');

  for (const [area, control, fate] of [
    [app, 'Forwarding', 'forwarding was switched off'],
    [app, 'Sender contains “Bank”: enabled', 'no rule matched'],
    [panel, 'Roaming', 'not forwarded, roaming'],
  ]) {
    await area.flip(control);
    await expectFate('Bank', 'Code', fate);
    await expect(panel.text(`from Bank: ${fate}`)).toBeVisible();
    await area.flip(control);
    await expectFate('Bank', 'Code', 'forwarded by rule 2');
  }
  await expectFate(
    'Bank',
    'From Bank: Code',
    'a loop, it repeats a text sent from here',
  );
  await expect(ui.sent).toHaveCount(3);
});

test('an SMS’s own notification does not overwrite its line', async ({ui}) => {
  await ui.launch({rules: [rule()]});
  await ui.panel.press('SMS with its notification');
  await expect(ui.sent).toHaveCount(1);
  await ui.panel.press('Wait 1 hour');
  await expect(ui.panel.text('No alarm is set')).toBeVisible();
  await expect(
    ui.app.text('from Rui Costa: forwarded by rule 1'),
  ).toBeVisible();
  await expect(ui.sent).toHaveCount(1);
});

test('Try a message explains each rule, and sends and stores nothing', async ({
  ui,
  page,
}) => {
  const {app, modal} = ui;
  await ui.launch({
    settings: {prefixEnabled: true},
    rules: [
      rule({enabled: false}),
      rule({matchType: 'contains', matchValue: 'Bank'}),
      rule({bodyContains: 'code'}),
      rule({sources: {sms: false, rcs: true}, targetNumber: '555 0104'}),
    ],
  });
  const stored = () => page.evaluate(() => ({...localStorage}));
  await app.press('Try a message');
  const before = await stored();
  await modal.fill('Sender', 'Shop');
  await modal.fill('Message', 'ã'.repeat(60));
  for (const line of [
    'Switched off',
    'Sender doesn’t contain “Bank”',
    'Message doesn’t contain “code”',
    'Doesn’t take SMS',
    'No rule matches',
  ]) {
    await expect(modal.text(line)).toBeVisible();
  }

  await modal.tab('RCS');
  await expect(modal.text('Forwards to 555 0104')).toBeVisible();
  await expect(modal.text(`Fwd: From Shop: ${'ã'.repeat(60)}`)).toBeVisible();
  await expect(modal.text('2 SMS · nothing was sent')).toBeInViewport();
  await expect(modal.get('heading', 'Try a message')).toBeInViewport();
  expect(await stored()).toEqual(before);
  await expect(ui.sent).toHaveCount(0);
});
