import {tidy} from './normalise';

const COMPARED_DIGITS = 9;
const LONGEST_SHORT_CODE = 6;
const SHORT_NATIONAL_LENGTHS = [7, 8];

/** A number, ready to be compared. */
export interface PhoneNumber {
  /** The last nine digits, or all of them if there are fewer. */
  tail: string;
  /** Set for a national number too short for nine digits to identify it. */
  national: string | null;
  /** Each such number that an international one could be, at home. */
  nationalForms: string[];
}

/** Turns the separators that pasting brings into the ones that people type. */
export const cleanNumber = (text: string) =>
  tidy(text.normalize('NFKC').replace(/[\s.]/g, ' ')).replace(
    /[\u2010-\u2015\u2212]/g,
    '-',
  );

export const withoutSeparators = (text: string) =>
  cleanNumber(text).replace(/[ ()-]/g, '');

/** Null for what is no number, such as a lettered sender. */
export function parseNumber(text: string): PhoneNumber | null {
  const [, plus, digits] = /^(\+?)(\d+)$/.exec(withoutSeparators(text)) ?? [];
  if (!digits) {
    return null;
  }
  const tail = digits.slice(-COMPARED_DIGITS);
  const isShortNational = (form: string) =>
    SHORT_NATIONAL_LENGTHS.includes(form.length);
  if (plus) {
    const withoutCountryCode = [1, 2, 3].map(length => digits.slice(length));
    const nationalForms = withoutCountryCode.filter(isShortNational);
    return {tail, national: null, nationalForms};
  }
  const form = digits.replace(/^0/, '');
  return {
    tail,
    national: isShortNational(form) ? form : null,
    nationalForms: [],
  };
}

export const isSameNumber = (a: PhoneNumber, b: PhoneNumber) =>
  a.tail === b.tail ||
  (a.national !== null && b.nationalForms.includes(a.national)) ||
  (b.national !== null && a.nationalForms.includes(b.national));

export const parseNumbers = (texts: string[]) =>
  texts.flatMap(text => parseNumber(text) ?? []);

export function includesNumber(texts: string[], text: string): boolean {
  const number = parseNumber(text);
  return (
    number !== null &&
    parseNumbers(texts).some(other => isSameNumber(other, number))
  );
}

export const isShortCode = (number: PhoneNumber) =>
  number.tail.length <= LONGEST_SHORT_CODE;
