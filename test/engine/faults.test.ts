import {FULL_BACKUP, importing, setUpIn} from './support/backups';
import {JOBS} from './support/jobs';
import {
  ANA,
  chat,
  RESTART,
  results,
  schedule,
  sms,
  start,
  wait,
} from './support/steps';
import {fillDisk} from './support/storage';

describe('a port that throws for two hours', () => {
  test.each([
    ['contacts', 3],
    ['roaming', 3],
    ['push', 3],
    ['device.locale', 3],
    ['(push|diagnostics)', 3],
    ['smsFeed.acknowledge', 3],
    ['notificationFeed.acknowledge', 3],
    ['smsFeed', 2],
    ['notificationFeed', 2],
    ['device.newId', 2],
    ['clock.offsetAt', 2],
    ['scheduler', 3],
    ['clock', 0],
    ['setup.get', 0],
    ['activity.get', 0],
  ])('%s lets %i of 3 texts go, and the rest later', async (port, count) => {
    const {phone, take, run} = await start({
      schedules: [schedule()],
      settings: {diagnostics: true},
    });
    const fail = jest.fn(() => {
      throw new Error('The port failed');
    });
    phone.onPortCall = call => call.match(`^${port}`) && fail();
    await take(RESTART, sms(ANA, 'One'), chat('Rui', 'Two'), wait('2h'));
    expect(fail).toHaveBeenCalled();
    expect(phone.state.sent).toHaveLength(count);
    expect(phone.wakes).toBeLessThan(35);

    phone.onPortCall = null;
    // Without the time, the app cannot ask to be woken.
    const needsWake = port === 'clock';
    const {sent, forwardLog, sentLog} = await run(
      needsWake ? RESTART : wait('5m'),
    );
    expect(sent).toHaveLength(3);
    expect(results([...forwardLog, ...sentLog])).toEqual(Array(3).fill('sent'));
    expect(phone.nextAlarm).toBeNull();
  });

  test('the gateway is not asked twice, since the text may have left', async () => {
    const {phone, run} = await start();
    const fail = jest.fn(() => {
      throw new Error('The radio crashed');
    });
    phone.onPortCall = call => call === 'sms.send' && fail();
    const {forwardLog} = await run(sms(ANA, 'Hi'), wait('2h'));
    expect(results(forwardLog)).toEqual(['unconfirmed']);
    expect(fail).toHaveBeenCalledTimes(1);
  });
});

test('an event that cannot be handled stops no other', async () => {
  const {phone, run} = await start();
  await phone.receiveSms(ANA, null);
  expect((await run(sms(ANA, 'Hi'))).sent).toHaveLength(1);
});

describe.each([
  ['in one process', []],
  ['across a restart', [RESTART]],
])('a full disk, %s', (_, restart) => {
  test.each(JOBS)(
    'holds back $title, with few wakes, until there is room',
    async job => {
      const {phone, take, run} = await start(
        {schedules: job.schedules},
        job.before,
      );
      const freeDisk = fillDisk(phone);
      await take(job.steps, wait('1h'), restart, wait('1h'));
      expect(phone.state.sent).toEqual([]);
      expect(phone.wakes).toBeLessThan(35);

      freeDisk();
      const {sent, forwardLog, sentLog} = await run(wait('5m'));
      expect(results([...forwardLog, ...sentLog])).toEqual(job.rows);
      expect(sent).toHaveLength(job.rows.filter(row => row === 'sent').length);
    },
  );

  test('that refuses a result does not send the text again', async () => {
    const {phone, take, run} = await start();
    const freeDisk = fillDisk(phone, () => phone.state.sent.length > 0);
    await take(sms(ANA, 'Hi'), wait('1h'), restart, wait('1h'));
    expect(phone.wakes).toBeLessThan(35);

    freeDisk();
    const {sent, forwardLog} = await run(wait('5m'));
    expect(sent).toHaveLength(1);
    expect(results(forwardLog)).toEqual([
      restart.length ? 'unconfirmed' : 'sent',
    ]);
  });

  test('that has room only for the journal loses nothing', async () => {
    const {phone, take, run} = await start();
    const freeDisk = fillDisk(phone, key => key !== 'activity/journal');
    await take(
      importing(FULL_BACKUP),
      sms(ANA, 'One'),
      restart,
      sms(ANA, 'One'),
    );
    freeDisk();
    expect(await run(sms(ANA, 'Two'), RESTART)).toMatchObject({
      ...setUpIn(FULL_BACKUP),
      sent: [{}, {}],
      forwardLog: [{result: 'sent'}, {result: 'sent'}],
    });
  });

  test('refuses an import aloud, and changes nothing', async () => {
    const {phone, run} = await start();
    const before = setUpIn(await run());
    fillDisk(phone);
    await expect(run(importing(FULL_BACKUP))).rejects.toThrow('No space');
    expect(setUpIn(await run(restart))).toEqual(before);
  });
});
