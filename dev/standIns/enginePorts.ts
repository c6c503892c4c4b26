import type {
  EnginePorts,
  Feed,
  NotificationEvent,
  SmsEvent,
  StorageAreas,
} from '@recado/lib/ports';

import {version} from '../../package.json';
import type {PhoneState} from '../phone/state';
import {offsetIn} from '../phone/zones';
import {contactsStandIn} from './contacts';
import {smsGatewayStandIn} from './smsGateway';

interface Host {
  state: PhoneState;
  storage: StorageAreas;
  now(): number;
  wake(): void;
  onTextLeft(): void;
}

export const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

const feedOver = <Event extends SmsEvent | NotificationEvent>(
  inbox: Event[],
): Feed<Event> => ({
  pending: async () => [...inbox],
  async acknowledge(id) {
    inbox.splice(0, inbox.length, ...inbox.filter(event => event.id !== id));
  },
});

export function enginePortStandIns(host: Host): EnginePorts {
  const {state} = host;
  const now = () => host.now();
  return {
    storage: host.storage,
    clock: {
      now,
      offsetAt: instant => offsetIn(state.zone, instant),
      uptime: () => now() - state.clockOffset + state.uptimeOffset,
      bootCount: () => state.bootCount,
    },
    scheduler: {
      wakeAt(instant) {
        state.alarmAt = instant;
      },
      wakeNow: () => host.wake(),
    },
    smsFeed: feedOver(state.smsInbox),
    notificationFeed: feedOver(state.notificationInbox),
    sms: smsGatewayStandIn(state, now, () => host.onTextLeft()),
    roaming: {
      state: () => (state.granted.phoneState ? state.roaming : 'unknown'),
    },
    contacts: contactsStandIn(state),
    push: {
      post(notification) {
        if (state.granted.postNotifications) {
          state.notifications.push({...notification, at: now()});
        }
      },
    },
    diagnostics: {
      track: event => state.diagnostics.push(event),
      queued: () => [...state.diagnostics],
      clear: () => state.diagnostics.splice(0),
    },
    device: {
      appVersion: () => version,
      osVersion: () => '16',
      locale: () => state.locale,
      newId: randomId,
    },
  };
}
