import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {Text} from '@recado/components/common/atoms';
import {useContactName} from '@recado/hooks/useSender';
import type {SentRow} from '@recado/lib/history/schema';

import {type CardProps, EntryCard} from './EntryCard';

export const SentCard = observer(({row, onOpen}: CardProps<SentRow>) => {
  const {t} = useTranslation();
  const contactName = useContactName(row.recipientNumber);
  return (
    <EntryCard
      row={row}
      onOpen={onOpen}
      title={row.recipientName ?? contactName ?? row.recipientNumber}
      summary={row.body}
      tag={t(`schedules.repeat.${row.repeat}`)}>
      <Text color="muted" numberOfLines={2}>
        {row.body}
      </Text>
    </EntryCard>
  );
});
