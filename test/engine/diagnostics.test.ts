import {createDiagnosticsQueue} from '@recado/lib/diagnostics/queue';

import {memoryStorage} from '../../dev/standIns/storage';
import {FULL_BACKUP, importing} from './support/backups';
import {
  ANA,
  chat,
  network,
  RESTART,
  rule,
  schedule,
  sms,
  start,
  wait,
} from './support/steps';

const FAILING = [network('no signal'), sms(ANA, 'Swordfish')];

test('no number, name or body gets in, whatever an error quotes', async () => {
  const {phone, take} = await start({
    settings: {diagnostics: true},
    contacts: [{name: 'Zuleica', number: ANA}],
    rules: [rule({name: 'Zuleica’s codes'})],
    schedules: [schedule({recipientName: 'Zuleica', body: 'Swordfish'})],
  });
  const quote = `${ANA}\n    at Zuleica (Swordfish:1:2)\n    at ${ANA}:1`;
  const thrown = [
    new Error(quote),
    new Error('Failed', {cause: new Error(quote)}),
    Object.assign(new Error(), {name: 'Zuleica'}),
    {stack: quote},
    quote,
  ];
  let count = 0;
  phone.storage.activity.set('activity/forwardLog', JSON.stringify([quote]));
  phone.onPortCall = call => {
    if (/^(contacts|push|roaming|sms)\./.test(call)) {
      throw thrown[count++ % thrown.length];
    }
  };
  await take(
    RESTART,
    sms(ANA, 'Swordfish'),
    chat('Zuleica', 'Swordfish too'),
    wait('2h'),
    importing(FULL_BACKUP),
  );

  const events = phone.state.diagnostics;
  expect(count).toBeGreaterThan(thrown.length);
  expect(new Set(events.map(({name}) => name))).toEqual(
    new Set([
      'error',
      'forward failed',
      'run failed',
      'data set aside',
      'backup imported',
    ]),
  );
  expect(new Set(events.flatMap(Object.keys))).toEqual(
    new Set(['name', 'appVersion', 'osVersion', 'stack']),
  );
  expect(JSON.stringify(events)).toContain('diagnostics.test.ts');
  expect(JSON.stringify(events)).not.toMatch(/55501|zuleica|swordfish/i);
});

test('switching off empties the queue, and nothing more is recorded', async () => {
  const {phone, take} = await start({settings: {diagnostics: true}}, FAILING);
  expect(phone.state.diagnostics).toHaveLength(1);
  phone.app.reporter.setEnabled(false);
  await take(RESTART, wait('1h'));
  expect(phone.state.diagnostics).toEqual([]);
});

describe('the queue', () => {
  const event = name => ({name, appVersion: '1', osVersion: '16', stack: []});

  test('keeps the latest 100 events, across restarts', () => {
    const storage = memoryStorage();
    const events = Array.from({length: 130}, (_, index) => event(`e${index}`));
    events.forEach(createDiagnosticsQueue(storage).track);
    expect(createDiagnosticsQueue(storage).queued()).toEqual(events.slice(30));
  });

  test('starts again when it is damaged, and clears to nothing', () => {
    const storage = memoryStorage();
    const queue = createDiagnosticsQueue(storage);
    queue.track(event('lost'));
    storage.set(storage.keys()[0], '[{');
    queue.track(event('kept'));
    expect(queue.queued()).toEqual([event('kept')]);
    queue.clear();
    expect(storage.keys()).toEqual([]);
  });
});
