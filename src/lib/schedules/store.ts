import * as v from 'valibot';

import {GroupedStore} from '../categories/groupedStore';
import type {Failure} from '../history/schema';
import type {EnginePorts} from '../ports';
import type {Database} from '../storage/database';
import {DAY} from '../time/durations';
import {type LocalTime, toInstant, toLocal} from '../time/localTime';
import {type Problems, problemsByField} from '../validation/problems';
import {ProgressStore} from './progress';
import {runsFrom} from './recurrence';
import {
  type Schedule,
  type ScheduleDraft,
  scheduleSchema,
  type Series,
} from './schema';

export class ScheduleStore extends GroupedStore<Schedule> {
  readonly progress: ProgressStore;

  constructor(db: Database, ports: EnginePorts) {
    super(db, ports, 'schedule', scheduleSchema);
    this.progress = new ProgressStore(db);
  }

  /** The runs that saving this series under `id` would leave to be sent. */
  runsIfSaved(id: string, series: Series): Iterable<LocalTime> {
    const old = this.find(id);
    const isSameSeries =
      old?.firstRunAt === series.firstRunAt && old.repeat === series.repeat;
    // A run that is due but not yet queued must survive an edit of the text.
    return isSameSeries && old.nextRunAt
      ? runsFrom(series, old.nextRunAt)
      : this.futureRuns({...series, id});
  }

  problemsOf(id: string, draft: ScheduleDraft): Problems<keyof ScheduleDraft> {
    const {issues} = v.safeParse(
      scheduleSchema,
      this.complete(id, draft, null),
    );
    const problems = problemsByField<keyof ScheduleDraft>(issues);
    if (problems.firstRunAt || problems.stopDate) {
      return problems;
    }
    const [next] = this.runsIfSaved(id, draft);
    const isMoved = this.find(id)?.firstRunAt !== draft.firstRunAt;
    const isOnce = draft.repeat === 'none';
    if (
      ((isMoved || isOnce) && !this.isFuture(draft.firstRunAt)) ||
      (isOnce && !next)
    ) {
      problems.firstRunAt = {code: 'past'};
    } else if (!next) {
      problems.stopDate = {code: 'noRunLeft'};
    }
    return problems;
  }

  /** Expects a draft in which `problemsOf` finds none. */
  save(id: string, draft: ScheduleDraft): void {
    const [next = null] = draft.enabled ? this.runsIfSaved(id, draft) : [];
    this.put(v.parse(scheduleSchema, this.complete(id, draft, next)));
    this.ports.scheduler.wakeNow();
  }

  /** Returns false when it takes an edit to get the schedule running. */
  setEnabled(id: string, enabled: boolean): boolean {
    const old = this.find(id);
    if (old?.status === (enabled ? 'paused' : 'active')) {
      const [nextRunAt = null] = enabled ? this.futureRuns(old) : [];
      const idle = enabled && old.repeat !== 'none' ? 'finished' : 'paused';
      const status = nextRunAt ? 'active' : idle;
      this.put({...old, ...this.bookkeeping(id), nextRunAt, status});
      this.ports.scheduler.wakeNow();
    }
    return !enabled || this.find(id)?.status === 'active';
  }

  override remove(id: string): void {
    super.remove(id);
    this.ports.scheduler.wakeNow();
  }

  /** Finishes the schedule, or fails it and remembers why. */
  end(schedule: Schedule, failure: Failure | null): void {
    const progress = this.progress.of(schedule);
    this.db.commit(() => {
      this.put({
        ...schedule,
        nextRunAt: null,
        status: failure ? 'failed' : 'finished',
      });
      if (progress && failure) {
        this.progress.update([{...progress, failure}], this.items);
      }
    });
  }

  /** A schedule from a backup, moved past every run that is overdue. */
  adopt(schedule: Schedule): Schedule {
    if (schedule.status !== 'active') {
      return {...schedule, nextRunAt: null};
    }
    const isOnce = schedule.repeat === 'none';
    const [nextRunAt = null] = this.futureRuns(
      schedule,
      isOnce ? null : schedule.nextRunAt,
    );
    const ended = isOnce ? 'failed' : 'finished';
    return {...schedule, nextRunAt, status: nextRunAt ? 'active' : ended};
  }

  /** After a flight west, a run can be in the future and yet have happened. */
  private *futureRuns(
    series: Series & {id: string},
    from: LocalTime | null = null,
  ) {
    const {clock} = this.ports;
    const yesterday = toLocal(clock.now() - DAY, clock);
    const lastRunAt = this.progress.of(series)?.lastRunAt ?? '';
    for (const run of runsFrom(
      series,
      from && from > yesterday ? from : yesterday,
    )) {
      if (run > lastRunAt && this.isFuture(run)) {
        yield run;
      }
    }
  }

  private isFuture(run: LocalTime): boolean {
    return toInstant(run, this.ports.clock) > this.ports.clock.now();
  }

  private complete(
    id: string,
    draft: ScheduleDraft,
    nextRunAt: LocalTime | null,
  ): Schedule {
    return {
      ...draft,
      ...this.bookkeeping(id),
      stopDate: draft.repeat === 'none' ? null : draft.stopDate,
      nextRunAt,
      status: draft.enabled ? 'active' : 'paused',
    };
  }
}
