import {cautionsFor} from '@recado/lib/rules/cautions';
import {BLANK_RULE} from '@recado/lib/rules/schema';
import {blankSchedule} from '@recado/lib/schedules/schema';
import {measureSms} from '@recado/lib/text/smsParts';
import {HOUR} from '@recado/lib/time/durations';

import {play} from '../../dev/scenario/player';
import {
  bodies,
  daily,
  RESTART,
  rule,
  schedule,
  sms,
  start,
  wait,
} from './support/steps';

const ruleDraft = fields => ({
  ...BLANK_RULE,
  ...rule({matchValue: 'Bank', ...fields}),
});
const scheduleDraft = fields => ({...blankSchedule(''), ...schedule(fields)});
const listed = problems =>
  Object.entries(problems)
    .map(([field, {code}]) => `${field} ${code}`)
    .join();

test('a fresh install is empty, with the default settings', async () => {
  expect(await play({})).toMatchObject({
    rules: [],
    schedules: [],
    categories: [],
    settings: {
      masterEnabled: true,
      prefixEnabled: false,
      prefix: 'Fwd:',
      allowRoaming: false,
      notifyOnForward: true,
      theme: 'system',
      language: 'system',
      dynamicColor: true,
      diagnostics: false,
    },
  });
});

describe('a rule', () => {
  test.each([
    [{targetNumber: '112'}, ''],
    [{targetNumber: '(+351) 912-345-678'}, ''],
    [{targetNumber: '1'.repeat(20)}, ''],
    [{targetNumber: '1'.repeat(21)}, 'targetNumber tooLong'],
    [{targetNumber: ' '}, 'targetNumber numberMissing'],
    [{targetNumber: '(1-2)'}, 'targetNumber numberShort'],
    [{targetNumber: '12+34'}, 'targetNumber numberPlus'],
    [{targetNumber: '++1234'}, 'targetNumber numberPlus'],
    [{targetNumber: '*123#'}, 'targetNumber numberCharacters'],
    [{matchValue: ' \u200e'}, 'matchValue senderMissing'],
    [{matchType: 'any', matchValue: ''}, ''],
    [{matchType: 'exact'}, 'matchValue numberCharacters'],
    [{sources: {sms: false, rcs: false}}, 'sources noSource'],
    [
      {matchValue: '', targetNumber: ''},
      'matchValue senderMissing,targetNumber numberMissing',
    ],
  ])('with %j has the problems “%s”', async (fields, want) => {
    const {rules} = (await start()).phone.app;
    expect(listed(rules.problemsOf('new', ruleDraft(fields)))).toBe(want);
  });

  test.each([
    '+1.202.555.0100',
    '+1\u00a0202\u202f555 0100',
    '+1 202\u2011555\u20130100',
    '\u202a+1 (202) 555-0100\u202c\n',
  ])('takes the pasted number %j', async targetNumber => {
    const {phone, run} = await start({rules: []});
    phone.app.rules.save('new', ruleDraft({targetNumber}));
    const {sent, rules} = await run(RESTART, sms('Bank', 'Hi'));
    expect(rules[0].targetNumber).toMatch(/^[\d+ ()-]+$/);
    expect(sent).toMatchObject([{to: '+12025550100'}]);
  });

  test.each([
    [{}, []],
    [{targetNumber: ''}, []],
    [{matchType: 'any'}, ['takesEverything']],
    [{matchType: 'any', bodyContains: 'code'}, []],
    [{matchType: 'exact', matchValue: '202 555 0100'}, ['targetIsSender']],
    [{targetNumber: '288 490'}, ['targetIsShortCode']],
    [{targetNumber: '555 0100'}, []],
  ])('with %j draws the cautions %j', (fields, want) => {
    const cautions = cautionsFor(ruleDraft(fields));
    expect(Object.keys(cautions).filter(name => cautions[name])).toEqual(want);
  });
});

describe('a schedule', () => {
  test.each([
    ['', {firstRunAt: '2027-01-11T08:01'}],
    ['firstRunAt past', {firstRunAt: '2027-01-11T08:00'}],
    ['firstRunAt past', {firstRunAt: '2027-01-10T09:00', repeat: 'daily'}],
    ['firstRunAt notLocalTime', {firstRunAt: '2027-02-29T09:00'}],
    ['body bodyMissing', {body: ''}],
    ['', {body: '🎂'.repeat(1000)}],
    ['body tooLong', {body: 'a'.repeat(1001)}],
    ['recipientNumber numberShort', {recipientNumber: '12'}],
    ['', {repeat: 'daily', stopDate: '2027-01-11'}],
    ['stopDate stopBeforeStart', {repeat: 'daily', stopDate: '2027-01-10'}],
    [
      'stopDate noRunLeft',
      {
        repeat: 'weekdays',
        firstRunAt: '2027-01-16T09:00',
        stopDate: '2027-01-17',
      },
    ],
  ])('that is new has the problems “%s” in case %#', async (want, fields) => {
    const {schedules} = (await start()).phone.app;
    expect(listed(schedules.problemsOf('new', scheduleDraft(fields)))).toBe(
      want,
    );
  });

  test.each([
    [{body: 'Other'}, ''],
    [{repeat: 'monthly'}, ''],
    [{repeat: 'none'}, 'firstRunAt past'],
    [{firstRunAt: '2027-01-11T10:00'}, 'firstRunAt past'],
    [{stopDate: '2027-01-13'}, 'stopDate noRunLeft'],
  ])(
    'that is running, given %j, has the problems “%s”',
    async (fields, want) => {
      const {phone} = await start({schedules: [daily()]}, wait('3d'));
      const draft = scheduleDraft(daily(fields));
      expect(listed(phone.app.schedules.problemsOf('s1', draft))).toBe(want);
    },
  );

  test('keeps its anchor through an edit of the text', async () => {
    const series = {repeat: 'monthly', firstRunAt: '2027-01-31T09:00'};
    const {phone, run} = await start(
      {schedules: [schedule(series)]},
      wait('30d'),
    );
    phone.app.schedules.save('s1', scheduleDraft({...series, body: 'Rent'}));
    const outcome = await run(wait('30d'));
    expect(bodies(outcome)).toEqual(['Reminder', 'Rent']);
    expect(outcome.schedules[0].nextRunAt).toBe('2027-03-31T09:00');
  });

  test('keeps a run whose alarm is late through an edit of the text', async () => {
    const {phone, run} = await start({schedules: [daily()]});
    phone.state.clockOffset += 1.5 * HOUR;
    phone.app.schedules.save('s1', scheduleDraft(daily({body: 'Edited'})));
    expect(bodies(await run())).toEqual(['Edited']);
  });
});

test.each([
  [{parts: 1, left: 0, unicodeCause: null}, 'é'.repeat(160)],
  [{parts: 2, left: 145, unicodeCause: null}, 'a'.repeat(161)],
  [{parts: 1, left: 0, unicodeCause: null}, '€'.repeat(80)],
  [{parts: 1, left: 67, unicodeCause: 'ã'}, 'Mãe'],
  [{parts: 2, left: 63, unicodeCause: '🎂'}, `${'a'.repeat(69)}🎂`],
])('the part counter gives %j', (want, text) => {
  expect(measureSms(text)).toEqual(want);
});
