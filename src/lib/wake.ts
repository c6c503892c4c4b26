import type {Core} from './core';
import type {Forwarder} from './forwarding/forwarder';
import {drainInbox} from './forwarding/inbox';
import type {Outbox} from './outbox/outbox';
import type {ScheduleRunner} from './schedules/runner';
import {MINUTE} from './time/durations';

/** How soon a pass in which something failed is tried again. */
const RECOVERY_DELAY = 5 * MINUTE;

/** An instant, unless there is nothing to wait for or the step failed. */
type Deadline = number | null | void;

interface Workers {
  core: Core;
  outbox: Outbox;
  forwarder: Forwarder;
  runner: ScheduleRunner;
}

/**
 * Makes `wake()`, the one entry to background work, whatever the trigger. It
 * never rejects, and resolves when no pass is due and no send is under way.
 */
export function createWake(workers: Workers): () => Promise<void> {
  const waiting: (() => void)[] = [];
  let isRunning = false;
  let isPassDue = false;

  async function runPasses() {
    isPassDue = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isPassDue) {
      isPassDue = false;
      await runPass(workers, runPasses);
    }
    isRunning = false;
    if (!workers.outbox.isAwaitingResult) {
      waiting.splice(0).forEach(resolve => resolve());
    }
  }

  return () =>
    new Promise(resolve => {
      waiting.push(resolve);
      runPasses();
    });
}

/** A step that fails is reported and tried again later; the others go on. */
async function runPass(
  {core, outbox, forwarder, runner}: Workers,
  onResult: () => void,
) {
  const {ports, steady, seen, reporter} = core;
  let hasFailed = false;
  const onError = (error: unknown) => {
    hasFailed = true;
    reporter.error(error);
  };
  const step = <Result>(action: () => Result): Result | null => {
    try {
      return action();
    } catch (error) {
      onError(error);
      return null;
    }
  };

  step(() => steady.sync());
  step(() => outbox.settle());
  const heldUntil = await drainInbox(ports, forwarder, onError).catch(onError);
  step(() => runner.queueDue());
  const plan = step(() => outbox.plan());
  const nextRun = step(() => runner.deadline());
  const arm = (outboxDeadline: Deadline) => {
    const deadlines = [heldUntil, nextRun, outboxDeadline];
    ports.scheduler.wakeAt(nextAlarm(deadlines, hasFailed, ports.clock.now()));
  };

  // The alarm goes first, so that a kill during the send leaves one behind.
  step(() => arm(plan?.deadline));
  const sending = step(
    () => plan?.next && outbox.send(plan.next).then(onResult),
  );

  if (hasFailed) {
    // The alarm may be what failed, or the send that it was to time out.
    step(() => arm(plan?.next && !sending ? null : plan?.deadline));
  } else if (heldUntil === null) {
    // Not before: an event in the inbox may need what is forgotten.
    step(() => seen.forgetOld());
  }
}

function nextAlarm(deadlines: Deadline[], hasFailed: boolean, now: number) {
  const instants = deadlines.filter(deadline => typeof deadline === 'number');
  // What failed is still overdue, and would wake the phone without a pause.
  const times = hasFailed
    ? [...instants.filter(instant => instant > now), now + RECOVERY_DELAY]
    : instants;
  return times.length > 0 ? Math.min(...times) : null;
}
