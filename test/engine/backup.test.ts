import {exportBackup} from '@recado/lib/backup/export';
import {readBackup} from '@recado/lib/backup/read';
import {destinationsOf, restoreBackup} from '@recado/lib/backup/restore';

import {
  backup,
  FULL_BACKUP,
  importing,
  savedCategory,
  savedRule,
  savedSchedule,
  setUpIn,
} from './support/backups';
import {daily, outcomeOf, RESTART, start, wait} from './support/steps';

const TEXT = JSON.stringify(FULL_BACKUP, null, 2);

const withEntries = change =>
  JSON.stringify(FULL_BACKUP, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(change(Object.entries(value)))
      : value,
  );
const withRule = fields =>
  backup({rules: [savedRule('a'), savedRule('b', fields)]});
const withSchedule = fields =>
  backup({schedules: [savedSchedule('a', fields)]});

test.each([
  ['a byte-order mark and CRLF', `\ufeff${TEXT.replace(/\n/g, '\r\n')}\r\n`],
  ['tabs', JSON.stringify(FULL_BACKUP, null, '\t')],
  [
    'escaped characters',
    TEXT.replace(/ã/g, '\\u00e3').replace(/\+/g, '\\u002B'),
  ],
  ['sorted keys', withEntries(entries => entries.sort())],
  ['unknown keys', withEntries(entries => [...entries, ['note', 1]])],
  [
    'no null fields',
    withEntries(entries => entries.filter(([, value]) => value !== null)),
  ],
  ['a space in local times', TEXT.replace(/T07:30/g, ' 07:30')],
  ['seconds in local times', TEXT.replace(/07:30/g, '07:30:00')],
  ['milliseconds in local times', TEXT.replace(/07:30/g, '07:30:15.000')],
  ['whole numbers as decimals', TEXT.replace(/: (\d),/g, ': $1.0,')],
])('a file saved with %s imports the same', async (_, text) => {
  const outcome = await outcomeOf({}, importing(text), RESTART);
  expect(setUpIn(outcome)).toEqual({
    ...setUpIn(FULL_BACKUP),
    settings: expect.objectContaining(FULL_BACKUP.settings),
  });
});

test.each([
  ['It is not a JSON file', ''],
  ['It is not a JSON file', TEXT.slice(0, -9)],
  ['It is not UTF-8', Buffer.from(TEXT, 'latin1').toString()],
  ['It is not UTF-8', Buffer.from(`\ufeff${TEXT}`, 'utf16le').toString()],
  ['format: This is not a Recado backup', 'null'],
  ['format: This is not a Recado backup', '[]'],
  ['format: This is not a Recado backup', backup({format: 'other'})],
  ['version: ', backup({version: 2, rules: 'new shape'})],
  ['version: This must be a number', backup({version: '1'})],
  ['rules: This must be a list', backup({rules: {}})],
  ['schedules: This value is missing', backup({schedules: undefined})],
  ['rules[0]: This must be a record', backup({rules: [null]})],
  ['rules[1].id: This value is missing', withRule({id: ''})],
  ['rules[1].id: This id is already used', withRule({id: 'a'})],
  ['rules[1].matchValue: ', withRule({matchType: 'contains', matchValue: ' '})],
  [
    'rules[1].matchType: This must be one of "any", "contains", "exact", "contact".',
    withRule({matchType: 'regex'}),
  ],
  [
    'rules[1].targetNumber: This must be text',
    withRule({targetNumber: 5550100}),
  ],
  [
    'rules[1].enabled: This must be true or false',
    withRule({enabled: 'false'}),
  ],
  ['rules[1].sources: ', withRule({sources: {sms: false, rcs: false}})],
  ['rules[1].sources.rcs: ', withRule({sources: {sms: true}})],
  [
    'schedules[0].body: Use at most 1000',
    withSchedule({body: 'a'.repeat(1001)}),
  ],
  ['schedules[0].firstRunAt: ', withSchedule({firstRunAt: '2027-02-30T09:00'})],
  [
    'schedules[0].firstRunAt: ',
    withSchedule({firstRunAt: '2027-02-01T09:00:00Z'}),
  ],
  ['schedules[0].firstRunAt: ', withSchedule({firstRunAt: '01/02/2027 09:00'})],
  ['schedules[0].stopDate: ', withSchedule({stopDate: '2027-01-31'})],
  ['schedules[0].repeat: ', withSchedule({repeat: 'weekly'})],
  [
    'schedules[0].categoryId: ',
    {...FULL_BACKUP, schedules: [savedSchedule('y', {categoryId: 'c'})]},
  ],
  [
    'categories[0].name: ',
    backup({categories: [savedCategory('c', 'rule', {name: ''})]}),
  ],
  ['settings.prefix: Use at most 30', TEXT.replace('Old:', 'a'.repeat(31))],
])('refusal %# starts “%s”, and changes nothing', async (words, file) => {
  const {run} = await start({schedules: [daily()]});
  const before = setUpIn(await run());
  const outcome = await run(importing(file), RESTART);
  expect(outcome.importErrors[0]?.message.slice(0, words.length)).toBe(words);
  expect(setUpIn(outcome)).toEqual(before);
});

test('a file over 5 MB is refused, unread if its size is known', async () => {
  const size = 5 * 1024 * 1024 + 1;
  const read = jest.fn(async () => TEXT.padEnd(size));
  expect((await readBackup({size, read})).refusal.code).toBe('fileTooLarge');
  expect(read).not.toHaveBeenCalled();
  expect((await readBackup({size: null, read})).refusal?.code).toBe(
    'fileTooLarge',
  );
});

test.each(['__proto__', 'constructor', ' ', 'a/"b"'])(
  '%j serves as an id',
  async id => {
    const file = backup({
      schedules: [savedSchedule(id, {categoryId: id})],
      categories: [savedCategory(id, 'schedule')],
    });
    const outcome = await outcomeOf(
      {},
      importing(file, 'merge'),
      wait('21d'),
      RESTART,
    );
    expect(outcome).toMatchObject({
      schedules: [{id, categoryId: id}],
      sentLog: [{scheduleId: id, result: 'sent'}],
    });
  },
);

test('records take the order of their categories, then their own', async () => {
  const file = backup({
    rules: [
      savedRule('d', {order: 1, categoryId: 'second'}),
      savedRule('c', {order: 2, categoryId: 'first'}),
      savedRule('b', {order: 70}),
      savedRule('a', {order: 9}),
    ],
    categories: [
      savedCategory('second', 'rule', {order: 5}),
      savedCategory('first', 'rule', {order: 3}),
    ],
  });
  const {rules} = await outcomeOf({}, importing(file));
  expect(rules).toMatchObject([...'abcd'].map((id, order) => ({id, order})));
});

test('a merge keeps what is here, puts the rest last, and counts both', async () => {
  const {phone, run} = await start({}, importing(FULL_BACKUP));
  const file = backup({
    rules: [
      savedRule('new', {categoryId: 'c'}),
      savedRule('x', {targetNumber: '112'}),
    ],
    schedules: [
      savedSchedule('late', {
        recipientNumber: '1 1 2',
        firstRunAt: '2026-01-01T07:30',
        nextRunAt: '2026-01-01T07:30',
      }),
    ],
    categories: [savedCategory('c', 'rule', {name: 'Renamed'})],
  });
  expect(destinationsOf(file)).toHaveLength(2);
  expect(restoreBackup(phone.app, file, 'merge')).toEqual({
    rules: 1,
    schedules: 1,
    skipped: 1,
    overdue: 1,
  });
  expect(await run(RESTART)).toMatchObject({
    rules: [FULL_BACKUP.rules[0], {id: 'new', categoryId: 'c', order: 1}],
    schedules: [{id: 'late'}, {id: 'y'}],
    categories: FULL_BACKUP.categories,
  });
});

test.each([
  [{}, 'active', '2027-01-12T07:30'],
  [{nextRunAt: null}, 'active', '2027-01-12T07:30'],
  [{nextRunAt: '2027-01-11T08:30'}, 'active', '2027-01-12T07:30'],
  [{firstRunAt: '2027-01-11T08:00'}, 'active', '2027-01-12T08:00'],
  [{stopDate: '2027-01-11'}, 'finished', null],
  [{repeat: 'none'}, 'failed', null],
  [{repeat: 'none', status: 'paused'}, 'paused', null],
  [{status: 'failed'}, 'failed', null],
])(
  'a schedule just overdue, with %j, arrives %s',
  async (fields, status, nextRunAt) => {
    const file = withSchedule({
      firstRunAt: '2027-01-11T07:30',
      nextRunAt: '2027-01-11T07:30',
      ...fields,
    });
    expect(await outcomeOf({}, importing(file), wait('12h'))).toMatchObject({
      schedules: [{status, nextRunAt}],
      attempts: [],
      sentLog: [],
      notifications: [],
    });
  },
);

test('a backup from this morning does not repeat a run after a flight west', async () => {
  const {phone, run} = await start({schedules: [daily()]});
  const {text} = exportBackup(phone.app);
  const {sent} = await run(
    wait('2h'),
    {phone: {zone: 'America/Sao_Paulo'}},
    importing(text),
    wait('12h'),
  );
  expect(sent).toHaveLength(1);
});

test('an export is dated in the phone’s zone, and holds no history', async () => {
  const {phone} = await start({zone: 'Pacific/Auckland'}, wait('5h'));
  const {name, text} = exportBackup(phone.app);
  expect(name).toBe('recado-backup-2027-01-12.json');
  expect(JSON.parse(text)).toEqual(
    backup({
      exportedAt: '2027-01-11T13:00:00.000Z',
      rules: phone.app.rules.items,
      settings: {prefix: 'Fwd:', prefixEnabled: false, allowRoaming: false},
    }),
  );
});
