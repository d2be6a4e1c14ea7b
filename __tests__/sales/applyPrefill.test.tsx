import {applyPrefill} from '../../src/screens/sales/applyPrefill';
import {createOrderValues} from '../../src/screens/sales/order.validation';
import {getScales} from '../../src/utils/scales';

const JERSEY = {
  id: 'jersey',
  unit: 'kg',
  gsm: 180,
  widthCm: 185,
  colours: ['Black'],
};

function applyToValues(values, prefill) {
  return applyPrefill({...createOrderValues(), ...values}, prefill, {
    products: [JERSEY],
    lengthUnit: 'm',
    scales: getScales('CNY'),
  });
}

it("gives a bare line the product's unit, colour and mode", () => {
  expect(applyToValues({}, {lines: [{productId: 'jersey'}]})).toMatchObject({
    mode: 'knit',
    lines: [{unit: 'kg', colour: 'Black', quantity: '', isPriceTyped: false}],
  });
});

it('gives a bare line the unit of a chosen mode', () => {
  expect(
    applyToValues({isModeChosen: true}, {lines: [{productId: 'jersey'}]}),
  ).toMatchObject({mode: 'woven', lines: [{unit: 'm'}]});
});

it('keeps a price of 0 from being replaced by the suggestion', () => {
  expect(
    applyToValues({}, {lines: [{productId: 'jersey', unitPrice: 0}]}).lines,
  ).toMatchObject([{unitPrice: '0.00', isPriceTyped: true}]);
});

it('keeps a contradicted customer and paid amount, and marks them as doubtful', () => {
  expect(
    applyToValues(
      {customerId: 'lin', paidAmount: '5'},
      {customerId: 'wang', paidAmount: 900},
    ),
  ).toMatchObject({
    customerId: 'lin',
    paidAmount: '5',
    doubtfulFields: ['customerId', 'paidAmount'],
  });
});
