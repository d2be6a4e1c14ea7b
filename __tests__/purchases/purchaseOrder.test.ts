import {toMoney, toQuantity} from '../../dev/inputs';
import {addDays} from '../../src/domain/dates';
import {listSupplierOrders} from '../../src/services/parties/supplierHistory.service';
import {listQuantitiesOnOrder} from '../../src/services/purchases/onOrder.service';
import {getPurchaseDetails} from '../../src/services/purchases/purchaseDetails.service';
import {listPurchases} from '../../src/services/purchases/purchaseList.service';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  placePurchaseOrder,
  updatePurchaseOrder,
} from '../../src/services/purchases/purchaseOrder.service';
import {getStockTotal} from '../support/records';
import {
  addPurchase,
  addReceipt,
  buildPricedLine,
  correctPrice,
  getBalance,
  receiveLines,
  setUpShop,
  voidReceipt,
} from './support';

const PAGE = {limit: 30, offset: 0};
let shop;
let phone;

beforeEach(async () => {
  shop = await setUpShop(undefined, {gsm: 180, widthCm: 185});
  phone = shop.phone;
});

const getState = async id =>
  (await phone.runQuery(getPurchaseDetails, id)).state;
const listOnOrder = async () =>
  (await phone.runQuery(listQuantitiesOnOrder)).map(({colour, quantity}) => [
    colour,
    quantity / 1000,
  ]);
const findPurchases = filter =>
  phone.runQuery(listPurchases, {search: '', state: null, ...filter, ...PAGE});

describe('states', () => {
  it('goes from draft to received', async () => {
    const id = await addPurchase(shop, {quantity: 1000}, 'draft');
    const states = [await getState(id)];
    await phone.runCommand(placePurchaseOrder, id);
    states.push(await getState(id));
    await receiveLines(shop, id, {quantity: 400});
    states.push(await getState(id));
    await receiveLines(shop, id, {quantity: 600});
    states.push(await getState(id));

    expect(states).toEqual(['draft', 'ordered', 'partReceived', 'received']);
  });

  it('moves neither stock nor money before a receipt', async () => {
    await addPurchase(shop);

    expect([
      await getStockTotal(phone, shop.productId),
      await getBalance(phone, shop.supplierId),
    ]).toEqual([0, 0]);
  });

  it("expects the goods after the supplier's lead time", async () => {
    const {order} = await phone.runQuery(
      getPurchaseDetails,
      await addPurchase(shop),
    );

    expect(order.expectedDate).toBe(addDays(order.businessDate, 7));
  });

  it('counts the lead time of an old draft from the day that it is placed', async () => {
    const id = await addPurchase(shop, {}, 'draft');
    await phone.runCommand(updatePurchaseOrder, {
      id,
      supplierId: shop.supplierId,
      lines: [buildPricedLine(shop.productId)],
      businessDate: '2026-03-03',
    });
    await phone.runCommand(placePurchaseOrder, id);

    expect(
      (await phone.runQuery(getPurchaseDetails, id)).order.expectedDate,
    ).toBe(await phone.runQuery(async ({today}) => addDays(today, 7)));
  });

  it('counts an order that was closed short as received', async () => {
    const id = await addPurchase(shop, {quantity: 1000});
    await receiveLines(shop, id, {quantity: 985});
    await phone.runCommand(closePurchaseOrder, id);

    expect([await getState(id), await listOnOrder()]).toEqual(['received', []]);
  });

  it('waits for the goods again after their receipt is voided', async () => {
    const id = await addPurchase(shop);
    await voidReceipt(shop, await receiveLines(shop, id, {}));

    expect([await getState(id), await listOnOrder()]).toEqual([
      'ordered',
      [['', 100]],
    ]);
  });

  it('cancels a one-step purchase whose receipt is voided', async () => {
    await voidReceipt(shop, await addReceipt(shop));

    expect(await findPurchases()).toMatchObject([{state: 'cancelled'}]);
  });

  it('completes by the ordered unit when the measured stock quantity is smaller', async () => {
    const id = await addPurchase(shop, {unit: 'kg', quantity: 100});
    await receiveLines(shop, id, {
      unit: 'kg',
      quantity: 100,
      stockQuantity: toQuantity(295),
    });

    expect(await getState(id)).toBe('received');
  });
});

describe('illegal state changes', () => {
  it('refuses to receive a draft', async () => {
    const id = await addPurchase(shop, {}, 'draft');

    await expect(receiveLines(shop, id, {})).rejects.toMatchObject({
      code: 'purchaseIsDraft',
    });
  });

  it('refuses to receive a cancelled order', async () => {
    const id = await addPurchase(shop);
    await phone.runCommand(cancelPurchaseOrder, id);

    await expect(receiveLines(shop, id, {})).rejects.toMatchObject({
      code: 'purchaseIsCancelled',
    });
    expect(await getStockTotal(phone, shop.productId)).toBe(0);
  });

  it('refuses to cancel a part-received order, and names the quantities', async () => {
    const id = await addPurchase(shop, {quantity: 1000});
    await receiveLines(shop, id, {quantity: 400});

    await expect(
      phone.runCommand(cancelPurchaseOrder, id),
    ).rejects.toMatchObject({
      code: 'purchaseIsPartReceived',
      details: {
        product: 'Twill',
        unit: 'm',
        received: toQuantity(400),
        ordered: toQuantity(1000),
      },
    });
    expect(await getState(id)).toBe('partReceived');
  });

  it('refuses to edit a received order, and names the quantities', async () => {
    const id = await addPurchase(shop, {quantity: 1000});
    await receiveLines(shop, id, {quantity: 1012});
    const edit = {
      id,
      supplierId: shop.supplierId,
      lines: [buildPricedLine(shop.productId)],
    };

    await expect(
      phone.runCommand(updatePurchaseOrder, edit),
    ).rejects.toMatchObject({
      code: 'purchaseIsReceived',
      details: {received: toQuantity(1012), ordered: toQuantity(1000)},
    });
  });

  it('refuses to close an order of which nothing arrived', async () => {
    await expect(
      phone.runCommand(closePurchaseOrder, await addPurchase(shop)),
    ).rejects.toMatchObject({code: 'purchaseIsOrdered'});
  });
});

describe('quantity on order', () => {
  it('sums what is outstanding per colour, in the unit of the product', async () => {
    await receiveLines(
      shop,
      await addPurchase(shop, {colour: 'Navy', quantity: 1000}),
      {colour: 'Navy', quantity: 400},
    );
    await addPurchase(shop, {colour: 'Navy', unit: 'yd', quantity: 100});
    await addPurchase(shop, {colour: 'Khaki', quantity: 10});

    expect(await listOnOrder()).toEqual([
      ['Khaki', 10],
      ['Navy', 691.44],
    ]);
  });

  it('leaves out drafts, cancelled orders and over-deliveries', async () => {
    await addPurchase(shop, {}, 'draft');
    await phone.runCommand(cancelPurchaseOrder, await addPurchase(shop));
    await receiveLines(shop, await addPurchase(shop), {quantity: 112});

    expect(await listOnOrder()).toEqual([]);
  });
});

describe('lists', () => {
  it('filters by the derived state', async () => {
    await addPurchase(shop);
    const id = await addPurchase(shop);
    await receiveLines(shop, id, {quantity: 40});

    expect(await findPurchases({state: 'partReceived'})).toMatchObject([{id}]);
  });

  it.each([
    ['shengze', 2],
    ['a1-00002', 1],
    ['binhai', 0],
  ])('finds "%s" in %i purchases', async (search, expectedCount) => {
    await addPurchase(shop);
    await addPurchase(shop);

    expect(await findPurchases({search})).toHaveLength(expectedCount);
  });

  it('values a received order by what arrived, at its corrected price', async () => {
    const id = await addPurchase(shop, {quantity: 1000});
    await correctPrice(shop, await receiveLines(shop, id, {quantity: 1012}), 5);

    expect(
      await phone.runQuery(listSupplierOrders, {
        supplierId: shop.supplierId,
        ...PAGE,
      }),
    ).toMatchObject([{id, state: 'received', amount: toMoney(5060)}]);
  });
});
