import { formatNames } from './formatNames';

test.each([
  [['Mia'], 'Mia'],
  [['Mia', 'Jon'], 'Mia and Jon'],
  [['Mia', 'Jon', 'Sam'], 'Mia, Jon and Sam'],
  [['Mia', 'Jon', 'Sam', 'Ria'], 'Mia, Jon and 2 others'],
])('formats %j', (names, expected) => {
  expect(formatNames(names)).toBe(expected);
});
