import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import en from './strings/en.json';
import pt from './strings/pt.json';

export interface Namespaces {
  translation: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Namespaces;
  }
}

let instance: i18n | undefined;

/** Made on first use, so that a forward leaves before any string is loaded. */
export function translations(): i18n {
  if (!instance) {
    instance = createInstance();
    instance.init({
      lng: 'en',
      resources: {
        en: {translation: en},
        pt: {translation: pt satisfies typeof en},
      },
      initAsync: false,
      interpolation: {escapeValue: false},
    });
  }
  return instance;
}
