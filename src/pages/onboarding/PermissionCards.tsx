import {useTranslation} from 'react-i18next';

import {Section} from '@recado/components/common/atoms';
import {BACKGROUND_PERMISSIONS, FEATURE_PERMISSIONS} from '@recado/lib/ports';

import {PermissionCard} from './PermissionCard';

export function PermissionCards() {
  const {t} = useTranslation();
  return (
    <>
      {FEATURE_PERMISSIONS.map(name => (
        <PermissionCard key={name} name={name} />
      ))}
      <Section title={t('permissions.keepRunning')}>
        {BACKGROUND_PERMISSIONS.map(name => (
          <PermissionCard key={name} name={name} />
        ))}
      </Section>
    </>
  );
}
