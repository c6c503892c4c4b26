import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {Button} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';
import {useContactName} from '@recado/hooks/useSender';
import {useServices} from '@recado/hooks/useServices';
import type {SentRow} from '@recado/lib/history/schema';
import {dateOf} from '@recado/lib/time/localTime';

import {EntrySheet, nameAndNumber} from './EntrySheet';

export const SentSheet = observer(
  ({row, onClose}: {row: SentRow; onClose(): void}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const dates = useDates();
    const contactName = useContactName(row.recipientNumber);
    const schedule = useServices().schedules.find(row.scheduleId);
    const repeat = t(`schedules.repeat.${row.repeat}`);
    const series =
      row.repeat === 'none'
        ? repeat
        : t('history.series', {
            repeat,
            date: dates.date(dateOf(row.firstRunAt)),
          });
    return (
      <EntrySheet
        row={row}
        title={t('history.sent.detail')}
        onClose={onClose}
        facts={[
          [
            'to',
            nameAndNumber(
              row.recipientName ?? contactName,
              row.recipientNumber,
            ),
          ],
          ['text', row.body],
          [
            'schedule',
            schedule ? series : t('history.deleted', {name: series}),
          ],
        ]}>
        {schedule && (
          <Button
            tone="soft"
            icon="schedule-send"
            label={t('history.openSchedule')}
            onPress={() => {
              onClose();
              navigation.navigate('ScheduleEditor', {id: schedule.id});
            }}
          />
        )}
      </EntrySheet>
    );
  },
);
