import * as v from 'valibot';

import {isBlank} from '../text/normalise';
import {cleanNumber} from '../text/phoneNumber';
import {asUtc, fromUtc, type LocalTime} from '../time/localTime';
import {problem, type ProblemCode} from './problems';

export const requiredText = (code: ProblemCode) =>
  v.pipe(
    v.string(),
    v.check(text => !isBlank(text), code),
  );

export const atMost = (characters: number) =>
  v.maxCodePoints<string, number, string>(characters, problem('tooLong'));

/** Absent, null and blank all mean none. */
export const optionalText = v.pipe(
  v.nullish(v.string(), ''),
  v.transform(text => (isBlank(text) ? null : text)),
);

export const id = v.pipe(v.string(), v.nonEmpty(problem('missing')));

export const phoneNumber = v.pipe(
  v.string(),
  v.transform(cleanNumber),
  v.nonEmpty(problem('numberMissing')),
  v.regex(/^[\d+ ()-]*$/, problem('numberCharacters')),
  v.regex(/^[ ()-]*\+?[^+]*$/, problem('numberPlus')),
  v.check(text => text.replace(/\D/g, '').length >= 3, problem('numberShort')),
  atMost(20),
);

function isOnCalendar(local: LocalTime): boolean {
  const reading = asUtc(local);
  return !Number.isNaN(reading) && fromUtc(reading) === local;
}

export const instant = v.pipe(
  v.string(),
  v.isoTimestamp(problem('notInstant')),
  v.check(text => !Number.isNaN(Date.parse(text)), problem('notInstant')),
);

export const localTime = v.pipe(
  v.string(),
  v.transform(text =>
    text.replace(/[T ](\d\d:\d\d)(:[0-5]\d(\.\d+)?)?$/, 'T$1'),
  ),
  v.check(isOnCalendar, problem('notLocalTime')),
);

export const localDate = v.pipe(
  v.string(),
  v.check(text => isOnCalendar(`${text}T00:00`), problem('notDate')),
);
