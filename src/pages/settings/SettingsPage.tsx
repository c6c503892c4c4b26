import {useTranslation} from 'react-i18next';

import {Screen} from '@recado/components/navigation/Screen';
import {ScreenScroll} from '@recado/components/navigation/ScreenScroll';

import {AboutSection} from './AboutSection';
import {AppearanceSection} from './AppearanceSection';
import {BackupSection} from './BackupSection';
import {ForwardingSection} from './ForwardingSection';
import {PrivacySection} from './PrivacySection';

export function SettingsPage() {
  const {t} = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <ScreenScroll>
        <ForwardingSection />
        <AppearanceSection />
        <BackupSection />
        <PrivacySection />
        <AboutSection />
      </ScreenScroll>
    </Screen>
  );
}
