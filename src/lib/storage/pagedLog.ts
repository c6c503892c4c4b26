import * as v from 'valibot';

import type {Cell, Database, Schema, StorageKey} from './database';

/** A list kept in pages, so that adding to it costs the same at any length. */
export class PagedLog<Row> {
  /** Page numbers, oldest first. Rebuilt from the keys if it is ever lost. */
  private readonly index: Cell<number[]>;
  private readonly pages = new Map<number, Cell<Row[]>>();

  constructor(
    private readonly db: Database,
    private readonly key: StorageKey,
    private readonly rowSchema: Schema<Row>,
    private readonly pageSize: number,
  ) {
    this.index = db.cell(key, v.array(v.number()), () =>
      db
        .keysUnder(`${key}/`)
        .map(pageKey => Number(pageKey.slice(key.length + 1)))
        .sort((a, b) => a - b),
    );
  }

  append(row: Row): void {
    const numbers = this.index.get();
    const last = numbers.at(-1) ?? 0;
    const rows = this.page(last).get();
    this.db.commit(() => {
      if (numbers.length > 0 && rows.length < this.pageSize) {
        this.page(last).set([...rows, row]);
      } else {
        this.page(last + 1).set([row]);
        this.index.set([...numbers, last + 1]);
      }
    });
  }

  /** Newest first. Reads only the pages that it takes to find `limit` rows. */
  select(accepts: (row: Row) => boolean, limit = Infinity): Row[] {
    const found: Row[] = [];
    for (const number of [...this.index.get()].reverse()) {
      found.push(...this.page(number).get().filter(accepts).reverse());
      if (found.length >= limit) {
        return found.slice(0, limit);
      }
    }
    return found;
  }

  /** Replaces the newest row that matches, or appends if none does. */
  replace(matches: (row: Row) => boolean, row: Row): void {
    for (const number of [...this.index.get()].reverse()) {
      const page = this.page(number);
      if (page.get().some(matches)) {
        page.set(page.get().map(old => (matches(old) ? row : old)));
        return;
      }
    }
    this.append(row);
  }

  remove(matches: (row: Row) => boolean): void {
    this.db.commit(() => {
      for (const number of this.index.get()) {
        const page = this.page(number);
        if (page.get().some(matches)) {
          page.set(page.get().filter(row => !matches(row)));
        }
        if (page.get().length === 0) {
          page.clear();
          this.index.set(this.index.get().filter(other => other !== number));
        }
      }
    });
  }

  private page(number: number): Cell<Row[]> {
    let page = this.pages.get(number);
    if (!page) {
      const key: StorageKey = `${this.key}/${number}`;
      page = this.db.cell(key, v.array(this.rowSchema), () => []);
      this.pages.set(number, page);
    }
    return page;
  }
}
