import type {Clock, Scheduler} from '@recado/lib/ports';

import {NativeClock} from './specs/NativeClock';
import {NativeScheduler} from './specs/NativeScheduler';

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that the process started in, so `Date` cannot tell.
  offsetAt: instant => NativeClock.offsetAt(instant),
  uptime: () => NativeClock.uptime(),
  bootCount: () => NativeClock.bootCount(),
};

export const scheduler: Scheduler = {
  wakeAt: instant =>
    instant === null
      ? NativeScheduler.cancelWake()
      : NativeScheduler.wakeAt(instant),
  wakeNow: () => NativeScheduler.wakeNow(),
};
