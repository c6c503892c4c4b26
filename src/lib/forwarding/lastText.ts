import * as v from 'valibot';

import {type Outcome, OUTCOMES} from '../history/schema';
import type {Cell, Database} from '../storage/database';
import {QUIET_REASONS} from './decide';

const lastTextSchema = v.object({
  receivedAt: v.number(),
  /** The name where Contacts has one. */
  sender: v.string(),
  fate: v.picklist([...QUIET_REASONS, ...OUTCOMES, 'duplicate', 'queued']),
  ruleId: v.nullable(v.string()),
  /** Of its outbox entry and history row. */
  entryId: v.nullable(v.string()),
});

export type LastText = v.InferOutput<typeof lastTextSchema>;

/** The latest message and what became of it, even if it took no history row. */
export class LastTextStore {
  private readonly cell: Cell<LastText | null>;

  constructor(db: Database) {
    this.cell = db.cell(
      'activity/lastText',
      v.nullable(lastTextSchema),
      () => null,
    );
  }

  get current(): LastText | null {
    return this.cell.get();
  }

  set(lastText: LastText): void {
    this.cell.set(lastText);
  }

  noteOutcome(entryId: string, fate: Outcome): void {
    if (this.current?.entryId === entryId) {
      this.cell.set({...this.current, fate});
    }
  }
}
