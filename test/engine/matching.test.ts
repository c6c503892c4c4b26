import {ANA, bodies, chat, outcomeOf, RUI, rule, sms} from './support/steps';

async function takes(fields, step, setUp = {}) {
  const {sent} = await outcomeOf({rules: [rule(fields)], ...setUp}, step);
  return sent.length === 1;
}

const contains = matchValue => ({matchType: 'contains', matchValue});
const exact = matchValue => ({matchType: 'exact', matchValue});

test.each([
  ['Itaú', 'ITAU', true],
  ['joa\u0303o', 'João', true],
  ['οδος', 'ΟΔΟΣΤΡΩΜΑ', true],
  ['555-01', ANA, true],
  ['5550111', '(202) 555-0111', true],
  ['+1 202', ANA, true],
  ['+202', ANA, false],
  ['365', 'Bet365', true],
  ['My Bank', 'MyBank', false],
  ['a.c', 'abc', false],
  ['(', 'Bank', false],
  ['-', 'AX-Bank', true],
  ['0111Ana', ANA, false],
])('contains %j against an SMS from %j is %s', async (value, from, want) => {
  expect(await takes(contains(value), sms(from, 'Hi'))).toBe(want);
});

test.each([
  ['912 345 678', '+351912345678', true],
  ['00351912345678', '+351 912 345 678', true],
  ['+44912345678', '+351912345678', true],
  ['812345678', '+351912345678', false],
  ['0412 3456', '+474123456', true],
  ['020 123 456', '+4520123456', true],
  ['611 1234', '+3546111234', true],
  ['6111234', '+76111234', true],
  ['555 0111', ANA, false],
  ['20123456', '4520123456', false],
  ['312345', '+376312345', false],
  ['0111', '50111', false],
])('%j and %j, either way round, are one number: %s', async (a, b, want) => {
  expect(await takes(exact(a), sms(b, 'Hi'))).toBe(want);
  expect(await takes(exact(b), sms(a, 'Hi'))).toBe(want);
});

test.each(['', '---', 'A2025550111'])('%j equals no number', async from => {
  expect(await takes(exact(ANA), sms(from, 'Hi'))).toBe(false);
  expect(await takes({}, sms(from, 'Hi'))).toBe(true);
});

test.each([
  ...'\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069',
])(
  'direction mark %# is stripped from the sender and kept in the body',
  async mark => {
    const outcome = await outcomeOf(
      {rules: [rule(exact(ANA))]},
      chat(`${mark}+1 202${mark}-555-0111`, `Hi${mark}`),
    );
    expect(bodies(outcome)).toEqual([`From +1 202-555-0111: Hi${mark}`]);
  },
);

describe('Contacts', () => {
  const contacts = [
    {name: 'Ana Silva', number: RUI},
    {name: 'Ana Silva', number: ANA},
  ];

  test.each([
    [exact(ANA), 'Ana Silva', true],
    [exact(RUI), 'Ana Silva', true],
    [contains('555 0111'), 'Ana Silva', true],
    [contains('silva'), ANA, true],
    [exact(ANA), 'Ana', false],
  ])('%j against a chat from %j is %s', async (fields, title, want) => {
    expect(await takes(fields, chat(title, 'Hi'), {contacts})).toBe(want);
  });

  test('a direction mark in a saved name does not defeat a rule', async () => {
    const setUp = {contacts: [{name: 'Ana\u200e Silva', number: ANA}]};
    expect(await takes(contains('ana silva'), sms(ANA, 'Hi'), setUp)).toBe(
      true,
    );
  });

  test.each([
    [sms(ANA, 'Hi'), true],
    [chat('Ana', 'Hi'), true],
    [sms('Ana', 'Hi'), false],
    [chat('Anabela', 'Hi'), false],
  ])('without it, a contact rule against %j is %s', async (step, want) => {
    const fields = {matchType: 'contact', matchValue: ANA, contactName: 'Ana'};
    expect(await takes(fields, step, {contacts: []})).toBe(want);
  });
});

test.each([
  ['Acme', 'O CODIGO', true],
  ['Acme', 'Saldos', false],
  ['Bank', 'O código', false],
  ['Acme código', 'Saldos', false],
])('sender and message must both match: %s, %s', async (from, body, want) => {
  const fields = {...contains('acme'), bodyContains: ' código '};
  expect(await takes(fields, sms(from, body))).toBe(want);
});

test('a rule without RCS passes over a chat', async () => {
  const fields = {sources: {sms: true, rcs: false}};
  expect(await takes(fields, chat('Ana', 'Hi'))).toBe(false);
});

describe('the outgoing text', () => {
  test.each([
    [{prefixEnabled: true, prefix: '  '}, 'From Bank: Hi'],
    [{prefixEnabled: true, prefix: ''}, 'From Bank: Hi'],
    [{prefixEnabled: false, prefix: 'Work'}, 'From Bank: Hi'],
    [{prefixEnabled: true, language: 'pt'}, 'Fwd: From Bank: Hi'],
  ])('with %j is %j', async (settings, want) => {
    const outcome = await outcomeOf({settings}, sms('Bank', 'Hi'));
    expect(bodies(outcome)).toEqual([want]);
  });

  test.each(['  a\r\n\tb ', '$& {{sender}} <b>', 'e\u0301 \ud83d\0', ''])(
    'holds the body %j and the address as they came',
    async body => {
      const outcome = await outcomeOf({}, sms('(202) 555-0111', body));
      expect(bodies(outcome)).toEqual([`From (202) 555-0111: ${body}`]);
      expect(outcome.forwardLog).toMatchObject([{result: 'sent'}]);
    },
  );
});
