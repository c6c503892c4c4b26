import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@recado/lib/ports';

export function openStorage(id: string): KeyValueStorage {
  // By default, one failed checksum makes MMKV discard the whole file.
  const mmkv = createMMKV({id, recoveryStrategy: 'recover-on-error'});

  return {
    get: key => mmkv.getString(key) ?? null,
    set: (key, value) => mmkv.set(key, value),
    remove: key => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}
