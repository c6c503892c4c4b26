import {inOrder} from '@recado/lib/categories/groups';
import type {Core} from '@recado/lib/core';
import {BLANK_RULE, type Rule} from '@recado/lib/rules/schema';
import {blankSchedule, type ScheduleDraft} from '@recado/lib/schedules/schema';
import {DAY} from '@recado/lib/time/durations';
import {toIso} from '@recado/lib/time/localTime';

import type {SetUp} from './types';

/** Stores the set-up, and returns what the schedule editor would refuse. */
export function applySetUp(
  app: Core,
  {settings = {}, rules = [], schedules = []}: SetUp,
) {
  const createdAt = toIso(app.ports.clock.now() - 365 * DAY);
  const fullRules = rules.map((rule, order): Rule => ({
    ...BLANK_RULE,
    id: `r${order + 1}`,
    matchType: 'any',
    order,
    createdAt,
    updatedAt: createdAt,
    ...rule,
  }));
  app.settings.update(settings);
  app.rules.replaceAll(inOrder(fullRules));

  return schedules.flatMap((schedule, index) => {
    const id = schedule.id ?? `s${index + 1}`;
    const draft: ScheduleDraft = {
      ...blankSchedule(''),
      enabled: schedule.status !== 'paused',
      ...schedule,
    };
    const problems = app.schedules.problemsOf(id, draft);
    if (Object.keys(problems).length > 0) {
      return [{id, problems}];
    }
    app.schedules.save(id, draft);
    return [];
  });
}
