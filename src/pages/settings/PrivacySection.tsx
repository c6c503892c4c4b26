import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {ListRow, Section, SwitchRow} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';

export const PrivacySection = observer(() => {
  const {t} = useTranslation();
  const {settings, reporter} = useServices();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {diagnostics} = settings.current;
  return (
    <Section title={t('settings.privacy')}>
      <ListRow
        icon="verified-user"
        label={t('permissions.title')}
        onPress={() => navigation.navigate('Permissions')}
      />
      <ListRow
        icon="policy"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <SwitchRow
        icon="bug-report"
        label={t('diagnostics.toggle')}
        hint={t('diagnostics.hint')}
        isOn={diagnostics}
        onChange={isOn => attempt(() => reporter.setEnabled(isOn))}
      />
      {diagnostics && (
        <ListRow
          icon="list-alt"
          label={t('diagnostics.view')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      )}
    </Section>
  );
});
