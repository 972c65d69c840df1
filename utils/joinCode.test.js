import { normalizeJoinCode } from './joinCode';

it.each([
  ['  k7mp 2xqa ', 'K7MP2XQA'],
  ['k7mp-2xqa', 'K7MP2XQA'],
  ['Ｋ７ＭＰ２ＸＱＡ', 'K7MP2XQA'],
  ['k7m', 'K7M'],
  ['hopline://join/K7MP2XQA', 'K7MP2XQA'],
  ['Join "Friday" on Hopline: https://hopline.test/join/K7MP2XQA', 'K7MP2XQA'],
  ['https://example.com/menu', ''],
])('reads %j as %j', (text, expected) => {
  expect(normalizeJoinCode(text)).toBe(expected);
});
