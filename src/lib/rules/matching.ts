import {memoize} from '../memoize';
import {fold, tidy} from '../text/normalise';
import {
  isSameNumber,
  parseNumber,
  parseNumbers,
  type PhoneNumber,
  withoutSeparators,
} from '../text/phoneNumber';
import type {Message} from './message';
import type {Channel, Rule} from './schema';

/** Why a rule did not take a message. */
export type Mismatch = 'disabled' | 'source' | 'sender' | 'body';

/** A rule with its values normalised once, not for each message. */
export interface Pattern {
  rule: Rule;
  by: 'anyone' | 'text' | 'digits' | 'number';
  /** What `text` and `digits` look for in the sender. */
  needle: string;
  number: PhoneNumber | null;
  /** The name under which a contact rule also takes chats. */
  chatName: string | null;
  /** What to look for in the message; empty takes any. */
  body: string;
}

/** A message with its values normalised once, not for each rule. */
interface Subject {
  channel: Channel;
  label: string;
  text: string;
  digits: string;
  numbers: PhoneNumber[];
  body: string;
}

export const patternOf = memoize((rule: Rule): Pattern => {
  const {matchType, matchValue, contactName, bodyContains} = rule;
  const number = parseNumber(matchValue);
  const contains = number ? 'digits' : 'text';
  const by = (
    {any: 'anyone', contains, exact: 'number', contact: 'number'} as const
  )[matchType];
  return {
    rule,
    by,
    needle: number ? withoutSeparators(matchValue) : fold(tidy(matchValue)),
    number,
    chatName: matchType === 'contact' && contactName ? tidy(contactName) : null,
    body: fold(tidy(bodyContains ?? '')),
  };
});

const patternsOf = memoize((rules: Rule[]) => rules.map(patternOf));

export function subjectOf({channel, sender, body}: Message): Subject {
  const texts = [...sender.addresses, sender.name ?? ''];
  // No rule holds a NUL, so no match can span two of these texts.
  return {
    channel,
    label: sender.label,
    text: fold(texts.join('\0')),
    digits: withoutSeparators(texts.join('\0')),
    numbers: parseNumbers(sender.addresses),
    body: fold(body),
  };
}

export function takesSender(pattern: Pattern, subject: Subject): boolean {
  const {number} = pattern;
  switch (pattern.by) {
    case 'anyone':
      return true;
    case 'text':
      return subject.text.includes(pattern.needle);
    case 'digits':
      return subject.digits.includes(pattern.needle);
    case 'number':
      return (
        (subject.channel === 'rcs' && subject.label === pattern.chatName) ||
        (number !== null &&
          subject.numbers.some(from => isSameNumber(from, number)))
      );
  }
}

function mismatchOf(pattern: Pattern, subject: Subject): Mismatch | null {
  if (!pattern.rule.enabled) {
    return 'disabled';
  }
  if (!pattern.rule.sources[subject.channel]) {
    return 'source';
  }
  if (!takesSender(pattern, subject)) {
    return 'sender';
  }
  return subject.body.includes(pattern.body) ? null : 'body';
}

/** The first rule that takes the message, and why each before it did not. */
export function firstMatch(message: Message, rules: Rule[]) {
  const subject = subjectOf(message);
  const passedOver: Mismatch[] = [];
  for (const pattern of patternsOf(rules)) {
    const mismatch = mismatchOf(pattern, subject);
    if (!mismatch) {
      return {rule: pattern.rule, passedOver};
    }
    passedOver.push(mismatch);
  }
  return {rule: null, passedOver};
}
