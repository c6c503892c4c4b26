import {FULL_BACKUP, importing, setUpIn} from './support/backups';
import {JOBS} from './support/jobs';
import {bodies, daily, RESTART, results, start, wait} from './support/steps';

const FAULTS = {
  'a kill': phone => phone.kill(),
  'an exception': () => {
    throw new Error('The port failed');
  },
};

/** Does the work once for each port call it makes, with the fault at that call. */
async function* faultAtEachCall(fault, prepare, work) {
  for (let position = 0; ; position++) {
    const player = await prepare();
    const {phone} = player;
    const calls = [];
    phone.kill();
    phone.onPortCall = (call, [key]) => {
      if (calls.push(`${call} ${key}`) === position + 1) {
        FAULTS[fault](phone);
      }
    };
    await work(player);
    phone.onPortCall = null;
    if (calls.length <= position) {
      expect(calls).toContain('activity.set activity/journal');
      return;
    }
    yield {...player, call: `${position}: ${calls[position]}`};
  }
}

describe.each(Object.keys(FAULTS))('%s at each port call', fault => {
  test.each(JOBS)('of $title doubles and loses nothing', async job => {
    const trials = faultAtEachCall(
      fault,
      () => start({schedules: job.schedules}, job.before),
      ({take}) => take(job.steps, wait('1h')),
    );
    for await (const {phone, run, call} of trials) {
      const outcome = await run();
      const rows = results([...outcome.forwardLog, ...outcome.sentLog]);
      const count = result => rows.filter(row => row === result).length;
      const unexplained = outcome.sent.length - count('sent');
      const {smsInbox, notificationInbox, notifications} = phone.state;
      expect({
        call,
        rows: rows.map(row => (row === 'unconfirmed' ? 'sent' : row)),
        sent: bodies(outcome),
        rowsAreTrue: unexplained >= 0 && unexplained <= count('unconfirmed'),
        inbox: [...smsInbox, ...notificationInbox],
        notifiedOnce:
          new Set(notifications.map(({id}) => id)).size <= rows.length,
        stuck: outcome.schedules.filter(
          ({status, nextRunAt}) => status === 'active' && !nextRunAt,
        ),
      }).toEqual({
        call,
        rows: job.rows,
        sent: [...new Set(bodies(outcome))],
        rowsAreTrue: true,
        inbox: [],
        notifiedOnce: true,
        stuck: [],
      });
    }
  });

  test.each(['replace', 'merge'])(
    'of an import (%s) applies all or nothing',
    async mode => {
      const prepare = () => start({schedules: [daily()]});
      const step = importing(FULL_BACKUP, mode);
      const unharmed = await prepare();
      const nothing = setUpIn(await unharmed.run(RESTART));
      const all = setUpIn(await unharmed.run(step, RESTART));
      // The fault may reach the screen that asked for the import.
      const work = ({take}) => take(step).catch(() => {});

      const seen = new Set();
      for await (const {run} of faultAtEachCall(fault, prepare, work)) {
        seen.add(JSON.stringify(setUpIn(await run(RESTART))));
      }
      expect([...seen].map(text => JSON.parse(text))).toEqual([nothing, all]);
    },
  );
});
