import {calculateRestockNeed} from './restock';

const dailySales = Array(90).fill(10_000);

it.each([
  ['orders up to 30 days of sales', 120_000, 0, 180_000],
  ['counts open orders as stock', 120_000, 10_000, 170_000],
  ['also covers negative stock', -20_000, 0, 320_000],
])('%s', (_title, stock, onOrder, expected) => {
  expect(calculateRestockNeed({dailySales, stock, onOrder}).quantity).toBe(
    expected,
  );
});

it('suggests nothing at 14 days of cover', () => {
  expect(
    calculateRestockNeed({dailySales, stock: 140_000, onOrder: 0}),
  ).toBeNull();
});

it('suggests nothing without sales', () => {
  expect(
    calculateRestockNeed({dailySales: Array(90).fill(0), stock: 0, onOrder: 0}),
  ).toBeNull();
});
