import {createSalesShop} from '../../../__tests__/sales/salesShop';
import {addProduct} from '../../../__tests__/support/records';
import {toMoney} from '../../../dev/inputs';
import {listOrders} from './orderList.service';
import {voidSalesOrder} from './voidOrder.service';

let shop;
let poplinId;

beforeAll(async () => {
  shop = await createSalesShop({product: {stock: 500}});
  poplinId = await addProduct(shop.workspace, {name: 'Poplin', code: '4510'});
  await shop.postOrder({
    note: 'unpaid',
    businessDate: '2020-01-01',
    productId: poplinId,
  });
  await shop.postOrder({note: 'partPaid', paidAmount: 1});
  await shop.postOrder({
    note: 'walkIn',
    customerId: null,
    paidAmount: toMoney(1000),
  });
  await shop.workspace.runCommand(voidSalesOrder, {
    orderId: await shop.postOrder({note: 'voided'}),
    reason: 'Typo',
  });
});

async function listNotes(filter) {
  const orders = await shop.workspace.runQuery(listOrders, {
    ...filter,
    limit: 10,
    offset: 0,
  });
  return orders.map(({order}) => order.note);
}

it.each([
  [{}, ['voided', 'walkIn', 'partPaid', 'unpaid']],
  [{state: 'confirmed'}, ['unpaid']],
  [{state: 'partPaid'}, ['partPaid']],
  [{state: 'paid'}, ['walkIn']],
  [{state: 'voided'}, ['voided']],
  [{customerId: null}, ['walkIn']],
  [{period: {fromDate: '2020-01-01', toDate: '2020-01-01'}}, ['unpaid']],
  [{search: 'LIN', period: 'today'}, ['voided', 'partPaid']],
  [{search: 'a1-00003'}, ['walkIn']],
  [{createdBy: 'another user'}, []],
])('filters by %j', async (filter, expected) => {
  expect(await listNotes(filter)).toEqual(expected);
});

it('filters by customer and product', async () => {
  expect(
    await listNotes({customerId: shop.customerId, productId: poplinId}),
  ).toEqual(['unpaid']);
});
