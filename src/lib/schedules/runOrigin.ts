import type {Core} from '../core';
import {
  type Failure,
  failureOf,
  type Outcome,
  type SentRow,
} from '../history/schema';
import {isRefusal} from '../outbox/policy';
import {rowBasicsOf} from '../outbox/row';
import type {Origin, RunEntry} from '../outbox/schema';
import {withoutSeparators} from '../text/phoneNumber';
import {toIso} from '../time/localTime';
import type {Schedule} from './schema';

/** Scheduling's side of the outbox. */
export class RunOrigin implements Origin<RunEntry> {
  constructor(private readonly core: Core) {}

  objectionTo(entry: RunEntry): Outcome | null {
    return this.scheduleBehind(entry) ? null : 'cancelled';
  }

  record(entry: RunEntry, outcome: Outcome, retryIn: number | null): string {
    const {schedules, notifier, reporter} = this.core;
    const failure = failureOf(outcome);
    const row = this.writeRow(entry, failure);
    const schedule = this.scheduleBehind(entry);
    if (schedule && retryIn === null) {
      const stops =
        failure !== null && (schedule.repeat === 'none' || isRefusal(failure));
      if (stops || schedule.nextRunAt === null) {
        schedules.end(schedule, stops ? failure : null);
      }
      if (failure) {
        notifier.runFailed(row, stops);
        reporter.event('run failed');
      }
    }
    return row.at;
  }

  writeRow(entry: RunEntry, error: Failure | null): SentRow {
    const {steady, sentLog} = this.core;
    const row: SentRow = {
      ...rowBasicsOf(entry, steady),
      ...entry.facts,
      recipientNumber: entry.to,
      body: entry.body,
      result: error ? 'failed' : 'sent',
      error,
    };
    if (error === 'missed' && !entry.rowAt) {
      row.at = toIso(steady.toInstant(entry.dueAt));
    }
    sentLog[entry.rowAt ? 'update' : 'add'](row);
    return row;
  }

  /** The entry's schedule, if it is still on and asks for the same send. */
  private scheduleBehind({facts, to, body}: RunEntry): Schedule | null {
    const schedule = this.core.schedules.find(facts.scheduleId);
    return schedule?.status === 'active' &&
      schedule.firstRunAt === facts.firstRunAt &&
      schedule.body === body &&
      withoutSeparators(schedule.recipientNumber) === withoutSeparators(to)
      ? schedule
      : null;
  }
}
