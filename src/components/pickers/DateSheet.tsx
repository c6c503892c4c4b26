import {observer} from 'mobx-react-lite';
import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-paper-dates';

import {useDates} from '@recado/hooks/useDates';
import {dateOf, fromUtc, type LocalDate} from '@recado/lib/time/localTime';
import {space} from '@recado/theme';

import {Sheet} from '../sheets';
import {PickerTheme} from './PickerTheme';

// The calendar works in `Date`'s own zone. Only the day goes in and comes out,
// so it does not matter which zone that is.
function toCalendar(date: LocalDate): Date {
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

const fromCalendar = (date: Date) =>
  dateOf(
    fromUtc(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())),
  );

interface Props {
  title: string;
  value: LocalDate;
  earliest: LocalDate;
  onPick(date: LocalDate): void;
  onClose(): void;
  children?: ReactNode;
}

export const DateSheet = observer(
  ({title, value, earliest, onPick, onClose, children}: Props) => {
    const {locale} = useDates();
    const shown = useMemo(
      () => toCalendar(value < earliest ? earliest : value),
      [value, earliest],
    );
    const validRange = useMemo(
      () => ({startDate: toCalendar(earliest)}),
      [earliest],
    );
    return (
      <Sheet title={title} onClose={onClose}>
        <View style={styles.calendar}>
          <PickerTheme locale={locale}>
            <Calendar
              mode="single"
              locale={locale}
              date={shown}
              validRange={validRange}
              onChange={({date}) => date && onPick(fromCalendar(date))}
            />
          </PickerTheme>
        </View>
        {children}
      </Sheet>
    );
  },
);

const styles = StyleSheet.create({
  // Six weeks, from edge to edge so that each day is as wide as it can be.
  calendar: {height: 440, marginHorizontal: -space.l},
});
