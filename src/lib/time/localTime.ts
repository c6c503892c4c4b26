import type {Clock} from '../ports';
import {DAY} from './durations';

/*
 * Hermes keeps the zone it started in, so nothing here asks `Date` for local
 * time. A wall-clock reading is handled as if it were UTC, and the zone's
 * offset comes from the `Clock` port.
 */

/** `2027-01-31T09:00`, in no zone. These sort as text. */
export type LocalTime = string;

/** `2027-01-31` */
export type LocalDate = string;

type Zone = Pick<Clock, 'offsetAt'>;

export const toIso = (instant: number) => new Date(instant).toISOString();

export const asUtc = (local: LocalTime) => Date.parse(`${local}:00Z`);

export const fromUtc = (reading: number): LocalTime =>
  toIso(reading).slice(0, 16);

export const dateOf = (local: LocalTime): LocalDate => local.slice(0, 10);

export const timeOf = (local: LocalTime) => local.slice(11);

export const toLocal = (instant: number, zone: Zone) =>
  fromUtc(instant + zone.offsetAt(instant));

/**
 * A time that daylight saving repeats is its first occurrence; one that it
 * skips moves later by the length of the gap.
 */
export function toInstant(local: LocalTime, zone: Zone): number {
  const reading = asUtc(local);
  const byOldOffset = reading - zone.offsetAt(reading - DAY);
  const byNewOffset = reading - zone.offsetAt(reading + DAY);
  const shows = (instant: number) =>
    instant + zone.offsetAt(instant) === reading;
  return !shows(byOldOffset) && shows(byNewOffset) ? byNewOffset : byOldOffset;
}
