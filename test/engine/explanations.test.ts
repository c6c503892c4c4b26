import {bareSender} from '@recado/lib/rules/message';

import {
  ANA,
  at,
  chat,
  daily,
  network,
  off,
  outcomeOf,
  RESTART,
  rule,
  sms,
  start,
  TARGET,
  thread,
  toggle,
  wait,
} from './support/steps';
import {dump} from './support/storage';

const HI = sms('Bank', 'Hi');

describe('the last text', () => {
  test.each([
    ['sent', [HI]],
    ['queued', [network('silent'), HI]],
    ['no signal', [network('no signal'), HI]],
    ['roaming', [{phone: {roaming: 'roaming'}}, HI]],
    ['off', [{settings: {masterEnabled: false}}, HI]],
    ['noRule', [toggle('r1', false), HI]],
    ['loop', [sms(TARGET, 'Hi')]],
    ['echo', [HI, sms(ANA, 'From Bank: Hi')]],
    ['duplicate', [HI, wait('1s'), sms('Bank', 'Hi', at('08:00'))]],
    ['olderThanRule', [thread(['Ana', 'Hi', at('06:00')])]],
  ])('can be %s', async (fate, steps) => {
    const rules = [rule({createdAt: at('07:00')})];
    const {phone} = await start({rules}, steps, wait('5s'));
    expect(phone.app.lastText.current.fate).toBe(fate);
  });

  test('is overwritten by neither its notification nor an older retry', async () => {
    const {phone} = await start(
      {},
      network('no signal'),
      HI,
      wait('5s'),
      network('ok'),
      sms(ANA, 'Hi'),
      network('no signal'),
      wait('1s'),
      chat('Ana', 'Hi'),
      wait('1h'),
      RESTART,
    );
    expect(phone.app.lastText.current).toMatchObject({
      receivedAt: Date.parse(at('08:00:05')),
      sender: 'Ana',
      fate: 'sent',
      ruleId: 'r1',
    });
  });
});

test('a trial explains each rule, stores nothing and agrees with forwarding', async () => {
  const {phone, run} = await start({
    rules: [
      rule({enabled: false}),
      rule({sources: {sms: false, rcs: true}}),
      rule({matchType: 'contains', matchValue: 'Rui'}),
      rule({bodyContains: 'code'}),
      rule({matchType: 'contains', matchValue: 'Ana'}),
    ],
  });
  const before = dump(phone);
  const {forwarder} = phone.app;
  const sender = await forwarder.identify(bareSender('sms', ANA));
  const verdict = forwarder.judge({
    channel: 'sms',
    sender,
    body: 'Hi',
    stamp: null,
  });
  expect(verdict).toMatchObject({
    reason: 'forward',
    rule: {id: 'r5'},
    passedOver: ['disabled', 'source', 'sender', 'body'],
  });
  expect(dump(phone)).toEqual(before);
  expect(await run(sms(ANA, 'Hi'))).toMatchObject({
    sent: [{body: verdict.text}],
    forwardLog: [{ruleId: 'r5'}],
  });
});

describe('notifications', () => {
  test.each([
    ['system', 'pt-BR', 'Encaminhada de'],
    ['system', 'pt-PT', 'Encaminhada de'],
    ['system', 'fr-FR', 'Forwarded from'],
    ['pt', 'en-GB', 'Encaminhada de'],
    ['en', 'pt-BR', 'Forwarded from'],
  ])('language %s on a %s phone says “%s”', async (language, locale, words) => {
    const {phone, run} = await start({settings: {language}});
    phone.state.locale = locale;
    const {notifications} = await run(RESTART, HI);
    expect(notifications[0].text).toContain(`${words} Bank`);
  });

  test.each([
    [/sem sinal\n.*Nova tentativa em 1 min/, [network('no signal'), HI]],
    [/^Não encaminhada: em roaming/, [{phone: {roaming: 'roaming'}}, HI]],
    [/^Confira .*envio parcial/, [network('partial'), HI]],
    [/^1 mensagem agendada foi perdida/, [off('1d')]],
    [/^2 mensagens agendadas foram perdidas/, [off('2d')]],
    [/modo avião\nO agendamento parou/, [network('airplane mode'), wait('2h')]],
  ])('in Portuguese, one matches %s', async (words, steps) => {
    const setUp = {settings: {language: 'pt'}, schedules: [daily()]};
    const {notifications} = await outcomeOf(setUp, steps);
    expect(notifications).toEqual([{text: expect.stringMatching(words)}]);
  });

  test.each(['AT&T', '$& $1', '{{target}}', '$t(app.name)'])(
    'the sender %s is named as it is',
    async from => {
      const {notifications} = await outcomeOf({}, sms(from, 'Hi'));
      expect(notifications[0].text).toContain(`from ${from} to ${TARGET}`);
    },
  );

  test('the setting silences a failed forward too', async () => {
    const outcome = await outcomeOf(
      {settings: {notifyOnForward: false}},
      network('no signal'),
      HI,
      wait('1h'),
    );
    expect(outcome).toMatchObject({forwardLog: [{}], notifications: []});
  });
});
