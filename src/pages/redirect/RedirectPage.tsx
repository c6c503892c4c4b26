import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {GroupedScreen} from '@recado/components/categories/GroupedScreen';
import {IconButton} from '@recado/components/common/atoms';
import {useServices} from '@recado/hooks/useServices';

import {RuleRow} from './RuleRow';
import {StatusCard} from './StatusCard';
import {TrialSheet} from './TrialSheet';

export function RedirectPage() {
  const {t} = useTranslation();
  const {rules} = useServices();
  const navigation = useNavigation();
  const [isTrying, setTrying] = useState(false);
  return (
    <>
      <GroupedScreen
        tab="Redirect"
        store={rules}
        ItemRow={RuleRow}
        header={<StatusCard />}
        actions={
          <IconButton
            icon="science"
            label={t('trial.title')}
            onPress={() => setTrying(true)}
          />
        }
        onCreate={() => navigation.navigate('RuleEditor', {})}
      />
      {isTrying && <TrialSheet onClose={() => setTrying(false)} />}
    </>
  );
}
