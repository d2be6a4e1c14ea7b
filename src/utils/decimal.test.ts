import {formatDecimal, parseDecimal} from './decimal';
import {getScales} from './scales';

it.each([
  ['24.5', 2450],
  ['24,50', 2450],
  ['２４．５', 2450],
  ['24。5', 2450],
  ['1,250.50', 125_050],
  ['1.250,50', 125_050],
  ['1 250', 125_000],
  ['.5', 50],
  ['−3', -300],
])('parses %s as %i hundredths', (text, expected) => {
  expect(parseDecimal(text, 2)).toBe(expected);
});

it.each(['', '.', 'abc', '1e3', '1.2.3', '1,2,3', '1.234', '9'.repeat(14)])(
  'refuses %j',
  text => {
    expect(parseDecimal(text, 2)).toBeNull();
  },
);

it('gives JPY no minor digits', () => {
  const {money} = getScales('JPY');
  expect([parseDecimal('1,250', money), parseDecimal('1.5', money)]).toEqual([
    1250,
    null,
  ]);
});

it('formats a grouped negative amount', () => {
  expect(
    formatDecimal(-640_250, 2, {minFractionDigits: 2, isGrouped: true}),
  ).toBe('−6,402.50');
});
