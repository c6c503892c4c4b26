import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {GroupedItem} from '@recado/lib/categories/schema';

import {FieldMessage} from '../common/atoms';
import {Sheet} from '../sheets';
import {CategoryRow} from './CategoryRow';
import {NewCategoryField} from './NewCategoryField';

interface Props {
  store: GroupedStore<GroupedItem>;
  onClose(): void;
}

export const CategoriesSheet = observer(({store, onClose}: Props) => {
  const {t} = useTranslation();
  return (
    <Sheet title={t('categories.title')} onClose={onClose}>
      <FieldMessage hint={t(`categories.purpose.${store.kind}`)} />
      {store.categories.map(category => (
        <CategoryRow key={category.id} store={store} category={category} />
      ))}
      <NewCategoryField store={store} />
    </Sheet>
  );
});
