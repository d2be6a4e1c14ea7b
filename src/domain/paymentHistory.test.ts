import {suggestCreditRating, summarizePayments} from './paymentHistory';

function buildSale(billId, amount, dueDate) {
  return {kind: 'sale', amount, billId, dueDate, businessDate: '2027-01-01'};
}

function buildReceipt(amount, businessDate, billId = null) {
  return {
    kind: 'receipt',
    amount: -amount,
    billId,
    dueDate: null,
    businessDate,
  };
}

it('weights the days late by the amount paid', () => {
  expect(
    summarizePayments([
      buildSale('a', 1000, '2027-02-01'),
      buildReceipt(750, '2027-01-10'),
      buildReceipt(250, '2027-02-21'),
    ]),
  ).toEqual({paidBillCount: 1, averageDaysLate: 5});
});

it('applies a receipt to the bill that it names', () => {
  expect(
    summarizePayments([
      buildSale('a', 100, '2027-01-01'),
      buildSale('b', 100, '2027-03-01'),
      buildReceipt(100, '2027-03-01', 'b'),
    ]),
  ).toEqual({paidBillCount: 1, averageDaysLate: 0});
});

it('counts a bill that an advance covers as paid on time', () => {
  expect(
    summarizePayments([
      buildReceipt(100, '2026-12-01'),
      buildSale('a', 100, '2027-02-01'),
    ]),
  ).toEqual({
    paidBillCount: 1,
    averageDaysLate: 0,
  });
});

it.each(['return', 'writeOff'])('does not count a %s as a payment', kind => {
  const entries = [
    buildSale('a', 100, '2027-01-01'),
    {...buildReceipt(100, '2027-06-01'), kind},
  ];
  expect(summarizePayments(entries).paidBillCount).toBe(0);
});

it.each([
  [2, 0, 0, null],
  [3, 3, 0, 'A'],
  [3, 4, 0, 'B'],
  [3, 0, 30, 'B'],
  [3, 16, 0, 'C'],
  [0, 0, 31, 'C'],
  [3, 61, 0, 'D'],
  [3, 0, 91, 'D'],
])(
  'rates %d bills paid %d days late, with %d days overdue, as %s',
  (paidBillCount, averageDaysLate, overdueDays, expected) => {
    expect(
      suggestCreditRating({paidBillCount, averageDaysLate}, overdueDays),
    ).toBe(expected);
  },
);
