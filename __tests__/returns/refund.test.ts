import {buildOrderInput, toMoney} from '../../dev/inputs';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {
  changeRefundMethod,
  reversePayout,
} from '../../src/services/returns/payout.service';
import {getReturnDetails} from '../../src/services/returns/returnDetails.service';
import {listReturns} from '../../src/services/returns/returnList.service';
import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {buildPricedLine, getBalance, setUpShop} from '../purchases/support';
import {
  addPayout,
  addReturn,
  addSale,
  getRefund,
  receiveMoney,
} from './support';

let shop;

beforeEach(async () => {
  shop = await setUpShop(undefined, {stock: 1000});
});

const listPayouts = async returnId =>
  (await shop.phone.runQuery(getReturnDetails, returnId)).payouts;

describe.each(['offset', 'payout'])(
  'a return of 400.00 on an order of 1,000.00, by %s',
  refundMethod => {
    it.each([
      [0, 0],
      [700, 100],
      [1000, 400],
    ])(
      'is pending when %i was paid, and allows a payout of %i',
      async (paid, payoutLimit) => {
        const returnId = await addReturn(shop, await addSale(shop, {paid}), {
          refundMethod,
        });

        expect(await getRefund(shop, returnId)).toMatchObject({
          state: 'pending',
          payoutLimit,
        });
      },
    );

    it('is refunded by offset once the customer pays the 600.00', async () => {
      const returnId = await addReturn(shop, await addSale(shop), {
        refundMethod,
      });
      await receiveMoney(shop, 600);

      expect(await getRefund(shop, returnId)).toMatchObject({
        state: 'refunded',
        offsetAmount: 400,
      });
    });

    it('stays refunded when the customer later pays an advance', async () => {
      const returnId = await addReturn(shop, await addSale(shop, {paid: 600}), {
        refundMethod,
      });
      await receiveMoney(shop, 3000);

      expect(await getRefund(shop, returnId)).toMatchObject({
        state: 'refunded',
        payoutLimit: 0,
      });
    });

    it('allows the credit that a payment on account leaves', async () => {
      const source = await addSale(shop);
      await receiveMoney(shop, 700);

      expect(
        (await getRefund(shop, await addReturn(shop, source, {refundMethod})))
          .payoutLimit,
      ).toBe(100);
    });

    it('is part refunded, and then refunded, by payouts', async () => {
      const returnId = await addReturn(shop, await addSale(shop, {paid: 700}), {
        refundMethod,
      });
      await addPayout(shop, returnId, 60);
      const partRefund = await getRefund(shop, returnId);
      await addPayout(shop, returnId, 40);

      expect([partRefund, await getRefund(shop, returnId)]).toMatchObject([
        {
          state: 'partRefunded',
          paidOutAmount: 60,
          offsetAmount: 300,
          unsettledAmount: 40,
        },
        {
          state: 'refunded',
          paidOutAmount: 100,
          offsetAmount: 300,
          unsettledAmount: 0,
        },
      ]);
    });

    it('shares one overpayment with a later return', async () => {
      const source = await addSale(shop, {paid: 700});
      const firstId = await addReturn(shop, source, {refundMethod});
      const secondId = await addReturn(shop, source, {refundMethod});

      expect([
        await getRefund(shop, firstId),
        await getRefund(shop, secondId),
      ]).toMatchObject([{payoutLimit: 100}, {payoutLimit: 400}]);
    });

    it('counts money that was paid back from the ledger', async () => {
      const returnId = await addReturn(
        shop,
        await addSale(shop, {paid: 1000}),
        {refundMethod},
      );
      await shop.phone.runCommand(refundAdvance, {
        partyType: 'customer',
        partyId: shop.customerId,
        amount: toMoney(150),
        paymentMethod: 'cash',
      });

      expect(await getRefund(shop, returnId)).toMatchObject({
        state: 'partRefunded',
        paidOutAmount: 150,
        payoutLimit: 250,
      });
    });
  },
);

describe('a paid order of a customer who owes on another', () => {
  let returnId;

  beforeEach(async () => {
    await addSale(shop);
    returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));
  });

  it('is offset against the other order', async () => {
    expect(await getRefund(shop, returnId)).toMatchObject({
      state: 'refunded',
      offsetAmount: 400,
    });
  });

  it('does not pay out a credit that the other order has used', async () => {
    await receiveMoney(shop, 600);

    await expect(addPayout(shop, returnId, 400)).rejects.toMatchObject({
      code: 'payoutExceedsLimit',
    });
  });

  it('allows its overpayment to be paid out instead', async () => {
    await shop.phone.runCommand(changeRefundMethod, {
      returnId,
      refundMethod: 'payout',
    });
    await addPayout(shop, returnId, 400);

    expect(await getBalance(shop.phone, shop.customerId)).toBe(1000);
  });
});

it('refuses a payout above the limit, and names both amounts', async () => {
  const returnId = await addReturn(shop, await addSale(shop, {paid: 700}));

  await expect(addPayout(shop, returnId, 100.01)).rejects.toMatchObject({
    code: 'payoutExceedsLimit',
    details: {limit: toMoney(100), requested: toMoney(100.01)},
  });
});

it("limits a payout to the return when the customer's credit is larger", async () => {
  await receiveMoney(shop, 5000);

  expect(
    (await getRefund(shop, await addReturn(shop, await addSale(shop))))
      .payoutLimit,
  ).toBe(400);
});

it('does not count a waiting deposit as credit', async () => {
  const lines = [buildPricedLine(shop.productId)];
  await shop.phone.runCommand(
    saveSalesDraft,
    buildOrderInput({
      customerId: shop.customerId,
      lines,
      paidAmount: toMoney(300),
    }),
  );
  const returnId = await addReturn(shop, await addSale(shop, {paid: 600}));

  expect([
    await getBalance(shop.phone, shop.customerId),
    (await getRefund(shop, returnId)).state,
  ]).toEqual([-300, 'refunded']);
});

it('keeps its credit when a later return on another order is paid out', async () => {
  const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));
  await addPayout(
    shop,
    await addReturn(shop, await addSale(shop, {paid: 1000})),
    400,
  );

  expect((await getRefund(shop, returnId)).payoutLimit).toBe(400);
});

it('regains its credit when the later order that used it is voided', async () => {
  const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));
  const {sourceId} = await addSale(shop);
  await shop.phone.runCommand(voidSalesOrder, {
    orderId: sourceId,
    reason: 'Wrong cloth',
  });

  expect((await getRefund(shop, returnId)).payoutLimit).toBe(400);
});

it('pays a walk-in customer out of the cash', async () => {
  const returnId = await addReturn(
    shop,
    await addSale(shop, {customerId: null, paid: 1000}),
  );
  await addPayout(shop, returnId, 400);

  expect(await listPayouts(returnId)).toMatchObject([
    {partyId: null, cashAmount: toMoney(-400)},
  ]);
});

it('reopens a refund whose payout is reversed', async () => {
  const returnId = await addReturn(shop, await addSale(shop, {paid: 1000}));
  await addPayout(shop, returnId, 400);
  const [payout] = await listPayouts(returnId);
  await shop.phone.runCommand(reversePayout, {
    entryId: payout.id,
    reason: 'Not paid',
  });

  expect(await getRefund(shop, returnId)).toMatchObject({
    state: 'pending',
    payoutLimit: 400,
  });
});

it('filters the list by refund state', async () => {
  const returnWalkInSale = async () =>
    addReturn(shop, await addSale(shop, {customerId: null, paid: 1000}));
  const offsetId = await addReturn(shop, await addSale(shop, {paid: 600}));
  const unpaidId = await addReturn(shop, await addSale(shop));
  const walkInId = await returnWalkInSale();
  const partRefundedId = await returnWalkInSale();
  await addPayout(shop, partRefundedId, 100);
  const listIds = async state =>
    (
      await shop.phone.runQuery(listReturns, {
        search: '',
        kind: null,
        state,
        limit: 9,
        offset: 0,
      })
    ).map(({goodsReturn}) => goodsReturn.id);

  expect([
    await listIds('pending'),
    await listIds('partRefunded'),
    await listIds('refunded'),
  ]).toEqual([[walkInId, unpaidId], [partRefundedId], [offsetId]]);
});
