import * as v from 'valibot';

import {FAILURES} from '../history/schema';
import type {Cell, Database} from '../storage/database';
import type {Schedule} from './schema';

const progressSchema = v.object({
  id: v.string(),
  /** Another first run makes it another series, with no past. */
  firstRunAt: v.string(),
  lastRunAt: v.string(),
  failure: v.nullable(v.picklist(FAILURES)),
});

export type Progress = v.InferOutput<typeof progressSchema>;

/**
 * How far each schedule has got on this phone. It stays out of the schedule
 * itself, so that neither a pause nor an old backup brings a run back.
 */
export class ProgressStore {
  private readonly cell: Cell<Progress[]>;

  constructor(db: Database) {
    this.cell = db.cell(
      'activity/scheduleProgress',
      v.array(progressSchema),
      () => [],
    );
  }

  of({
    id,
    firstRunAt,
  }: Pick<Schedule, 'id' | 'firstRunAt'>): Progress | undefined {
    return this.cell
      .get()
      .find(old => old.id === id && old.firstRunAt === firstRunAt);
  }

  /** Also forgets every schedule that is not among `schedules`. */
  update(changed: Progress[], schedules: Schedule[]): void {
    const byId = new Map(
      [...this.cell.get(), ...changed].map(each => [each.id, each]),
    );
    this.cell.set(schedules.flatMap(({id}) => byId.get(id) ?? []));
  }
}
