import type {TFunction} from 'i18next';

import type {Matcher} from './schema';

/** Such as: Sender contains “Bank”, message has “code”. */
export function describeMatcher(t: TFunction, matcher: Matcher): string {
  const {matchType, matchValue, contactName, bodyContains} = matcher;
  const sender = t(`rules.matcher.${matchType}`, {
    value: (matchType === 'contact' && contactName) || matchValue,
  });
  return bodyContains
    ? t('rules.matcher.withBody', {sender, text: bodyContains})
    : sender;
}
