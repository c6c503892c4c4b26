import {useTranslation} from 'react-i18next';

import {useServices} from '@recado/hooks/useServices';
import type {PermissionName} from '@recado/lib/ports';

import {useDialog} from './DialogProvider';
import {useAttempt} from './useAttempt';

/** Android holds these two back from an app that was not installed by a store. */
export const wayAroundRefusal = (name: PermissionName) =>
  name === 'sms' || name === 'notificationAccess'
    ? 'permissions.restricted'
    : 'permissions.blocked';

/** Asks for a permission, and shows the way round if Android will not ask. */
export function useGrant() {
  const {t} = useTranslation();
  const {phone, ports} = useServices();
  const ask = useDialog();
  const attempt = useAttempt();
  return (name: PermissionName) =>
    attempt(async () => {
      if ((await phone.request(name)) === 'blocked') {
        ask({
          title: t(`permissions.${name}.name`),
          text: t(wayAroundRefusal(name)),
          confirm: {
            label: t('permissions.appInfo'),
            isSafe: true,
            onPress: () => ports.permissions.openAppInfo(),
          },
        });
      }
    });
}
