// The fixtures are what released versions wrote. Add to them, and never edit one.
import backup from '../fixtures/backup-v1.json';
import stored from '../fixtures/storage-v1.json';
import {importing} from './support/backups';
import {bodies, outcomeOf, sms, start, wait} from './support/steps';
import {areaOf} from './support/storage';

const EXPORTED_AT = '2027-01-12T14:32:00Z';

async function upgradedPhone() {
  const player = await start({start: EXPORTED_AT});
  player.phone.kill();
  player.phone.state.bootCount++;
  for (const [key, value] of Object.entries(stored)) {
    areaOf(player.phone, key).set(key, JSON.stringify(value));
  }
  return player;
}

test('storage of format 1 opens whole', async () => {
  const {run} = await upgradedPhone();
  expect(await run()).toMatchObject({
    rules: stored['setup/rules'],
    schedules: stored['setup/schedules'],
    categories: stored['setup/categories'],
    settings: stored['setup/settings'],
    forwardLog: stored['activity/forwardLog'],
    sentLog: stored['activity/sentLog/1'],
  });
});

test('storage of format 1 resumes its retry and its runs, and repeats nothing', async () => {
  const {phone, run} = await upgradedPhone();
  const outcome = await run(sms('Bank', 'Code 3', EXPORTED_AT), wait('1d'));
  expect(bodies(outcome)).toEqual([
    'Casa: From Ana Ribeiro: Lunch?',
    'Good morning! Time for your tablets.',
  ]);
  expect(phone.app.db.setAside).toEqual({});
});

test('a backup of version 1 imports whole', async () => {
  const {rules, schedules, categories, settings} = backup;
  expect(
    await outcomeOf({start: EXPORTED_AT}, importing(backup)),
  ).toMatchObject({
    rules,
    schedules,
    categories,
    settings,
  });
});
