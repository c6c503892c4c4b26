import {DAY, HOUR, MINUTE} from '@recado/lib/time/durations';
import {toIso} from '@recado/lib/time/localTime';
import fc from 'fast-check';
import {DateTime} from 'luxon';

import {instants, off, RESTART, schedule, start, wait} from './support/steps';

/** Each zone with the days on which its clocks change, or else a month's end. */
const ZONES = {
  'Europe/Lisbon': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/St_Johns': ['2027-03-14', '2027-11-07'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-03', '2027-09-05'],
  'America/Nuuk': ['2027-03-27', '2027-10-30'],
  'Australia/Adelaide': ['2027-04-04', '2027-10-03'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Asia/Kolkata': ['2028-02-29'],
  'Asia/Kathmandu': ['2027-12-31'],
  'Pacific/Kiritimati': ['2028-01-31'],
  'Pacific/Pago_Pago': ['2028-02-29'],
};

const STEPS = {
  none: count => ({days: count}),
  daily: count => ({days: count}),
  weekdays: count => ({days: count}),
  biweekly: count => ({weeks: 2 * count}),
  monthly: count => ({months: count}),
  yearly: count => ({years: count}),
};

const anySeries = fc.record({
  place: fc.constantFrom(
    ...Object.entries(ZONES).flatMap(([zone, days]) =>
      days.map(day => ({zone, day})),
    ),
  ),
  time: fc.constantFrom(
    '00:00',
    '00:30',
    '01:00',
    '01:45',
    '02:00',
    '02:15',
    '03:00',
    '09:00',
    '23:30',
    '23:59',
  ),
  repeat: fc.constantFrom(...Object.keys(STEPS)),
  stepsBefore: fc.integer({min: 0, max: 2}),
  steps: fc.integer({min: 2, max: 8}),
});

/** A schedule, and the instants of its runs as Luxon has them. */
function byLuxon({place: {zone, day}, time, repeat, stepsBefore, steps}) {
  const step = STEPS[repeat];
  const first = DateTime.fromISO(`${day}T${time}`, {zone: 'utc'}).minus(
    step(stepsBefore),
  );
  const runs = Array.from(
    {length: repeat === 'none' ? 1 : steps + 1},
    (_, count) => first.plus(step(count)),
  )
    .filter(({weekday}) => repeat !== 'weekdays' || weekday <= 5)
    .map(run =>
      Math.min(
        ...DateTime.fromObject(run.toObject(), {zone}).getPossibleOffsets(),
      ),
    );
  const series = {
    repeat,
    firstRunAt: first.toFormat("yyyy-MM-dd'T'HH:mm"),
    stopDate: first.plus(step(steps)).toISODate(),
  };
  return {
    runs,
    setUp: {zone, start: toIso(first - DAY), schedules: [schedule(series)]},
  };
}

/** Near one of the runs, the process is killed or the phone goes off. */
const anyBreak = fc.record({
  run: fc.nat(8),
  minutesAfter: fc.constantFrom(-60, -1, 0, 1, 31, 61),
  hoursOff: fc.constantFrom(0, 0, 1, 12, 13, 60),
});

test('each run happens once, when an independent calendar says', async () => {
  const property = fc.asyncProperty(
    anySeries,
    fc.array(anyBreak, {maxLength: 4}),
    async (series, breaks) => {
      const {runs, setUp} = byLuxon(series);
      const {phone, take, run} = await start(setUp);
      const until = instant =>
        wait(`${Math.max(0, instant - phone.now()) / MINUTE}m`);
      const outages = [];
      for (const each of [...breaks].sort((a, b) => a.run - b.run)) {
        await take(
          until(runs[each.run % runs.length] + each.minutesAfter * MINUTE),
        );
        const from = phone.now();
        await take(each.hoursOff ? off(`${each.hoursOff}h`) : RESTART);
        outages.push({from, to: phone.now()});
      }
      const outcome = await run(until(runs.at(-1) + 400 * DAY));

      const rows = runs.map(due => {
        const at =
          outages.find(({from, to}) => from < due && due <= to)?.to ?? due;
        return at - due < 12 * HOUR
          ? {at: toIso(at), error: null}
          : {at: toIso(due), error: 'missed'};
      });
      expect(outcome.sentLog).toMatchObject(rows);
      expect(instants(outcome.sent)).toEqual(
        instants(rows.filter(({error}) => !error)),
      );
      expect(outcome.schedules[0].status).toBe(
        series.repeat === 'none' && rows[0].error ? 'failed' : 'finished',
      );
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 800});
});

test('no journey doubles or skips a day of a daily text', async () => {
  const leg = fc.record({
    zone: fc.constantFrom(...Object.keys(ZONES)),
    hours: fc.nat(30),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(leg, {minLength: 3}),
    async legs => {
      const {run} = await start({
        schedules: [schedule({repeat: 'daily', stopDate: '2027-01-17'})],
      });
      const steps = legs.flatMap(({zone, hours, restarts}) => [
        {phone: {zone}},
        wait(`${hours}h`),
        ...(restarts ? [RESTART] : []),
      ]);
      const {sent, sentLog} = await run(steps, wait('9d'));
      expect(sentLog).toHaveLength(7);
      expect(sent).toHaveLength(
        sentLog.filter(({error}) => error !== 'missed').length,
      );
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 100});
});
