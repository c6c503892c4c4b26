import {placementAt, toRows} from '@recado/lib/categories/rows';
import {BLANK_RULE} from '@recado/lib/rules/schema';

import {RESTART, rule, sms, start} from './support/steps';

let phone, run, rules, work, home, spare;

const save = (id, categoryId) =>
  rules.save(id, {...BLANK_RULE, ...rule({matchType: 'any', categoryId})});
const rows = () => toRows(rules.items, rules.categories);
const screen = () =>
  rows()
    .map(row => row.item?.id ?? row.category.name)
    .join(' ');
const drag = (from, to) =>
  rules.move(rows()[from].item.id, placementAt(rows(), from, to));

beforeEach(async () => {
  ({phone, run} = await start({rules: []}));
  ({rules} = phone.app);
  [work, home, spare] = ['Work', 'Home', 'Spare'].map(name =>
    rules.addCategory(name),
  );
  save('d', home);
  save('b', work);
  save('c', work);
  save('a', null);
});

test.each([
  [
    'new items go last in their group',
    'a e Work b c Home d Spare',
    () => save('e', null),
  ],
  ['an edit keeps the place', 'a Work b c Home d Spare', () => save('b', work)],
  ['an edit into a category', 'Work b c a Home d Spare', () => save('a', work)],
  ['a deletion', 'Work b c Home d Spare', () => rules.remove('a')],
  [
    'a moved category',
    'a Home d Work b c Spare',
    () => rules.moveCategory(1, 0),
  ],
  [
    'a deleted category',
    'a d Work b c Spare',
    () => rules.removeCategory(home),
  ],
  [
    'a renamed category',
    'a Work b c Home d Old',
    () => rules.updateCategory(spare, {name: 'Old'}),
  ],
  ['a drop in place', 'a Work b c Home d Spare', () => drag(2, 2)],
  ['a drop within a category', 'a Work c b Home d Spare', () => drag(2, 3)],
  ['a drop at the top', 'd a Work b c Home Spare', () => drag(5, 0)],
  ['a drop just above a heading', 'a Work b c d Home Spare', () => drag(5, 4)],
  ['a drop just below a heading', 'Work b c Home a d Spare', () => drag(0, 4)],
  [
    'a drop into an empty category',
    'Work b c Home d Spare a',
    () => drag(0, 6),
  ],
])('%s: “%s” is shown, stored and evaluated', async (_, want, change) => {
  change();
  expect(screen()).toBe(want);
  const ids = want.match(/\b[a-e]\b/g);
  expect(await run(RESTART, sms('Bank', 'Hi'))).toMatchObject({
    rules: ids.map((id, order) => ({id, order})),
    forwardLog: [{ruleId: ids[0]}],
  });
});

test('a collapsed category hides its items, which still run, and takes a drop', async () => {
  rules.updateCategory(work, {collapsed: true});
  drag(0, 1);
  expect(screen()).toBe('Work Home d Spare');
  expect(rows()[0].count).toBe(3);
  expect(await run(sms('Bank', 'Hi'))).toMatchObject({
    rules: [...'bcad'].map(id => ({id})),
    forwardLog: [{ruleId: 'b'}],
  });
});

test('rules and schedules have categories of their own', async () => {
  phone.app.schedules.addCategory('Birthdays');
  rules.removeCategory(work);
  expect((await run(RESTART)).categories).toMatchObject([
    {kind: 'rule', name: 'Home', order: 0},
    {kind: 'rule', name: 'Spare', order: 1},
    {kind: 'schedule', name: 'Birthdays', order: 0},
  ]);
});

test('a name has 1 to 40 characters', () => {
  expect(() => rules.addCategory(' ')).toThrow('nameMissing');
  expect(() => rules.addCategory('a'.repeat(41))).toThrow('tooLong');
  rules.addCategory('a'.repeat(40));
  expect(rules.categories).toHaveLength(4);
});
