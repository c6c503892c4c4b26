import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {GroupedStore} from '@recado/lib/categories/groupedStore';
import type {GroupedItem} from '@recado/lib/categories/schema';

import {PickerField} from '../common/atoms';
import {OptionList, Sheet} from '../sheets';
import {NewCategoryField} from './NewCategoryField';

interface Props {
  store: GroupedStore<GroupedItem>;
  value: string | null;
  onChange(categoryId: string | null): void;
}

export const CategoryField = observer(({store, value, onChange}: Props) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('categories.field');
  const choose = (categoryId: string | null) => {
    setOpen(false);
    onChange(categoryId);
  };
  const options = store.categories.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  return (
    <>
      <PickerField
        label={label}
        icon="expand-more"
        value={options.find(option => option.value === value)?.label ?? null}
        placeholder={t('categories.none')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList
            label={label}
            options={[{value: null, label: t('categories.none')}, ...options]}
            value={value}
            onChange={choose}
          />
          <NewCategoryField store={store} onAdded={choose} />
        </Sheet>
      )}
    </>
  );
});
