import * as v from 'valibot';

import {atMost} from '../validation/fields';

export const PREFIX_LIMIT = 30;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'pt'] as const;

export const settingsSchema = v.object({
  masterEnabled: v.boolean(),
  prefixEnabled: v.boolean(),
  prefix: v.pipe(v.string(), atMost(PREFIX_LIMIT)),
  allowRoaming: v.boolean(),
  notifyOnForward: v.boolean(),
  theme: v.picklist(THEME_CHOICES),
  dynamicColor: v.boolean(),
  language: v.picklist(LANGUAGE_CHOICES),
  diagnostics: v.boolean(),
  onboarded: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  masterEnabled: true,
  prefixEnabled: false,
  prefix: 'Fwd:',
  allowRoaming: false,
  notifyOnForward: true,
  theme: 'system',
  dynamicColor: true,
  language: 'system',
  diagnostics: false,
  onboarded: false,
};
