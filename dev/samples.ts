import type {Core} from '@recado/lib/core';
import type {Contact} from '@recado/lib/ports';
import {BLANK_RULE, type RuleDraft} from '@recado/lib/rules/schema';
import {blankSchedule, type ScheduleDraft} from '@recado/lib/schedules/schema';
import {DAY} from '@recado/lib/time/durations';
import {dateOf, toLocal} from '@recado/lib/time/localTime';

/* Numbers from 555 0100 to 555 0199 are reserved for fiction. */

export const ANA = {name: 'Ana Ribeiro', number: '+1 202 555 0111'};
const JOAO = {name: 'João Alves', number: '+1 202 555 0133'};
const MUM = {name: 'Mum', number: '+1 202 555 0155'};
export const RUI = {name: 'Rui Costa', number: '+1 202 555 0122'};

export const SAMPLE_CONTACTS: Contact[] = [
  ANA,
  {name: ANA.name, number: '+1 202 555 0112'},
  {name: 'Family phone', number: '+1 202 555 0144'},
  JOAO,
  MUM,
  RUI,
];

/** Adds the samples to what is there. Loading them again adds no copies. */
export function loadSampleSetUp({
  rules,
  schedules,
  settings,
  ports: {clock},
}: Core): void {
  const category = (store: typeof rules | typeof schedules, name: string) =>
    store.categories.find(other => other.name === name)?.id ??
    store.addCategory(name);
  const inDays = (days: number, time: string) =>
    `${dateOf(toLocal(clock.now() + days * DAY, clock))}T${time}`;
  const to = ({name, number}: Contact) => ({
    recipientName: name,
    recipientNumber: number,
  });

  const codes = category(rules, 'Codes');
  const work = category(rules, 'Work');
  const family = category(schedules, 'Family');
  const flat = category(schedules, 'Flat');

  const sampleRules: Partial<RuleDraft>[] = [
    {
      categoryId: codes,
      name: 'Bank codes',
      matchValue: 'Bank',
      targetNumber: '555 0100',
      sources: {sms: true, rcs: false},
    },
    {
      categoryId: codes,
      name: 'Streaming sign-in',
      matchType: 'exact',
      matchValue: '28849',
      targetNumber: '555 0142',
      enabled: false,
    },
    {categoryId: work, matchType: 'any', targetNumber: '555 0177'},
    {
      categoryId: work,
      matchType: 'contact',
      matchValue: ANA.number,
      contactName: ANA.name,
      targetNumber: '555 0100',
      sources: {sms: false, rcs: true},
    },
  ];
  const sampleSchedules: Partial<ScheduleDraft>[] = [
    {
      categoryId: family,
      ...to(MUM),
      body: 'Good morning! Time for your tablets.',
      repeat: 'daily',
    },
    {
      categoryId: family,
      ...to(JOAO),
      body: 'Parabéns, João! Um abraço enorme de todos nós.',
      repeat: 'yearly',
      firstRunAt: inDays(62, '08:30'),
    },
    {
      categoryId: family,
      ...to(RUI),
      body: 'School run at 8?',
      repeat: 'weekdays',
      enabled: false,
    },
    {
      categoryId: flat,
      recipientNumber: '555 0163',
      body: 'Rent is due tomorrow. Thank you!',
      repeat: 'monthly',
      firstRunAt: inDays(20, '09:00'),
    },
  ];

  sampleRules.forEach((rule, index) =>
    rules.save(`sample-rule-${index}`, {...BLANK_RULE, ...rule}),
  );
  sampleSchedules.forEach((schedule, index) =>
    schedules.save(`sample-schedule-${index}`, {
      ...blankSchedule(inDays(1, '09:00')),
      ...schedule,
    }),
  );
  settings.update({onboarded: true});
}
