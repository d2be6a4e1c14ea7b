import {screen} from '@testing-library/react-native';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {createDyeingShop, receiveLot, sendOrder} from './dyeingShop';

let shop;
beforeEach(async () => {
  shop = await createDyeingShop(await createOwnerPhone());
});

async function openProcessingList(phone) {
  await openAppAs(phone ?? (await createStaffPhone(shop.phone, 'plant')));
  await pressLabel('More');
  await pressText('Processing');
}

async function openOrder(phone) {
  await openProcessingList(phone);
  await pressText(/W-\w+-00001/);
}

async function typeOrder(quantity) {
  await openProcessingList();
  await pressLabel('New processing');
  await pressText('Choose a processor');
  await pressText('Dyer');
  await pressText('Dyeing');
  await pressText('Add product');
  await pressText('Greige G1');
  await fillField('Quantity', quantity);
  await pressText('Choose a product');
  await pressText('Twill 8012');
  await fillField('Expected output', '950');
  await fillField('Processing fee', '2.50');
}

it('saves a draft, sends it and receives a lot', async () => {
  await typeOrder('1000');
  await pressText('Save as draft');
  await pressText('Edit or send');
  await pressText('Send');
  await pressText('Record incoming goods');
  await fillField('Batch number', 'G2');
  await fillField('Quantity', '940');
  await pressText('Save');

  expect(await screen.findByText('6%')).toBeOnTheScreen();
  expect(screen.getByText('¥2,350.00')).toBeOnTheScreen();
  expect(screen.queryByText('Unit cost')).toBeNull();
});

it('names both quantities when more is sent than is in stock', async () => {
  await typeOrder('1200');
  await pressText('Send');

  expect(
    await screen.findByText(
      'Greige has 1,000 m in stock, and this needs 1,200 m.',
    ),
  ).toBeOnTheScreen();
});

it('records an extra cost', async () => {
  await sendOrder(shop);
  await openOrder();
  await pressText('Add extra cost');
  await fillField('Amount', '110');
  await pressText('Save');

  expect(await screen.findByText('¥110.00')).toBeOnTheScreen();
});

it('takes back part of the cloth, and writes off the rest', async () => {
  await sendOrder(shop);
  await openOrder();
  await pressText('Take back unused');
  await fillField('Quantity', '200');
  await pressText('Save');
  await screen.findByText('Came back unused');
  await pressText('Cancel order');
  await pressText('Cloth is lost');
  await pressText('Cancel order');

  expect(await screen.findByText('Written off')).toBeOnTheScreen();
  expect(screen.getByText('800 m')).toBeOnTheScreen();
});

it('shows the owner the final cost in the trace after closing', async () => {
  await receiveLot(shop, await sendOrder(shop), 500, {batchNumber: 'G2'});
  await openOrder(shop.phone);
  await pressText('Close order');
  await screen.findByText('Close with 500 m received?');
  await pressText('Close order');
  await screen.findByText('Shrinkage');
  await pressText('Batch G2');

  expect(await screen.findByText('Weaver')).toBeOnTheScreen();
  expect(await screen.findByText('¥14.50/m')).toBeOnTheScreen();
});
