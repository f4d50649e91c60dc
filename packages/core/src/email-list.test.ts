import { expect, test } from 'vitest';
import { parseEmailList } from './email-list.ts';

function getEmails(text: string) {
  return parseEmailList(text).entries.map((entry) => entry.email);
}

test.each([
  ['commas', 'tom@a.example,lena@a.example'],
  ['semicolons', 'tom@a.example; lena@a.example;'],
  ['spaces', ' tom@a.example  lena@a.example '],
  ['Windows line breaks', 'tom@a.example\r\n\r\nlena@a.example\r\n'],
  ['spreadsheet columns', 'Name\tE-Mail\tTeam\nTom N.\ttom@a.example\tSales\nLena\tlena@a.example\tOps'],
  ['CSV rows', 'First name;Email address\n"Tom";"tom@a.example"\n"Lena";"lena@a.example"'],
  ['mailto links', 'mailto:tom@a.example, <mailto:lena@a.example>'],
  ['a sentence', "Please add 'tom@a.example' and lena@a.example."],
  ['invisible characters', '\u202Atom@a.example\u202C,\u00A0lena@a.example\u200B'],
  ['upper case and duplicates', 'Tom@A.example, lena@a.example, tom@a.example'],
  ['addresses as display names', '"tom@a.example" <tom@a.example>, "lena.brandt" <lena@a.example>'],
])('parses a list with %s', (_format, text) => {
  expect(getEmails(text)).toEqual(['tom@a.example', 'lena@a.example']);
  expect(parseEmailList(text).invalidEntries).toEqual([]);
});

test.each([
  'Tom Neumann <tom@a.example>',
  '"Neumann, Tom" <tom@a.example>',
  "'Tom Neumann' <tom@a.example>",
  '„Tom Neumann“ <tom@a.example>',
  'To: Tom Neumann <tom@a.example>',
  'An: Neumann, Tom <tom@a.example>',
  'lena@a.example; Neumann, Tom (Sales) <tom@a.example>',
  'Lena Brandt <lena@a.example>, Tom Neumann <tom@a.example>',
])('reads the name from %s', (text) => {
  expect(parseEmailList(text).entries.at(-1)).toEqual({
    email: 'tom@a.example',
    firstName: 'Tom',
    lastName: 'Neumann',
  });
});

test('ignores an address that is the display name of another', () => {
  expect(getEmails('"tom@private.example" <tom@a.example>')).toEqual(['tom@a.example']);
});

test('keeps an apostrophe and a plus sign in an address', () => {
  expect(getEmails("sean.o'brien+cards@a.example")).toEqual(["sean.o'brien+cards@a.example"]);
});

test('reports mistyped addresses beside the valid ones', () => {
  const list = parseEmailList('tom@a.example, lena@a, jonas.a.example\nAylin Yilmaz');

  expect(list.entries).toHaveLength(1);
  expect(list.invalidEntries).toEqual(['lena@a', 'jonas.a.example', 'Aylin Yilmaz']);
});
