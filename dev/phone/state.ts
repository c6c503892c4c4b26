import {
  BACKGROUND_PERMISSIONS,
  type Contact,
  type DiagnosticEvent,
  FEATURE_PERMISSIONS,
  type LocalNotification,
  type NotificationEvent,
  type PermissionName,
  type RoamingState,
  type SmsEvent,
} from '@recado/lib/ports';

/** `partial` and `silent` let the text leave; `silent` never reports back. */
export const NETWORKS = [
  'ok',
  'no signal',
  'airplane mode',
  'carrier refusal',
  'partial',
  'silent',
] as const;

export const PERMISSIONS = [...FEATURE_PERMISSIONS, ...BACKGROUND_PERMISSIONS];

/** All that the virtual phone holds, apart from the app's storage. Plain JSON. */
export interface PhoneState {
  /** Added to the phone's time source, for its clock and for its uptime. */
  clockOffset: number;
  uptimeOffset: number;
  bootCount: number;
  zone: string;
  locale: string;
  uses24HourClock: boolean;
  /** A hue, or null for an Android with no dynamic colour. */
  wallpaper: number | null;
  network: (typeof NETWORKS)[number];
  roaming: RoamingState;
  granted: Partial<Record<PermissionName, boolean>>;
  /** Android's restricted settings, as on a side-loaded app. */
  restricted: boolean;
  listenerConnected: boolean;
  contacts: Contact[];
  smsInbox: SmsEvent[];
  notificationInbox: NotificationEvent[];
  alarmAt: number | null;
  /** Repeats a wake whose process died. */
  backstopAt: number | null;
  attempts: {at: number; to: string}[];
  sent: {at: number; to: string; body: string}[];
  /** Every post, updates included. */
  notifications: (LocalNotification & {at: number})[];
  diagnostics: DiagnosticEvent[];
}

export const newPhoneState = (
  overrides: Partial<PhoneState> = {},
): PhoneState => ({
  clockOffset: 0,
  uptimeOffset: 0,
  bootCount: 1,
  zone: 'Europe/Lisbon',
  locale: 'en-GB',
  uses24HourClock: true,
  wallpaper: null,
  network: 'ok',
  roaming: 'home',
  granted: Object.fromEntries(PERMISSIONS.map(name => [name, true])),
  restricted: false,
  listenerConnected: true,
  contacts: [],
  smsInbox: [],
  notificationInbox: [],
  alarmAt: null,
  backstopAt: null,
  attempts: [],
  sent: [],
  notifications: [],
  diagnostics: [],
  ...overrides,
});
