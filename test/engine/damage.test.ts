import {exportBackup} from '@recado/lib/backup/export';

import {FULL_BACKUP, importing} from './support/backups';
import {
  ANA,
  bodies,
  daily,
  network,
  RESTART,
  sms,
  start,
  wait,
} from './support/steps';
import {areaOf, dump, fillDisk} from './support/storage';

const KEYS = [
  'activity/clock',
  'activity/forwardLog',
  'activity/lastText',
  'activity/outbox',
  'activity/recentSends',
  'activity/scheduleProgress',
  'activity/seen',
  'activity/seen/1',
  'activity/sentLog',
  'activity/sentLog/1',
  'setup/categories',
  'setup/formatVersion',
  'setup/rules',
  'setup/schedules',
  'setup/settings',
];

const usedPhone = () =>
  start(
    {schedules: [daily()]},
    importing(FULL_BACKUP, 'merge'),
    wait('2h'),
    sms(ANA, 'Before'),
    network('no signal'),
    sms(ANA, 'Waiting'),
    network('ok'),
  );

async function damaged(key, text) {
  const player = await usedPhone();
  player.phone.kill();
  areaOf(player.phone, key).set(key, text);
  return player;
}

test('the engine stores these keys and no others', async () => {
  expect(Object.keys(dump((await usedPhone()).phone)).sort()).toEqual(KEYS);
});

describe.each([
  ['cut short', '[{"id":"r'],
  ['of another shape', '[{"id":7}]'],
])('a value that is %s', (_, text) => {
  const AFTER = `From ${ANA}: After`;
  const WAITING = `From ${ANA}: Waiting`;
  const LOST_WITH = {
    'activity/outbox': [WAITING],
    'setup/rules': [AFTER, WAITING],
    'setup/schedules': ['Reminder'],
  };

  test.each([...KEYS, 'activity/journal'])(
    'under %s is kept and reported, and the rest works',
    async key => {
      const {phone, run} = await damaged(key, text);
      const outcome = await run(sms(ANA, 'After'), wait('1d'), RESTART);
      expect(bodies(outcome).slice(2)).toEqual(
        [AFTER, WAITING, 'Reminder'].filter(
          body => !LOST_WITH[key]?.includes(body),
        ),
      );
      expect(Object.values(phone.app.db.setAside)).toEqual([
        JSON.stringify(text),
      ]);
      expect(
        phone.state.notifications.filter(({id}) => id === 'setAside'),
      ).toHaveLength(1);

      phone.app.db.discardSetAside();
      expect(phone.app.db.setAside).toEqual({});
    },
  );
});

test('a log whose index is damaged keeps its rows', async () => {
  const {run} = await damaged('activity/sentLog', '[');
  expect((await run(wait('1d'))).sentLog).toHaveLength(2);
});

test('a damaged value stays where it is until there is room to keep it', async () => {
  const {phone, take} = await damaged('setup/rules', '[');
  const freeDisk = fillDisk(phone, key => key.includes('setAside'));
  await take(sms(ANA, 'After'), wait('1h'));
  expect(dump(phone)['setup/rules']).toBe('[');
  freeDisk();
  await take(wait('5m'));
  expect(Object.values(phone.app.db.setAside)).toEqual(['"["']);
});

test('a backup made after losing the categories can be imported', async () => {
  const {phone, run} = await damaged('setup/categories', '[');
  const outcome = await run(importing(exportBackup(phone.app).text));
  expect(outcome).toMatchObject({importErrors: [], rules: [{}, {}]});
});

test('the data of a newer version is left untouched', async () => {
  const {phone, take} = await damaged('setup/formatVersion', '2');
  const before = dump(phone);
  await take(sms(ANA, 'After'));
  expect(() => phone.app).toThrow('newer version');
  expect(dump(phone)).toEqual(before);
  expect(phone.state.smsInbox).toHaveLength(1);
});
