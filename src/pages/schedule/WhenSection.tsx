import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  FieldMessage,
  PickerField,
  Row,
  Section,
} from '@recado/components/common/atoms';
import {DateSheet} from '@recado/components/pickers/DateSheet';
import {TimeSheet} from '@recado/components/pickers/TimeSheet';
import {useDates} from '@recado/hooks/useDates';
import type {Form} from '@recado/hooks/useForm';
import type {ScheduleDraft} from '@recado/lib/schedules/schema';
import {dateOf, timeOf} from '@recado/lib/time/localTime';
import {space} from '@recado/theme';

export const WhenSection = observer(({form}: {form: Form<ScheduleDraft>}) => {
  const {t} = useTranslation();
  const dates = useDates();
  const [picker, setPicker] = useState<'date' | 'time' | null>(null);
  const {firstRunAt} = form.draft;
  const error = form.errorOf('firstRunAt');

  const close = () => setPicker(null);
  const moveTo = (date: string, time: string) => {
    form.change({firstRunAt: `${date}T${time}`});
    close();
  };

  return (
    <Section title={t('scheduleEditor.when')}>
      <Row wrap style={styles.fields}>
        <View style={styles.date}>
          <PickerField
            label={t('scheduleEditor.date')}
            icon="event"
            value={dates.date(dateOf(firstRunAt), 'short')}
            isInvalid={Boolean(error)}
            onPress={() => setPicker('date')}
          />
        </View>
        <View style={styles.time}>
          <PickerField
            label={t('scheduleEditor.time')}
            icon="schedule"
            value={dates.time(firstRunAt)}
            isInvalid={Boolean(error)}
            onPress={() => setPicker('time')}
          />
        </View>
      </Row>
      <FieldMessage error={error} />
      {picker === 'date' && (
        <DateSheet
          title={t('scheduleEditor.date')}
          value={dateOf(firstRunAt)}
          earliest={dates.today}
          onPick={date => moveTo(date, timeOf(firstRunAt))}
          onClose={close}
        />
      )}
      {picker === 'time' && (
        <TimeSheet
          title={t('scheduleEditor.time')}
          value={timeOf(firstRunAt)}
          onPick={time => moveTo(dateOf(firstRunAt), time)}
          onClose={close}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  fields: {alignItems: 'stretch', rowGap: space.s},
  date: {flexGrow: 1, flexBasis: 188},
  time: {flexGrow: 1, flexBasis: 132},
});
