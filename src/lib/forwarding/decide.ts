import type {RoamingState} from '../ports';
import {firstMatch, type Mismatch} from '../rules/matching';
import type {Message} from '../rules/message';
import type {Rule} from '../rules/schema';
import type {Settings} from '../settings/schema';
import {includesNumber} from '../text/phoneNumber';
import {outgoingText} from './outgoingText';

/** Reasons not to forward that take no history row. */
export const QUIET_REASONS = [
  'off',
  'echo',
  'noRule',
  'olderThanRule',
  'loop',
] as const;

interface Circumstances {
  settings: Settings;
  roaming: RoamingState;
  /** The message ends with a text that this phone sent. */
  isEcho: boolean;
  isAtLimit: boolean;
}

export type Verdict = {
  /** Why each rule ahead of the winner did not take the message. */
  passedOver: Mismatch[];
} & (
  | {reason: 'off' | 'echo' | 'noRule'; rule: null; text: null}
  | {reason: 'olderThanRule' | 'loop'; rule: Rule; text: null}
  | {reason: 'roaming' | 'limit' | 'forward'; rule: Rule; text: string}
);

export const isBarredByRoaming = (roaming: RoamingState, settings: Settings) =>
  roaming === 'roaming' && !settings.allowRoaming;

export function decide(
  message: Message,
  rules: Rule[],
  {settings, roaming, isEcho, isAtLimit}: Circumstances,
): Verdict {
  if (!settings.masterEnabled || isEcho) {
    const reason = settings.masterEnabled ? 'echo' : 'off';
    return {reason, rule: null, text: null, passedOver: []};
  }
  const {channel, sender, body, stamp} = message;
  const {rule, passedOver} = firstMatch(message, rules);
  if (!rule) {
    return {reason: 'noRule', rule, text: null, passedOver};
  }
  if (
    channel === 'rcs' &&
    stamp !== null &&
    stamp < Date.parse(rule.createdAt)
  ) {
    return {reason: 'olderThanRule', rule, text: null, passedOver};
  }
  // Without Contacts, only the rule knows the number behind a chat's name.
  const known = rule.matchType === 'contact' ? [rule.matchValue] : [];
  if (includesNumber([...sender.addresses, ...known], rule.targetNumber)) {
    return {reason: 'loop', rule, text: null, passedOver};
  }
  const text = outgoingText(sender.label, body, settings);
  if (isBarredByRoaming(roaming, settings)) {
    return {reason: 'roaming', rule, text, passedOver};
  }
  return {reason: isAtLimit ? 'limit' : 'forward', rule, text, passedOver};
}
