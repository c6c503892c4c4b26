import {useEffect} from 'react';

import {SECOND} from '@recado/lib/time/durations';

import {useServices} from './useServices';

/** Roaming, the listener and the date all change with no event to tell of it. */
const REFRESH_INTERVAL = 5 * SECOND;

/** Keeps the screens' view of the phone fresh, and wakes the engine on opening. */
export function usePhoneWatch(): void {
  const {phone, ports} = useServices();
  useEffect(() => {
    ports.scheduler.wakeNow();
    const timer = setInterval(phone.refresh, REFRESH_INTERVAL);
    const unsubscribe = ports.shell.onResume(() => {
      phone.refresh();
      ports.scheduler.wakeNow();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [phone, ports]);
}
