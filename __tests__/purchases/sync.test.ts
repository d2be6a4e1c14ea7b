import {toMoney} from '../../dev/inputs';
import {listPurchases} from '../../src/services/purchases/purchaseList.service';
import {
  cancelPurchaseOrder,
  closePurchaseOrder,
  placePurchaseOrder,
  updatePurchaseOrder,
} from '../../src/services/purchases/purchaseOrder.service';
import {
  createOwnerPhone,
  createSecondPhone,
  createStaffPhone,
} from '../support/phones';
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
import {runConcurrently} from './twoPhones';

let shop;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone());
});

async function getBooks(phone) {
  return {
    stock: await getStockTotal(phone, shop.productId),
    payable: await getBalance(phone, shop.supplierId),
  };
}

function editPurchase({phone, supplierId, productId}, id) {
  return phone.runCommand(updatePurchaseOrder, {
    id,
    supplierId,
    lines: [buildPricedLine(productId, {quantity: 200})],
  });
}

it('shows the result of every purchase command on a second phone', async () => {
  const id = await addPurchase(shop, {}, 'draft');
  await editPurchase(shop, id);
  await shop.phone.runCommand(placePurchaseOrder, id);
  await voidReceipt(shop, await receiveLines(shop, id, {quantity: 10}));
  await correctPrice(shop, await receiveLines(shop, id, {rolls: [50, 30]}), 5);
  await shop.phone.runCommand(closePurchaseOrder, id);
  await shop.phone.runCommand(cancelPurchaseOrder, await addPurchase(shop));
  const receiptId = await addReceipt(shop, {}, {paidAmount: toMoney(100)});
  await correctPrice(shop, receiptId, 7);
  await voidReceipt(shop, receiptId);

  const phone = await createSecondPhone(shop.phone);

  expect(await getBooks(phone)).toEqual({stock: 80, payable: 300});
  expect(
    await phone.runQuery(listPurchases, {
      search: '',
      state: null,
      limit: 9,
      offset: 0,
    }),
  ).toMatchObject([
    {state: 'cancelled'},
    {state: 'cancelled'},
    {state: 'received'},
  ]);
});

it.each(['sales', 'plant'])('refuses a purchase by the %s role', async role => {
  const phone = await createStaffPhone(shop.phone, role);

  await expect(addReceipt({...shop, phone})).rejects.toMatchObject({
    code: 'forbidden',
  });
});

describe('two offline phones', () => {
  it('receive the same order once', async () => {
    const id = await addPurchase(shop);

    const {phone, error} = await runConcurrently(shop, actor =>
      receiveLines(actor, id, {}),
    );

    expect(error.code).toBe('conflict');
    expect(await getBooks(phone)).toEqual({stock: 100, payable: 600});
  });

  it('post two real deliveries when the second is resent', async () => {
    const id = await addPurchase(shop);
    const {phone, resendChanges} = await runConcurrently(shop, actor =>
      receiveLines(actor, id, {quantity: 50}),
    );

    expect(await resendChanges()).toBeUndefined();
    expect(await getBooks(phone)).toEqual({stock: 100, payable: 600});
  });

  it('correct the same price once, even when the second correction is resent', async () => {
    const receiptId = await addReceipt(shop, {price: 95});

    const {phone, error, resendChanges} = await runConcurrently(shop, actor =>
      correctPrice(actor, receiptId, 9.5),
    );

    expect([error.code, (await resendChanges()).code]).toEqual([
      'conflict',
      'lineValueChanged',
    ]);
    expect(await getBooks(phone)).toEqual({stock: 100, payable: 950});
  });

  it('void the same receipt once', async () => {
    const receiptId = await addReceipt(shop);

    const {phone, error} = await runConcurrently(shop, actor =>
      voidReceipt(actor, receiptId),
    );

    expect(error.code).toBe('conflict');
    expect(await getBooks(phone)).toEqual({stock: 0, payable: 0});
  });

  it('cannot void a receipt without reversing an unseen correction', async () => {
    const receiptId = await addReceipt(shop);
    const {phone, resendChanges} = await runConcurrently(
      shop,
      actor => correctPrice(actor, receiptId, 7),
      actor => voidReceipt(actor, receiptId),
    );

    expect((await resendChanges()).code).toBe('inconsistentMutation');
    expect(await getBooks(phone)).toEqual({stock: 100, payable: 700});
  });

  const cancelOrder = ({phone}, id) =>
    phone.runCommand(cancelPurchaseOrder, id);
  const receiveOrder = (actor, id) => receiveLines(actor, id, {});

  it.each([
    [
      'cancel a received order',
      receiveOrder,
      cancelOrder,
      'purchaseHasReceipt',
    ],
    ['edit a received order', receiveOrder, editPurchase, 'purchaseHasReceipt'],
    [
      'receive a cancelled order',
      cancelOrder,
      receiveOrder,
      'purchaseIsCancelled',
    ],
    [
      'receive lines that were replaced',
      editPurchase,
      receiveOrder,
      'purchaseLinesChanged',
    ],
  ])(
    'cannot %s by resending',
    async (_title, runFirst, runSecond, expectedCode) => {
      const id = await addPurchase(shop);

      const {error, resendChanges} = await runConcurrently(
        shop,
        actor => runFirst(actor, id),
        actor => runSecond(actor, id),
      );

      expect([error.code, (await resendChanges()).code]).toEqual([
        'conflict',
        expectedCode,
      ]);
    },
  );
});
