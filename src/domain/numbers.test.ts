import fc from 'fast-check';
import {sumBy} from '../utils/collections';
import {
  calculateLineAmount,
  multiplyAndDivide,
  splitIntoPositiveShares,
  splitProportionally,
} from './numbers';

it('bills 20.15 × 12.70 as 255.91', () => {
  expect(calculateLineAmount(20_150, 127_000)).toBe(25_591);
});

it.each([
  [5, 3],
  [-5, -3],
  [4, 2],
])('rounds %i ÷ 2 half away from zero', (value, expected) => {
  expect(multiplyAndDivide(value, 1, 2)).toBe(expected);
});

it('stays exact when the product exceeds 2^53', () => {
  // The product ends in 49,999, which a double rounds up to the half.
  expect(calculateLineAmount(1_000_000_001, 1_000_049_999)).toBe(
    10_000_500_000_000,
  );
});

it('refuses a fractional quantity', () => {
  expect(() => calculateLineAmount(1.5, 100)).toThrow(RangeError);
});

it('splits a total into shares that sum to it', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.nat(), {minLength: 1}),
      (total, weights) => {
        expect(sumBy(splitProportionally(total, weights), Number)).toBe(total);
      },
    ),
    {seed: 1},
  );
});

it('gives a tiny weight a positive share', () => {
  expect(splitIntoPositiveShares(33_300, [100_000, 1])).toEqual([33_299, 1]);
});
