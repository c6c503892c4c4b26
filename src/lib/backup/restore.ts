import type {GroupedStore} from '../categories/groupedStore';
import {inOrder} from '../categories/groups';
import type {GroupedItem} from '../categories/schema';
import type {Core} from '../core';
import {withoutSeparators} from '../text/phoneNumber';
import type {Backup} from './schema';

export type ImportMode = 'replace' | 'merge';

export interface ImportSummary {
  rules: number;
  schedules: number;
  /** Rules and schedules left out because their ids exist here. */
  skipped: number;
  /** Schedules whose overdue runs will not be sent. */
  overdue: number;
}

/** Every number that the backup's rules and schedules would send to. */
export function destinationsOf({rules, schedules}: Backup): string[] {
  const numbers = [
    ...rules.map(rule => rule.targetNumber),
    ...schedules.map(schedule => schedule.recipientNumber),
  ];
  return [
    ...new Map(
      numbers.map(number => [withoutSeparators(number), number]),
    ).values(),
  ];
}

/** All or nothing. Sends nothing and writes no history. */
export function restoreBackup(
  core: Core,
  backup: Backup,
  mode: ImportMode,
): ImportSummary {
  const {db, rules, schedules, settings, ports, reporter} = core;
  const kept = <Record>(here: Record[]) => (mode === 'merge' ? here : []);

  function newcomers<Record extends {id: string; order: number}>(
    here: Record[],
    incoming: Record[],
  ): Record[] {
    const taken = new Set(kept(here).map(({id}) => id));
    return inOrder(incoming.filter(({id}) => !taken.has(id)));
  }

  const newRules = newcomers(rules.items, backup.rules);
  const newSchedules = newcomers(schedules.items, backup.schedules);
  const adopted = newSchedules.map(schedule => schedules.adopt(schedule));
  const categories = newcomers(
    [...rules.categories, ...schedules.categories],
    backup.categories,
  );

  function fill<Item extends GroupedItem>(
    store: GroupedStore<Item>,
    items: Item[],
  ) {
    store.replaceAll(
      [...kept(store.items), ...items],
      [
        ...kept(store.categories),
        ...categories.filter(({kind}) => kind === store.kind),
      ],
    );
  }

  db.commit(() => {
    fill(rules, newRules);
    fill(schedules, adopted);
    if (mode === 'replace') {
      settings.update(backup.settings);
    }
  });
  ports.scheduler.wakeNow();
  reporter.event('backup imported');

  const offered = backup.rules.length + backup.schedules.length;
  return {
    rules: newRules.length,
    schedules: adopted.length,
    skipped: offered - newRules.length - adopted.length,
    overdue: newSchedules.filter(
      ({status, nextRunAt}, index) =>
        status === 'active' &&
        nextRunAt !== null &&
        nextRunAt !== adopted[index]?.nextRunAt,
    ).length,
  };
}
