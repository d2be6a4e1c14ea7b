import {
  calculateDueDate,
  getBusinessDate,
  getEndOfDay,
  getMonthEnd,
} from './dates';

it.each([
  ['Asia/Shanghai', '2027-04-01'],
  ['America/Sao_Paulo', '2027-03-31'],
])(
  'dates 00:30 on 1 April in Shanghai, for a shop in %s, as %s',
  (timeZone, expected) => {
    expect(
      getBusinessDate(Date.parse('2027-04-01T00:30+08:00'), timeZone),
    ).toBe(expected);
  },
);

it.each([
  ['Asia/Shanghai', '2027-03-14T15:59:59.999Z'],
  ['Asia/Kathmandu', '2027-03-14T18:14:59.999Z'],
  ['America/New_York', '2027-03-15T03:59:59.999Z'],
])('ends 14 March in %s at %s', (timeZone, expected) => {
  expect(getEndOfDay('2027-03-14', timeZone)).toBe(Date.parse(expected));
});

it.each([
  ['2027-01-31', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2028-02-10', '2028-02-29'],
])('ends the month of %s on %s', (date, expected) => {
  expect(getMonthEnd(date)).toBe(expected);
});

it.each([
  ['orderDate', '2027-04-02'],
  ['monthEnd', '2027-04-30'],
])('counts 30 due days for 3 March from %s', (dueBasis, expected) => {
  expect(calculateDueDate('2027-03-03', {dueDays: 30, dueBasis})).toBe(
    expected,
  );
});
