import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {IconLabel, Text} from '@recado/components/common/atoms';
import type {ForwardRow} from '@recado/lib/history/schema';

import {type CardProps, EntryCard} from './EntryCard';
import {useForwardNames} from './useForwardNames';

export const ForwardCard = observer(({row, onOpen}: CardProps<ForwardRow>) => {
  const {t} = useTranslation();
  const names = useForwardNames(row);
  const target = names.target ?? row.targetNumber;
  return (
    <EntryCard
      row={row}
      onOpen={onOpen}
      title={names.sender ?? row.sender}
      summary={t('history.route', {target, rule: names.rule})}
      tag={t(`channels.${row.channel}`)}>
      <IconLabel icon="east" iconColor="accent" numberOfLines={2}>
        {target}
        <Text color="muted">{` · ${names.rule}`}</Text>
      </IconLabel>
    </EntryCard>
  );
});
