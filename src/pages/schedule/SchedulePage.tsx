import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {GroupedScreen} from '@recado/components/categories/GroupedScreen';
import {Banner} from '@recado/components/common/Banner';
import {useGrant} from '@recado/components/modals';
import {useServices} from '@recado/hooks/useServices';

import {ScheduleRow} from './ScheduleRow';

/** Most serious first. */
const NEEDS = [
  {name: 'sms', tone: 'error', icon: 'sms-failed'},
  {name: 'exactAlarms', tone: 'warning', icon: 'alarm-off'},
] as const;

export const SchedulePage = observer(() => {
  const {t} = useTranslation();
  const {schedules, phone} = useServices();
  const navigation = useNavigation();
  const grant = useGrant();
  const need = NEEDS.find(({name}) => phone.lacks(name));
  return (
    <GroupedScreen
      tab="Schedule"
      store={schedules}
      ItemRow={ScheduleRow}
      onCreate={() => navigation.navigate('ScheduleEditor', {})}
      header={
        need ? (
          <Banner
            tone={need.tone}
            icon={need.icon}
            title={t(`blockers.${need.name}.title`)}
            text={t(`blockers.${need.name}.text`)}
            action={t(`blockers.${need.name}.action`)}
            onPress={() => grant(need.name)}
          />
        ) : null
      }
    />
  );
});
