import {DAY} from '../time/durations';
import {asUtc, fromUtc, type LocalTime} from '../time/localTime';
import type {Series} from './schema';

/** The longest that one step can be. */
const STEP_DAYS = {
  daily: 1,
  weekdays: 1,
  biweekly: 14,
  monthly: 31,
  yearly: 366,
};

/**
 * The runs at or after `from`, in order. Each is counted from the first run,
 * so a short month never moves the ones after it.
 */
export function* runsFrom(
  {firstRunAt, repeat, stopDate}: Series,
  from: LocalTime,
): Generator<LocalTime, undefined> {
  if (repeat === 'none') {
    if (firstRunAt >= from) {
      yield firstRunAt;
    }
    return;
  }
  const first = asUtc(firstRunAt);
  const start = asUtc(from);
  const end = asUtc(`${stopDate ?? '9999-12-31'}T23:59`);
  const stepLength = STEP_DAYS[repeat] * DAY;
  const skipped = Math.max(0, Math.floor((start - first) / stepLength));
  for (let step = skipped; ; step++) {
    const run =
      repeat === 'monthly' || repeat === 'yearly'
        ? addMonths(first, repeat === 'yearly' ? 12 * step : step)
        : first + step * stepLength;
    if (run > end) {
      return;
    }
    if (run >= start && (repeat !== 'weekdays' || isWeekday(run))) {
      yield fromUtc(run);
    }
  }
}

const isWeekday = (reading: number) => new Date(reading).getUTCDay() % 6 !== 0;

function addMonths(reading: number, months: number): number {
  const date = new Date(reading);
  const day = date.getUTCDate();
  // Day 0 of a month is the last day of the month before it.
  date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
  return date.setUTCDate(Math.min(day, date.getUTCDate()));
}
