import {
  ANA,
  chat,
  daily,
  instants,
  network,
  RESTART,
  results,
  rule,
  sms,
  start,
  wait,
} from './support/steps';
import {dump, storedText} from './support/storage';

function watchSentLog(phone) {
  const keys = new Set();
  phone.onPortCall = (call, [key]) => {
    if (call.startsWith('activity.') && key?.includes('sentLog')) {
      keys.add(key);
    }
  };
  return keys;
}

describe('forwarded', () => {
  test('a body is stored while it waits, and nowhere once it has left', async () => {
    const {phone, run} = await start(
      {settings: {diagnostics: true}},
      network('no signal'),
      sms(ANA, 'Swordfish'),
      chat('Ana', 'Swordfish'),
    );
    expect(storedText(phone)).toContain('Swordfish');
    await run(network('ok'), wait('1m'));
    const {sent, ...restOfPhone} = phone.state;
    expect(sent).toHaveLength(1);
    expect(storedText(phone) + JSON.stringify(restOfPhone)).not.toMatch(
      /swordfish/i,
    );
  });

  test.each([
    ['skipped', {phone: {roaming: 'roaming'}}],
    ['given up', network('no signal')],
    ['unconfirmed', {restart: 'after next send'}],
    ['not wanted', {settings: {masterEnabled: false}}],
  ])('no body stays of a message that was %s', async (_, cause) => {
    const {phone} = await start({}, cause, sms(ANA, 'Swordfish'), wait('1h'));
    expect(storedText(phone)).toContain(ANA);
    expect(storedText(phone)).not.toMatch(/swordfish/i);
  });

  test('a row still describes a nameless rule that was deleted', async () => {
    const matcher = {matchType: 'contains', matchValue: 'Ana'};
    const {phone, run} = await start({rules: [rule(matcher)]}, sms(ANA, 'Hi'));
    phone.app.rules.remove('r1');
    expect((await run(RESTART)).forwardLog).toMatchObject([
      {sender: ANA, senderName: 'Ana', ruleName: '', matcher},
    ]);
  });

  test('clearing neither stops a retry nor lets a duplicate through', async () => {
    const {phone, run} = await start(
      {},
      sms(ANA, 'One'),
      network('no signal'),
      sms(ANA, 'Two'),
      network('ok'),
    );
    phone.app.forwardLog.clear();
    const {forwardLog, sent} = await run(RESTART, sms(ANA, 'One'), wait('1m'));
    expect(results(forwardLog)).toEqual(['sent']);
    expect(sent).toHaveLength(2);
  });
});

describe('sent', () => {
  const after220Runs = () =>
    start({zone: 'UTC', schedules: [daily()]}, wait('220d'));

  test('has no cap, and gives its newest rows first', async () => {
    const {phone, run} = await after220Runs();
    const {sent, sentLog} = await run(RESTART);
    expect(sentLog).toHaveLength(220);
    expect(instants(sentLog)).toEqual(instants(sent));
    expect(phone.app.sentLog.newest(60)).toEqual(sentLog.slice(-60).reverse());
  });

  test('is never read by forwarding', async () => {
    const {phone, take} = await after220Runs();
    const keys = watchSentLog(phone);
    await take(RESTART, sms(ANA, 'One'), chat('Rui', 'Two'), wait('1m'));
    expect(phone.state.sent).toHaveLength(222);
    expect(keys.size).toBe(0);
  });

  test('gives a run only its index and its last page to handle', async () => {
    const {phone, take} = await after220Runs();
    const keys = watchSentLog(phone);
    await take(RESTART, wait('1d'));
    expect(keys.size).toBe(2);
  });

  test('leaves no page behind when cleared, and starts again', async () => {
    const {phone, run} = await after220Runs();
    phone.app.sentLog.clear();
    expect(Object.keys(dump(phone)).join()).not.toContain('sentLog/');
    expect((await run(RESTART, wait('1d'))).sentLog).toHaveLength(1);
  });
});
