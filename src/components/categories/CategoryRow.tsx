import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {Category, GroupedItem} from '@recado/lib/categories/schema';
import {makeStyles, radius, space} from '@recado/theme';

import {IconButton, IconLabel, Row, Touchable} from '../common/atoms';
import {useAttempt, useDialog} from '../modals';
import {CategoryNameField} from './CategoryNameField';

interface Props {
  store: GroupedStore<GroupedItem>;
  category: Category;
}

export const CategoryRow = observer(
  ({store, category: {id, name, order}}: Props) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const ask = useDialog();
    const attempt = useAttempt();
    const [isRenaming, setRenaming] = useState(false);

    if (isRenaming) {
      return (
        <CategoryNameField
          label={t('categories.name')}
          initial={name}
          action={{icon: 'check', label: t('categories.saveName')}}
          onSubmit={newName => {
            store.updateCategory(id, {name: newName});
            setRenaming(false);
          }}
        />
      );
    }

    const moveTo = (to: number) => attempt(() => store.moveCategory(order, to));
    const confirmDelete = () =>
      ask({
        title: t('categories.deleteTitle', {name}),
        text: t('categories.deleteText'),
        confirm: {
          label: t('actions.delete'),
          onPress: () => attempt(() => store.removeCategory(id)),
        },
      });
    return (
      <Row gap="none" style={styles.row}>
        <Touchable
          label={t('categories.rename', {name})}
          onPress={() => setRenaming(true)}
          style={styles.name}>
          <IconLabel icon="edit" iconColor="accent" variant="value">
            {name}
          </IconLabel>
        </Touchable>
        <IconButton
          icon="arrow-upward"
          label={t('categories.moveUp', {name})}
          disabled={order === 0}
          onPress={() => moveTo(order - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t('categories.moveDown', {name})}
          disabled={order === store.categories.length - 1}
          onPress={() => moveTo(order + 1)}
        />
        <IconButton
          icon="delete-outline"
          label={t('categories.delete', {name})}
          onPress={confirmDelete}
        />
      </Row>
    );
  },
);

const useStyles = makeStyles(colors => ({
  row: {
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  name: {flex: 1, paddingLeft: space.m},
}));
