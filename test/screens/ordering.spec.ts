import {daily, rule, times} from '../engine/support/steps';
import {atRest} from './support/conditions';
import {expect, test} from './support/fixtures';
import {drag, fingerOn, hold} from './support/gestures';

const named = (...names) =>
  names.map(name => rule({name, matchType: 'contains', matchValue: name}));

const containing = (...names) => names.map(name => new RegExp(name));

const into = (store, name, ...ids) => {
  const categoryId = store.addCategory(name);
  ids.forEach(id => store.move(id, {categoryId, beforeId: null}));
};

test('a rule is dragged into an empty category, and out again', async ({
  ui,
}) => {
  const {app} = ui;
  await ui.launch({
    rules: named('Alfa', 'Bravo'),
    prepare: ({rules}) => into(rules, 'Work'),
  });
  await drag(ui.rules.first(), app.text('Hold an item and drag it here'));
  await expect(app.get('button', 'Work, 1')).toBeVisible();
  await expect(ui.rules).toHaveText(containing('Bravo', 'Alfa'));

  await drag(ui.rules.last(), ui.rules.first());
  await expect(app.get('button', 'Work, 0')).toBeVisible();
  await expect(ui.rules).toHaveText(containing('Alfa', 'Bravo'));
});

test('a rule dragged into a collapsed category goes last in it', async ({
  ui,
  page,
}) => {
  const {app} = ui;
  await ui.launch({
    rules: named('Alfa', 'Bravo'),
    prepare: ({rules}) => into(rules, 'Work', 'r2'),
  });
  await app.press('Work, 1');
  await expect(ui.rules).toHaveCount(1);
  await drag(ui.rules.first(), app.get('button', 'Work, 1'));
  await expect(ui.rules).toHaveCount(0);

  await page.reload();
  await app.press('Work, 2');
  await expect(ui.rules).toHaveText(containing('Bravo', 'Alfa'));
});

test('a second drag in a scrolled list lands where it is dropped', async ({
  ui,
  page,
}) => {
  await ui.launch({rules: named(...times(14, index => `Shop${index + 11}`))});
  const row = (position, shop) =>
    ui.app.get('button', new RegExp(`^Rule ${position}: Shop${shop}`));
  await ui.rules.first().hover();
  await page.mouse.wheel(0, 500);

  await drag(row(8, 18), row(7, 17));
  await expect(row(7, 18)).toBeVisible();
  await drag(row(7, 18), row(9, 19));
  await expect(row(9, 18)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a schedule is dragged across categories', async ({ui, page}) => {
    const {app} = ui;
    await ui.launch({
      schedules: [daily({body: 'Alfa'}), daily({body: 'Bravo'})],
      prepare({schedules}) {
        into(schedules, 'Home', 's1');
        into(schedules, 'Work', 's2');
      },
    });
    await app.tab('Schedule');
    await drag(
      app.get('button', /Bravo$/),
      app.get('button', /Alfa$/),
      await fingerOn(page),
    );
    await expect(app.get('button', 'Home, 2')).toBeVisible();
    await expect(app.get('button', /Daily/)).toHaveText(
      containing('Bravo', 'Alfa'),
    );
  });
});

test('categories are created, renamed, moved and deleted', async ({ui}) => {
  const {app, modal} = ui;
  await ui.launch({
    rules: named('Alfa'),
    prepare: ({rules}) => into(rules, 'Work', 'r1'),
  });
  const headings = app.get('button', /, \d$/);
  await app.press('Categories');
  await modal.press('Add category');
  await expect(modal.get('alert')).toContainText('Enter a name.');
  await modal.fill('New category', 'Hom');
  await modal.press('Add category');
  await modal.press('Rename Hom');
  await modal.fill('Category name', 'Home');
  await modal.press('Save name');
  await modal.press('Move Home up');
  await modal.press('Close');
  await expect(headings).toHaveText(containing('Home', 'Work'));

  await app.press('Categories');
  await modal.press('Delete Work');
  await modal.press('Delete');
  await modal.press('Close');
  await expect(headings).toHaveText(containing('Home'));
  await expect(ui.rules).toHaveText(containing('Alfa'));

  await app.tab('Schedule');
  await expect(app.get('heading', 'Nothing scheduled')).toBeVisible();
  await expect(headings).toHaveCount(0);
});

test('a row held at the edge scrolls a long list, and is dropped far away', async ({
  ui,
  page,
}) => {
  await ui.launch({rules: named(...times(40, index => `Shop${index + 11}`))});
  const last = ui.app.get('button', /^Rule 40:/);
  await ui.rules.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(last).toBeInViewport({ratio: 1, timeout: 500});
  }).toPass();

  await hold(last, ui.app.get('heading', 'Redirect'));
  await expect(ui.app.get('button', /^Rule 1:/)).toBeInViewport({
    ratio: 1,
    timeout: 60_000,
  });
  await page.evaluate(atRest);
  await page.mouse.up();
  await expect(ui.rules.first()).toContainText('Shop50');
});
