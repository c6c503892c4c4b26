import {observer} from 'mobx-react-lite';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {GroupedItem} from '@recado/lib/categories/schema';

import {
  Button,
  EmptyState,
  Fab,
  FieldMessage,
  IconButton,
} from '../common/atoms';
import {TAB_ICONS} from '../navigation/routes';
import {Screen} from '../navigation/Screen';
import {CategoriesSheet} from './CategoriesSheet';
import {GroupedList} from './GroupedList';
import type {ItemRowProps} from './ItemCard';

interface Props<Item extends GroupedItem> {
  tab: 'Redirect' | 'Schedule';
  store: GroupedStore<Item>;
  ItemRow: ComponentType<ItemRowProps<Item>>;
  header: ReactElement | null;
  actions?: ReactNode;
  onCreate(): void;
}

/** The screen that Redirect and Schedule both are. */
export const GroupedScreen = observer(
  <Item extends GroupedItem>({
    tab,
    actions,
    onCreate,
    ...list
  }: Props<Item>) => {
    const {t} = useTranslation();
    const [showsCategories, setShowsCategories] = useState(false);
    const {kind, items} = list.store;

    const emptyState = (
      <EmptyState
        icon={TAB_ICONS[tab]}
        title={t(`${kind}s.emptyTitle`)}
        text={t(`${kind}s.emptyText`)}>
        <Button icon="add" label={t(`${kind}s.create`)} onPress={onCreate} />
      </EmptyState>
    );
    const hint =
      items.length > 1 ? (
        <View style={styles.hint}>
          <FieldMessage hint={t(`${kind}s.orderHint`)} />
        </View>
      ) : null;
    return (
      <Screen
        title={t(`tabs.${tab}`)}
        actions={
          <>
            {actions}
            <IconButton
              icon="folder-open"
              label={t('categories.title')}
              onPress={() => setShowsCategories(true)}
            />
          </>
        }>
        <GroupedList
          {...list}
          footer={items.length === 0 ? emptyState : hint}
        />
        <Fab label={t(`${kind}Editor.newTitle`)} onPress={onCreate} />
        {showsCategories && (
          <CategoriesSheet
            store={list.store}
            onClose={() => setShowsCategories(false)}
          />
        )}
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  // Never under the floating button.
  hint: {marginRight: 64},
});
