import {expect, it} from 'vitest';
import {formatMoney, getMinorDigits} from '../src/currency.js';

it.each([
  ['CNY', 2],
  ['JPY', 0],
  ['PKR', 2],
  ['IDR', 2],
  ['IQD', 3],
])('gives %s its %i minor digits of ISO 4217', (currency, expectedCount) => {
  expect(getMinorDigits(currency)).toBe(expectedCount);
});

it.each([
  ['CNY', '¥7,444.20'],
  ['JPY', '¥744,420'],
])('formats 744420 minor units of %s as %s', (currency, expectedText) => {
  expect(formatMoney(744_420, currency, 'en-GB')).toBe(expectedText);
});
