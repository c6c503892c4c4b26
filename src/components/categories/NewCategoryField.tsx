import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {GroupedItem} from '@recado/lib/categories/schema';

import {CategoryNameField} from './CategoryNameField';

interface Props {
  store: GroupedStore<GroupedItem>;
  onAdded?(id: string): void;
}

export const NewCategoryField = observer(({store, onAdded}: Props) => {
  const {t} = useTranslation();
  return (
    <CategoryNameField
      key={store.categories.length}
      label={t('categories.new')}
      initial=""
      action={{icon: 'add-circle', label: t('categories.add')}}
      onSubmit={name => {
        const id = store.addCategory(name);
        onAdded?.(id);
      }}
    />
  );
});
