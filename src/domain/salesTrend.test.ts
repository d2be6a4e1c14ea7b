import {
  calculateChange,
  getChartRange,
  getPriorRange,
  splitDateRange,
} from './salesTrend';

it.each([
  ['today', '2027-03-01', '2027-02-28', '2027-02-28'],
  ['last7Days', '2027-03-14', '2027-03-01', '2027-03-07'],
  ['month', '2027-03-10', '2027-02-01', '2027-02-10'],
  ['month', '2027-03-31', '2027-02-01', '2027-02-28'],
])('compares %s on %s with %s to %s', (period, today, fromDate, toDate) => {
  expect(getPriorRange(period, today)).toEqual({fromDate, toDate});
});

it.each([0, -100])('has no change from a prior value of %d', priorValue => {
  expect(calculateChange(500, priorValue)).toBeNull();
});

it('clips the first and the last month to the range', () => {
  expect(
    splitDateRange({fromDate: '2027-01-20', toDate: '2027-03-05'}, 'month'),
  ).toEqual([
    {fromDate: '2027-01-20', toDate: '2027-01-31'},
    {fromDate: '2027-02-01', toDate: '2027-02-28'},
    {fromDate: '2027-03-01', toDate: '2027-03-05'},
  ]);
});

it.each(['2027-01-01', '2027-02-28', '2028-03-31'])(
  'charts 12 months up to %s',
  date => {
    const range = getChartRange({fromDate: date, toDate: date}, 'month');
    expect(splitDateRange(range, 'month')).toHaveLength(12);
  },
);
