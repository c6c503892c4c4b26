import * as v from 'valibot';

import type {Cell, Database} from '../storage/database';
import {type ForwardRow, forwardRowSchema} from './schema';

const CAPACITY = 50;

export class ForwardLog {
  private readonly cell: Cell<ForwardRow[]>;

  constructor(db: Database) {
    this.cell = db.cell(
      'activity/forwardLog',
      v.array(forwardRowSchema),
      () => [],
    );
  }

  newest(): ForwardRow[] {
    return [...this.cell.get()].reverse();
  }

  add(row: ForwardRow): void {
    this.cell.set([...this.cell.get(), row].slice(-CAPACITY));
  }

  /** A row that was cleared or pushed out comes back only if there is room. */
  update(row: ForwardRow): void {
    const rows = this.cell.get();
    this.cell.set(
      rows.some(old => old.id === row.id)
        ? rows.map(old => (old.id === row.id ? row : old))
        : [row, ...rows].slice(-CAPACITY),
    );
  }

  clear(): void {
    this.cell.clear();
  }
}
