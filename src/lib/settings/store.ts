import * as v from 'valibot';

import type {Cell, Database} from '../storage/database';
import {DEFAULT_SETTINGS, type Settings, settingsSchema} from './schema';

export class SettingsStore {
  private readonly cell: Cell<Settings>;

  constructor(db: Database) {
    this.cell = db.cell(
      'setup/settings',
      settingsSchema,
      () => DEFAULT_SETTINGS,
    );
  }

  get current(): Settings {
    return this.cell.get();
  }

  update(changes: Partial<Settings>): void {
    this.cell.set(v.parse(settingsSchema, {...this.current, ...changes}));
  }
}
