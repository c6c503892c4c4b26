import {observer} from 'mobx-react-lite';
import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useMemo,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import {placementAt, type Row, toRows} from '@recado/lib/categories/rows';
import type {GroupedItem} from '@recado/lib/categories/schema';
import {space} from '@recado/theme';

import {LIST_WINDOW} from '../common/lists';
import {useAttempt} from '../modals';
import {GroupHeading} from './GroupHeading';
import type {ItemRowProps} from './ItemCard';

/** Below this a touch scrolls the list. */
const DRAG_THRESHOLD = 20;

/** A lifted row must stay mounted while the list scrolls away from its place. */
const DRAG_WINDOW = {windowSize: 41};

const keyOf = (row: {key: string}) => row.key;

interface Props<Item extends GroupedItem> {
  store: GroupedStore<Item>;
  ItemRow: ComponentType<ItemRowProps<Item>>;
  header: ReactElement | null;
  footer: ReactElement | null;
}

/** Items under collapsible categories, dragged within and across them. */
export const GroupedList = observer(
  <Item extends GroupedItem>({store, ItemRow, header, footer}: Props<Item>) => {
    const attempt = useAttempt();
    const [isDragging, setDragging] = useState(false);
    const {items, categories} = store;
    const rows = useMemo(() => toRows(items, categories), [items, categories]);

    const moveBy = useCallback(
      (id: string, step: number) => {
        const current = toRows(store.items, store.categories);
        const from = current.findIndex(
          row => row.type === 'item' && row.item.id === id,
        );
        attempt(() =>
          store.move(id, placementAt(current, from, Math.max(0, from + step))),
        );
      },
      [store, attempt],
    );

    const renderRow = useCallback(
      ({item: row, drag, isActive}: RenderItemParams<Row<Item>>) => {
        if (row.type === 'item') {
          return (
            <ItemRow
              item={row.item}
              isLifted={isActive}
              onLift={drag}
              onNudge={moveBy}
            />
          );
        }
        const {id, collapsed} = row.category;
        return (
          <GroupHeading
            category={row.category}
            count={row.count}
            onToggle={() =>
              attempt(() => store.updateCategory(id, {collapsed: !collapsed}))
            }
          />
        );
      },
      [ItemRow, store, moveBy, attempt],
    );

    return (
      <DraggableFlatList
        {...LIST_WINDOW}
        {...(isDragging && DRAG_WINDOW)}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onDragBegin={() => setDragging(true)}
        onDragEnd={({from, to}) => {
          setDragging(false);
          const row = rows[from];
          if (row?.type === 'item' && to !== from) {
            moveBy(row.item.id, to - from);
          }
        }}
        activationDistance={DRAG_THRESHOLD}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    );
  },
);

const styles = StyleSheet.create({
  list: {flex: 1},
  // The last row scrolls clear of the floating button.
  content: {flexGrow: 1, paddingHorizontal: space.l, paddingBottom: 88},
  header: {marginBottom: space.s},
  footer: {flexGrow: 1},
});
