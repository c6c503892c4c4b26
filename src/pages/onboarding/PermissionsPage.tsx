import {useTranslation} from 'react-i18next';

import {Screen} from '@recado/components/navigation/Screen';
import {ScreenScroll} from '@recado/components/navigation/ScreenScroll';

import {PermissionCards} from './PermissionCards';

export function PermissionsPage() {
  const {t} = useTranslation();
  return (
    <Screen hasBack title={t('permissions.title')}>
      <ScreenScroll tabIndex={0}>
        <PermissionCards />
      </ScreenScroll>
    </Screen>
  );
}
