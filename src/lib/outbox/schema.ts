import * as v from 'valibot';

import {
  forwardFactsSchema,
  type Outcome,
  runFactsSchema,
} from '../history/schema';

/** Numeric times are the steady clock's. */
const entries = {
  /** Also the id of its history row and of its notification. */
  id: v.string(),
  to: v.string(),
  body: v.string(),
  dueAt: v.number(),
  nextTryAt: v.number(),
  tries: v.number(),
  /** Set from just before a send until its result is stored. */
  claimedAt: v.nullable(v.number()),
  /** The date on its history row, once it has one. */
  rowAt: v.nullable(v.string()),
};

export const entrySchema = v.variant('kind', [
  v.object({...entries, kind: v.literal('forward'), facts: forwardFactsSchema}),
  v.object({...entries, kind: v.literal('run'), facts: runFactsSchema}),
]);

export type Entry = v.InferOutput<typeof entrySchema>;
export type ForwardEntry = Extract<Entry, {kind: 'forward'}>;
export type RunEntry = Extract<Entry, {kind: 'run'}>;

/** The state of an entry that has not been tried yet. */
export const untried = (dueAt: number) => ({
  dueAt,
  nextTryAt: dueAt,
  tries: 0,
  claimedAt: null,
  rowAt: null,
});

/** What the outbox asks of the feature that queued an entry. */
export interface Origin<Queued extends Entry> {
  /** Why the entry must not go after all, checked just before each try. */
  objectionTo(entry: Queued): Outcome | null;
  /**
   * Writes the history row, in the commit that updates the entry, and returns
   * the row's date. `retryIn` is null when there will be no other try.
   */
  record(entry: Queued, outcome: Outcome, retryIn: number | null): string;
}
