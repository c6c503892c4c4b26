import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton, Segmented} from '@recado/components/common/atoms';
import {useAttempt, useDialog} from '@recado/components/modals';
import type {TabRoutes} from '@recado/components/navigation/routes';
import {Screen} from '@recado/components/navigation/Screen';
import {useServices} from '@recado/hooks/useServices';
import {space} from '@recado/theme';

import {ForwardSheet} from './ForwardSheet';
import {HistoryList} from './HistoryList';
import {SentSheet} from './SentSheet';

const KINDS = ['forwarded', 'sent'] as const;

/** The Sent history has no cap, so it is read as the owner scrolls. */
const BATCH = 50;

export const HistoryPage = observer(
  ({route, navigation}: BottomTabScreenProps<TabRoutes, 'History'>) => {
    const {kind} = route.params;
    const {t} = useTranslation();
    const {forwardLog, sentLog} = useServices();
    const ask = useDialog();
    const attempt = useAttempt();
    const [limit, setLimit] = useState(BATCH);
    const [openId, setOpenId] = useState<string | null>(null);

    const log = kind === 'forwarded' ? forwardLog : sentLog;
    const rows = log.newest(limit);
    const open = rows.find(row => row.id === openId);
    const close = () => setOpenId(null);

    const confirmClear = () =>
      ask({
        title: t(`history.${kind}.clearTitle`),
        text: t('history.clearText'),
        confirm: {
          label: t('actions.clear'),
          onPress: () => attempt(() => log.clear()),
        },
      });

    return (
      <Screen
        title={t('tabs.History')}
        actions={
          rows.length > 0 && (
            <IconButton
              icon="delete-sweep"
              label={t(`history.${kind}.clear`)}
              onPress={confirmClear}
            />
          )
        }>
        <View style={styles.segments}>
          <Segmented
            label={t('tabs.History')}
            options={KINDS}
            labelOf={option => t(`history.${option}.tab`)}
            value={kind}
            onChange={option => navigation.setParams({kind: option})}
          />
        </View>
        <HistoryList
          key={kind}
          kind={kind}
          rows={rows}
          onOpen={setOpenId}
          onEndReached={() => setLimit(rows.length + BATCH)}
        />
        {open &&
          ('ruleId' in open ? (
            <ForwardSheet row={open} onClose={close} />
          ) : (
            <SentSheet row={open} onClose={close} />
          ))}
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  segments: {paddingHorizontal: space.l, paddingBottom: space.xs},
});
