import {useTranslation} from 'react-i18next';

import {useContactName} from '@recado/hooks/useSender';
import type {ForwardRow} from '@recado/lib/history/schema';
import {describeMatcher} from '@recado/lib/rules/describe';

export function useForwardNames(row: ForwardRow) {
  const {t} = useTranslation();
  const savedSince = useContactName(row.sender);
  return {
    sender: row.senderName ?? savedSince,
    target: useContactName(row.targetNumber),
    rule: row.ruleName || describeMatcher(t, row.matcher),
  };
}
