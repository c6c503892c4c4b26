import * as v from 'valibot';

import type {Diagnostics, KeyValueStorage} from '../ports';

const KEY = 'events';
const CAPACITY = 100;

const queueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      name: v.string(),
      appVersion: v.string(),
      osVersion: v.string(),
      stack: v.array(v.string()),
    }),
  ),
);

/** Keeps the latest events on the phone, for the owner to read and share. */
export function createDiagnosticsQueue(storage: KeyValueStorage): Diagnostics {
  const queued = () => {
    const parsed = v.safeParse(queueSchema, storage.get(KEY));
    return parsed.success ? parsed.output : [];
  };
  return {
    queued,
    track: event =>
      storage.set(KEY, JSON.stringify([...queued(), event].slice(-CAPACITY))),
    clear: () => storage.remove(KEY),
  };
}
