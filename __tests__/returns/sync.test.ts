import {buildRollList, toMoney, toQuantity} from '../../dev/inputs';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {
  addReceipt,
  correctPrice,
  getBalance,
  setUpShop,
  voidReceipt,
} from '../purchases/support';
import {runConcurrently} from '../purchases/twoPhones';
import {createOwnerPhone} from '../support/phones';
import {getStockTotal} from '../support/records';
import {addPayout, addReturn, addSale} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone(), {stock: 100});
});

async function getBooks(phone, partyId = shop.customerId) {
  return {
    stock: await getStockTotal(phone, shop.productId),
    balance: await getBalance(phone, partyId),
  };
}

describe('two offline phones', () => {
  const voidSale = ({phone}, {sourceId}) =>
    phone.runCommand(voidSalesOrder, {
      orderId: sourceId,
      reason: 'Wrong cloth',
    });

  it('return the same goods once', async () => {
    const source = await addSale(shop);

    const {phone, error} = await runConcurrently(shop, actor =>
      addReturn(actor, source),
    );

    expect(error.code).toBe('conflict');
    expect(await getBooks(phone)).toEqual({stock: 70, balance: 600});
  });

  it('cannot over-return by resending, and learn the quantities', async () => {
    const source = await addSale(shop);
    const {phone, resendChanges} = await runConcurrently(shop, actor =>
      addReturn(actor, source, {quantity: 30}),
    );

    expect(await resendChanges()).toMatchObject({
      code: 'returnExceedsSource',
      details: {
        product: 'Twill',
        unit: 'm',
        requested: toQuantity(30),
        available: toQuantity(20),
      },
    });
    expect(await getBooks(phone)).toEqual({stock: 80, balance: 400});
  });

  it('still credit the exact total when a second real return is resent', async () => {
    const source = await addSale(shop, {
      quantity: 30,
      price: 10,
      discount: toMoney(10),
    });
    const returnThird = actor => addReturn(actor, source, {quantity: 10});
    const {phone, resendChanges} = await runConcurrently(shop, returnThird);
    await resendChanges();
    await returnThird({phone});
    await phone.syncChanges();

    expect(await getBooks(phone)).toEqual({stock: 100, balance: 0});
  });

  it('cannot return the same roll by resending', async () => {
    const line = {colour: 'Navy', ...buildRollList([30, 40, 50])};
    await addReceipt(shop, {colour: 'Navy', rolls: [30, 40, 50]});
    const source = await addSale(shop, {
      line: {...line, rollDeduction: toQuantity(1)},
    });
    const {resendChanges} = await runConcurrently(shop, actor =>
      addReturn(actor, source, {rollNumbers: [1]}),
    );

    expect((await resendChanges()).code).toBe('rollAlreadyReturned');
  });

  it('cannot return an order that the other voided', async () => {
    const source = await addSale(shop);

    const {phone, error, resendChanges} = await runConcurrently(
      shop,
      actor => voidSale(actor, source),
      actor => addReturn(actor, source),
    );

    expect([error.code, (await resendChanges()).code]).toEqual([
      'conflict',
      'sourceVoided',
    ]);
    expect(await getBooks(phone)).toEqual({stock: 100, balance: 0});
  });

  it('cannot void an order that the other returned', async () => {
    const source = await addSale(shop);

    const {phone, error, resendChanges} = await runConcurrently(
      shop,
      actor => addReturn(actor, source),
      actor => voidSale(actor, source),
    );
    await resendChanges();

    expect(error.code).toBe('conflict');
    expect(await getBooks(phone)).toEqual({stock: 70, balance: 600});
  });

  it('refund the same return once', async () => {
    const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));

    const {phone, error, resendChanges} = await runConcurrently(shop, actor =>
      addPayout(actor, returnId, 400),
    );

    expect([error.code, (await resendChanges()).code]).toEqual([
      'conflict',
      'payoutExceedsLimit',
    ]);
    expect(await getBooks(phone)).toEqual({stock: 70, balance: 0});
  });

  it('cannot refund one credit both from the ledger and from the return', async () => {
    const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));
    const refund = {
      partyType: 'customer',
      partyId: shop.customerId,
      amount: toMoney(400),
      paymentMethod: 'cash',
    };

    const {phone, error} = await runConcurrently(
      shop,
      actor => actor.phone.runCommand(refundAdvance, refund),
      actor => addPayout(actor, returnId, 400),
    );

    expect(error.code).toBe('conflict');
    expect(await getBooks(phone)).toEqual({stock: 70, balance: 0});
  });

  const returnGoods = (actor, sourceId) =>
    addReturn(actor, {kind: 'purchase', sourceId});
  const lowerPrice = (actor, receiptId) => correctPrice(actor, receiptId, 5);

  it.each([
    [
      'credit a price that was corrected',
      lowerPrice,
      returnGoods,
      'lineValueChanged',
      {stock: 200, balance: 500},
    ],
    [
      'reprice goods that were returned',
      returnGoods,
      lowerPrice,
      'lineValueChanged',
      {stock: 180, balance: 480},
    ],
    [
      'return a voided receipt',
      voidReceipt,
      returnGoods,
      'sourceVoided',
      {stock: 100, balance: 0},
    ],
    [
      'void a returned receipt',
      returnGoods,
      voidReceipt,
      'receiptHasReturn',
      {stock: 180, balance: 480},
    ],
  ])(
    'cannot %s',
    async (_title, runFirst, runSecond, expectedCode, expectedBooks) => {
      const receiptId = await addReceipt(shop);

      const {phone, error, resendChanges} = await runConcurrently(
        shop,
        actor => runFirst(actor, receiptId),
        actor => runSecond(actor, receiptId),
      );

      expect([error.code, (await resendChanges()).code]).toEqual([
        'conflict',
        expectedCode,
      ]);
      expect(await getBooks(phone, shop.supplierId)).toEqual(expectedBooks);
    },
  );
});
