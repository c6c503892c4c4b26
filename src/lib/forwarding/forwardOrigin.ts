import type {Core} from '../core';
import {failureOf, type ForwardRow, type Outcome} from '../history/schema';
import type {ForwardEntry, Origin} from '../outbox/schema';
import type {RoamingState} from '../ports';
import {withoutSeparators} from '../text/phoneNumber';
import {toIso} from '../time/localTime';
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
    const {ports, forwardLog, lastText, settings, notifier, reporter} =
      this.core;
    const now = toIso(ports.clock.now());
    const error = failureOf(outcome);
    const unfailed = outcome === 'sent' ? 'sent' : 'skippedRoaming';
    const row: ForwardRow = {
      id: entry.id,
      at: entry.rowAt ?? now,
      updatedAt: now,
      tries: entry.tries,
      ...entry.facts,
      targetNumber: entry.to,
      result: error ? 'failed' : unfailed,
      error,
    };
    forwardLog.record(row);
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
