import {toMoney, toQuantity} from '../../dev/inputs';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {listSupplierOrders} from '../../src/services/parties/supplierHistory.service';
import {getReturnDetails} from '../../src/services/returns/returnDetails.service';
import {listReturnSources} from '../../src/services/returns/sourceList.service';
import {
  addReceipt,
  correctPrice,
  getBalance,
  setUpShop,
  voidReceipt,
} from '../purchases/support';
import {getStockTotal} from '../support/records';
import {
  addPayout,
  addProcessedGoods,
  addReturn,
  addSale,
  getCredit,
} from './support';

const PAGE = {limit: 30, offset: 0};
let shop;

async function getBooks() {
  return {
    stock: await getStockTotal(shop.phone, shop.productId),
    stockValue: (await shop.phone.runQuery(getStockValue)).total / 100,
    payable: await getBalance(shop.phone, shop.supplierId),
  };
}

const listSources = kind =>
  shop.phone.runQuery(listReturnSources, {kind, search: '', ...PAGE});

describe('a purchase return', () => {
  const addDelivery = async (line, fields) => ({
    kind: 'purchase',
    sourceId: await addReceipt(shop, line, fields),
  });

  beforeEach(async () => {
    shop = await setUpShop();
  });

  it('reduces the stock, its value and the payable', async () => {
    await addReturn(shop, await addDelivery());

    expect(await getBooks()).toEqual({
      stock: 80,
      stockValue: 480,
      payable: 480,
    });
  });

  it('takes whole rolls that were bought in yards out of a stock in metres', async () => {
    const source = await addDelivery({
      unit: 'yd',
      price: 10,
      rolls: [33.3, 41.7, 28.9],
    });
    for (const rollNumber of [2, 3, 1]) {
      await addReturn(shop, source, {rollNumbers: [rollNumber]});
    }

    expect(await getBooks()).toEqual({stock: 0, stockValue: 0, payable: 0});
  });

  it('credits the corrected price', async () => {
    const source = await addDelivery({price: 95});
    await correctPrice(shop, source.sourceId, 9.5);

    expect(await getCredit(shop, await addReturn(shop, source))).toBe(190);
  });

  it('leaves only the kept goods to a later price correction', async () => {
    const source = await addDelivery({price: 95});
    await addReturn(shop, source);
    await correctPrice(shop, source.sourceId, 9.5);

    expect(await getBooks()).toEqual({
      stock: 80,
      stockValue: 760,
      payable: 760,
    });
  });

  it('nets to zero when everything goes back around a price correction', async () => {
    const source = await addDelivery({price: 95});
    await addReturn(shop, source, {quantity: 33.3});
    await correctPrice(shop, source.sourceId, 9.55);
    await addReturn(shop, source, {quantity: 66.7});

    expect(await getBooks()).toEqual({stock: 0, stockValue: 0, payable: 0});
  });

  it('refuses goods that were sold, and names the quantities', async () => {
    const source = await addDelivery();
    await addSale(shop, {quantity: 90});

    await expect(addReturn(shop, source)).rejects.toMatchObject({
      code: 'insufficientStock',
      details: {requested: toQuantity(20), available: toQuantity(10)},
    });
  });

  it('blocks the void of its receipt', async () => {
    const source = await addDelivery();
    await addReturn(shop, source);

    await expect(voidReceipt(shop, source.sourceId)).rejects.toMatchObject({
      code: 'receiptHasReturn',
    });
  });

  it("takes the supplier's refund into the cash", async () => {
    const returnId = await addReturn(
      shop,
      await addDelivery({}, {paidAmount: toMoney(600)}),
    );
    await addPayout(shop, returnId, 120);

    expect(await shop.phone.runQuery(getReturnDetails, returnId)).toMatchObject(
      {
        refund: {state: 'refunded'},
        payouts: [{amount: toMoney(120), cashAmount: toMoney(120)}],
      },
    );
  });

  it('is offered for unvoided receipts only', async () => {
    const {sourceId} = await addDelivery();
    await voidReceipt(shop, await addReceipt(shop));

    expect(await listSources('purchase')).toMatchObject([
      {id: sourceId, amount: toMoney(600)},
    ]);
  });
});

describe('a processing return', () => {
  let source;

  beforeEach(async () => {
    shop = await setUpShop(undefined, {stock: 100, cost: 6});
    source = await addProcessedGoods(shop);
  });

  it('sends received goods back and credits their fee', async () => {
    await addReturn(shop, source);

    expect(await getBooks()).toEqual({
      stock: 74,
      stockValue: 785,
      payable: 185,
    });
  });

  it('cannot exceed the lot', async () => {
    await expect(addReturn(shop, source, {quantity: 95})).rejects.toMatchObject(
      {
        code: 'returnExceedsSource',
        details: {available: toQuantity(94)},
      },
    );
  });

  it('is offered for an order with incoming goods', async () => {
    expect(await listSources('processing')).toMatchObject([
      {id: source.sourceId, amount: toMoney(235)},
    ]);
  });

  it("has its order listed with the processor's purchases", async () => {
    await addReceipt(shop);

    expect(
      await shop.phone.runQuery(listSupplierOrders, {
        supplierId: shop.supplierId,
        ...PAGE,
      }),
    ).toMatchObject([
      {process: null, state: 'received'},
      {process: 'Dyeing', state: 'completed'},
    ]);
  });
});
