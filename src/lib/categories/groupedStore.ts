import * as v from 'valibot';

import {memoize} from '../memoize';
import type {EnginePorts} from '../ports';
import type {Cell, Database, Schema} from '../storage/database';
import {toIso} from '../time/localTime';
import {arrange, renumber} from './groups';
import {
  type Category,
  categoryNameSchema,
  categorySchema,
  type GroupedItem,
} from './schema';

export interface Placement {
  categoryId: string | null;
  /** Null for the end of the group. */
  beforeId: string | null;
}

/** Ordered items in ordered categories: the shape of rules and of schedules. */
export class GroupedStore<Item extends GroupedItem> {
  private readonly itemCell: Cell<Item[]>;
  private readonly categoryCell: Cell<Category[]>;
  private readonly ownOf = memoize((categories: Category[]) =>
    categories.filter(category => category.kind === this.kind),
  );

  constructor(
    protected readonly db: Database,
    protected readonly ports: Pick<
      EnginePorts,
      'clock' | 'device' | 'scheduler'
    >,
    readonly kind: Category['kind'],
    itemSchema: Schema<Item>,
  ) {
    this.itemCell = db.cell(`setup/${kind}s`, v.array(itemSchema), () => []);
    this.categoryCell = db.cell(
      'setup/categories',
      v.array(categorySchema),
      () => [],
    );
  }

  /** In screen order, which for rules is the order of evaluation. */
  get items(): Item[] {
    return this.itemCell.get();
  }

  get categories(): Category[] {
    return this.ownOf(this.categoryCell.get());
  }

  find(id: string | undefined): Item | undefined {
    return this.items.find(item => item.id === id);
  }

  replaceAll(items: Item[], categories = this.categories): void {
    this.db.commit(() => {
      if (categories !== this.categories) {
        const others = this.categoryCell
          .get()
          .filter(({kind}) => kind !== this.kind);
        this.categoryCell.set([...others, ...renumber(categories)]);
      }
      this.itemCell.set(arrange(items, categories));
    });
  }

  remove(id: string): void {
    this.replaceAll(this.without(id));
  }

  move(id: string, {categoryId, beforeId}: Placement): void {
    const item = this.find(id);
    if (item) {
      const items = this.without(id);
      const before = items.findIndex(other => other.id === beforeId);
      items.splice(before < 0 ? items.length : before, 0, {
        ...item,
        categoryId,
      });
      this.replaceAll(items);
    }
  }

  /** Returns the new category's id. */
  addCategory(name: string): string {
    const category: Category = {
      id: this.ports.device.newId(),
      kind: this.kind,
      name: v.parse(categoryNameSchema, name),
      order: this.categories.length,
      collapsed: false,
    };
    this.replaceAll(this.items, [...this.categories, category]);
    return category.id;
  }

  updateCategory(
    id: string,
    changes: Partial<Pick<Category, 'name' | 'collapsed'>>,
  ): void {
    const categories = this.categories.map(category =>
      category.id === id
        ? v.parse(categorySchema, {...category, ...changes})
        : category,
    );
    this.replaceAll(this.items, categories);
  }

  moveCategory(from: number, to: number): void {
    const categories = [...this.categories];
    categories.splice(to, 0, ...categories.splice(from, 1));
    this.replaceAll(this.items, categories);
  }

  /** Its items stay, after the uncategorised ones. */
  removeCategory(id: string): void {
    const kept = this.categories.filter(category => category.id !== id);
    this.replaceAll(this.items, kept);
  }

  /** An item that is new, or new to its category, goes last in it. */
  protected put(item: Item): void {
    this.replaceAll(
      this.find(item.id)?.categoryId === item.categoryId
        ? this.items.map(old => (old.id === item.id ? item : old))
        : [...this.without(item.id), item],
    );
  }

  /** The fields that an editor does not show, as of now. */
  protected bookkeeping(id: string) {
    const now = toIso(this.ports.clock.now());
    const {order = 0, createdAt = now} = this.find(id) ?? {};
    return {id, order, createdAt, updatedAt: now};
  }

  private without(id: string): Item[] {
    return this.items.filter(item => item.id !== id);
  }
}
