import type {Core} from '../core';
import {memoize} from '../memoize';
import type {Outbox} from '../outbox/outbox';
import {isTooLate} from '../outbox/policy';
import {type RunEntry, untried} from '../outbox/schema';
import {DAY} from '../time/durations';
import {fromUtc, type LocalTime, toInstant, toLocal} from '../time/localTime';
import type {Progress} from './progress';
import {runsFrom} from './recurrence';
import type {RunOrigin} from './runOrigin';
import type {Schedule} from './schema';

/** How many missed runs of one schedule get a row at one wake. */
const MISSED_ROWS = 30;

const nextRunsOf = memoize((schedules: Schedule[]) =>
  [...new Set(schedules.flatMap(({nextRunAt}) => nextRunAt ?? []))].sort(),
);

interface Advance {
  schedule: Schedule;
  progress: Progress;
  missed: RunEntry[];
  toSend: RunEntry[];
}

/** Moves the runs that have come due into the outbox. */
export class ScheduleRunner {
  constructor(
    private readonly core: Core,
    private readonly outbox: Outbox,
    private readonly origin: RunOrigin,
  ) {}

  /** The instant of the earliest run. */
  deadline(): number | null {
    const {clock} = this.core.ports;
    const runs = nextRunsOf(this.core.schedules.items);
    if (!runs[0]) {
      return null;
    }
    // A time that daylight saving skips can be overtaken by a later one.
    const horizon = toLocal(toInstant(runs[0], clock), clock);
    return Math.min(
      ...runs.filter(run => run <= horizon).map(run => toInstant(run, clock)),
    );
  }

  /** A run enters the outbox in the commit that moves `nextRunAt` past it. */
  queueDue(): void {
    const {db, ports, schedules, notifier} = this.core;
    const now = ports.clock.now();
    if ((this.deadline() ?? Infinity) > now) {
      return;
    }
    const advances = schedules.items.flatMap(
      item => this.advance(item, now) ?? [],
    );
    const advanced = new Map(
      advances.map(({schedule}) => [schedule.id, schedule]),
    );
    db.commit(() => {
      schedules.replaceAll(
        schedules.items.map(old => advanced.get(old.id) ?? old),
      );
      schedules.progress.update(
        advances.map(({progress}) => progress),
        schedules.items,
      );
      this.outbox.add(advances.flatMap(({toSend}) => toSend));
      notifier.runsMissed(
        advances
          .flatMap(({missed}) => missed)
          .sort((a, b) => a.dueAt - b.dueAt)
          .map(entry => this.origin.writeRow(entry, 'missed')),
      );
    });
  }

  private advance(old: Schedule, now: number): Advance | null {
    const {due, nextRunAt} = this.split(old, now);
    const lastRunAt = due.at(-1);
    if (!lastRunAt) {
      return null;
    }
    const entries = due
      .slice(-MISSED_ROWS - 1)
      .map(run => this.entryFor(old, run));
    const steadyNow = this.core.steady.fromInstant(now);
    const missed = entries.filter(({dueAt}) => isTooLate(dueAt, steadyNow));
    const toSend = entries.slice(missed.length);
    const ended = old.repeat === 'none' ? 'failed' : 'finished';
    const status = nextRunAt || toSend.length > 0 ? 'active' : ended;
    const failure = status === 'failed' ? 'missed' : null;
    return {
      schedule: {...old, nextRunAt, status},
      progress: {id: old.id, firstRunAt: old.firstRunAt, lastRunAt, failure},
      missed: missed.slice(-MISSED_ROWS),
      toSend,
    };
  }

  private split(schedule: Schedule, now: number) {
    const {clock} = this.core.ports;
    // Asking the phone for offsets is slow, and a wrong clock can mean years.
    const surelyPast = fromUtc(now - 2 * DAY);
    const due: LocalTime[] = [];
    const runs = schedule.nextRunAt
      ? runsFrom(schedule, schedule.nextRunAt)
      : [];
    for (const run of runs) {
      if (run > surelyPast && toInstant(run, clock) > now) {
        return {due, nextRunAt: run};
      }
      due.push(run);
    }
    return {due, nextRunAt: null};
  }

  private entryFor(schedule: Schedule, run: LocalTime): RunEntry {
    const {ports, steady} = this.core;
    const {id: scheduleId, recipientName, firstRunAt, repeat} = schedule;
    return {
      kind: 'run',
      id: ports.device.newId(),
      to: schedule.recipientNumber,
      body: schedule.body,
      facts: {scheduleId, recipientName, firstRunAt, repeat},
      ...untried(steady.fromInstant(toInstant(run, ports.clock))),
    };
  }
}
