import {exportBackup} from '@recado/lib/backup/export';
import {MATCH_TYPES} from '@recado/lib/rules/schema';
import {REPEATS} from '@recado/lib/schedules/schema';
import fc from 'fast-check';

import {importing, setUpIn} from './support/backups';
import {daily, network, RESTART, start, wait} from './support/steps';

const character = fc.oneof(
  fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  fc.constantFrom(...' \r\n\0"\\ã\u200e\u2028\ufeff\ufffd\ud83d'),
);
const text = fc.string({unit: character, maxLength: 15});
const words = fc.tuple(text, text).map(halves => halves.join('a'));
const number = fc.stringMatching(/^\+?\d{1,3}[ .-]?\(\d\d\)[ -]?\d{0,8}$/);
/** An index among the categories; past their end it means none. */
const category = fc.nat(3);

const anyRule = fc.constantFrom(...MATCH_TYPES).chain(matchType =>
  fc.record({
    name: fc.option(text),
    matchType: fc.constant(matchType),
    matchValue: matchType === 'contains' ? words : number,
    contactName: fc.option(text),
    bodyContains: fc.option(text),
    targetNumber: number,
    sources: fc.constantFrom(
      {sms: true, rcs: true},
      {sms: true, rcs: false},
      {sms: false, rcs: true},
    ),
    enabled: fc.boolean(),
    category,
  }),
);

const anySchedule = fc.record({
  recipientNumber: number,
  recipientName: fc.option(text),
  body: words,
  firstRunAt: fc
    .date({
      min: new Date('2027-01-12'),
      max: new Date('2027-04-01'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 16)),
  repeat: fc.constantFrom(...REPEATS),
  stopDate: fc.constantFrom(null, '2027-04-01', '2031-12-31'),
  enabled: fc.boolean(),
  category,
});

const list = item =>
  fc.record({
    names: fc.array(words, {maxLength: 3}),
    drafts: fc.array(item, {maxLength: 6}),
  });

const anySetUp = fc.record({
  rules: list(anyRule),
  schedules: list(anySchedule),
  settings: fc.record({
    prefix: text,
    prefixEnabled: fc.boolean(),
    allowRoaming: fc.boolean(),
  }),
  // Some days of use leave schedules under way, finished and failed.
  days: fc.nat(20),
  radio: fc.constantFrom('ok', 'no signal'),
});

function enter(store, {names, drafts}) {
  const ids = names.map(name => store.addCategory(name));
  drafts.forEach((fields, index) => {
    const id = store.kind + index;
    const draft = {...fields, categoryId: ids[fields.category] ?? null};
    expect(store.problemsOf(id, draft)).toEqual({});
    store.save(id, draft);
  });
}

test('any valid set-up reaches another phone unchanged', async () => {
  const property = fc.asyncProperty(
    anySetUp,
    async ({rules, schedules, settings, days, radio}) => {
      const here = await start({rules: [], settings});
      enter(here.phone.app.rules, rules);
      enter(here.phone.app.schedules, schedules);
      const original = await here.run(network(radio), wait(`${days}d`));
      const file = Buffer.from(exportBackup(here.phone.app).text).toString();

      const there = await start({schedules: [daily()]}, wait(`${days}d`));
      const copy = await there.run(importing(file), RESTART);
      expect(copy.importErrors).toEqual([]);
      expect(setUpIn(copy)).toEqual(setUpIn(original));
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 120});
});
