import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TimePicker} from 'react-native-paper-dates';

import {useDates} from '@recado/hooks/useDates';

import {Button, IconButton, Row} from '../common/atoms';
import {Sheet} from '../sheets';
import {PickerTheme} from './PickerTheme';

const twoDigits = (value: number) => String(value).padStart(2, '0');

interface Props {
  title: string;
  /** Such as `09:00`. */
  value: string;
  onPick(time: string): void;
  onClose(): void;
}

export const TimeSheet = observer(({title, value, onPick, onClose}: Props) => {
  const {t} = useTranslation();
  const {locale, is24Hour} = useDates();
  const [isTyping, setTyping] = useState(false);
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');
  const [{hours, minutes}, setTime] = useState({
    hours: Number(value.slice(0, 2)),
    minutes: Number(value.slice(3)),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={isTyping ? styles.fields : styles.dial}>
        <PickerTheme locale={locale}>
          <View style={styles.picker}>
            <TimePicker
              locale={locale}
              use24HourClock={is24Hour}
              inputType={isTyping ? 'keyboard' : 'picker'}
              inputFontSize={44}
              hours={hours}
              minutes={minutes}
              focused={focused}
              onFocusInput={setFocused}
              onChange={change => {
                setTime(change);
                setFocused(change.focused ?? focused);
              }}
            />
          </View>
        </PickerTheme>
      </View>
      <Row>
        <IconButton
          icon={isTyping ? 'schedule' : 'keyboard'}
          label={t(
            isTyping ? 'scheduleEditor.useDial' : 'scheduleEditor.typeTime',
          )}
          onPress={() => setTyping(!isTyping)}
        />
        <Button
          grow
          label={t('actions.done')}
          onPress={() =>
            onPick(`${twoDigits(hours % 24)}:${twoDigits(minutes)}`)
          }
        />
      </Row>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  dial: {height: 384},
  fields: {height: 112},
  picker: {alignItems: 'center'},
});
