import {useEffect, useState} from 'react';

/**
 * The latest result of `load`, which must be stable and must not reject. The
 * old result stays while a new one is on its way, so nothing flickers.
 */
export function useAsync<Value>(load: () => Promise<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    let isCurrent = true;
    load().then(result => isCurrent && setValue(result));
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return value;
}
