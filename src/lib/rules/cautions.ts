import {isBlank} from '../text/normalise';
import {includesNumber, isShortCode, parseNumber} from '../text/phoneNumber';
import type {RuleDraft} from './schema';

/** What a valid rule may do that its owner did not mean. */
export function cautionsFor(draft: RuleDraft) {
  const target = parseNumber(draft.targetNumber);
  return {
    takesEverything:
      draft.matchType === 'any' && isBlank(draft.bodyContains ?? ''),
    targetIsSender:
      draft.matchType !== 'any' &&
      includesNumber([draft.matchValue], draft.targetNumber),
    targetIsShortCode:
      target !== null && target.tail.length >= 3 && isShortCode(target),
  };
}
