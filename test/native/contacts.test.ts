import {contacts} from '@recado/native/contacts';
import {NativeContacts} from '@recado/native/specs/NativeContacts';

jest.mock('@recado/native/specs/NativeContacts', () => ({
  NativeContacts: {
    search: jest.fn(),
    withName: jest.fn(),
    withNumber: jest.fn(),
  },
}));

const ANA = {name: 'Ana', number: '+351 912 345 678'};

function answer(rows) {
  Object.values(NativeContacts).forEach(call =>
    call.mockReset().mockResolvedValue(rows),
  );
}

test('a number that two accounts hold is listed once for each name', async () => {
  const home = {...ANA, name: 'Home'};
  answer([ANA, {...ANA, number: '+351912345678'}, {...ANA, number: ''}, home]);

  expect(await contacts.search(' 912 ')).toEqual([ANA, home]);
  expect(NativeContacts.search).toHaveBeenCalledWith('912');
});

test('looks up a name by number, and numbers by name', async () => {
  answer([ANA]);

  expect(await contacts.nameOf('912345678')).toBe('Ana');
  expect(await contacts.numbersOf('Ana')).toEqual([ANA.number]);
});

test('tells a denied search from an empty one', async () => {
  answer([]);
  expect(await contacts.search('')).toEqual([]);

  answer(null);
  expect(await contacts.search('')).toBe('denied');
});

test('look-ups find nothing when Contacts is denied', async () => {
  answer(null);

  expect(await contacts.nameOf('912345678')).toBeNull();
  expect(await contacts.numbersOf('Ana')).toEqual([]);
});

test('a withheld number is not looked up', async () => {
  answer([ANA]);

  expect(await contacts.nameOf('')).toBeNull();
  expect(NativeContacts.withNumber).not.toHaveBeenCalled();
});
