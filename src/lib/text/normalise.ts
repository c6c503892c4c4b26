const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Drops outer spaces, and the invisible marks that wrap names and numbers. */
export const tidy = (text: string) => text.replace(DIRECTION_MARKS, '').trim();

/** Upper case, because lower case spells a Greek sigma in two ways. */
export const fold = (text: string) =>
  text.normalize('NFKD').replace(ACCENTS, '').toUpperCase();

export const isBlank = (text: string) => tidy(text) === '';
