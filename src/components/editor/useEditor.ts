import {useState} from 'react';

import {type Form, useForm} from '@recado/hooks/useForm';
import {useServices} from '@recado/hooks/useServices';
import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {GroupedItem} from '@recado/lib/categories/schema';
import type {Problems} from '@recado/lib/validation/problems';

export interface CommonDraft {
  categoryId: string | null;
  enabled: boolean;
}

type EditableStore<Draft> = GroupedStore<GroupedItem> & {
  problemsOf(id: string, draft: Draft): Problems<keyof Draft>;
  save(id: string, draft: Draft): void;
};

export interface Editor<Draft> {
  store: EditableStore<Draft>;
  id: string;
  isNew: boolean;
  form: Form<Draft>;
}

/** A new item gets its id up front, so that a double tap on Save makes only one. */
export function useEditor<Draft extends CommonDraft>(
  store: EditableStore<Draft>,
  existingId: string | undefined,
  makeDraft: () => Draft,
): Editor<Draft> {
  const {ports} = useServices();
  const [id] = useState(() => existingId ?? ports.device.newId());
  const form = useForm(makeDraft, draft => store.problemsOf(id, draft));
  return {store, id, isNew: existingId === undefined, form};
}
