/** Synchronous. A write is whole or absent, and throws when it fails. */
export interface KeyValueStorage {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Two separate files, so that damage to the busy one spares the set-up. */
export interface StorageAreas {
  setup: KeyValueStorage;
  activity: KeyValueStorage;
}
