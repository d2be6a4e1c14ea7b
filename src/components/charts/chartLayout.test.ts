import {calculateTicks, formatAxisValue} from './chartLayout';

it.each([
  [
    [0, 2900],
    [0, 1000, 2000, 3000],
  ],
  [
    [-400, 0, 900],
    [-500, 0, 500, 1000],
  ],
  [
    [1230, 1290],
    [1220, 1240, 1260, 1280, 1300],
  ],
  [
    [1280, 1280],
    [1000, 1500],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('encloses %j in the ticks %j', (values, expected) => {
  expect(calculateTicks(values)).toEqual(expected);
});

it.each([
  [1_500_000, 'en', '15k'],
  [1_500_000, 'zh', '1.5万'],
  [500_000, 'zh', '5,000'],
  [-250_000_000, 'en', '−2.5M'],
  [20_000_000_000, 'zh', '2亿'],
])('abbreviates %d minor units in %s as %s', (value, language, expected) => {
  expect(formatAxisValue(value, 2, language)).toBe(expected);
});
