import {
  at,
  clock,
  daily,
  instants,
  network,
  off,
  outcomeOf,
  RESTART,
  results,
  schedule,
  sms,
  start,
  toggle,
  wait,
} from './support/steps';

const outcomeFor = (one, ...steps) => outcomeOf({schedules: [one]}, ...steps);

describe('recurrence', () => {
  test('a yearly run returns to 29 February', async () => {
    const {sent} = await outcomeFor(
      schedule({repeat: 'yearly', firstRunAt: '2028-02-29T09:00'}),
      wait('1900d'),
    );
    expect(instants(sent).map(instant => instant.slice(0, 10))).toEqual([
      '2028-02-29',
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  test.each([
    ['2027-01-11T23:59', 2],
    ['2027-01-12T00:00', 1],
  ])('from %s, a stop on the 12th leaves %i', async (firstRunAt, count) => {
    const {sent, schedules} = await outcomeFor(
      daily({firstRunAt, stopDate: '2027-01-12'}),
      wait('5d'),
    );
    expect(sent).toHaveLength(count);
    expect(schedules).toMatchObject([{status: 'finished', nextRunAt: null}]);
  });

  test('a run just after a skipped hour overtakes one within it', async () => {
    const schedules = ['01:45', '02:15'].map(time =>
      schedule({firstRunAt: `2027-03-28T${time}`, body: time}),
    );
    expect((await outcomeOf({schedules}, wait('80d'))).sent).toMatchObject([
      {body: '02:15', at: '2027-03-28T01:15:00.000Z'},
      {body: '01:45', at: '2027-03-28T01:45:00.000Z'},
    ]);
  });

  test('identical schedules each send, in their order', async () => {
    const {sentLog} = await outcomeOf(
      {schedules: [schedule(), schedule()]},
      wait('1h'),
    );
    expect(sentLog).toMatchObject(
      ['s1', 's2'].map(scheduleId => ({scheduleId, result: 'sent'})),
    );
  });

  test('a run that a fast clock brought forward does not come again', async () => {
    const {sent} = await outcomeFor(
      daily(),
      clock(at('09:30')),
      clock(at('08:00')),
      wait('26h'),
    );
    expect(instants(sent)).toEqual([at('09:30'), '2027-01-12T09:00:00.000Z']);
  });
});

describe('missed runs', () => {
  test.each([
    ['960h', []],
    ['962h', ['sent']],
  ])('the latest 30 get a row after %s off', async (duration, rest) => {
    const {sentLog, notifications, schedules} = await outcomeFor(
      daily(),
      off(duration),
    );
    expect(results(sentLog)).toEqual([...Array(30).fill('missed'), ...rest]);
    expect(sentLog[0].at).toBe('2027-01-21T09:00:00.000Z');
    expect(sentLog[29].at).toBe('2027-02-19T09:00:00.000Z');
    expect(notifications).toHaveLength(1);
    expect(schedules[0].status).toBe('active');
  });

  test('a series with no run left finishes', async () => {
    const {sentLog, schedules} = await outcomeFor(
      daily({stopDate: '2027-01-12'}),
      off('9d'),
    );
    expect(results(sentLog)).toEqual(['missed', 'missed']);
    expect(schedules).toMatchObject([{status: 'finished', nextRunAt: null}]);
  });

  test('a retry 12 hours late is one, and the series goes on', async () => {
    const {sentLog, notifications} = await outcomeFor(
      daily(),
      network('no signal'),
      wait('1h'),
      network('ok'),
      off('12h'),
      wait('12h'),
    );
    expect(results(sentLog)).toEqual(['missed', 'sent']);
    expect(notifications).toHaveLength(1);
  });

  test('they follow the row of a send that the phone died in', async () => {
    const {sentLog} = await outcomeFor(
      daily(),
      network('silent'),
      wait('1h'),
      off('40h'),
    );
    expect(sentLog).toMatchObject([
      {error: 'unconfirmed', at: at('09:01')},
      {error: 'missed', at: '2027-01-12T09:00:00.000Z'},
    ]);
  });
});

describe('failure', () => {
  test.each([
    ['partial', [network('partial'), wait('2h')]],
    ['unconfirmed', [network('silent'), wait('2h')]],
    ['unconfirmed', [{restart: 'after next send'}, wait('2h')]],
    ['no permission', [{phone: {smsPermission: false}}, wait('2h')]],
    ['missed', [off('13h')]],
  ])(
    '%s fails a one-off, and is told whatever the setting',
    async (reason, steps) => {
      const {phone, run} = await start({
        schedules: [schedule()],
        settings: {notifyOnForward: false},
      });
      const {schedules, sentLog, notifications} = await run(steps, RESTART);
      expect(results(sentLog)).toEqual([reason]);
      expect(schedules).toMatchObject([{status: 'failed', nextRunAt: null}]);
      expect(notifications).toEqual([{text: expect.stringContaining(reason)}]);
      expect(phone.app.schedules.progress.of(schedules[0]).failure).toBe(
        reason,
      );
    },
  );

  test.each([
    ['partial', null, 'active'],
    ['partial', '2027-01-11', 'finished'],
    ['no signal', '2027-01-11', 'failed'],
  ])(
    '%s, with stop date %s, leaves a series %s',
    async (state, stopDate, status) => {
      const {schedules} = await outcomeFor(
        daily({stopDate}),
        network(state),
        wait('3h'),
      );
      expect(schedules[0].status).toBe(status);
    },
  );

  test('an edit starts a failed series again, and its switch does not', async () => {
    const {phone, run} = await start(
      {schedules: [daily()]},
      network('no signal'),
      wait('3d'),
      network('ok'),
    );
    const {schedules} = phone.app;
    expect(schedules.setEnabled('s1', true)).toBe(false);
    expect(schedules.find('s1').status).toBe('failed');
    schedules.save('s1', {...schedules.find('s1'), enabled: true});
    expect(results((await run(wait('2h'))).sentLog)).toEqual([
      'no signal',
      'sent',
    ]);
  });
});

describe('resuming', () => {
  test.each([
    ['a one-off still ahead', schedule(), '30m', 'active'],
    ['a one-off that has passed', schedule(), '2h', 'paused'],
    [
      'a series past its stop date',
      daily({stopDate: '2027-01-12'}),
      '5d',
      'finished',
    ],
  ])('%s', async (_, one, pause, status) => {
    const {phone, run} = await start(
      {schedules: [one]},
      toggle('s1', false),
      wait(pause),
    );
    expect(phone.app.schedules.find('s1').nextRunAt).toBeNull();
    expect(phone.app.schedules.setEnabled('s1', true)).toBe(
      status === 'active',
    );
    expect(await run()).toMatchObject({sentLog: [], schedules: [{status}]});
  });
});

describe('the alarm', () => {
  test('follows a save, a pause and a deletion at once', async () => {
    const {phone, take} = await start({
      schedules: [schedule(), schedule({firstRunAt: '2027-01-11T10:00'})],
    });
    expect(phone.nextAlarm).toBe(Date.parse(at('09:00')));
    await take(toggle('s1', false));
    expect(phone.nextAlarm).toBe(Date.parse(at('10:00')));
    phone.app.schedules.remove('s2');
    await take();
    expect(phone.nextAlarm).toBeNull();
  });

  test('wakes the phone for a run, and never between runs', async () => {
    const {phone, take} = await start(
      {schedules: [schedule({repeat: 'biweekly'})]},
      sms('Bank', 'Hi'),
    );
    phone.wakes = 0;
    await take(wait('20d'));
    expect(phone.wakes).toBe(2);
  });
});
