import {
  ANA,
  at,
  chat,
  clock,
  off,
  OTHER_TARGET,
  outcomeOf,
  RESTART,
  results,
  RUI,
  rule,
  sms,
  start,
  TARGET,
  times,
  wait,
} from './support/steps';

describe('a message from the target', () => {
  const NOTHING = {sent: [], forwardLog: [], notifications: []};

  test('is known by any of a contact’s numbers', async () => {
    const contacts = [ANA, TARGET].map(number => ({name: 'Ana', number}));
    expect(await outcomeOf({contacts}, chat('Ana', 'Hi'))).toMatchObject(
      NOTHING,
    );
  });

  test('is known by a contact rule’s own name, without Contacts', async () => {
    const rules = [
      rule({matchType: 'contact', matchValue: TARGET, contactName: 'Ana'}),
    ];
    expect(
      await outcomeOf({rules, contacts: []}, chat('Ana', 'Hi')),
    ).toMatchObject(NOTHING);
  });

  test('takes no row while roaming either', async () => {
    const outcome = await outcomeOf(
      {},
      {phone: {roaming: 'roaming'}},
      sms(TARGET, 'Hi'),
    );
    expect(outcome).toMatchObject(NOTHING);
  });

  test('goes when the winning rule has another target', async () => {
    const rules = [rule({targetNumber: OTHER_TARGET}), rule()];
    const {sent} = await outcomeOf({rules}, sms(TARGET, 'Hi'));
    expect(sent).toMatchObject([{to: OTHER_TARGET}]);
  });
});

describe('after “Fwd: From Bank: Code 1” has left', () => {
  test.each([
    ['Fwd: From Bank: Code 1', '1s', false],
    ['Via: From Rui: Fwd: From Bank: Code 1', '1439m', false],
    ['Fwd: From Bank: Code 1', '1441m', true],
    ['Fwd: From Bank: Code 1?', '1s', true],
    ['From Bank: Code 1', '1s', true],
  ])('%j, %s later, is forwarded: %s', async (body, gap, isForwarded) => {
    for (const step of [sms(RUI, body), chat('Rui', body)]) {
      const {forwardLog} = await outcomeOf(
        {settings: {prefixEnabled: true}},
        sms('Bank', 'Code 1'),
        off(gap),
        step,
      );
      expect(forwardLog).toHaveLength(isForwarded ? 2 : 1);
    }
  });
});

test('the middle of a chain passes on the same text twice', async () => {
  const relayed = sms(ANA, 'From Bank: Code 1');
  const {sent} = await outcomeOf({}, relayed, wait('1m'), relayed);
  expect(sent).toHaveLength(2);
});

describe('a sender with 100 forwards since 08:00', () => {
  const hundred = times(100, index => [sms(ANA, `No. ${index}`), wait('1m')]);
  const latest = ({forwardLog}, count) => results(forwardLog.slice(-count));

  test('is held back on both channels, with a row and a notification', async () => {
    const {run} = await start({}, hundred, RESTART);
    const outcome = await run(
      sms('202 555 0111', 'a'),
      chat('Ana', 'b'),
      wait('3s'),
      sms(RUI, 'c'),
      wait('1h'),
    );
    expect(latest(outcome, 4)).toEqual(['sent', 'limit', 'limit', 'sent']);
    expect(outcome.attempts).toHaveLength(101);
    expect(outcome.notifications.at(-2).text).toContain('daily limit');
  });

  test('gets one more as each forward turns 24 hours old', async () => {
    const {run} = await start({}, hundred, wait('1339m'));
    const outcome = await run(
      sms(ANA, 'a'),
      wait('1m'),
      sms(ANA, 'b'),
      sms(ANA, 'c'),
    );
    expect(latest(outcome, 3)).toEqual(['limit', 'sent', 'limit']);
  });

  test('is held no longer for a clock set back', async () => {
    const {run} = await start({}, hundred, clock(at('00:00')));
    const outcome = await run(sms(ANA, 'a'), wait('1340m'), sms(ANA, 'b'));
    expect(latest(outcome, 2)).toEqual(['limit', 'sent']);
  });

  test('gets another hundred when the owner lifts the limit', async () => {
    const {phone, run} = await start({}, hundred);
    const {identity, label} = phone.app.seen.senderAtLimit;
    expect(label).toBe(ANA);
    phone.app.seen.liftLimit(identity);
    expect(phone.app.seen.senderAtLimit).toBeNull();

    const echo = sms(RUI, `From ${ANA}: No. 0`);
    const outcome = await run(RESTART, echo, hundred, sms(ANA, 'Too many'));
    expect(outcome.sent).toHaveLength(200);
    expect(latest(outcome, 1)).toEqual(['limit']);
  });

  test('has none counted that were skipped for roaming', async () => {
    const {run} = await start({}, {phone: {roaming: 'roaming'}}, hundred);
    const outcome = await run({phone: {roaming: 'home'}}, sms(ANA, 'Home'));
    expect(latest(outcome, 2)).toEqual(['skippedRoaming', 'sent']);
  });
});
