import type {ContactsSource} from '../ports';
import {tidy} from '../text/normalise';
import {parseNumber} from '../text/phoneNumber';
import type {Channel} from './schema';

export interface Sender {
  /** The SMS address as received, or the chat's name. */
  label: string;
  /** The address, or the numbers that Contacts has for the name. */
  addresses: string[];
  name: string | null;
}

/** What rules are held against. */
export interface Message {
  channel: Channel;
  sender: Sender;
  body: string;
  /** The network's or the chat's timestamp, where there is one. */
  stamp: number | null;
}

/** All that is known of a sender without Contacts. */
export function bareSender(channel: Channel, from: string): Sender {
  const label = tidy(from);
  return channel === 'sms' || parseNumber(label)
    ? {label, addresses: [label], name: null}
    : {label, addresses: [], name: label};
}

/** Adds the missing half: a number's name, or a name's numbers. */
export async function lookUpSender(
  sender: Sender,
  contacts: ContactsSource,
): Promise<Sender> {
  if (sender.name) {
    return {...sender, addresses: await contacts.numbersOf(sender.name)};
  }
  const name =
    parseNumber(sender.label) && (await contacts.nameOf(sender.label));
  return {...sender, name: name && tidy(name)};
}
