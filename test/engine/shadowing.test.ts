import {decide} from '@recado/lib/forwarding/decide';
import {bareSender} from '@recado/lib/rules/message';
import {findShadow} from '@recado/lib/rules/shadowing';
import {DEFAULT_SETTINGS} from '@recado/lib/settings/schema';
import fc from 'fast-check';

import {savedRule} from './support/backups';

/** Forms of nearly one number, among which sameness is not transitive. */
const NUMBERS = [
  '+4520123456',
  '+4620123456',
  '+35120123456',
  '520123456',
  '20 12 34 56',
  '020123456',
  '0123456',
  '23456',
];
const NAMES = ['Ana', 'ANA', 'Ána Silva', 'Banco 2345'];
const BODIES = ['Hi', 'code', 'Your CÓDE'];

const sendersOf = channel => [
  ...NUMBERS.flatMap(number =>
    [null, ...NAMES].map(name => ({...bareSender(channel, number), name})),
  ),
  ...NAMES.map(name => bareSender(channel, name)),
  ...(channel === 'rcs' ? NAMES : []).flatMap(name =>
    NUMBERS.map(number => ({
      ...bareSender(channel, name),
      addresses: [number],
    })),
  ),
];

const MESSAGES = ['sms', 'rcs'].flatMap(channel =>
  sendersOf(channel).flatMap(sender =>
    BODIES.map(body => ({channel, sender, body, stamp: null})),
  ),
);

const CALM = {
  settings: DEFAULT_SETTINGS,
  roaming: 'home',
  isEcho: false,
  isAtLimit: false,
};

const matcher = (matchType, matchValue = '', contactName = null) => ({
  matchType,
  matchValue,
  contactName,
});
const number = fc.constantFrom(...NUMBERS);

const anyRule = fc
  .tuple(
    fc.oneof(
      fc.constant(matcher('any')),
      fc
        .constantFrom(...NAMES, 'an', '2345', '+45', '2012', '520')
        .map(value => matcher('contains', value)),
      number.map(value => matcher('exact', value)),
      fc
        .tuple(number, fc.constantFrom(...NAMES))
        .map(contact => matcher('contact', ...contact)),
    ),
    fc.constantFrom(
      {},
      {},
      {},
      {},
      {enabled: false},
      {bodyContains: 'code'},
      {bodyContains: 'your code'},
      {sources: {sms: true, rcs: false}},
      {sources: {sms: false, rcs: true}},
    ),
  )
  .map(parts => Object.assign({}, ...parts));

const inOrder = list =>
  list.map((fields, order) => savedRule(`r${order}`, {...fields, order}));

test('a rule said never to run wins no message against its shadow', () => {
  const kinds = new Set();
  const property = fc.property(
    fc.noBias(fc.tuple(anyRule, anyRule)).map(inOrder),
    rules => {
      expect(findShadow(rules[0], rules)).toBeUndefined();
      if (findShadow(rules[1], rules)) {
        kinds.add(rules.map(({matchType}) => matchType).join());
        expect(
          MESSAGES.find(
            message => decide(message, rules, CALM).rule === rules[1],
          ),
        ).toBeUndefined();
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 6000});
  // Of the 16 pairs of types: only `any` covers `any`, and no number a text.
  expect(kinds.size).toBe(11);
});

test.each([
  [matcher('any'), matcher('contains', 'Bank')],
  [matcher('contains', 'itau'), matcher('contains', 'Banco Itaú')],
  [matcher('exact', '+351912345678'), matcher('exact', '912 345 678')],
  [{bodyContains: 'code'}, {bodyContains: 'Your code'}],
])('%j is found to cover %j', (...pair) => {
  const rules = inOrder([matcher('contains', 'Shop'), ...pair]);
  expect(findShadow(rules[2], rules)).toBe(rules[1]);
});
