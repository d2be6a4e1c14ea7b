import {screen} from '@testing-library/react-native';
import {toQuantity, toUnitPrice} from '../../dev/inputs';
import {createPurchaseValues} from '../../src/screens/purchases/purchaseValues';
import {getScales} from '../../src/utils/scales';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone} from '../support/phones';
import {addOrder} from '../support/records';
import {addPurchase, addReceipt, setUpShop} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone());
});

async function openList(title) {
  await openAppAs(shop.phone);
  await pressLabel('More');
  await pressText(title);
}

async function openReceipt() {
  await openList('Purchases');
  await pressText(/^P-A1-00001/);
  await pressText('G-A1-00001');
}

it('adds a supplier, and shows its terms on its profile', async () => {
  await openList('Suppliers');
  await pressLabel('New supplier');
  await fillField('Name', 'Keqiao Mill');
  await fillField('Lead time', '12');
  await pressText('Save');
  await pressText('Keqiao Mill');

  expect(await screen.findByText('12 days')).toBeOnTheScreen();
});

it('buys and receives in one step at the last price, and pays a part', async () => {
  await addReceipt(shop, {price: 9.5});
  await openList('Suppliers');
  await pressText('Shengze Weaving');
  await pressLabel('New purchase');
  await pressText('Receive now');
  await pressText('Add product');
  await pressText('Twill 8012');
  await fillField('Quantity', '200');
  await fillField('Paid now', '400');
  await pressText('Receive');

  expect(await screen.findByText('Part paid')).toBeOnTheScreen();
  expect(screen.getByText('¥1,500.00')).toBeOnTheScreen();
});

it('refuses a purchase without a supplier', async () => {
  await openList('Purchases');
  await pressLabel('New purchase');
  await pressText('Place order');

  expect(await screen.findAllByText('Choose a supplier.')).toHaveLength(2);
});

it('edits a draft and places it', async () => {
  await addPurchase(shop, {}, 'draft');
  await openList('Purchases');
  await pressText(/^P-A1-00001/);
  await pressText('Edit');
  await fillField('Quantity', '250');
  await pressText('Save');
  await pressText('Place order');

  expect(await screen.findByText('Receive goods')).toBeOnTheScreen();
  expect(screen.getByText('250 m × 6.00')).toBeOnTheScreen();
});

it('receives an ordered line as two batches', async () => {
  await addPurchase(shop, {quantity: 1000});
  await openList('Purchases');
  await pressText(/^P-A1-00001/);
  await pressText('Receive goods');
  await fillField('Quantity', '600');
  await pressText('Add a batch of Twill 8012');
  await fillField('Quantity', '412');
  await pressText('Receive');

  expect(await screen.findByText('412 m × 6.00')).toBeOnTheScreen();
  expect(screen.getAllByText('¥6,072.00')).not.toHaveLength(0);
});

it('corrects the price of a receipt', async () => {
  await addReceipt(shop, {price: 95});
  await openReceipt();
  await pressText('Correct price');
  await fillField('Right price', '9.5');
  await pressText('Save');

  expect(
    await screen.findByText('100 m × 9.50 · first entered at 95.00'),
  ).toBeOnTheScreen();
});

it('names the quantities when a receipt cannot be voided', async () => {
  await addReceipt(shop, {quantity: 80});
  await addOrder(shop.phone, {
    productId: shop.productId,
    customerId: shop.customerId,
    quantity: 15,
  });
  await openReceipt();
  await pressText('Void');
  await fillField('Reason', 'Keyed twice');
  await pressText('Void this receipt');

  expect(
    await screen.findByText(/only 65 m of its 80 m of Twill/),
  ).toBeOnTheScreen();
});

it('prefills suggested lines, and leaves a missing price to the suggestion', () => {
  const line = {
    productId: shop.productId,
    colour: 'Navy',
    quantity: toQuantity(180),
  };
  const lines = [
    {...line, unitPrice: toUnitPrice(9.5)},
    {...line, unitPrice: null},
  ];

  const values = createPurchaseValues(
    {lines},
    [{id: shop.productId, unit: 'kg'}],
    {today: '2027-03-03', scales: getScales('CNY')},
  );

  expect(values.lines).toMatchObject([
    {
      colour: 'Navy',
      unit: 'kg',
      quantity: '180',
      unitPrice: '9.50',
      isPriceTyped: true,
    },
    {unitPrice: '', isPriceTyped: false},
  ]);
});
