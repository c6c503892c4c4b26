import * as v from 'valibot';

import {groupedItemSchema} from '../categories/schema';
import {optionalText, phoneNumber, requiredText} from '../validation/fields';
import {problem} from '../validation/problems';

export const MATCH_TYPES = ['any', 'contains', 'exact', 'contact'] as const;
export const CHANNELS = ['sms', 'rcs'] as const;

export type Channel = (typeof CHANNELS)[number];

/** The part of a rule that says which messages it takes. */
export const matcherSchema = v.object({
  matchType: v.picklist(MATCH_TYPES),
  matchValue: v.string(),
  contactName: optionalText,
  bodyContains: optionalText,
});

export type Matcher = v.InferOutput<typeof matcherSchema>;

const looseRuleSchema = v.object({
  ...groupedItemSchema.entries,
  name: optionalText,
  ...matcherSchema.entries,
  targetNumber: phoneNumber,
  sources: v.pipe(
    v.object({sms: v.boolean(), rcs: v.boolean()}),
    v.check(({sms, rcs}) => sms || rcs, problem('noSource')),
  ),
  enabled: v.boolean(),
});

export type Rule = v.InferOutput<typeof looseRuleSchema>;

const matching = (
  types: Matcher['matchType'][],
  matchValue: v.GenericSchema<string>,
) =>
  v.object({
    ...looseRuleSchema.entries,
    matchType: v.picklist(types),
    matchValue,
  });

export const ruleSchema = v.variant('matchType', [
  matching(['any'], v.string()),
  matching(['contains'], requiredText('senderMissing')),
  matching(['exact', 'contact'], phoneNumber),
]);

export type RuleDraft = Omit<Rule, 'id' | 'order' | 'createdAt' | 'updatedAt'>;

export const BLANK_RULE: RuleDraft = {
  name: null,
  matchType: 'contains',
  matchValue: '',
  contactName: null,
  bodyContains: null,
  targetNumber: '',
  sources: {sms: true, rcs: true},
  categoryId: null,
  enabled: true,
};
