import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {Column, EmptyState, Section} from '@recado/components/common/atoms';
import {LIST_WINDOW, RowGap} from '@recado/components/common/lists';
import {useDates} from '@recado/hooks/useDates';
import type {ForwardRow, SentRow} from '@recado/lib/history/schema';
import type {HistoryKind} from '@recado/lib/ports';
import {dateOf} from '@recado/lib/time/localTime';
import {space} from '@recado/theme';

import {ForwardCard} from './ForwardCard';
import {SentCard} from './SentCard';

interface Props {
  kind: HistoryKind;
  /** Newest first. */
  rows: (ForwardRow | SentRow)[];
  onOpen(id: string): void;
  onEndReached(): void;
}

/** History rows under the heading of their day. */
export const HistoryList = observer(
  ({kind, rows, onOpen, onEndReached}: Props) => {
    const {t} = useTranslation();
    const dates = useDates();
    const dayOf = ({at}: {at: string}) => dateOf(dates.localOf(at));
    return (
      <FlatList
        {...LIST_WINDOW}
        data={rows}
        onEndReached={onEndReached}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={RowGap}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t(`history.${kind}.emptyTitle`)}
            text={t(`history.${kind}.emptyText`)}
          />
        }
        renderItem={({item: row, index}) => {
          const above = rows[index - 1];
          const day = dayOf(row);
          return (
            <Column>
              {(!above || dayOf(above) !== day) && (
                <Section title={dates.day(day, 'short')} />
              )}
              {'ruleId' in row ? (
                <ForwardCard row={row} onOpen={onOpen} />
              ) : (
                <SentCard row={row} onOpen={onOpen} />
              )}
            </Column>
          );
        }}
      />
    );
  },
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: space.l, paddingBottom: space.l},
});
