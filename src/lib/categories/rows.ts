import type {Placement} from './groupedStore';
import {groupItems} from './groups';
import type {Category, GroupedItem} from './schema';

interface HeadingRow {
  type: 'heading';
  key: string;
  category: Category;
  count: number;
}

interface ItemRow<Item> {
  type: 'item';
  key: string;
  item: Item;
}

/** A grouped list as one flat list, so that a drag can cross categories. */
export type Row<Item> = HeadingRow | ItemRow<Item>;

export function toRows<Item extends GroupedItem>(
  allItems: Item[],
  categories: Category[],
): Row<Item>[] {
  return groupItems(allItems, categories).flatMap(({category, items}) => {
    const rows = (category?.collapsed ? [] : items).map((item): Row<Item> => ({
      type: 'item',
      key: `item:${item.id}`,
      item,
    }));
    if (category) {
      const key = `heading:${category.id}`;
      rows.unshift({type: 'heading', key, category, count: items.length});
    }
    return rows;
  });
}

/** Where the row at `from` belongs once it is dropped at `to`. */
export function placementAt<Item extends GroupedItem>(
  rows: Row<Item>[],
  from: number,
  to: number,
): Placement {
  const others = rows.filter((_, index) => index !== from);
  const heading = others
    .slice(0, to)
    .filter(row => row.type === 'heading')
    .at(-1);
  const below = others[to];
  return {
    categoryId: heading?.category.id ?? null,
    beforeId: below?.type === 'item' ? below.item.id : null,
  };
}
