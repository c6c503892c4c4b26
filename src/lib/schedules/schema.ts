import * as v from 'valibot';

import {groupedItemSchema} from '../categories/schema';
import {dateOf} from '../time/localTime';
import {
  atMost,
  localDate,
  localTime,
  optionalText,
  phoneNumber,
  requiredText,
} from '../validation/fields';
import {problem} from '../validation/problems';

export const REPEATS = [
  'none',
  'daily',
  'weekdays',
  'biweekly',
  'monthly',
  'yearly',
] as const;

export const scheduleSchema = v.pipe(
  v.object({
    ...groupedItemSchema.entries,
    recipientNumber: phoneNumber,
    recipientName: optionalText,
    body: v.pipe(requiredText('bodyMissing'), atMost(1000)),
    firstRunAt: localTime,
    repeat: v.picklist(REPEATS),
    stopDate: v.nullish(localDate, null),
    /** Null unless active, and while the last run is in the outbox. */
    nextRunAt: v.nullish(localTime, null),
    status: v.picklist(['active', 'paused', 'finished', 'failed']),
  }),
  v.forward(
    v.partialCheck(
      [['firstRunAt'], ['stopDate']],
      ({firstRunAt, stopDate}) => !stopDate || stopDate >= dateOf(firstRunAt),
      problem('stopBeforeStart'),
    ),
    ['stopDate'],
  ),
);

export type Schedule = v.InferOutput<typeof scheduleSchema>;

/** The part of a schedule that says when it runs. */
export type Series = Pick<Schedule, 'firstRunAt' | 'repeat' | 'stopDate'>;

export type ScheduleDraft = Series &
  Pick<
    Schedule,
    'recipientNumber' | 'recipientName' | 'body' | 'categoryId'
  > & {
    enabled: boolean;
  };

export const blankSchedule = (firstRunAt: string): ScheduleDraft => ({
  recipientNumber: '',
  recipientName: null,
  body: '',
  firstRunAt,
  repeat: 'none',
  stopDate: null,
  categoryId: null,
  enabled: true,
});
