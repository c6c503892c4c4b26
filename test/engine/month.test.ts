import {DAY, MINUTE} from '@recado/lib/time/durations';
import {toIso} from '@recado/lib/time/localTime';
import fc from 'fast-check';

import {
  clock,
  daily,
  network,
  off,
  RESTART,
  sms,
  start,
  thread,
  times,
  wait,
} from './support/steps';
import {dump, storedText} from './support/storage';

const contacts = times(6, index => ({
  name: `Person ${'ABCDEF'[index]}`,
  number: `+1202555012${index}`,
}));

/** The ways in which one real message reaches the phone. */
const ROUTES = {
  sms: text => [text],
  smsTwice: text => [text, wait('40s'), text],
  smsThenNotification: (text, post) => [text, wait('1s'), post],
  notificationThenSms: (text, post) => [post, wait('2s'), text],
  chat: (_, post) => [post],
  chatReposted: (_, post) => [post, wait('15m'), post],
  chatThenSms: (text, post) => [post, wait('7m'), text],
};

const MISHAPS = {
  restart: () => [RESTART],
  reboot: () => [off('3h')],
  flatBattery: () => [off('14h')],
  flyWest: () => [{phone: {zone: 'America/St_Johns'}}],
  flyEast: () => [{phone: {zone: 'Asia/Kolkata'}}],
  clockSetBack: phone => [clock(toIso(phone.now() - 7 * MINUTE))],
};

const rarely = (odds, arbitrary, usual) =>
  fc.oneof(
    {weight: odds, arbitrary: fc.constant(usual)},
    {weight: 1, arbitrary},
  );

const happening = fc.record({
  person: fc.constantFrom(...contacts),
  // Few texts, so that the same words keep coming from the same people.
  body: fc.constantFrom('OK', 'Call me', 'Your code is 481516. Tell no one.'),
  route: fc.constantFrom(...Object.keys(ROUTES)),
  radio: rarely(
    5,
    fc.constantFrom('no signal', 'airplane mode', 'partial', 'silent'),
    'ok',
  ),
  killAtCall: rarely(4, fc.integer({min: 1, max: 80}), 0),
  mishap: rarely(12, fc.constantFrom(...Object.keys(MISHAPS)), null),
  pause: fc.constantFrom('5s', '47s', '4m', '31m', '3h'),
});

/** Lives through 30 days, and keeps every history row that was ever stored. */
async function liveAMonth(seed) {
  const player = await start({contacts, schedules: [daily()]});
  const {phone, take} = player;
  const end = phone.now() + 30 * DAY;
  const messages = [];
  const rows = new Map();
  const sizes = [];
  let callsLeft = 0;
  phone.onPortCall = (call, [key, value]) => {
    if (--callsLeft === 0) {
      phone.kill();
    } else if (call === 'activity.set' && key === 'activity/forwardLog') {
      JSON.parse(value).forEach(row => rows.set(row.id, row));
    }
  };

  for (const next of fc.sample(fc.noBias(happening), {seed, numRuns: 2000})) {
    const {person, body, route, radio, killAtCall, mishap, pause} = next;
    const stamp = toIso(phone.now());
    messages.push({name: person.name, body, stamp});
    const unread = messages.filter(({name}) => name === person.name).slice(-4);
    callsLeft = killAtCall;
    await take(
      network(radio),
      ROUTES[route](
        sms(person.number, body, stamp),
        thread(...unread.map(Object.values)),
      ),
    );
    await take(
      mishap ? [wait('3s'), ...MISHAPS[mishap](phone)] : [],
      wait(pause),
    );
    sizes.push(storedText(phone).length);
    if (phone.now() > end) {
      break;
    }
  }
  callsLeft = 0;
  await take(network('ok'), wait('2d'), RESTART);
  return {...player, messages, rows: [...rows.values()], sizes};
}

const having = (rows, outcome) =>
  rows.filter(row => (row.error ?? row.result) === outcome).length;

/** Only an unconfirmed row leaves it open whether its text left. */
function expectRowsToExplain(texts, rows) {
  const surely = having(rows, 'sent') + having(rows, 'partial');
  expect(texts.length).toBeGreaterThanOrEqual(surely);
  expect(texts.length).toBeLessThanOrEqual(
    surely + having(rows, 'unconfirmed'),
  );
}

test.each([1, 2])('a month of mixed traffic adds up (seed %i)', async seed => {
  const {phone, run, messages, rows, sizes} = await liveAMonth(seed);
  const {sent, sentLog} = await run();

  expect(messages.length).toBeGreaterThan(500);
  for (const outcome of ['sent', 'partial', 'unconfirmed', 'no signal']) {
    expect(having(rows, outcome)).toBeGreaterThan(0);
  }
  for (const {name, number} of contacts) {
    const theirs = messages.filter(message => message.name === name);
    const theirRows = rows.filter(row => row.senderName === name);
    const left = sent
      .map(({body}) => body.replace(number, name))
      .filter(text => text.startsWith(`From ${name}:`));
    expect(theirRows.length).toBe(theirs.length);
    expectRowsToExplain(left, theirRows);
  }
  expectRowsToExplain(
    sent.filter(({body}) => body === 'Reminder'),
    sentLog,
  );

  expect(Math.max(...sizes)).toBeLessThan(60_000);
  expect(Object.keys(dump(phone)).join()).not.toMatch(
    /seen\/|journal|setAside/,
  );
  expect(dump(phone)['activity/outbox']).toBe('[]');
});
