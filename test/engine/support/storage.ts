export const areaOf = (phone, key) => phone.storage[key.split('/')[0]];

/** Every stored text, by key. */
export const dump = ({storage}) =>
  Object.fromEntries(
    [storage.setup, storage.activity].flatMap(area =>
      area.keys().map(key => [key, area.get(key)]),
    ),
  );

export const storedText = phone => Object.entries(dump(phone)).join();

/** Returns what frees the disk again. */
export function fillDisk(phone, isRefused = _key => true) {
  phone.onPortCall = (call, [key]) => {
    if (call.endsWith('.set') && isRefused(key)) {
      throw new Error('No space left on device');
    }
  };
  return () => {
    phone.onPortCall = null;
  };
}
