import type {ImportMode} from '@recado/lib/backup/restore';
import type {Contact} from '@recado/lib/ports';
import type {Rule} from '@recado/lib/rules/schema';
import type {Schedule, ScheduleDraft} from '@recado/lib/schedules/schema';
import type {Settings} from '@recado/lib/settings/schema';

import type {PhoneState} from '../phone/state';
import type {Chat} from '../phone/virtualPhone';

/** `docs/testing.md` describes this format. Instants are ISO strings. */
export interface Scenario extends SetUp {
  title?: string;
  start?: string;
  zone?: string;
  contacts?: Contact[];
  steps?: Step[];
}

export interface SetUp {
  settings?: Partial<Settings>;
  rules?: Partial<Rule>[];
  schedules?: Partial<ScheduleDraft & Pick<Schedule, 'id' | 'status'>>[];
}

export interface PhoneChange extends Partial<
  Pick<PhoneState, 'network' | 'roaming' | 'zone'>
> {
  smsPermission?: boolean;
  contactsPermission?: boolean;
  clock?: string;
}

interface ListedMessage {
  sender?: string | null;
  text: string;
  stamp: string;
  fromSelf?: boolean;
}

export type Step =
  | {sms: {from: string; body: string; stamp?: string}}
  | {chat: Partial<Omit<Chat, 'messages'>> & {messages?: ListedMessage[]}}
  | {wait: string}
  | {off: string}
  | {restart: 'now' | 'after next send'}
  | {phone: PhoneChange}
  | {settings: Partial<Settings>}
  | {toggle: {id: string; enabled: boolean}}
  | {import: {mode: ImportMode; text: string}};
