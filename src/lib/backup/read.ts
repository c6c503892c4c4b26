import type {TFunction} from 'i18next';
import * as v from 'valibot';

import type {PickedFile} from '../ports';
import {
  describeProblem,
  pathOf,
  type Problem,
  type ProblemCode,
  problemOf,
} from '../validation/problems';
import {type Backup, BACKUP_VERSION, backupSchema} from './schema';

const SIZE_LIMIT = 5 * 1024 * 1024;

export interface Refusal extends Problem {
  /** Empty when the fault is with the whole file. */
  path: string;
}

type Reading =
  {backup: Backup; refusal: null} | {backup: null; refusal: Refusal};

const refuse = (code: ProblemCode, path = ''): Reading => ({
  backup: null,
  refusal: {code, path},
});

/** Checks a file from end to end. Changes nothing. */
export async function readBackup(file: PickedFile): Promise<Reading> {
  if ((file.size ?? 0) > SIZE_LIMIT) {
    return refuse('fileTooLarge');
  }
  const text = await file.read();
  if (text.length > SIZE_LIMIT) {
    return refuse('fileTooLarge');
  }
  // Importing would replace the owner's accents with question marks.
  if (text.includes('\ufffd')) {
    return refuse('notUtf8');
  }
  const parsed = v.safeParse(
    v.pipe(v.string(), v.parseJson(), backupSchema),
    // Trimming also drops a byte-order mark.
    text.trim(),
    {abortEarly: true},
  );
  return parsed.success ? checkIds(parsed.output) : refuseFor(parsed.issues[0]);
}

function refuseFor(issue: v.BaseIssue<unknown>): Reading {
  const path = pathOf(issue);
  switch (path) {
    case '':
      return issue.type === 'parse_json'
        ? refuse('notJson')
        : refuse('notBackup', 'format');
    case 'format':
      return refuse('notBackup', path);
    case 'version':
      return refuse(
        issue.input === String(BACKUP_VERSION) ? 'notNumber' : 'otherVersion',
        path,
      );
    default:
      return {backup: null, refusal: {...problemOf(issue), path}};
  }
}

function checkIds(backup: Backup): Reading {
  for (const list of ['rules', 'schedules', 'categories'] as const) {
    const ids = new Set<string>();
    for (const [index, {id}] of backup[list].entries()) {
      if (ids.has(id)) {
        return refuse('idReused', `${list}[${index}].id`);
      }
      ids.add(id);
    }
  }
  const kinds = new Map(backup.categories.map(({id, kind}) => [id, kind]));
  for (const kind of ['rule', 'schedule'] as const) {
    const index = backup[`${kind}s`].findIndex(
      ({categoryId}) => categoryId !== null && kinds.get(categoryId) !== kind,
    );
    if (index >= 0) {
      return refuse('unknownCategory', `${kind}s[${index}].categoryId`);
    }
  }
  return {backup, refusal: null};
}

export function describeRefusal(t: TFunction, refusal: Refusal): string {
  const reason = describeProblem(t, refusal);
  return refusal.path ? `${refusal.path}: ${reason}` : reason;
}
