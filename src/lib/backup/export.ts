import {arrange} from '../categories/groups';
import type {Core} from '../core';
import {dateOf, toIso, toLocal} from '../time/localTime';
import {type Backup, BACKUP_FORMAT, BACKUP_VERSION} from './schema';

export function exportBackup({
  ports: {clock},
  rules,
  schedules,
  settings,
}: Core) {
  const {prefix, prefixEnabled, allowRoaming} = settings.current;
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toIso(clock.now()),
    // If the categories were set aside, import would refuse items that name them.
    rules: arrange(rules.items, rules.categories),
    schedules: arrange(schedules.items, schedules.categories),
    categories: [...rules.categories, ...schedules.categories],
    settings: {prefix, prefixEnabled, allowRoaming},
  };
  return {
    name: `recado-backup-${dateOf(toLocal(clock.now(), clock))}.json`,
    // Import takes a bare U+FFFD for the trace of a wrong encoding.
    text: `${JSON.stringify(backup, null, 2).replace(/\ufffd/g, '\\ufffd')}\n`,
  };
}
