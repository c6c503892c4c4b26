import * as v from 'valibot';

import {REFUSALS} from '../ports';
import {CHANNELS, matcherSchema} from '../rules/schema';
import {REPEATS} from '../schedules/schema';

export const FAILURES = [
  ...REFUSALS,
  'partial',
  'unconfirmed',
  'cancelled',
  'missed',
  'limit',
] as const;

export const OUTCOMES = ['sent', 'roaming', ...FAILURES] as const;

export type Failure = (typeof FAILURES)[number];

/** What became of a forward or a scheduled run. */
export type Outcome = (typeof OUTCOMES)[number];

/** Copied from the message and its rule, so that a row outlives both. */
export const forwardFactsSchema = v.object({
  channel: v.picklist(CHANNELS),
  sender: v.string(),
  senderName: v.nullable(v.string()),
  ruleId: v.string(),
  /** Empty for a rule with no name, which `matcher` then describes. */
  ruleName: v.string(),
  matcher: matcherSchema,
});

/** Copied from the schedule, so that a row outlives it. */
export const runFactsSchema = v.object({
  scheduleId: v.string(),
  recipientName: v.nullable(v.string()),
  firstRunAt: v.string(),
  repeat: v.picklist(REPEATS),
});

const rowEntries = {
  id: v.string(),
  /** The first result; for a missed run, when it was due. */
  at: v.pipe(v.string(), v.isoTimestamp()),
  /** The latest result. */
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  tries: v.number(),
  error: v.nullable(v.picklist(FAILURES)),
};

export const forwardRowSchema = v.object({
  ...rowEntries,
  ...forwardFactsSchema.entries,
  targetNumber: v.string(),
  result: v.picklist(['sent', 'failed', 'skippedRoaming']),
});

export const sentRowSchema = v.object({
  ...rowEntries,
  ...runFactsSchema.entries,
  recipientNumber: v.string(),
  body: v.string(),
  result: v.picklist(['sent', 'failed']),
});

export type ForwardRow = v.InferOutput<typeof forwardRowSchema>;
export type SentRow = v.InferOutput<typeof sentRowSchema>;

export const failureOf = (outcome: Outcome): Failure | null =>
  outcome === 'sent' || outcome === 'roaming' ? null : outcome;

/** The text may have reached its target, in whole or in part. */
export const isUncertain = (outcome: Outcome) =>
  outcome === 'partial' || outcome === 'unconfirmed';

export const outcomeOf = (row: ForwardRow | SentRow): Outcome =>
  row.error ?? (row.result === 'skippedRoaming' ? 'roaming' : 'sent');
