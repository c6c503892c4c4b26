import type {Category, GroupedItem} from './schema';

export interface Group<Item> {
  /** Null for the uncategorised items, which come first. */
  category: Category | null;
  items: Item[];
}

/** Keeps the items' order within each group. */
export function groupItems<Item extends GroupedItem>(
  items: Item[],
  categories: Category[],
): Group<Item>[] {
  const loose: Group<Item> = {category: null, items: []};
  const named = new Map<string | null, Group<Item>>(
    categories.map(category => [category.id, {category, items: []}]),
  );
  for (const item of items) {
    (named.get(item.categoryId) ?? loose).items.push(item);
  }
  return [loose, ...named.values()];
}

export const renumber = <Record extends {order: number}>(records: Record[]) =>
  records.map((record, order) =>
    record.order === order ? record : {...record, order},
  );

export const inOrder = <Record extends {order: number}>(records: Record[]) =>
  [...records].sort((a, b) => a.order - b.order);

/** The items as they stand on screen, with `order` to match. */
export const arrange = <Item extends GroupedItem>(
  items: Item[],
  categories: Category[],
) =>
  renumber(
    groupItems(items, categories).flatMap(group => {
      const categoryId = group.category?.id ?? null;
      return group.items.map(item =>
        item.categoryId === categoryId ? item : {...item, categoryId},
      );
    }),
  );
