import type {KeyValueStorage} from '@recado/lib/ports';

export function memoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    keys: () => [...values.keys()],
  };
}

export const browserStorage = (prefix: string): KeyValueStorage => ({
  get: key => localStorage.getItem(prefix + key),
  set: (key, value) => localStorage.setItem(prefix + key, value),
  remove: key => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});
