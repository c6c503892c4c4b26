export const FEATURE_PERMISSIONS = [
  'sms',
  'contacts',
  'phoneState',
  'notificationAccess',
  'postNotifications',
] as const;

/** Exemptions that keep an unopened app working. */
export const BACKGROUND_PERMISSIONS = [
  'battery',
  'exactAlarms',
  'keepWhenUnused',
] as const;

export type PermissionName =
  | (typeof FEATURE_PERMISSIONS)[number]
  | (typeof BACKGROUND_PERMISSIONS)[number];

export interface Permissions {
  /** Null for a background exemption that this Android version lacks. */
  isGranted(name: PermissionName): boolean | null;
  /**
   * Shows the system's prompt and waits for the answer, or opens its settings
   * page. `blocked` means that Android will not ask, and only App info helps.
   */
  request(name: PermissionName): Promise<'asked' | 'blocked'>;
  openAppInfo(): void;
  /** Notification Access can be granted while its listener is dead. */
  isListenerConnected(): boolean;
  reconnectListener(): void;
}
