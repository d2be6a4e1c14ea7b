import {toMoney} from '../../dev/inputs';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {ALL_TIME} from '../bookkeeping/balanceSheet';
import {
  addReceipt,
  correctPrice,
  getBalance,
  setUpShop,
} from '../purchases/support';
import {runConcurrently} from '../purchases/twoPhones';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {readOutbox} from '../sync/support';
import {
  addProcessedGoods,
  addReturn,
  addSale,
  getRefund,
  receiveMoney,
} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone(), {stock: 100});
});

function writeOffDebt(actor, amount, partyType = 'customer') {
  return actor.phone.runCommand(writeOffBalance, {
    partyType,
    partyId: actor[`${partyType}Id`],
    amount: toMoney(amount),
  });
}

async function getSyncedBalance(partyId) {
  await shop.phone.syncChanges();
  return getBalance(shop.phone, partyId);
}

describe('a return on an order of 1,000.00 with a write-off', () => {
  it.each([
    {paid: 950, writtenOff: 50, credit: 1000, balance: -950},
    {paid: 950, writtenOff: 50, credit: 400, balance: -350},
    {paid: 950, writtenOff: 50, credit: 20, balance: 0},
    {paid: 0, writtenOff: 1000, credit: 1000, balance: 0},
    {paid: 0, writtenOff: 50, credit: 400, balance: 550},
    {paid: 0, writtenOff: 700, credit: 400, balance: 0},
  ])(
    'leaves $balance after $paid paid, $writtenOff written off and $credit returned',
    async ({paid, writtenOff, credit, balance}) => {
      const source = await addSale(shop, {paid});
      await writeOffDebt(shop, writtenOff);
      await addReturn(shop, source, {quantity: credit / 20});

      expect(await getSyncedBalance(shop.customerId)).toBe(balance);
    },
  );

  it('pays out only the money that was paid, over several returns', async () => {
    const source = await addSale(shop, {paid: 950});
    await writeOffDebt(shop, 50);
    const firstId = await addReturn(shop, source, {quantity: 1});
    const secondId = await addReturn(shop, source, {quantity: 49});

    expect([
      await getRefund(shop, firstId),
      await getRefund(shop, secondId),
    ]).toMatchObject([{payoutLimit: 0}, {payoutLimit: 950}]);
  });

  it('leaves the credit of an earlier return on another order', async () => {
    const [firstSource, secondSource] = [
      await addSale(shop),
      await addSale(shop),
    ];
    await receiveMoney(shop, 1950);
    await writeOffDebt(shop, 50);
    const returnId = await addReturn(shop, firstSource);
    await addReturn(shop, secondSource);

    expect((await getRefund(shop, returnId)).payoutLimit).toBe(400);
  });

  it('leaves no loss when everything comes back', async () => {
    const source = await addSale(shop);
    await writeOffDebt(shop, 1000);
    await addReturn(shop, source, {quantity: 50});

    expect(await shop.phone.runQuery(getProfitSummary, ALL_TIME)).toMatchObject(
      {writeOffs: 0, netProfit: 0},
    );
  });

  it('is accepted from a salesperson who may write nothing off', async () => {
    const source = await addSale(shop, {paid: 950});
    await writeOffDebt(shop, 50);
    const phone = await createStaffPhone(shop.phone, 'sales');
    await addReturn({phone}, source, {quantity: 1});
    await phone.syncChanges();

    expect(await getSyncedBalance(shop.customerId)).toBe(0);
  });
});

describe('a bill that the supplier waived', () => {
  it('is no advance after a purchase return', async () => {
    const sourceId = await addReceipt(shop);
    await writeOffDebt(shop, 600, 'supplier');
    await addReturn(shop, {kind: 'purchase', sourceId});

    expect(await getSyncedBalance(shop.supplierId)).toBe(0);
  });

  it('is no advance after its price is lowered', async () => {
    const receiptId = await addReceipt(shop);
    await writeOffDebt(shop, 600, 'supplier');
    await correctPrice(shop, receiptId, 5);

    expect(await getSyncedBalance(shop.supplierId)).toBe(0);
  });

  it("is no advance after a plant manager's return, which is left to the owner", async () => {
    const source = await addProcessedGoods(shop);
    await writeOffDebt(shop, 235, 'supplier');
    const phone = await createStaffPhone(shop.phone, 'plant');
    await addReturn({phone}, source);
    await phone.syncAllowingRejections();

    expect(await readOutbox(phone, 'rejected')).toMatchObject([
      {error: {code: 'feeWrittenOff'}},
    ]);
    expect(await getSyncedBalance(shop.supplierId)).toBe(0);
  });

  it("is no advance after the owner's processing return", async () => {
    const source = await addProcessedGoods(shop);
    await writeOffDebt(shop, 235, 'supplier');
    await addReturn(shop, source);

    expect(await getSyncedBalance(shop.supplierId)).toBe(0);
  });
});

describe('two offline phones', () => {
  it('reject a return that has not seen the write-off, also when it is resent', async () => {
    const source = await addSale(shop, {paid: 950});

    const {error, resendChanges} = await runConcurrently(
      shop,
      actor => writeOffDebt(actor, 50),
      actor => addReturn(actor, source),
    );

    expect(error).toMatchObject({code: 'conflict'});
    expect(await resendChanges()).toMatchObject({code: 'conflict'});
  });

  it('reject a write-off that has not seen the return', async () => {
    const source = await addSale(shop, {paid: 950});

    const {phone, error} = await runConcurrently(
      shop,
      actor => addReturn(actor, source),
      actor => writeOffDebt(actor, 50),
    );

    expect(error).toMatchObject({code: 'conflict'});
    expect(await getBalance(phone, shop.customerId)).toBe(-350);
  });
});
