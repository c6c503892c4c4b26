import * as v from 'valibot';

import {GroupedStore} from '../categories/groupedStore';
import type {EnginePorts} from '../ports';
import type {Database} from '../storage/database';
import {type Problems, problemsByField} from '../validation/problems';
import {type Rule, type RuleDraft, ruleSchema} from './schema';

export class RuleStore extends GroupedStore<Rule> {
  constructor(db: Database, ports: EnginePorts) {
    super(db, ports, 'rule', ruleSchema);
  }

  problemsOf(id: string, draft: RuleDraft): Problems<keyof RuleDraft> {
    return problemsByField(
      v.safeParse(ruleSchema, this.complete(id, draft)).issues,
    );
  }

  /** Throws unless `problemsOf` finds none. */
  save(id: string, draft: RuleDraft): void {
    this.put(v.parse(ruleSchema, this.complete(id, draft)));
  }

  setEnabled(id: string, enabled: boolean): void {
    const rule = this.find(id);
    if (rule) {
      this.put({...rule, ...this.bookkeeping(id), enabled});
    }
  }

  /** Leaves out what was typed for a match type that is no longer chosen. */
  private complete(id: string, draft: RuleDraft): Rule {
    return {
      ...draft,
      ...this.bookkeeping(id),
      name: draft.name?.trim() ?? null,
      matchValue: draft.matchType === 'any' ? '' : draft.matchValue.trim(),
      contactName: draft.matchType === 'contact' ? draft.contactName : null,
      bodyContains: draft.bodyContains?.trim() ?? null,
    };
  }
}
