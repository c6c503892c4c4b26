import {observer} from 'mobx-react-lite';

import {
  Button,
  Row,
  Section,
  Surface,
  Text,
} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';
import {HOUR} from '@recado/lib/time/durations';

import {usePanel} from './context';

export const ClockSection = observer(() => {
  const {phone, state, t} = usePanel();
  const dates = useDates();
  const {nextAlarm} = phone;
  const now = new Date(phone.now()).toLocaleString(dates.locale, {
    dateStyle: 'medium',
    timeStyle: 'medium',
    hourCycle: dates.is24Hour ? 'h23' : 'h12',
    timeZone: state.zone,
  });
  const resume = () => phone.change({});
  return (
    <Section title={t('clock.title')}>
      <Surface gap="none">
        <Text variant="title">{now}</Text>
        <Text color="muted">
          {nextAlarm === null
            ? t('clock.noAlarm')
            : t('clock.nextAlarm', {
                time: dates.dayAndTime(dates.localOf(nextAlarm)),
              })}
        </Text>
      </Surface>
      <Button
        icon="alarm"
        label={t('clock.jump')}
        disabled={nextAlarm === null}
        onPress={() =>
          phone.wait((phone.nextAlarm ?? 0) - phone.now()).then(resume)
        }
      />
      <Row wrap>
        <Button
          grow
          tone="plain"
          label={t('clock.wait')}
          onPress={() => phone.wait(HOUR).then(resume)}
        />
        <Button
          grow
          tone="plain"
          label={t('clock.sleep')}
          onPress={() =>
            phone.setClock((nextAlarm ?? phone.now()) + 13 * HOUR).then(resume)
          }
        />
      </Row>
    </Section>
  );
});
