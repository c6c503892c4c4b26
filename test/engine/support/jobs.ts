import {
  ANA,
  at,
  daily,
  network,
  off,
  schedule,
  sms,
  thread,
  wait,
} from './steps';

const HI = sms(ANA, 'Hi');

/**
 * Work to inject faults into. `before` runs unharmed. With no fault, `steps`
 * end in `rows`, and each text that leaves is different from the others.
 */
export const JOBS = [
  {title: 'an SMS', steps: [HI], rows: ['sent']},
  {
    title: 'a chat of two messages',
    steps: [thread(['Ana', 'One', at('07:59')], ['Ana', 'Two', at('08:00')])],
    rows: ['sent', 'sent'],
  },
  {
    title: 'an SMS with its notification',
    steps: [thread(['Ana', 'Hi', at('08:00')]), HI],
    rows: ['sent'],
  },
  {
    title: 'an SMS while roaming',
    before: [{phone: {roaming: 'roaming'}}],
    steps: [HI],
    rows: ['skippedRoaming'],
  },
  {
    title: 'a retry',
    before: [network('no signal'), HI, network('ok')],
    steps: [],
    rows: ['sent'],
  },
  {
    title: 'a one-off',
    schedules: [schedule()],
    steps: [wait('1h')],
    rows: ['sent'],
  },
  {
    title: 'a missed run and a late one',
    schedules: [daily()],
    steps: [off('26h')],
    rows: ['missed', 'sent'],
  },
].map(job => ({before: [], schedules: [], ...job}));
