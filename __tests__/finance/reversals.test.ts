import {toMoney} from '../../dev/inputs';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {getCashToday} from '../../src/services/finance/cash.service';
import {listPartyEntries} from '../../src/services/finance/ledgerEntries.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {reverseLedgerEntry} from '../../src/services/finance/reverseEntry.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {createOfflineLedger} from './support';

let ledger;
beforeEach(async () => {
  ledger = await createOfflineLedger();
});

async function reverseLatest(kind, reason = 'Keyed twice') {
  const {id} = await ledger.findEntry(kind);
  return ledger.workspace.runCommand(reverseLedgerEntry, {entryId: id, reason});
}

it('reopens the bill and takes back the cash of a receipt', async () => {
  await ledger.addBill(1000);
  await ledger.addReceipt(300);

  await reverseLatest('receipt');

  expect(await ledger.listOpenAmounts()).toEqual([1000]);
  expect(await ledger.workspace.runQuery(getCashToday)).toBe(0);
});

it('dates a reversal today and keeps its reason', async () => {
  await ledger.addReceipt(300, {businessDate: '2027-03-01'});

  await reverseLatest('receipt', 'Cheque bounced');

  expect(await ledger.findEntry('receipt')).toMatchObject({
    businessDate: '2027-03-31',
    note: 'Cheque bounced',
  });
});

it('requires a reason', async () => {
  await ledger.addReceipt(300);

  await expect(reverseLatest('receipt', ' ')).rejects.toMatchObject({
    code: 'required',
  });
});

it('refuses to reverse an entry twice', async () => {
  await ledger.addReceipt(300);
  const {id} = await ledger.findEntry('receipt');
  await reverseLatest('receipt');

  await expect(
    ledger.workspace.runCommand(reverseLedgerEntry, {
      entryId: id,
      reason: 'Again',
    }),
  ).rejects.toMatchObject({code: 'entryAlreadyReversed'});
});

it('refuses to reverse a reversal', async () => {
  await ledger.addReceipt(300);
  await reverseLatest('receipt');

  await expect(reverseLatest('receipt')).rejects.toMatchObject({
    code: 'entryIsReversal',
  });
});

it('refuses to reverse an entry that a document posted', async () => {
  await ledger.addBill(1000);

  await expect(reverseLatest('sale')).rejects.toMatchObject({
    code: 'entryHasDocument',
  });
});

it("refuses to reverse a walk-in customer's receipt", async () => {
  await ledger.addBill(60, {customerId: null, paidAmount: toMoney(60)});

  await expect(reverseLatest('receipt')).rejects.toMatchObject({
    code: 'entryIsWalkIn',
  });
});

it('leaves only the money paid as credit when a partly written-off order is voided', async () => {
  const orderId = await ledger.addBill(1000);
  await ledger.addReceipt(950, {writeOffAmount: toMoney(50)});

  await ledger.workspace.runCommand(voidSalesOrder, {
    orderId,
    reason: 'Wrong cloth',
  });

  expect(await ledger.getBalance()).toBe(-950);
});

it('leaves no credit when a written-off opening balance is removed', async () => {
  await ledger.runPartyCommand(setOpeningBalance, 800);
  await ledger.runPartyCommand(writeOffBalance, 800);

  await ledger.runPartyCommand(setOpeningBalance, 0);

  expect(await ledger.getBalance()).toBe(0);
});

it('turns a refund whose receipt is reversed into a debt that can be written off', async () => {
  await ledger.addReceipt(300);
  await ledger.runPartyCommand(refundAdvance, 300);
  await reverseLatest('receipt');

  await ledger.runPartyCommand(writeOffBalance, 100);

  expect(await ledger.listOpenAmounts()).toEqual([200]);
});

it('continues the running balance across pages, in date order', async () => {
  await ledger.addBill(1000);
  await ledger.addReceipt(300);
  await reverseLatest('receipt');
  await ledger.runPartyCommand(setOpeningBalance, 50, {
    businessDate: '2027-03-01',
  });
  const listPage = offset =>
    ledger.workspace.runQuery(listPartyEntries, {
      ...ledger.party,
      limit: 2,
      offset,
    });

  const entries = [...(await listPage(0)), ...(await listPage(2))];

  expect(entries.map(entry => entry.balanceAfter / 100)).toEqual([
    1050, 750, 1050, 50,
  ]);
});
