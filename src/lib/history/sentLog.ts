import type {Database} from '../storage/database';
import {PagedLog} from '../storage/pagedLog';
import {type SentRow, sentRowSchema} from './schema';

const PAGE_SIZE = 50;

/** Every scheduled run, with no cap. */
export class SentLog {
  private readonly log: PagedLog<SentRow>;

  constructor(db: Database) {
    this.log = new PagedLog(db, 'activity/sentLog', sentRowSchema, PAGE_SIZE);
  }

  newest(limit = Infinity): SentRow[] {
    return this.log.select(() => true, limit);
  }

  add(row: SentRow): void {
    this.log.append(row);
  }

  update(row: SentRow): void {
    this.log.replace(old => old.id === row.id, row);
  }

  clear(): void {
    this.log.remove(() => true);
  }
}
