import {useTranslation} from 'react-i18next';

import {translations} from '@i18n/translations';
import {requiredContext} from '@recado/hooks/requiredContext';

import type {BrowserPhone} from '../browser/browserPhone';
import en from './strings/en.json';
import pt from './strings/pt.json';

declare module '@i18n/translations' {
  interface Namespaces {
    panel: typeof en;
  }
}

translations().addResourceBundle('en', 'panel', en);
translations().addResourceBundle('pt', 'panel', pt satisfies typeof en);

const [PhoneContext, usePhone] = requiredContext<BrowserPhone>('Phone');

export {PhoneContext};

/** The phone, and the panel's own strings. Use it in an observer. */
export function usePanel() {
  const phone = usePhone().observe();
  return {
    phone,
    state: phone.state,
    t: useTranslation(['panel', 'translation']).t,
  };
}
