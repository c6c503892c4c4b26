import {createAtom, type IAtom, runInAction} from 'mobx';
import * as v from 'valibot';

import type {StorageAreas} from '../ports';
import {fingerprint} from '../text/fingerprint';
import {
  JOURNAL_KEY,
  JournaledStorage,
  journalSchema,
  serialise,
  type Writes,
} from './journal';

const FORMAT_VERSION = 1;
const SET_ASIDE = 'setup/setAside/';

export type StorageKey = `${keyof StorageAreas}/${string}`;

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** One stored JSON value. It is read on first use, and MobX tracks `get`. */
export interface Cell<Value> {
  get(): Value;
  set(value: Value): void;
  clear(): void;
}

export class Database {
  private readonly storage: JournaledStorage;
  /** Null stands for a key that holds nothing. */
  private readonly loaded = new Map<string, unknown>();
  private readonly atoms = new Map<string, IAtom>();
  private staged: Map<string, unknown> | null = null;

  constructor(
    areas: StorageAreas,
    private readonly onSetAside: () => void,
  ) {
    this.storage = new JournaledStorage(areas);
    const journal = this.load(JOURNAL_KEY, journalSchema);
    if (journal) {
      this.storage.replay(journal);
    }
    const version = this.cell('setup/formatVersion', v.number(), () => 0);
    if (version.get() > FORMAT_VERSION) {
      throw new Error('The stored data belongs to a newer version of Recado');
    }
    version.set(FORMAT_VERSION);
  }

  cell<Value>(
    key: StorageKey,
    schema: Schema<Value>,
    initial: () => NoInfer<Value>,
  ): Cell<Value> {
    let fallback: Value | undefined;
    const get = () => this.read(key, schema) ?? (fallback ??= initial());
    // Reading first sets a damaged value aside before anything replaces it.
    const stage = (value: Value | null) => {
      if (value !== this.read(key, schema)) {
        this.commit(() => this.staged?.set(key, value));
      }
    };
    return {get, set: stage, clear: () => stage(null)};
  }

  /**
   * Stores every cell that `change` sets, or none of them. `change` sees its
   * own writes, and a commit inside another is part of it.
   */
  commit(change: () => void): void {
    if (this.staged) {
      change();
      return;
    }
    const staged = (this.staged = new Map<string, unknown>());
    try {
      change();
    } finally {
      this.staged = null;
    }
    if (staged.size === 0) {
      return;
    }
    const writes: Writes = new Map();
    staged.forEach((value, key) => writes.set(key, serialise(value)));
    this.storage.write(writes);
    runInAction(() => {
      staged.forEach((value, key) => {
        this.loaded.set(key, value);
        this.atoms.get(key)?.reportChanged();
      });
    });
  }

  keysUnder(prefix: StorageKey): string[] {
    return this.storage
      .keys()
      .filter(key => key.startsWith(prefix) && this.storage.read(key) !== null);
  }

  /** The text of each value that failed its schema, by where it is kept. */
  get setAside(): Record<string, string | null> {
    this.observe(SET_ASIDE);
    return Object.fromEntries(
      this.keysUnder(SET_ASIDE).map(key => [key, this.storage.read(key)]),
    );
  }

  discardSetAside(): void {
    this.storage.write(
      new Map(this.keysUnder(SET_ASIDE).map(key => [key, null])),
    );
    this.atoms.get(SET_ASIDE)?.reportChanged();
  }

  private read<Value>(key: string, schema: Schema<Value>): Value | null {
    this.observe(key);
    if (!this.loaded.has(key)) {
      this.loaded.set(key, this.load(key, schema));
    }
    const values = this.staged?.has(key) ? this.staged : this.loaded;
    return values.get(key) as Value | null;
  }

  private load<Value>(key: string, schema: Schema<Value>): Value | null {
    const json = this.storage.read(key);
    if (json === null) {
      return null;
    }
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
    if (parsed.success) {
      return parsed.output;
    }
    const refuge = `${SET_ASIDE}${key}/${fingerprint(json)}`;
    this.storage.write(new Map([[refuge, serialise(json)]]));
    this.storage.write(new Map([[key, null]]));
    // A screen may be rendering, and must not be told of changes meanwhile.
    Promise.resolve().then(() => {
      this.atoms.get(SET_ASIDE)?.reportChanged();
      this.onSetAside();
    });
    return null;
  }

  private observe(key: string): void {
    let atom = this.atoms.get(key);
    if (!atom) {
      atom = createAtom(key);
      this.atoms.set(key, atom);
    }
    atom.reportObserved();
  }
}
