import {BLANK_VALUES, evaluateCalculation} from './calculator.validation';

const evaluateFields = (mode, fields) =>
  evaluateCalculation(mode, {...BLANK_VALUES, ...fields});

it.each([
  ['woven', {gsm: '200', widthCm: '150'}, {weightPerMetre: 3000, quantity: 0}],
  [
    'woven',
    {gsm: '65', widthCm: '150', length: '1000'},
    {weightPerMetre: 975, quantity: 97_500, unit: 'kg'},
  ],
  ['knit', {fabricWeight: '100', loss: '8'}, {quantity: 108_696, unit: 'kg'}],
  ['knit', {fabricWeight: '100', loss: '0'}, {quantity: 100_000}],
  [
    'garment',
    {usagePerPiece: '1.35', pieceCount: '200', waste: '3'},
    {quantity: 278_100, unit: 'm'},
  ],
  [
    'garment',
    {usagePerPiece: '1', pieceCount: '100', waste: '49.99'},
    {quantity: 149_990},
  ],
])('calculates %s from %j', (mode, fields, expected) => {
  expect(evaluateFields(mode, fields).result).toMatchObject(expected);
});

it.each([
  [
    'woven',
    {gsm: '0', widthCm: '-1'},
    {gsm: 'mustBePositive', widthCm: 'mustBePositive'},
  ],
  [
    'woven',
    {gsm: 'abc', widthCm: '99999'},
    {gsm: 'notANumber', widthCm: 'numberTooLarge'},
  ],
  ['knit', {fabricWeight: '100', loss: '50'}, {loss: 'lossTooHigh'}],
  [
    'garment',
    {usagePerPiece: '1', pieceCount: '1.5', waste: '-1'},
    {pieceCount: 'tooManyDecimals', waste: 'mustNotBeNegative'},
  ],
  ['garment', {}, {}],
])('gives no %s result from %j', (mode, fields, errorCodes) => {
  expect(evaluateFields(mode, fields)).toEqual({result: null, errorCodes});
});
