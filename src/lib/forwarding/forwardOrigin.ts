import type {Core} from '../core';
import {failureOf, type ForwardRow, type Outcome} from '../history/schema';
import {rowBasicsOf} from '../outbox/row';
import type {ForwardEntry, Origin} from '../outbox/schema';
import type {RoamingState} from '../ports';
import {withoutSeparators} from '../text/phoneNumber';
import {isBarredByRoaming} from './decide';

export const roamingNow = ({ports, reporter}: Core): RoamingState =>
  reporter.attempt(() => ports.roaming.state()) ?? 'unknown';

/** Forwarding's side of the outbox. */
export class ForwardOrigin implements Origin<ForwardEntry> {
  constructor(private readonly core: Core) {}

  objectionTo({facts, to}: ForwardEntry): Outcome | null {
    const settings = this.core.settings.current;
    const rule = this.core.rules.find(facts.ruleId);
    const isWanted =
      settings.masterEnabled &&
      rule?.enabled &&
      withoutSeparators(rule.targetNumber) === withoutSeparators(to);
    if (!isWanted) {
      return 'cancelled';
    }
    return isBarredByRoaming(roamingNow(this.core), settings)
      ? 'roaming'
      : null;
  }

  record(
    entry: ForwardEntry,
    outcome: Outcome,
    retryIn: number | null,
  ): string {
    const {steady, forwardLog, lastText, settings, notifier, reporter} =
      this.core;
    const error = failureOf(outcome);
    const unfailed = outcome === 'sent' ? 'sent' : 'skippedRoaming';
    const row: ForwardRow = {
      ...rowBasicsOf(entry, steady),
      ...entry.facts,
      targetNumber: entry.to,
      result: error ? 'failed' : unfailed,
      error,
    };
    forwardLog[entry.rowAt ? 'update' : 'add'](row);
    lastText.noteOutcome(entry.id, outcome);
    if (settings.current.notifyOnForward) {
      notifier.forwardResult(row, retryIn);
    }
    if (error) {
      reporter.event('forward failed');
    }
    return row.at;
  }
}
