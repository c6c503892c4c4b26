import type {PhoneNumber} from '../text/phoneNumber';
import {type Pattern, patternOf, subjectOf, takesSender} from './matching';
import {bareSender} from './message';
import {CHANNELS, type Rule} from './schema';

/**
 * The earlier rule that takes every message `rule` could. It answers only
 * when that is certain, whatever Contacts holds.
 */
export function findShadow(rule: Rule, rules: Rule[]): Rule | undefined {
  const later = patternOf(rule);
  return rules.find(
    other =>
      rule.enabled &&
      other.enabled &&
      other.order < rule.order &&
      covers(patternOf(other), later),
  );
}

const covers = (earlier: Pattern, later: Pattern) =>
  coversSenders(earlier, later) &&
  coversChatName(earlier, later) &&
  later.body.includes(earlier.body) &&
  CHANNELS.every(
    channel => earlier.rule.sources[channel] || !later.rule.sources[channel],
  );

function coversSenders(earlier: Pattern, later: Pattern): boolean {
  if (earlier.by === 'anyone') {
    return true;
  }
  if (later.by !== 'number') {
    return earlier.by === later.by && later.needle.includes(earlier.needle);
  }
  if (!earlier.number || !later.number) {
    return false;
  }
  if (earlier.by === 'number') {
    return coversNumber(earlier.number, later.number);
  }
  const {tail, national, nationalForms} = later.number;
  return [tail, national ?? tail, ...nationalForms].every(digits =>
    digits.includes(earlier.needle),
  );
}

/** Sameness of numbers is not transitive, so each way to match is compared. */
const coversNumber = (earlier: PhoneNumber, later: PhoneNumber) =>
  earlier.tail === later.tail &&
  (later.national === null || later.national === earlier.national) &&
  later.nationalForms.every(form => earlier.nationalForms.includes(form));

function coversChatName(earlier: Pattern, {chatName, rule}: Pattern): boolean {
  if (chatName === null || !rule.sources.rcs) {
    return true;
  }
  const sender = bareSender('rcs', chatName);
  return takesSender(
    earlier,
    subjectOf({channel: 'rcs', sender, body: '', stamp: null}),
  );
}
