import * as v from 'valibot';

import {categorySchema} from '../categories/schema';
import {ruleSchema} from '../rules/schema';
import {scheduleSchema} from '../schedules/schema';
import {settingsSchema} from '../settings/schema';
import {instant} from '../validation/fields';

export const BACKUP_FORMAT = 'sms-redirect-backup';
export const BACKUP_VERSION = 1;

export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: instant,
  rules: v.array(ruleSchema),
  schedules: v.array(scheduleSchema),
  categories: v.array(categorySchema),
  settings: v.pick(settingsSchema, ['prefix', 'prefixEnabled', 'allowRoaming']),
});

export type Backup = v.InferOutput<typeof backupSchema>;
