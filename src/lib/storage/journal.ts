import * as v from 'valibot';

import type {StorageAreas} from '../ports';

/** JSON text by key; null removes the key. */
export type Writes = Map<string, string | null>;

export const JOURNAL_KEY = 'activity/journal';

export const journalSchema = v.record(
  v.pipe(v.string(), v.regex(/^(setup|activity)\//)),
  v.unknown(),
);

/**
 * Makes several writes all or nothing, on storage that can only write one key
 * at a time: they are recorded under one key, applied, and the record cleared.
 */
export class JournaledStorage {
  /** Recorded but not yet applied, because the disk or the process gave out. */
  private unapplied: Writes = new Map();

  constructor(private readonly areas: StorageAreas) {}

  read(key: string): string | null {
    const recorded = this.unapplied.get(key);
    return recorded === undefined ? this.areaOf(key).get(key) : recorded;
  }

  keys(): string[] {
    return [...this.areas.setup.keys(), ...this.areas.activity.keys()];
  }

  /** When this throws, nothing has changed. */
  write(writes: Writes): void {
    if (writes.size === 1 && this.unapplied.size === 0) {
      this.put(writes);
      return;
    }
    const all = new Map([...this.unapplied, ...writes]);
    const members = [...all].map(([key, json]) => `"${key}":${json}`);
    this.areas.activity.set(JOURNAL_KEY, `{${members.join()}}`);
    this.apply(all);
  }

  /** Finishes the writes that an earlier process recorded. */
  replay(journal: v.InferOutput<typeof journalSchema>): void {
    const writes: Writes = new Map();
    for (const [key, value] of Object.entries(journal)) {
      writes.set(key, serialise(value));
    }
    this.apply(writes);
  }

  private apply(recorded: Writes): void {
    try {
      this.put(recorded);
      this.areas.activity.remove(JOURNAL_KEY);
      this.unapplied = new Map();
    } catch {
      this.unapplied = recorded;
    }
  }

  private put(writes: Writes): void {
    for (const [key, json] of writes) {
      if (json === null) {
        this.areaOf(key).remove(key);
      } else {
        this.areaOf(key).set(key, json);
      }
    }
  }

  private areaOf(key: string) {
    return key.startsWith('setup/') ? this.areas.setup : this.areas.activity;
  }
}

export const serialise = (value: unknown) =>
  value === null ? null : JSON.stringify(value);
