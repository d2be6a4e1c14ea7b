import {renderHookAsync, screen} from '@testing-library/react-native';
import {toUnitPrice} from '../../dev/inputs';
import {useSuggestedPrices} from '../../src/hooks/useSuggestedPrices';
import {getScales} from '../../src/utils/scales';
import {openAppAs, pressLabel, pressText} from '../support/app';
import {typeOrder} from '../support/orderForm';
import {createOwnerPhone} from '../support/phones';
import {createSalesShop} from './salesShop';

/** Suggests `price` for 200 lines at 20.00, the first of them typed. Returns the number of lines in each form update. */
async function listUpdateSizes(price) {
  const lines = Array.from({length: 200}, (_, index) => ({
    key: String(index),
    unitPrice: '20.00',
    isPriceTyped: index === 0,
  }));
  const sizes = [];
  const updateLines = updatesByKey => sizes.push(updatesByKey.size);
  await renderHookAsync(() =>
    useSuggestedPrices({lines, updateLines}, getScales('CNY'), () => price),
  );
  return sizes;
}

it('reprices all lines without a typed price in one form update', async () => {
  expect(await listUpdateSizes(toUnitPrice(18))).toEqual([199]);
});

it('keeps the prices while the suggestion loads', async () => {
  expect(await listUpdateSizes(undefined)).toEqual([]);
});

it("takes the new customer's last price when the customer changes", async () => {
  const shop = await createSalesShop({workspace: await createOwnerPhone()});
  await shop.postOrder({quantity: 10, price: 18});
  await openAppAs(shop.workspace);
  await typeOrder({customer: 'Walk-in'});

  await pressLabel('Customer: Walk-in');
  await screen.findByText('¥180.00');
  await pressText('Lin');

  expect(await screen.findByLabelText('Total ¥900.00')).toBeOnTheScreen();
});
