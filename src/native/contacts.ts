import type {Contact, ContactsSource} from '@recado/lib/ports';

import {NativeContacts} from './specs/NativeContacts';

/** Android lists a number once for each account that holds it. */
function distinct(rows: Contact[]): Contact[] {
  const unique = new Map<string, Contact>();
  for (const row of rows) {
    const dialled = row.number.replace(/[^\d+]/g, '');
    const key = `${dialled} ${row.name}`;
    if (dialled !== '' && !unique.has(key)) {
      unique.set(key, row);
    }
  }
  return [...unique.values()];
}

export const contacts: ContactsSource = {
  async search(query) {
    const rows = await NativeContacts.search(query.trim());
    return rows ? distinct(rows) : 'denied';
  },

  async nameOf(number) {
    // Android's look-up throws when it is given no number.
    if (number.trim() === '') {
      return null;
    }
    const rows = await NativeContacts.withNumber(number);
    return rows?.[0]?.name || null;
  },

  async numbersOf(name) {
    const rows = await NativeContacts.withName(name);
    return distinct(rows ?? []).map(contact => contact.number);
  },
};
