import {calculateTurnoverDays, classifySalesValues} from './abc';

describe('classifySalesValues', () => {
  it.each([
    [
      'uses the cumulative share that includes the product',
      [70, 20, 10],
      'ABC',
    ],
    ['always puts the top seller in A', [85, 10, 5], 'ABC'],
    ['includes exactly 80% in A and exactly 95% in B', [50, 30, 15, 5], 'AABC'],
    ['keeps the input order', [10, 70, 20], 'CAB'],
    ['puts products without sales in C', [0, 0], 'CC'],
    ['leaves net returns out of the total', [70, -50, 20, 10], 'ACBC'],
    ['ranks equal values in input order', [1, 1, 1, 1, 1], 'AAAAC'],
    ['accepts no products', [], ''],
  ])('%s', (_title, salesValues, expected) => {
    expect(classifySalesValues(salesValues).join('')).toBe(expected);
  });
});

describe('calculateTurnoverDays', () => {
  it('divides the average stock by the daily cost of sales', () => {
    expect(calculateTurnoverDays(900_000, 2_700_000)).toBe(30);
  });

  it('is null without a cost of sales', () => {
    expect(calculateTurnoverDays(900_000, 0)).toBeNull();
  });
});
