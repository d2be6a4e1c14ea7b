import {toMoney} from '../../dev/inputs';
import {recordPayment} from '../../src/services/finance/payment.service';
import {
  changeRefundMethod,
  reversePayout,
} from '../../src/services/returns/payout.service';
import {getReturnDetails} from '../../src/services/returns/returnDetails.service';
import {listReturns} from '../../src/services/returns/returnList.service';
import {addReceipt, getBalance, setUpShop} from '../purchases/support';
import {
  createOwnerPhone,
  createSecondPhone,
  createStaffPhone,
} from '../support/phones';
import {getStockTotal} from '../support/records';
import {
  addPayout,
  addProcessedGoods,
  addReturn,
  addSale,
  getRefund,
} from './support';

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

const joinShop = async role => ({
  ...shop,
  phone: await createStaffPhone(shop.phone, role),
});

describe('roles', () => {
  it('lets a salesperson take a return and pay it out', async () => {
    const sales = await joinShop('sales');
    const returnId = await addReturn(sales, await addSale(sales, {paid: 1000}));
    await sales.phone.runCommand(changeRefundMethod, {
      returnId,
      refundMethod: 'payout',
    });
    await addPayout(sales, returnId, 150);
    await sales.phone.syncChanges();
    await shop.phone.syncChanges();

    expect(await getBooks(shop.phone)).toEqual({stock: 70, balance: -250});
  });

  it('lets a salesperson refund a walk-in customer', async () => {
    const sales = await joinShop('sales');
    const returnId = await addReturn(
      sales,
      await addSale(sales, {customerId: null, paid: 1000}),
    );
    await addPayout(sales, returnId, 400);
    await sales.phone.syncChanges();
    await shop.phone.syncChanges();

    expect(await getRefund(shop, returnId)).toMatchObject({
      state: 'refunded',
      paidOutAmount: 400,
    });
  });

  it("lets a plant manager record a processor's refund without seeing the owner's payment", async () => {
    const source = await addProcessedGoods(shop);
    await shop.phone.runCommand(recordPayment, {
      partyType: 'supplier',
      partyId: shop.supplierId,
      amount: toMoney(235),
      paymentMethod: 'bank',
    });
    const plant = await joinShop('plant');
    const returnId = await addReturn(plant, source);
    await plant.phone.runCommand(changeRefundMethod, {
      returnId,
      refundMethod: 'payout',
    });
    await addPayout(plant, returnId, 50);
    await plant.phone.syncChanges();
    await shop.phone.syncChanges();

    expect(await getBooks(shop.phone, shop.supplierId)).toEqual({
      stock: 74,
      balance: 0,
    });
  });

  it('lets the owner reverse a payout', async () => {
    const returnId = await addReturn(shop, {
      kind: 'purchase',
      sourceId: await addReceipt(shop, {}, {paidAmount: toMoney(600)}),
    });
    await addPayout(shop, returnId, 120);
    const {payouts} = await shop.phone.runQuery(getReturnDetails, returnId);
    await shop.phone.runCommand(reversePayout, {
      entryId: payouts[0].id,
      reason: 'Not received',
    });

    expect(
      await getBooks(await createSecondPhone(shop.phone), shop.supplierId),
    ).toEqual({stock: 180, balance: -120});
  });

  it.each([
    ['sales', 'sales'],
    ['plant', 'processing'],
  ])('shows the %s role only %s returns', async (role, kind) => {
    await addReturn(shop, await addProcessedGoods(shop));
    await addReturn(shop, {kind: 'purchase', sourceId: await addReceipt(shop)});
    await addReturn(shop, await addSale(shop));
    const {phone} = await joinShop(role);

    expect(
      await phone.runQuery(listReturns, {
        search: '',
        kind: null,
        state: 'pending',
        limit: 9,
        offset: 0,
      }),
    ).toMatchObject([{goodsReturn: {kind}}]);
  });
});
