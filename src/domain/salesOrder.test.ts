import {
  buildRollList,
  buildStockLine,
  toMoney,
  toUnitPrice,
} from '../../dev/inputs';
import {
  calculateBilledQuantity,
  calculateOrderTotal,
  calculateRoundOffDiscount,
  chooseLineUnit,
} from './salesOrder';

function buildOrder(amount, fields = {}) {
  return {
    lines: [buildStockLine({quantity: 1000, unitPrice: toUnitPrice(amount)})],
    discount: 0,
    otherCharges: 0,
    ...fields,
  };
}

it('bills (quantity − rolls × deduction) × percent + adjustment', () => {
  const line = {
    ...buildRollList([50, 52]),
    rollDeduction: 1000,
    billingBasisPoints: 9700,
    billingAdjustment: -500,
  };
  expect(calculateBilledQuantity(line)).toBe(96_500);
});

it('deducts by the roll count of a line without a roll list', () => {
  expect(
    calculateBilledQuantity(
      buildStockLine({quantity: 76_200, rollCount: 3, rollDeduction: 800}),
    ),
  ).toBe(73_800);
});

it('totals lines − discount + other charges', () => {
  expect(
    calculateOrderTotal(buildOrder(100, {discount: 300, otherCharges: 50})),
  ).toBe(9750);
});

describe('round off', () => {
  it('first drops the fraction of 6,402.56', () => {
    expect(calculateRoundOffDiscount(buildOrder(6402.56), 2)).toBe(56);
  });

  it('then drops the last digit', () => {
    expect(
      calculateRoundOffDiscount(buildOrder(6402.56, {discount: 56}), 2),
    ).toBe(256);
  });

  it('stops at tens', () => {
    expect(
      calculateRoundOffDiscount(buildOrder(6452.56, {discount: 256}), 2),
    ).toBe(256);
  });

  it('never makes the goods free', () => {
    expect(
      calculateRoundOffDiscount(buildOrder(3, {otherCharges: toMoney(15)}), 2),
    ).toBe(0);
  });

  it('drops the last digit in a currency without minor units', () => {
    expect(calculateRoundOffDiscount(buildOrder(64.52), 0)).toBe(2);
  });
});

it.each([
  {unit: 'kg', gsm: 180, mode: null, lengthUnit: 'm', expected: 'kg'},
  {unit: 'yd', gsm: null, mode: null, lengthUnit: 'm', expected: 'yd'},
  {unit: 'm', gsm: null, mode: null, lengthUnit: 'yd', expected: 'yd'},
  {unit: 'kg', gsm: 180, mode: 'woven', lengthUnit: 'yd', expected: 'yd'},
  {unit: 'm', gsm: 180, mode: 'knit', lengthUnit: 'm', expected: 'kg'},
  {unit: 'm', gsm: null, mode: 'knit', lengthUnit: 'm', expected: 'm'},
  {unit: 'm', gsm: 180, mode: 'garment', lengthUnit: 'm', expected: 'm'},
  {unit: 'pcs', gsm: null, mode: 'woven', lengthUnit: 'm', expected: 'pcs'},
])(
  'sells a product in $unit with GSM $gsm by the $expected in mode $mode of a shop in $lengthUnit',
  ({unit, gsm, mode, lengthUnit, expected}) => {
    expect(chooseLineUnit({unit, gsm, widthCm: 185}, mode, lengthUnit)).toBe(
      expected,
    );
  },
);
