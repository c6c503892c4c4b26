import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {
  ItemCard,
  type ItemRowProps,
} from '@recado/components/categories/ItemCard';
import {
  Chip,
  Column,
  IconLabel,
  Notice,
  Row,
  Text,
} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {useDates} from '@recado/hooks/useDates';
import {useServices} from '@recado/hooks/useServices';
import type {Schedule} from '@recado/lib/schedules/schema';

const TONES = {
  active: 'soft',
  paused: 'neutral',
  finished: 'neutral',
  failed: 'error',
} as const;

const FailureNotice = observer(({schedule}: {schedule: Schedule}) => {
  const {t} = useTranslation();
  const failure = useServices().schedules.progress.of(schedule)?.failure;
  const reason = failure
    ? t(`outcomes.${failure}.short`)
    : t('schedules.failedInBackup');
  return (
    <Notice
      tone="error"
      text={t(
        schedule.repeat === 'none'
          ? 'schedules.failedOnce'
          : 'schedules.failed',
        {reason},
      )}
    />
  );
});

export const ScheduleRow = observer((props: ItemRowProps<Schedule>) => {
  const {item: schedule} = props;
  const {id, status, nextRunAt, body} = schedule;
  const {t} = useTranslation();
  const {schedules} = useServices();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const dates = useDates();

  const name = schedule.recipientName ?? schedule.recipientNumber;
  const state = t(`schedules.status.${status}`);
  const repeat = t(`schedules.repeat.${schedule.repeat}`);
  const noRun = t(
    status === 'active' ? 'schedules.sending' : 'schedules.noNextRun',
  );
  const next = nextRunAt ? dates.dayAndTime(nextRunAt) : noRun;

  function toggle(enabled: boolean) {
    if (!schedules.setEnabled(id, enabled)) {
      navigation.navigate('ScheduleEditor', {id, enable: true});
    }
  }

  return (
    <ItemCard
      {...props}
      name={name}
      label={[name, state, next, repeat, body].join(', ')}
      isOn={status === 'active'}
      onToggle={enabled => attempt(() => toggle(enabled))}
      onOpen={() => navigation.navigate('ScheduleEditor', {id})}
      notice={status === 'failed' && <FailureNotice schedule={schedule} />}>
      <Column gap="xs">
        <Row>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Chip label={state} tone={TONES[status]} />
        </Row>
        <Text color="muted" numberOfLines={1}>
          {body}
        </Text>
        <Row gap="m" wrap>
          <IconLabel icon="schedule" iconColor="accent">
            {next}
          </IconLabel>
          <IconLabel
            icon={schedule.repeat === 'none' ? 'event' : 'repeat'}
            color="muted">
            {repeat}
          </IconLabel>
        </Row>
      </Column>
    </ItemCard>
  );
});
