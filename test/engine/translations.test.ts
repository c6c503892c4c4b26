import en from '@i18n/strings/en.json';
import pt from '@i18n/strings/pt.json';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholders = strings =>
  Object.fromEntries(
    flatten(strings).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}/g)),
    ]),
  );

test('English and Portuguese have the same keys and placeholders', () => {
  expect(placeholders(pt)).toEqual(placeholders(en));
});

test('no string is blank', () => {
  expect(flatten({en, pt}).filter(([, text]) => !text.trim())).toEqual([]);
});
