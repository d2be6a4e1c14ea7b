import {v7 as createId} from 'uuid';
import {toMoney, toQuantity, toUnitPrice} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {getOrderProfit} from '../../src/services/cost/orderProfit.service';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {
  createSupplier,
  updateSupplier,
} from '../../src/services/parties/supplier.service';
import {
  listPurchasableProducts,
  suggestPurchasePrice,
} from '../../src/services/purchases/purchasePrice.service';
import {getReceiptDetails} from '../../src/services/purchases/receiptDetails.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {addOrder, getStockTotal} from '../support/records';
import {
  addPurchase,
  addReceipt,
  correctPrice,
  getBalance,
  receiveLines,
  setUpShop,
  voidReceipt,
} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(
    await createOfflineWorkspace({shop: {allowNegativeStock: true}}),
  );
});

const sellGoods = (quantity, price = 20) =>
  addOrder(shop.phone, {
    productId: shop.productId,
    customerId: shop.customerId,
    quantity,
    price,
  });
const getProfit = orderId => shop.phone.runQuery(getOrderProfit, orderId);

async function getBooks() {
  return {
    stock: await getStockTotal(shop.phone, shop.productId),
    stockValue: (await shop.phone.runQuery(getStockValue)).total / 100,
    payable: await getBalance(shop.phone, shop.supplierId),
  };
}

describe('receiving', () => {
  it('owes 6,072.00 for 1,012 m received of 1,000 m ordered at 6.00', async () => {
    await receiveLines(shop, await addPurchase(shop, {quantity: 1000}), {
      quantity: 1012,
    });

    expect(await getBooks()).toEqual({
      stock: 1012,
      stockValue: 6072,
      payable: 6072,
    });
  });

  it('receives one ordered line as several batches, with or without rolls', async () => {
    const id = await addPurchase(shop, {quantity: 300});
    await receiveLines(
      shop,
      id,
      {batchNumber: 'G1', rolls: [98.5, 102.3]},
      {batchNumber: 'G2', quantity: 97},
    );

    expect(
      (await shop.phone.runQuery(getProductStock, shop.productId)).batches,
    ).toMatchObject([
      {
        batchNumber: 'G1',
        quantity: 200_800,
        rolls: [{quantity: 98_500}, {quantity: 102_300}],
      },
      {batchNumber: 'G2', quantity: 97_000, rolls: []},
    ]);
  });

  it('keeps two deliveries with the same batch number apart', async () => {
    await addReceipt(shop, {batchNumber: 'G1'});
    await addReceipt(shop, {batchNumber: 'G1'});

    expect(
      (await shop.phone.runQuery(getProductStock, shop.productId)).batches,
    ).toHaveLength(2);
  });

  it('bills in yards and stocks in metres', async () => {
    await addReceipt(shop, {unit: 'yd', price: 10});

    expect(await getBooks()).toEqual({
      stock: 91.44,
      stockValue: 1000,
      payable: 1000,
    });
  });

  it("leaves open what was not paid now, due on the supplier's terms", async () => {
    await shop.phone.runCommand(updateSupplier, {
      id: shop.supplierId,
      dueBasis: 'monthEnd',
    });
    const receiptId = await addReceipt(
      shop,
      {},
      {paidAmount: toMoney(250), businessDate: '2026-03-03'},
    );

    expect(
      await shop.phone.runQuery(getReceiptDetails, receiptId),
    ).toMatchObject({
      paymentState: 'partPaid',
      openAmount: toMoney(350),
      dueDate: '2026-04-30',
    });
  });

  it('posts the same form once', async () => {
    const fields = {id: createId(), paidAmount: toMoney(100)};
    await addReceipt(shop, {}, fields);
    await addReceipt(shop, {}, fields);

    expect(await getBooks()).toEqual({
      stock: 100,
      stockValue: 600,
      payable: 500,
    });
  });

  it('keeps the profit of a sale when a cheaper batch arrives', async () => {
    await addReceipt(shop, {price: 9.5});
    const orderId = await sellGoods(100, 12.8);
    await addReceipt(shop, {price: 9});

    expect((await getProfit(orderId)).profit).toBe(toMoney(330));
  });

  it('costs goods sold below zero at the price of their later receipt', async () => {
    const orderId = await sellGoods(10);
    await addReceipt(shop, {quantity: 30, price: 12});

    expect([
      (await getBooks()).stockValue,
      (await getProfit(orderId)).profit,
    ]).toEqual([240, toMoney(80)]);
  });
});

describe('price correction', () => {
  it('reprices the stock, the cost of sales and the payable', async () => {
    const receiptId = await addReceipt(shop, {price: 95});
    const orderId = await sellGoods(40);
    await correctPrice(shop, receiptId, 9.5);

    expect(await getBooks()).toEqual({
      stock: 60,
      stockValue: 570,
      payable: 950,
    });
    expect((await getProfit(orderId)).costOfSales).toBe(toMoney(380));
  });

  it('measures a second correction from the first', async () => {
    const receiptId = await addReceipt(shop, {quantity: 33.3, price: 95});
    await correctPrice(shop, receiptId, 9);
    await correctPrice(shop, receiptId, 9.55);

    expect(
      await shop.phone.runQuery(getReceiptDetails, receiptId),
    ).toMatchObject({
      openAmount: toMoney(318.02),
      lines: [{currentUnitPrice: toUnitPrice(9.55)}],
    });
  });

  it('refuses the current price', async () => {
    await expect(
      correctPrice(shop, await addReceipt(shop), 6),
    ).rejects.toMatchObject({code: 'priceUnchanged'});
  });

  it('refuses a voided receipt', async () => {
    const receiptId = await addReceipt(shop);
    await voidReceipt(shop, receiptId);

    await expect(correctPrice(shop, receiptId, 5)).rejects.toMatchObject({
      code: 'sourceVoided',
    });
  });
});

describe('void', () => {
  it('nets a corrected receipt to zero', async () => {
    const receiptId = await addReceipt(shop, {rolls: [50, 30]});
    await correctPrice(shop, receiptId, 7);
    await voidReceipt(shop, receiptId);

    expect(await getBooks()).toEqual({stock: 0, stockValue: 0, payable: 0});
  });

  it('keeps a payment as an advance', async () => {
    await voidReceipt(
      shop,
      await addReceipt(shop, {}, {paidAmount: toMoney(250)}),
    );

    expect((await getBooks()).payable).toBe(-250);
  });

  it('is refused after 15 m of 80 m were sold, and names the quantities', async () => {
    const receiptId = await addReceipt(shop, {quantity: 80});
    await sellGoods(15);

    await expect(voidReceipt(shop, receiptId)).rejects.toMatchObject({
      code: 'receiptGoodsUsed',
      details: {received: toQuantity(80), available: toQuantity(65), unit: 'm'},
    });
    expect(await getBooks()).toEqual({
      stock: 65,
      stockValue: 390,
      payable: 480,
    });
  });

  it('is refused when one of its rolls was cut, although the batch holds enough', async () => {
    const receiptId = await addReceipt(shop, {rolls: [80]});
    const {lines} = await shop.phone.runQuery(getReceiptDetails, receiptId);
    await addReceipt(shop, {rolls: [100], batchId: lines[0].batchId});
    await sellGoods(15);

    await expect(voidReceipt(shop, receiptId)).rejects.toMatchObject({
      code: 'receiptGoodsUsed',
    });
  });

  it('is allowed once the sale of its goods is voided', async () => {
    const receiptId = await addReceipt(shop, {quantity: 80});
    await shop.phone.runCommand(voidSalesOrder, {
      orderId: await sellGoods(15),
      reason: 'Wrong cloth',
    });
    await voidReceipt(shop, receiptId);

    expect(await getBooks()).toEqual({stock: 0, stockValue: 0, payable: 0});
  });
});

describe('suggested price', () => {
  async function getSuggestion(unit = 'm') {
    const [stock] = await shop.phone.runQuery(listPurchasableProducts, {
      supplierId: shop.supplierId,
      productIds: [shop.productId],
    });
    return suggestPurchasePrice(stock, unit) / 10_000;
  }

  it("is the product's cost without an unvoided receipt", async () => {
    await voidReceipt(shop, await addReceipt(shop));

    expect(await getSuggestion()).toBe(12);
  });

  it('is the corrected price, in the unit of the line', async () => {
    await correctPrice(shop, await addReceipt(shop, {price: 100}), 10);

    expect(await getSuggestion('yd')).toBe(9.144);
  });

  it("prefers this supplier's price to a newer one from another", async () => {
    await addReceipt(shop, {price: 6});
    await addReceipt(
      {
        ...shop,
        supplierId: await shop.phone.runCommand(createSupplier, {
          name: 'Keqiao',
        }),
      },
      {price: 7},
    );

    expect(await getSuggestion()).toBe(6);
  });
});
