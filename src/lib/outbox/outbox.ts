import * as v from 'valibot';

import type {Reporter} from '../diagnostics/reporter';
import type {Outcome} from '../history/schema';
import type {SmsGateway} from '../ports';
import type {Cell, Database} from '../storage/database';
import {withoutSeparators} from '../text/phoneNumber';
import type {SteadyClock} from '../time/steadyClock';
import {Pacer} from './pacer';
import {isTooLate, RESULT_TIMEOUT, retryDelay} from './policy';
import {
  type Entry,
  entrySchema,
  type ForwardEntry,
  type Origin,
  type RunEntry,
} from './schema';

interface Dependencies {
  db: Database;
  steady: SteadyClock;
  sms: SmsGateway;
  reporter: Reporter;
  origins: {forward: Origin<ForwardEntry>; run: Origin<RunEntry>};
}

interface Plan {
  /** What to hand to `send` now. */
  next: Entry | null;
  /** The instant at which the outbox needs another pass. */
  deadline: number | null;
}

/**
 * Sends forwards and scheduled runs, one at a time. The claim is stored before
 * the send and the result after it, so a kill can never cause a second send.
 */
export class Outbox {
  private readonly entries: Cell<Entry[]>;
  private readonly pacer: Pacer;
  /** This process's send; `outcome` is null until the gateway answers. */
  private flight: {outcome: Outcome | null} | null = null;

  constructor(private readonly deps: Dependencies) {
    this.entries = deps.db.cell(
      'activity/outbox',
      v.array(entrySchema),
      () => [],
    );
    this.pacer = new Pacer(deps.db);
  }

  get isAwaitingResult(): boolean {
    return this.flight?.outcome === null;
  }

  /** The instant of the next try, if the entry still waits for one. */
  nextTryOf(id: string): number | null {
    const entry = this.entries.get().find(other => other.id === id);
    return entry ? this.deps.steady.toInstant(entry.nextTryAt) : null;
  }

  add(entries: Entry[]): void {
    this.entries.set([...this.entries.get(), ...entries]);
  }

  /** Stores the result of the claimed send, once it is in or overdue. */
  settle(): void {
    const {db, steady} = this.deps;
    const claim = this.claim();
    if (!claim) {
      return;
    }
    // A claim with no flight was left by a process that died.
    const flight = this.flight ?? {outcome: 'unconfirmed'};
    if (steady.now() >= claim.at + RESULT_TIMEOUT) {
      flight.outcome ??= 'unconfirmed';
    }
    const {outcome} = flight;
    if (outcome) {
      db.commit(() => {
        this.pacer.count(claim.entry.body, claim.at);
        this.conclude(claim.entry, outcome);
      });
      this.flight = null;
    }
  }

  /** Finds what goes next, and ends the entries ahead of it that must not. */
  plan(): Plan {
    const {steady} = this.deps;
    const now = steady.now();
    const until = (time: number, next: Entry | null = null) => ({
      next,
      deadline: steady.toInstant(time),
    });
    const claim = this.claim();
    if (claim) {
      return until(claim.at + RESULT_TIMEOUT);
    }
    const queue = [...this.entries.get()].sort(
      (a, b) => a.nextTryAt - b.nextTryAt,
    );
    for (const entry of queue) {
      const goesAt =
        entry.nextTryAt > now
          ? entry.nextTryAt
          : this.pacer.whenFits(entry.body, now);
      if (goesAt > now) {
        return until(goesAt);
      }
      const objection =
        this.originOf(entry).objectionTo(entry) ??
        (isTooLate(entry.dueAt, now) ? 'missed' : null);
      if (!objection) {
        return until(now + RESULT_TIMEOUT, entry);
      }
      this.conclude(entry, objection);
    }
    return {next: null, deadline: null};
  }

  /** Throws if the claim cannot be stored; resolves when there is a result. */
  send(entry: Entry): Promise<void> {
    this.update({
      ...entry,
      tries: entry.tries + 1,
      claimedAt: this.deps.steady.now(),
    });
    const flight: typeof this.flight = {outcome: null};
    this.flight = flight;
    return this.transmit(entry).then(outcome => {
      flight.outcome ??= outcome;
    });
  }

  private async transmit({to, body}: Entry): Promise<Outcome> {
    try {
      const result = await this.deps.sms.send(withoutSeparators(to), body);
      return result.status === 'sent' ? 'sent' : result.reason;
    } catch (error) {
      this.deps.reporter.error(error);
      return 'unconfirmed';
    }
  }

  private conclude(entry: Entry, outcome: Outcome): void {
    const {db, steady} = this.deps;
    const retryIn = retryDelay(outcome, entry.tries);
    db.commit(() => {
      const rowAt = this.originOf(entry).record(entry, outcome, retryIn);
      if (retryIn === null) {
        this.entries.set(this.entries.get().filter(({id}) => id !== entry.id));
      } else {
        this.update({
          ...entry,
          rowAt,
          claimedAt: null,
          nextTryAt: steady.now() + retryIn,
        });
      }
    });
  }

  private claim(): {entry: Entry; at: number} | null {
    for (const entry of this.entries.get()) {
      if (entry.claimedAt !== null) {
        return {entry, at: entry.claimedAt};
      }
    }
    return null;
  }

  private update(entry: Entry): void {
    this.entries.set(
      this.entries.get().map(old => (old.id === entry.id ? entry : old)),
    );
  }

  private originOf(entry: Entry): Origin<Entry> {
    return this.deps.origins[entry.kind];
  }
}
