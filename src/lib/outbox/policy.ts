import type {Outcome} from '../history/schema';
import {REFUSALS} from '../ports';
import {HOUR, MINUTE} from '../time/durations';

/** A send with no result after this long is unconfirmed. */
export const RESULT_TIMEOUT = MINUTE;

const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 15 * MINUTE];

export const isTooLate = (dueAt: number, now: number) =>
  now - dueAt >= 12 * HOUR;

export const isRefusal = (outcome: Outcome) =>
  REFUSALS.some(refusal => refusal === outcome);

/** Only a send of which nothing left the phone is tried again. */
export const retryDelay = (outcome: Outcome, tries: number) =>
  isRefusal(outcome) ? (RETRY_DELAYS[tries - 1] ?? null) : null;
