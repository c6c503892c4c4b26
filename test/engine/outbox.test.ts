import {backup, importing} from './support/backups';
import {
  at,
  bodies,
  chat,
  clock,
  daily,
  instants,
  network,
  off,
  OTHER_TARGET,
  outcomeOf,
  RESTART,
  results,
  schedule,
  sms,
  start,
  times,
  toggle,
  wait,
} from './support/steps';

const HI = sms('Bank', 'Hi');
const FAILS_ONCE = [network('no signal'), HI, network('ok')];
const burst = count => times(count, index => sms('Shop', `No. ${index}`));

describe('retries', () => {
  test.each([
    ['no signal', network('no signal')],
    ['airplane mode', network('airplane mode')],
    ['carrier refusal', network('carrier refusal')],
    ['no permission', {phone: {smsPermission: false}}],
  ])('%s gets three, in one row and one notification', async (error, cause) => {
    const {phone, run} = await start();
    const {attempts, forwardLog} = await run(cause, HI, wait('1d'));
    expect(instants(attempts)).toEqual(
      ['08:00', '08:01', '08:06', '08:21'].map(at),
    );
    expect(forwardLog).toMatchObject([{at: at('08:00'), tries: 4, error}]);
    expect(new Set(phone.state.notifications.map(({id}) => id)).size).toBe(1);
  });

  test('one that waits holds up no other, and tells its time', async () => {
    const {phone, run} = await start({}, FAILS_ONCE);
    const {forwardLog} = await run(sms('Shop', 'Next'));
    expect(results(forwardLog)).toEqual(['no signal', 'sent']);
    expect(forwardLog.map(({id}) => phone.app.outbox.nextTryOf(id))).toEqual([
      Date.parse(at('08:01')),
      null,
    ]);
  });

  test('an outage longer than the history loses no message', async () => {
    const outcome = await outcomeOf(
      {},
      network('no signal'),
      burst(60),
      wait('3m'),
      network('ok'),
      wait('1h'),
    );
    expect(outcome.sent).toHaveLength(60);
    expect(new Set(bodies(outcome)).size).toBe(60);
    expect(results(outcome.forwardLog)).toEqual(Array(50).fill('sent'));
  });

  test('a row that the cap pushed out displaces no newer one', async () => {
    const {forwardLog, sent} = await outcomeOf(
      {},
      network('no signal'),
      HI,
      wait('2m'),
      network('ok'),
      burst(50),
      wait('1h'),
    );
    expect(sent).toHaveLength(51);
    expect(forwardLog.map(row => row.sender)).toEqual(Array(50).fill('Shop'));
  });
});

describe('a send with no result', () => {
  test('holds up the next for 60 s', async () => {
    const {run} = await start({}, network('silent'), HI, network('ok'));
    expect((await run(burst(1), wait('59s'))).forwardLog).toEqual([]);
    const {sent, forwardLog} = await run(wait('1s'));
    expect(instants(sent)).toEqual([at('08:00'), at('08:01')]);
    expect(results(forwardLog)).toEqual(['unconfirmed', 'sent']);
  });

  test('keeps the background task open until then', async () => {
    const {phone, take} = await start({}, network('silent'), HI);
    const ended = jest.fn();
    phone.app.wake().then(ended);
    await take(wait('59s'));
    expect(ended).not.toHaveBeenCalled();
    await take(wait('1s'));
    expect(ended).toHaveBeenCalled();
  });

  test('has its row as soon as the owner opens the app after a death', async () => {
    const {forwardLog} = await outcomeOf({}, {restart: 'after next send'}, HI, {
      settings: {theme: 'dark'},
    });
    expect(results(forwardLog)).toEqual(['unconfirmed']);
  });
});

describe('a waiting forward', () => {
  test.each([
    ['cancelled', [toggle('r1', false)]],
    ['cancelled', [importing(backup())]],
    ['sent', [toggle('r1', false), toggle('r1', true)]],
    ['skippedRoaming', [{phone: {roaming: 'roaming'}}]],
    ['sent', [off('719m')]],
    ['missed', [off('12h')]],
  ])('ends as %s after change %#', async (result, steps) => {
    const {forwardLog, sent} = await outcomeOf(
      {},
      FAILS_ONCE,
      steps,
      wait('1h'),
    );
    expect(results(forwardLog)).toEqual([result]);
    expect(sent).toHaveLength(result === 'sent' ? 1 : 0);
  });

  test.each([
    ['cancelled', {targetNumber: OTHER_TARGET}],
    ['sent', {targetNumber: '+1 (202) 555-0100', name: 'Renamed'}],
  ])('ends as %s when its rule gets %j', async (result, changes) => {
    const {phone, run} = await start({}, FAILS_ONCE);
    phone.app.rules.save('r1', {...phone.app.rules.find('r1'), ...changes});
    expect(results((await run(wait('1h'))).forwardLog)).toEqual([result]);
  });

  test('is missed, with a row, if it spent 12 hours in the inbox', async () => {
    const {forwardLog} = await outcomeOf({}, chat('Ana', 'Hi'), off('12h'));
    expect(results(forwardLog)).toEqual(['missed']);
  });
});

describe('a waiting run', () => {
  const startWaiting = () =>
    start(
      {schedules: [daily()]},
      network('no signal'),
      wait('1h'),
      network('ok'),
    );

  test.each([
    ['cancelled', {body: 'Other'}],
    ['cancelled', {recipientNumber: OTHER_TARGET}],
    ['cancelled', {firstRunAt: '2027-01-12T10:00'}],
    ['cancelled', {enabled: false}],
    ['sent', {recipientName: 'Ana', stopDate: '2027-06-01'}],
  ])('ends as %s when its schedule gets %j', async (result, changes) => {
    const {phone, run} = await startWaiting();
    const draft = {
      ...phone.app.schedules.find('s1'),
      enabled: true,
      ...changes,
    };
    phone.app.schedules.save('s1', draft);
    const {sentLog, schedules, notifications} = await run(wait('1h'));
    expect(results(sentLog)).toEqual([result]);
    expect(schedules[0].status).toBe(draft.enabled ? 'active' : 'paused');
    expect(notifications).toEqual([]);
  });

  test('is cancelled when its schedule is deleted', async () => {
    const {phone, run} = await startWaiting();
    phone.app.schedules.remove('s1');
    expect(results((await run(wait('1h'))).sentLog)).toEqual(['cancelled']);
  });
});

describe('pacing', () => {
  /** Its outgoing text fills exactly that many parts. */
  const ofParts = (parts, letter = 'a', partSize = 153) =>
    sms('Shop', letter.repeat(parts * partSize - 'From Shop: '.length));

  test.each([
    ['30 parts fit', [ofParts(29), HI], ['08:00', '08:00']],
    ['31 do not', [ofParts(30), HI], ['08:00', '08:01']],
    [
      'Unicode parts are smaller',
      [ofParts(30, 'ã', 67), HI],
      ['08:00', '08:01'],
    ],
    [
      'a restart forgets nothing',
      [ofParts(30), RESTART, HI],
      ['08:00', '08:01'],
    ],
    [
      'over 30 parts go alone',
      [HI, ofParts(31), ...burst(1)],
      ['08:00', '08:01', '08:02'],
    ],
    [
      'the window rolls',
      [
        ofParts(15),
        wait('20s'),
        ofParts(15, 'b'),
        ofParts(10, 'c'),
        ofParts(10, 'd'),
      ],
      ['08:00', '08:00:20', '08:01', '08:01:20'],
    ],
  ])('%s', async (_, steps, want) => {
    const {sent} = await outcomeOf({}, steps, wait('5m'));
    expect(instants(sent)).toEqual(want.map(at));
  });

  test('forwards and runs share one window and one queue', async () => {
    const {sent} = await outcomeOf(
      {schedules: [schedule()]},
      wait('3590s'),
      burst(31),
      wait('20s'),
      HI,
      wait('1m'),
    );
    expect(sent.slice(30)).toMatchObject(
      ['From Shop: No. 30', 'Reminder', 'From Bank: Hi'].map(body => ({
        at: at('09:00:50'),
        body,
      })),
    );
  });
});

describe.each([
  ['in a live process', []],
  ['before a restart', [RESTART]],
  ['before a reboot', [off('0s')]],
])('a clock set back %s does not lengthen', (_, after) => {
  const setBack = [wait('2s'), clock(at('05:00:02')), ...after];

  test.each([
    ['a retry’s wait', FAILS_ONCE],
    ['a paced wait', burst(31)],
  ])('%s', async (_title, steps) => {
    const {sent} = await outcomeOf({}, steps, setBack, wait('1m'));
    expect(sent.at(-1).at).toBe(at('05:01'));
  });

  test.each([
    ['the wait for a result', [network('silent'), HI], '58s'],
    ['a chat’s wait', [chat('Ana', 'Hi')], '1s'],
  ])('%s', async (_title, steps, rest) => {
    const {run} = await start({}, steps, setBack);
    expect((await run(wait(rest))).forwardLog).toHaveLength(1);
  });
});

test('a wrong clock that is put right makes nothing late', async () => {
  const {sent} = await outcomeOf(
    {},
    FAILS_ONCE,
    clock('2020-01-01T00:00:00Z'),
    clock(at('08:00')),
    wait('1m'),
  );
  expect(instants(sent)).toEqual([at('08:01')]);
});

test('without Phone State, a roaming phone forwards', async () => {
  const {phone, run} = await start({}, {phone: {roaming: 'roaming'}});
  phone.state.granted.phoneState = false;
  expect((await run(HI)).sent).toHaveLength(1);
});
