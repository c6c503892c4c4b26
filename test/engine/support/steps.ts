import {Player} from '../../../dev/scenario/player';

export const TARGET = '+12025550100';
export const OTHER_TARGET = '+12025550101';
export const ANA = '+12025550111';
export const RUI = '+12025550122';

/** An instant on the day that scenarios start, a Monday, at 08:00 in Lisbon. */
export const at = time => new Date(`2027-01-11T${time}Z`).toISOString();

export const rule = (fields = {}) => ({targetNumber: TARGET, ...fields});

export const schedule = (fields = {}) => ({
  recipientNumber: TARGET,
  body: 'Reminder',
  firstRunAt: '2027-01-11T09:00',
  ...fields,
});

export const daily = (fields = {}) => schedule({repeat: 'daily', ...fields});

export const sms = (from, body, stamp?) => ({sms: {from, body, stamp}});

export const chat = (title, text, more = {}) => ({
  chat: {title, text, ...more},
});

/** A notification that lists messages, each as `[sender, text, stamp]`. */
export const thread = (...entries) =>
  chat('Thread', entries.at(-1)[1], {
    messages: entries.map(([sender, text, stamp]) => ({sender, text, stamp})),
  });

export const wait = duration => ({wait: duration});
export const off = duration => ({off: duration});
export const network = state => ({phone: {network: state}});
export const clock = instant => ({phone: {clock: instant}});
export const toggle = (id, enabled) => ({toggle: {id, enabled}});
export const RESTART = {restart: 'now'};

export const times = (count, stepsOf) =>
  Array.from({length: count}, (_, index) => stepsOf(index)).flat();

/** By default the phone knows Ana and Rui, and forwards everything. */
export async function start(setUp = {}, ...steps) {
  const player = new Player({
    rules: [rule()],
    contacts: [
      {name: 'Ana', number: ANA},
      {name: 'Rui', number: RUI},
    ],
    ...setUp,
  });
  await player.run(steps.flat());
  return {
    phone: player.phone,
    /** Leaves the stores unread, and a dead process dead. */
    take: (...more) => player.run(more.flat()),
    async run(...more) {
      await player.run(more.flat());
      return player.outcome();
    },
  };
}

/** The outcome of the steps, once a last chat has had its wait. */
export async function outcomeOf(setUp, ...steps) {
  const {run} = await start(setUp);
  return run(...steps, wait('10s'));
}

export const bodies = ({sent}) => sent.map(({body}) => body);
export const instants = events => events.map(event => event.at);
export const results = rows => rows.map(row => row.error ?? row.result);
