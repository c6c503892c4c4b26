import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAsync} from '@recado/hooks/useAsync';
import {useServices} from '@recado/hooks/useServices';

import {TextField} from '../common/atoms';
import {Sheet} from '../sheets';
import {ContactList} from './ContactList';
import {ManualNumber} from './ManualNumber';

export interface PickedContact {
  /** Null for a number that was typed. */
  name: string | null;
  number: string;
}

interface Props {
  onPick(contact: PickedContact): void;
  onClose(): void;
}

export const ContactSheet = observer(({onPick, onClose}: Props) => {
  const {t} = useTranslation();
  const {phone, ports} = useServices();
  const [query, setQuery] = useState('');
  const isDenied = phone.lacks('contacts');
  const found = useAsync(
    useCallback(
      async () =>
        isDenied
          ? 'denied'
          : ports.contacts.search(query).catch(() => 'failed' as const),
      [ports, query, isDenied],
    ),
  );
  const result = isDenied ? 'denied' : found;

  if (typeof result === 'string') {
    return (
      <Sheet key="manual" title={t('contacts.title')} onClose={onClose}>
        <ManualNumber
          cause={result}
          onSubmit={number => onPick({name: null, number})}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isTall title={t('contacts.title')} onClose={onClose}>
      <TextField
        label={t('contacts.search')}
        placeholder={t('contacts.searchHint')}
        inputMode="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <ContactList
        contacts={result}
        emptyText={t(query ? 'contacts.noMatch' : 'contacts.none')}
        onPick={onPick}
      />
    </Sheet>
  );
});
