import {useTranslation} from 'react-i18next';

import {DAY} from '@recado/lib/time/durations';
import {
  asUtc,
  dateOf,
  type LocalDate,
  type LocalTime,
  toLocal,
} from '@recado/lib/time/localTime';

import {useServices} from './useServices';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const formats = new Map<string, Intl.DateTimeFormat>();

/** In UTC, so that the engine's own idea of the zone plays no part. */
function format(
  local: LocalTime,
  locale: string,
  options: Intl.DateTimeFormatOptions,
) {
  const key = locale + JSON.stringify(options);
  let formatter = formats.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, {...options, timeZone: 'UTC'});
    formats.set(key, formatter);
  }
  return formatter.format(asUtc(local));
}

const midnightOf = (date: LocalDate): LocalTime => `${date}T00:00`;

/** Dates in the app's language and the phone's zone. Use it in an observer. */
export function useDates() {
  const {t, i18n} = useTranslation();
  const {phone, ports} = useServices();
  const today = phone.today();
  const is24Hour = phone.uses24HourClock();
  // Read so that every label is made again when the zone changes.
  phone.zoneOffset();
  const locale = phone.locale().startsWith(i18n.language)
    ? phone.locale()
    : i18n.language;

  const time = (local: LocalTime) =>
    format(local, locale, {
      hour: is24Hour ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: is24Hour ? 'h23' : 'h12',
    });

  const date = (value: LocalDate, weekday?: 'short') =>
    format(midnightOf(value), locale, {
      day: 'numeric',
      month: 'short',
      ...(value.slice(0, 4) === today.slice(0, 4)
        ? {weekday}
        : {year: 'numeric'}),
    });

  const day = (value: LocalDate, weekday?: 'short') => {
    const daysAhead =
      (asUtc(midnightOf(value)) - asUtc(midnightOf(today))) / DAY;
    const near = NEAR_DAYS[daysAhead + 1];
    return near ? t(`dates.${near}`) : date(value, weekday);
  };

  const dayAndTime = (local: LocalTime) =>
    t('dates.dayAndTime', {day: day(dateOf(local)), time: time(local)});

  return {
    locale,
    today,
    is24Hour,
    time,
    date,
    day,
    dayAndTime,
    /** The time alone if it is today. */
    brief: (local: LocalTime) =>
      dateOf(local) === today
        ? time(local)
        : t('dates.dayAndTime', {day: date(dateOf(local)), time: time(local)}),
    localOf: (instant: number | string) =>
      toLocal(new Date(instant).getTime(), ports.clock),
  };
}
