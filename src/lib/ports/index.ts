import type {ContactsSource} from './contacts';
import type {Device, Display} from './device';
import type {Diagnostics} from './diagnostics';
import type {NotificationFeed, SmsFeed} from './feeds';
import type {Files} from './files';
import type {Permissions} from './permissions';
import type {PushGateway} from './push';
import type {Shell} from './shell';
import type {StorageAreas} from './storage';
import type {RoamingProbe, SmsGateway} from './telephony';
import type {Clock, Scheduler} from './time';

export type * from './contacts';
export * from './device';
export type * from './diagnostics';
export type * from './feeds';
export type * from './files';
export * from './permissions';
export type * from './push';
export type * from './shell';
export type * from './storage';
export * from './telephony';
export type * from './time';

/** What background work needs. Built when the process starts. */
export interface EnginePorts {
  clock: Clock;
  contacts: ContactsSource;
  device: Device;
  diagnostics: Diagnostics;
  notificationFeed: NotificationFeed;
  push: PushGateway;
  roaming: RoamingProbe;
  scheduler: Scheduler;
  sms: SmsGateway;
  smsFeed: SmsFeed;
  storage: StorageAreas;
}

/** What only screens need. Built when the UI first loads. */
export interface ScreenPorts {
  display: Display;
  files: Files;
  permissions: Permissions;
  shell: Shell;
  /** Where the source code is published; empty while it is not. */
  sourceUrl: string;
}
