import * as v from 'valibot';

import {CHANNELS} from '../rules/schema';
import {fingerprint} from '../text/fingerprint';
import {fold} from '../text/normalise';
import {
  includesNumber,
  isShortCode,
  parseNumber,
  parseNumbers,
} from '../text/phoneNumber';
import {MINUTE, SECOND} from '../time/durations';
import type {Arrival} from './arrivals';

/** A chat waits this long, in case it is the notification of an SMS. */
export const CHAT_HOLD = 3 * SECOND;

const SAME_MESSAGE_WINDOW = 10 * MINUTE;
const SAME_MOMENT = 30 * SECOND;
/** Notifications cut long texts short. */
const COMPARED_LENGTH = 200;
/** Two people are unlikely to write the same text of this length. */
const DISTINCTIVE_LENGTH = 20;

/** What is remembered of a message for a day. It never holds the text. */
export const sightingSchema = v.object({
  channel: v.picklist(CHANNELS),
  label: v.string(),
  addresses: v.array(v.string()),
  /** Fingerprints of the whole text and of its opening. */
  text: v.number(),
  opening: v.number(),
  stamp: v.nullable(v.number()),
  receivedAt: v.number(),
  /** `receivedAt` on the steady clock. */
  at: v.number(),
  /** Whether it can still stop a copy that comes by the other channel. */
  unpaired: v.boolean(),
  /** The outgoing text, if it was forwarded. */
  outgoing: v.nullable(v.object({length: v.number(), text: v.number()})),
  /** The sender whose daily limit it counts against. */
  countsFor: v.nullable(v.string()),
});

export type Sighting = v.InferOutput<typeof sightingSchema>;

export const sightingOf = (arrival: Arrival, at: number): Sighting => ({
  channel: arrival.channel,
  label: arrival.sender.label,
  addresses: arrival.sender.addresses,
  text: fingerprint(arrival.body),
  opening: fingerprint(arrival.body.trim().slice(0, COMPARED_LENGTH).trimEnd()),
  stamp: arrival.stamp,
  receivedAt: arrival.receivedAt,
  at,
  unpaired: false,
  outgoing: null,
  countsFor: null,
});

/** The same message by the same channel: redelivered, reposted or reread. */
export const isRepeat = (next: Sighting, old: Sighting) =>
  old.text === next.text &&
  old.channel === next.channel &&
  old.label === next.label &&
  (next.stamp === null
    ? old.receivedAt === next.receivedAt ||
      Math.abs(next.at - old.at) <= SAME_MESSAGE_WINDOW
    : old.stamp === next.stamp);

/** A redacted notification says nothing, so only its timing can place it. */
export const explainsRedaction = (chat: Sighting, other: Sighting) =>
  other.channel === 'sms' &&
  other.at >= chat.at - SAME_MOMENT &&
  other.at <= chat.at + CHAT_HOLD;

/**
 * Which of the sightings with the same opening, by the other channel, is the
 * same message. A known sender beats a guess, and then the nearest wins.
 */
export function bestTwin(
  next: Sighting,
  body: string,
  candidates: Sighting[],
): Sighting | undefined {
  const isDistinctive = [...body.trim()].length >= DISTINCTIVE_LENGTH;
  return candidates
    .map(twin => {
      const [sms, chat] = next.channel === 'sms' ? [next, twin] : [twin, next];
      return {twin, gap: gapBetween(sms, chat), same: isSameSender(sms, chat)};
    })
    .filter(
      ({gap, same}) =>
        gap <= SAME_MESSAGE_WINDOW &&
        (same ?? (isDistinctive || gap <= SAME_MOMENT)),
    )
    .sort((a, b) => Number(b.same) - Number(a.same) || a.gap - b.gap)[0]?.twin;
}

const gapBetween = (sms: Sighting, chat: Sighting) =>
  Math.min(
    Math.abs(sms.at - chat.at),
    Math.abs(sms.receivedAt - (chat.stamp ?? Infinity)),
  );

/** Null when it cannot be known: apps show businesses under names of their own. */
function isSameSender(sms: Sighting, chat: Sighting): boolean | null {
  if (
    fold(sms.label) === fold(chat.label) ||
    includesNumber(chat.addresses, sms.label)
  ) {
    return true;
  }
  const number = parseNumber(sms.label);
  const isPersonal = number !== null && !isShortCode(number);
  return isPersonal && parseNumbers(chat.addresses).length > 0 ? false : null;
}
