import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {Button} from '@recado/components/common/atoms';
import type {StackRoutes} from '@recado/components/navigation/routes';
import {useServices} from '@recado/hooks/useServices';
import type {ForwardRow} from '@recado/lib/history/schema';
import {parseNumber} from '@recado/lib/text/phoneNumber';

import {EntrySheet, nameAndNumber} from './EntrySheet';
import {useForwardNames} from './useForwardNames';

export const ForwardSheet = observer(
  ({row, onClose}: {row: ForwardRow; onClose(): void}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const names = useForwardNames(row);
    const rule = useServices().rules.find(row.ruleId);
    const matchType = parseNumber(row.sender) ? 'exact' : 'contains';

    const edit = (params: StackRoutes['RuleEditor']) => {
      onClose();
      navigation.navigate('RuleEditor', params);
    };

    // A new rule goes last, and only the list shows whether it will ever run.
    const startRule = () => {
      navigation.navigate('Tabs', {screen: 'Redirect'});
      edit({preset: {matchType, matchValue: row.sender}});
    };

    return (
      <EntrySheet
        row={row}
        title={t('history.forwarded.detail')}
        onClose={onClose}
        facts={[
          ['from', nameAndNumber(names.sender, row.sender)],
          ['to', nameAndNumber(names.target, row.targetNumber)],
          [
            'rule',
            rule ? names.rule : t('history.deleted', {name: names.rule}),
          ],
          ['channel', t(`channels.${row.channel}`)],
        ]}>
        {rule && (
          <Button
            tone="soft"
            icon="alt-route"
            label={t('history.openRule')}
            onPress={() => edit({id: rule.id})}
          />
        )}
        <Button
          tone="quiet"
          icon="add"
          label={t('history.ruleFromSender')}
          onPress={startRule}
        />
      </EntrySheet>
    );
  },
);
