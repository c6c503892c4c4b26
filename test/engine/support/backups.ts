import {OTHER_TARGET} from './steps';

const record = id => ({
  id,
  categoryId: null,
  order: 0,
  createdAt: '2026-06-01T10:00:00.000Z',
  updatedAt: '2026-06-02T10:00:00.000Z',
});

export const savedRule = (id, fields = {}) => ({
  ...record(id),
  name: null,
  matchType: 'any',
  matchValue: '',
  contactName: null,
  bodyContains: null,
  targetNumber: OTHER_TARGET,
  sources: {sms: true, rcs: true},
  enabled: true,
  ...fields,
});

export const savedSchedule = (id, fields = {}) => ({
  ...record(id),
  recipientNumber: OTHER_TARGET,
  recipientName: null,
  body: 'Olá, mãe',
  firstRunAt: '2027-02-01T07:30',
  repeat: 'daily',
  stopDate: null,
  nextRunAt: '2027-02-01T07:30',
  status: 'active',
  ...fields,
});

export const savedCategory = (id, kind, fields = {}) => ({
  id,
  kind,
  name: 'Família',
  order: 0,
  collapsed: false,
  ...fields,
});

export const backup = (fields = {}) => ({
  format: 'sms-redirect-backup',
  version: 1,
  exportedAt: '2026-10-04T12:00:00.000Z',
  rules: [],
  schedules: [],
  categories: [],
  settings: {prefix: 'Old:', prefixEnabled: true, allowRoaming: true},
  ...fields,
});

/** One of each kind of record. */
export const FULL_BACKUP = backup({
  rules: [savedRule('x', {categoryId: 'c'})],
  schedules: [savedSchedule('y', {categoryId: 'd'})],
  categories: [savedCategory('c', 'rule'), savedCategory('d', 'schedule')],
});

export const importing = (file, mode = 'replace') => ({
  import: {mode, text: typeof file === 'string' ? file : JSON.stringify(file)},
});

/** The part of an outcome that an import may change. */
export const setUpIn = ({rules, schedules, categories, settings}) => ({
  rules,
  schedules,
  categories,
  settings,
});
