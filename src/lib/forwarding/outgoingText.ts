import type {Settings} from '../settings/schema';
import {isBlank} from '../text/normalise';

/** In every outgoing text, whatever the app's language. */
export const FROM = 'From ';

export function outgoingText(
  sender: string,
  body: string,
  {prefixEnabled, prefix}: Pick<Settings, 'prefixEnabled' | 'prefix'>,
): string {
  const lead = prefixEnabled && !isBlank(prefix) ? `${prefix} ` : '';
  return `${lead}${FROM}${sender}: ${body}`;
}
