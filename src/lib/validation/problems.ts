import type {TFunction} from 'i18next';
import type * as v from 'valibot';

import type en from '@i18n/strings/en.json';

/** Schemas name what is wrong; `problems.<code>` says it in each language. */
export type ProblemCode = keyof typeof en.problems;

export interface Problem {
  code: ProblemCode;
  /** A limit or a list of choices, for the message to quote. */
  expected?: string;
}

export type Problems<Field extends PropertyKey> = Partial<
  Record<Field, Problem>
>;

/** Checks a schema's message against the known codes. */
export const problem = (code: ProblemCode) => code;

const WRONG_TYPE: Record<string, ProblemCode> = {
  array: 'notList',
  boolean: 'notBoolean',
  number: 'notNumber',
  string: 'notText',
};

export function problemOf(issue: v.BaseIssue<unknown>): Problem {
  if (issue.kind !== 'schema') {
    const code = issue.message as ProblemCode;
    return typeof issue.requirement === 'number'
      ? {code, expected: String(issue.requirement)}
      : {code};
  }
  if (issue.input === undefined) {
    return {code: 'missing'};
  }
  return issue.expected === 'Object'
    ? {code: 'notRecord'}
    : {
        code: WRONG_TYPE[issue.type] ?? 'notChoice',
        expected: issue.expected?.match(/"\w+"/g)?.join(', '),
      };
}

/** The first problem of each field of a form. */
export function problemsByField<Field extends string>(
  issues: v.BaseIssue<unknown>[] = [],
): Problems<Field> {
  const problems: Problems<Field> = {};
  for (const issue of issues) {
    problems[issue.path?.[0].key as Field] ??= problemOf(issue);
  }
  return problems;
}

export const describeProblem = (t: TFunction, {code, expected = ''}: Problem) =>
  t(`problems.${code}`, {expected});

/** Such as `rules[1].targetNumber`. */
export const pathOf = (issue: v.BaseIssue<unknown>) =>
  (issue.path ?? [])
    .map(({key}) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1);
