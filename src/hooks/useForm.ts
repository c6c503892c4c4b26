import {compareStructural} from 'mobx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {describeProblem, type Problems} from '@recado/lib/validation/problems';

export interface Form<Draft> {
  draft: Draft;
  isEdited: boolean;
  change(changes: Partial<Draft>): void;
  errorOf(field: keyof Draft): string | undefined;
  /** Starts showing errors, and tells whether there are none. */
  check(): boolean;
}

/** Errors show from the first attempt to save, and then follow each keystroke. */
export function useForm<Draft extends object>(
  makeInitial: () => Draft,
  problemsOf: (draft: Draft) => Problems<keyof Draft>,
): Form<Draft> {
  const [initial] = useState(makeInitial);
  const [draft, setDraft] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const {t} = useTranslation();
  const problems: Problems<keyof Draft> = showsErrors ? problemsOf(draft) : {};
  return {
    draft,
    isEdited: !compareStructural(initial, draft),
    change: changes => setDraft(old => ({...old, ...changes})),
    errorOf(field) {
      const problem = problems[field];
      return problem && describeProblem(t, problem);
    },
    check() {
      setShowsErrors(true);
      return Object.keys(problemsOf(draft)).length === 0;
    },
  };
}
