import {screen} from '@testing-library/react-native';
import {addReceipt, setUpShop} from '../purchases/support';
import {fillField, openAppAs, pressLabel, pressText} from '../support/app';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addProcessedGoods, addReturn, addSale} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone(), {stock: 100});
});

async function openReturns(phone = shop.phone) {
  await openAppAs(phone);
  await pressLabel('More');
  await pressText('Returns');
}

it('returns a picked roll to a supplier', async () => {
  await addReceipt(shop, {rolls: [98.5, 102.3]});
  await openReturns();
  await pressLabel('New return');
  await pressText('Purchase');
  await pressText(/^G-A1-00001/);
  await pressText('Rolls');
  await pressText('Roll 2');
  await pressText('Done');
  await pressText('Save');

  expect(await screen.findByText('1 roll · 102.3 m')).toBeOnTheScreen();
  expect(screen.getByText('613.80')).toBeOnTheScreen();
});

it('asks for a quantity when no line has one', async () => {
  await addSale(shop);
  await openReturns();
  await pressLabel('New return');
  await pressText(/^S-A1-00001/);
  await pressText('Save');

  expect(
    await screen.findByText('Enter a quantity for at least one line.'),
  ).toBeOnTheScreen();
});

it('lets a plant manager return a whole lot', async () => {
  await addProcessedGoods(shop);
  await openReturns(await createStaffPhone(shop.phone, 'plant'));
  await pressLabel('New return');
  await pressText(/^W-A1-00001/);
  await pressText('Return all');
  await pressText('Save');

  expect(await screen.findByText('Receive refund')).toBeOnTheScreen();
  expect(screen.getByText('235.00')).toBeOnTheScreen();
});

describe('the payout of a return on an order of which 700.00 was paid', () => {
  beforeEach(async () => {
    await addReturn(shop, await addSale(shop, {paid: 700}));
    await openReturns();
    await pressText(/R-A1-00001/);
    await pressText('Pay refund');
  });

  it('is refused above the overpayment', async () => {
    await fillField('Amount', '400');
    await pressText('Save refund');

    expect(
      await screen.findByText('At most ¥100.00 can be refunded, not ¥400.00.'),
    ).toBeOnTheScreen();
  });

  it('settles the refund', async () => {
    await pressText('Full amount');
    await pressText('Save refund');

    expect(await screen.findByText('Money refunded')).toBeOnTheScreen();
    expect(screen.getByText('Refunded')).toBeOnTheScreen();
  });
});
