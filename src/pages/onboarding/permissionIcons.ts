import type {IconName} from '@recado/components/common/atoms';
import type {PermissionName} from '@recado/lib/ports';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  sms: 'sms',
  contacts: 'contacts',
  phoneState: 'cell-tower',
  notificationAccess: 'mark-chat-unread',
  postNotifications: 'notifications',
  battery: 'battery-full',
  exactAlarms: 'alarm',
  keepWhenUnused: 'bedtime-off',
};
