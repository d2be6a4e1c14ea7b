import {toMoney} from '../../dev/inputs';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {listReturns} from '../../src/services/returns/returnList.service';
import {addReceipt, setUpShop} from '../purchases/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {addPayout, addProcessedGoods, addReturn, getRefund} from './support';

let shop;
let source;

beforeEach(async () => {
  shop = await setUpShop(await createOwnerPhone(), {stock: 100});
  source = await addProcessedGoods(shop);
});

function runSupplierCommand(command, amount) {
  return shop.phone.runCommand(command, {
    partyType: 'supplier',
    partyId: shop.supplierId,
    amount: toMoney(amount),
    paymentMethod: 'bank',
  });
}

async function listOpenAmounts() {
  const bills = await shop.phone.runQuery(listOpenBills, shop.supplierId);
  return bills.map(bill => bill.openAmount / 100);
}

describe.each(['offset', 'payout'])(
  'a return of 50.00 on a fee of 235.00, by %s',
  refundMethod => {
    it('is pending, and allows no payout, while the fee is unpaid', async () => {
      const returnId = await addReturn(shop, source, {refundMethod});

      expect(await getRefund(shop, returnId)).toMatchObject({
        state: 'pending',
        payoutLimit: 0,
      });
    });

    it.each([
      [185, 'refunded', 0],
      [200, 'pending', 15],
      [235, 'pending', 50],
    ])(
      'with %i paid is %s, and allows a payout of %i',
      async (paid, state, payoutLimit) => {
        await runSupplierCommand(recordPayment, paid);
        const returnId = await addReturn(shop, source, {refundMethod});

        expect(await getRefund(shop, returnId)).toMatchObject({
          state,
          payoutLimit,
        });
      },
    );
  },
);

it('lists a return on an unpaid fee as pending', async () => {
  const id = await addReturn(shop, source);

  expect(
    await shop.phone.runQuery(listReturns, {
      search: '',
      kind: null,
      state: 'pending',
      limit: 9,
      offset: 0,
    }),
  ).toMatchObject([{goodsReturn: {id}}]);
});

it("reduces the lot's fee before an older bill", async () => {
  await addReceipt(shop, {}, {businessDate: '2026-03-01'});
  await addReturn(shop, source);

  expect(await listOpenAmounts()).toEqual([600, 185]);
});

it('counts money that was taken back from the ledger', async () => {
  await runSupplierCommand(recordPayment, 235);
  const returnId = await addReturn(shop, source);
  await runSupplierCommand(refundAdvance, 20);

  expect(await getRefund(shop, returnId)).toMatchObject({
    paidOutAmount: 20,
    payoutLimit: 30,
  });
});

it('owes the whole fee when a plant manager received a refund of an unpaid one', async () => {
  const plant = {phone: await createStaffPhone(shop.phone, 'plant')};
  await addPayout(plant, await addReturn(plant, source), 50);
  await plant.phone.syncChanges();
  await shop.phone.syncChanges();

  expect(await listOpenAmounts()).toEqual([235]);
});
