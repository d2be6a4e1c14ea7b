import {calculateCreditExcess, isApprovalRequired} from './credit';

it.each([
  {creditLimit: null, balance: 9e9, paidAmount: 0, expected: 0},
  {creditLimit: 1500, balance: 500, paidAmount: 0, expected: 0},
  {creditLimit: 1500, balance: 800, paidAmount: 100, expected: 200},
  {creditLimit: 0, balance: 0, paidAmount: 999, expected: 1},
  {creditLimit: 0, balance: 0, paidAmount: 1000, expected: 0},
])(
  'exceeds the limit $creditLimit by $expected with balance $balance, total 1000 and $paidAmount paid',
  ({expected, paidAmount, ...customer}) => {
    expect(calculateCreditExcess(customer, {total: 1000, paidAmount})).toBe(
      expected,
    );
  },
);

it.each([
  ['sales', 'D', true],
  ['sales', 'C', false],
  ['sales', undefined, false],
  ['owner', 'D', false],
])(
  'requires approval for role %s and rating %s: %s',
  (role, rating, expected) => {
    expect(isApprovalRequired(role, rating)).toBe(expected);
  },
);
