import {toIso} from '../time/localTime';
import type {SteadyClock} from '../time/steadyClock';
import {RESULT_TIMEOUT} from './policy';
import type {Entry} from './schema';

/** What the history rows of forwards and of runs have in common. */
export function rowBasicsOf(entry: Entry, steady: SteadyClock) {
  const now = steady.now();
  // A phone that died during a send may not start again for days.
  const resultAt = Math.min(now, (entry.claimedAt ?? now) + RESULT_TIMEOUT);
  return {
    id: entry.id,
    at: entry.rowAt ?? toIso(steady.toInstant(resultAt)),
    updatedAt: toIso(steady.toInstant(now)),
    tries: entry.tries,
  };
}
