import {compareStructural, computed, observable, runInAction} from 'mobx';
import * as v from 'valibot';

import type {Core} from '../core';
import {roamingNow} from '../forwarding/forwardOrigin';
import {
  BACKGROUND_PERMISSIONS,
  FEATURE_PERMISSIONS,
  type PermissionName,
  type ScreenPorts,
} from '../ports';
import {dateOf, toLocal} from '../time/localTime';

const NAMES = [...FEATURE_PERMISSIONS, ...BACKGROUND_PERMISSIONS];

/** `blocked` is a denial that only App info can undo. */
export type PermissionStatus =
  'granted' | 'denied' | 'blocked' | 'notAsked' | 'unavailable';

/**
 * What screens know of the phone. Android announces none of it, so `refresh`
 * reads it again, and only what has changed renders again.
 */
export function createPhoneStatus(
  core: Core,
  {permissions, display}: ScreenPorts,
) {
  const {clock, device} = core.ports;
  const refreshes = observable.box(0);
  const refresh = () => runInAction(() => refreshes.set(refreshes.get() + 1));

  function polled<Value>(read: () => Value): () => Value {
    const value = computed(
      () => {
        refreshes.get();
        return read();
      },
      {equals: compareStructural},
    );
    return () => value.get();
  }

  // Android cannot tell "denied" from "never asked".
  const answers = core.db.cell(
    'setup/permissionAnswers',
    v.record(v.picklist(NAMES), v.picklist(['asked', 'blocked'])),
    () => ({}),
  );
  const grants = polled(
    () => new Map(NAMES.map(name => [name, permissions.isGranted(name)])),
  );

  return {
    refresh,
    locale: polled(() => device.locale()),
    today: polled(() => dateOf(toLocal(clock.now(), clock))),
    zoneOffset: polled(() => clock.offsetAt(clock.now())),
    uses24HourClock: polled(() => display.uses24HourClock()),
    systemColors: polled(() => display.systemColors()),
    roaming: polled(() => roamingNow(core)),
    isListenerConnected: polled(() => permissions.isListenerConnected()),
    /** A limit lifts by itself as the hours pass. */
    senderAtLimit: polled(() => core.seen.senderAtLimit),

    lacks: (name: PermissionName) => grants().get(name) === false,

    statusOf(name: PermissionName): PermissionStatus {
      const isGranted = grants().get(name);
      if (isGranted !== false) {
        return isGranted ? 'granted' : 'unavailable';
      }
      const answer = answers.get()[name];
      return answer === 'asked' ? 'denied' : (answer ?? 'notAsked');
    },

    async request(name: PermissionName) {
      const answer = await permissions.request(name);
      refresh();
      answers.set({...answers.get(), [name]: answer});
      return answer;
    },
  };
}

export type PhoneStatus = ReturnType<typeof createPhoneStatus>;
