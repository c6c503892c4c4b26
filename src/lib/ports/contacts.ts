export interface Contact {
  name: string;
  number: string;
}

export interface ContactsSource {
  /** One entry per number, sorted by name. An empty query lists them all. */
  search(query: string): Promise<Contact[] | 'denied'>;
  /** Null when the number is unknown or Contacts is denied. */
  nameOf(number: string): Promise<string | null>;
  /** The numbers saved under exactly this name; none when denied. */
  numbersOf(name: string): Promise<string[]>;
}
