import type {Core} from '../core';
import {isBarredByRoaming} from '../forwarding/decide';
import type {PhoneStatus} from './phoneStatus';

/** Most serious first. */
const BLOCKERS = [
  'sms',
  'roaming',
  'setAside',
  'notificationAccess',
  'listener',
  'limit',
  'battery',
] as const;

export type Blocker = (typeof BLOCKERS)[number];

/** The one thing that most stands in the way of forwarding. */
export function findBlocker(
  {db, rules, settings}: Core,
  phone: PhoneStatus,
): Blocker | undefined {
  const isOn = settings.current.masterEnabled;
  const live = isOn ? rules.items.filter(rule => rule.enabled) : [];
  const wantsRcs = live.some(rule => rule.sources.rcs);
  const applies: Record<Blocker, boolean> = {
    setAside: Object.keys(db.setAside).length > 0,
    sms: phone.lacks('sms'),
    notificationAccess: wantsRcs && phone.lacks('notificationAccess'),
    listener: wantsRcs && !phone.isListenerConnected(),
    roaming: isOn && isBarredByRoaming(phone.roaming(), settings.current),
    limit: isOn && phone.senderAtLimit() !== null,
    battery: live.length > 0 && phone.lacks('battery'),
  };
  return BLOCKERS.find(blocker => applies[blocker]);
}
