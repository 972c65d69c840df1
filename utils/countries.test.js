import { searchCountries } from './countries';

test.each([
  [' FIN ', 'FI'],
  ['aland', 'AX'],
  ['Türk', 'TR'],
  ['turkey', 'TR'],
  ['uk', 'GB'],
  ['usa', 'US'],
  ['scotland', 'GB'],
  ['india', 'IN'],
])('the first match for "%s" is %s', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

test('an unknown name has no matches', () => {
  expect(searchCountries('atlantis')).toEqual([]);
});
