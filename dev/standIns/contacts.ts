import type {ContactsSource} from '@recado/lib/ports';
import {fold} from '@recado/lib/text/normalise';
import {
  includesNumber,
  parseNumber,
  withoutSeparators,
} from '@recado/lib/text/phoneNumber';

import type {PhoneState} from '../phone/state';

export function contactsStandIn(state: PhoneState): ContactsSource {
  const visible = () => (state.granted.contacts ? state.contacts : []);
  return {
    async search(query) {
      if (!state.granted.contacts) {
        return 'denied';
      }
      const letters = fold(query.trim());
      const digits = parseNumber(query) && withoutSeparators(query);
      return state.contacts.filter(({name, number}) =>
        digits
          ? withoutSeparators(number).includes(digits)
          : fold(name).includes(letters),
      );
    },
    nameOf: async number =>
      visible().find(contact => includesNumber([contact.number], number))
        ?.name ?? null,
    numbersOf: async name =>
      visible()
        .filter(contact => contact.name === name)
        .map(contact => contact.number),
  };
}
