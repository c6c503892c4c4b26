import * as v from 'valibot';

import type {Clock} from '../ports';
import type {Cell, Database} from '../storage/database';
import {SECOND} from './durations';

const markSchema = v.object({
  now: v.number(),
  uptime: v.number(),
  bootCount: v.number(),
  lead: v.number(),
});

/**
 * The time in which waits are stored. It runs ahead of the phone's clock by as
 * much as that clock was set back, so no wait is ever lengthened.
 */
export class SteadyClock {
  private readonly mark: Cell<v.InferOutput<typeof markSchema> | null>;

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    this.mark = db.cell('activity/clock', v.nullable(markSchema), () => null);
  }

  now(): number {
    return this.fromInstant(this.clock.now());
  }

  fromInstant(instant: number): number {
    return instant + this.lead;
  }

  toInstant(steadyTime: number): number {
    return steadyTime - this.lead;
  }

  /** Takes in any change made to the phone's clock since the last call. */
  sync(): void {
    const last = this.mark.get();
    const next = {
      now: this.clock.now(),
      uptime: this.clock.uptime(),
      bootCount: this.clock.bootCount(),
      lead: this.lead,
    };
    if (last) {
      const sameBoot = next.bootCount === last.bootCount;
      const elapsed = next.uptime - (sameBoot ? last.uptime : 0);
      const setBack = last.now + elapsed - next.now;
      // Across a boot, a clock that is ahead only means the phone was off.
      if (setBack > SECOND || (sameBoot && setBack < -SECOND)) {
        next.lead = Math.max(0, last.lead + setBack);
      }
    }
    this.mark.set(next);
  }

  private get lead(): number {
    return this.mark.get()?.lead ?? 0;
  }
}
