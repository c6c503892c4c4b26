export type Language = 'en' | 'pt';

export function resolveLanguage(
  choice: Language | 'system',
  phoneLocale: string,
): Language {
  if (choice !== 'system') {
    return choice;
  }
  return /^pt\b/i.test(phoneLocale) ? 'pt' : 'en';
}
