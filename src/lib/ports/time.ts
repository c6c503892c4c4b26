/** Instants are milliseconds since the epoch; durations are milliseconds. */
export interface Clock {
  now(): number;
  /** How far the phone's current zone is ahead of UTC at `instant`. */
  offsetAt(instant: number): number;
  /** Time since boot, sleep included. Setting the clock does not move it. */
  uptime(): number;
  /** Changes with each boot, which is when `uptime` starts again. */
  bootCount(): number;
}

/**
 * Starts the engine's `wake()` in the background. A wake whose process dies
 * before it ends is repeated a few minutes later.
 */
export interface Scheduler {
  /** Replaces the app's one alarm, or cancels it when given null. */
  wakeAt(instant: number | null): void;
  wakeNow(): void;
}
