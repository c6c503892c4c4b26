import * as v from 'valibot';

import {atMost, id, instant, requiredText} from '../validation/fields';

export const categoryNameSchema = v.pipe(
  requiredText('nameMissing'),
  atMost(40),
);

export const categorySchema = v.object({
  id,
  kind: v.picklist(['rule', 'schedule']),
  name: categoryNameSchema,
  order: v.number(),
  collapsed: v.boolean(),
});

export type Category = v.InferOutput<typeof categorySchema>;

/** What rules and schedules have in common. */
export const groupedItemSchema = v.object({
  id,
  categoryId: v.nullish(id, null),
  order: v.number(),
  createdAt: instant,
  updatedAt: instant,
});

export type GroupedItem = v.InferOutput<typeof groupedItemSchema>;
