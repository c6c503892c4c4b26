import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  IconLabel,
  PickerField,
  Section,
  Tile,
  TileGrid,
} from '@recado/components/common/atoms';
import {DateSheet} from '@recado/components/pickers/DateSheet';
import {useDates} from '@recado/hooks/useDates';
import type {Form} from '@recado/hooks/useForm';
import {useServices} from '@recado/hooks/useServices';
import {REPEATS, type ScheduleDraft} from '@recado/lib/schedules/schema';
import {dateOf, type LocalDate} from '@recado/lib/time/localTime';

interface Props {
  id: string;
  form: Form<ScheduleDraft>;
}

const NextRuns = observer(({id, form}: Props) => {
  const {t} = useTranslation();
  const {schedules} = useServices();
  const dates = useDates();
  const [first, second, third, more] = schedules.runsIfSaved(id, form.draft);
  const runs = [first, second, third]
    .flatMap(run => (run ? dates.date(dateOf(run)) : []))
    .join(', ');
  return first ? (
    <IconLabel icon="event-repeat" variant="caption" color="muted">
      {t(more ? 'scheduleEditor.runsAndMore' : 'scheduleEditor.runs', {runs})}
    </IconLabel>
  ) : null;
});

export const RepeatSection = observer(({id, form}: Props) => {
  const {t} = useTranslation();
  const dates = useDates();
  const [isPicking, setPicking] = useState(false);
  const {repeat, stopDate, firstRunAt} = form.draft;
  const earliest =
    dateOf(firstRunAt) > dates.today ? dateOf(firstRunAt) : dates.today;

  const stopOn = (date: LocalDate | null) => {
    form.change({stopDate: date});
    setPicking(false);
  };

  return (
    <Section title={t('scheduleEditor.repeat')}>
      <TileGrid label={t('scheduleEditor.repeat')}>
        {REPEATS.map(option => (
          <Tile
            key={option}
            label={t(`schedules.repeat.${option}`)}
            isChosen={option === repeat}
            onPress={() => form.change({repeat: option})}
          />
        ))}
      </TileGrid>
      <NextRuns id={id} form={form} />
      {repeat !== 'none' && (
        <PickerField
          label={t('scheduleEditor.stopDate')}
          icon="event-busy"
          value={stopDate && dates.date(stopDate, 'short')}
          placeholder={t('scheduleEditor.never')}
          error={form.errorOf('stopDate')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <DateSheet
          title={t('scheduleEditor.stopDate')}
          value={stopDate ?? earliest}
          earliest={earliest}
          onPick={stopOn}
          onClose={() => setPicking(false)}>
          <Button
            tone="soft"
            label={t('scheduleEditor.noStopDate')}
            onPress={() => stopOn(null)}
          />
        </DateSheet>
      )}
    </Section>
  );
});
