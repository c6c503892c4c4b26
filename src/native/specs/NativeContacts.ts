import {TurboModuleRegistry, type TurboModule} from 'react-native';

type ContactRow = {name: string; number: string};

/** Each call gives null without the Contacts permission. */
export interface Spec extends TurboModule {
  search(query: string): Promise<ContactRow[] | null>;
  withNumber(number: string): Promise<ContactRow[] | null>;
  withName(name: string): Promise<ContactRow[] | null>;
}

export const NativeContacts =
  TurboModuleRegistry.getEnforcing<Spec>('RecadoContacts');
