import {createSalesShop} from '../../../__tests__/sales/salesShop';
import {addCustomer} from '../../../__tests__/support/records';
import {toUnitPrice} from '../../../dev/inputs';
import {listLastPrices} from '../parties/customerPrices.service';
import {
  listSaleableProducts,
  suggestUnitPrice,
} from './priceSuggestion.service';
import {voidSalesOrder} from './voidOrder.service';

let shop;

beforeEach(async () => {
  shop = await createSalesShop();
  await shop.postOrder({quantity: 10, price: 12.8});
});

async function getSuggestedPrice({
  unit = 'm',
  customerId = shop.customerId,
} = {}) {
  const [stock] = await shop.workspace.runQuery(listSaleableProducts, {
    customerId,
    productIds: [shop.productId],
  });
  return suggestUnitPrice(stock, unit);
}

it('keeps 12.80 after a sample cut at 20.00', async () => {
  await shop.postOrder({quantity: 3, line: {isSample: true}});
  expect(await getSuggestedPrice()).toBe(toUnitPrice(12.8));
});

it('ignores a voided order', async () => {
  await shop.workspace.runCommand(voidSalesOrder, {
    orderId: await shop.postOrder({price: 128}),
    reason: 'Typo',
  });
  expect(await getSuggestedPrice()).toBe(toUnitPrice(12.8));
});

it('ignores a later entry with an earlier business date', async () => {
  await shop.postOrder({price: 11, businessDate: '2020-01-01'});
  expect(await getSuggestedPrice()).toBe(toUnitPrice(12.8));
});

it('takes the price before the discount', async () => {
  await shop.postOrder({price: 13, discount: 5000});
  expect(await getSuggestedPrice()).toBe(toUnitPrice(13));
});

it("converts the last price to the line's unit", async () => {
  expect(await getSuggestedPrice({unit: 'yd'})).toBe(toUnitPrice(11.7043));
});

it('suggests the list price to another customer', async () => {
  expect(
    await getSuggestedPrice({
      customerId: await addCustomer(shop.workspace, {name: 'Wang'}),
    }),
  ).toBe(toUnitPrice(20));
});

it('lists one last price per product for the profile', async () => {
  await shop.postOrder({price: 13});
  expect(
    await shop.workspace.runQuery(listLastPrices, shop.customerId),
  ).toMatchObject([{productTitle: 'Twill 8012', unitPrice: toUnitPrice(13)}]);
});
