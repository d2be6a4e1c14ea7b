import {convertQuantity, convertUnitPrice} from './units';

const JERSEY = {gsm: 180, widthCm: 185};
const UNMEASURED = {gsm: null, widthCm: null};

it('converts 100 yd to 91.44 m', () => {
  expect(convertQuantity(100_000, 'yd', 'm', UNMEASURED)).toBe(91_440);
});

it('weighs 180 gsm at 185 cm as 0.333 kg/m', () => {
  expect(convertQuantity(1000, 'm', 'kg', JERSEY)).toBe(333);
});

it('does not convert kg without a GSM and a width', () => {
  expect(convertQuantity(1000, 'kg', 'm', UNMEASURED)).toBeNull();
});

it('does not convert pieces', () => {
  expect(convertQuantity(1000, 'pcs', 'm', JERSEY)).toBeNull();
});

it('converts 10.00 a metre to 9.144 a yard', () => {
  expect(convertUnitPrice(100_000, 'm', 'yd', UNMEASURED)).toBe(91_440);
});
