// Amounts are in plain units: 44.2 is 44.20.
import {toMoney} from '../../dev/inputs';
import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {ledgerEntryTable} from '../../src/database/schema/ledger';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {addCustomer, addOrder, addProduct} from '../support/records';

/** Returns shortcuts for the ledger of `customerId` on `workspace`. */
export function bindLedger(workspace, {customerId, productId}) {
  const party = {partyType: 'customer', partyId: customerId};
  return {
    workspace,
    customerId,
    productId,
    party,
    addBill: (amount, fields = {}) =>
      addOrder(workspace, {
        customerId,
        productId,
        quantity: 1,
        price: amount,
        ...fields,
      }),
    addReceipt: (amount, fields = {}) =>
      workspace.runCommand(recordPayment, {
        ...party,
        amount: toMoney(amount),
        paymentMethod: 'cash',
        ...fields,
      }),
    runPartyCommand: (command, amount, fields = {}) =>
      workspace.runCommand(command, {
        ...party,
        amount: toMoney(amount),
        paymentMethod: 'cash',
        ...fields,
      }),
    getBalance: async () =>
      (await workspace.runQuery(getPartyBalance, customerId)) / 100,
    listOpenAmounts: async () =>
      (await workspace.runQuery(listOpenBills, customerId)).map(
        bill => bill.openAmount / 100,
      ),
    findEntry: async kind =>
      (await listEntries(workspace)).findLast(entry => entry.kind === kind),
  };
}

export function listEntries(workspace) {
  return workspace.database.read(({db}) =>
    db.select().from(ledgerEntryTable).orderBy(ledgerEntryTable.createdAt),
  );
}

export async function createLedger(workspace, customerFields = {}) {
  return bindLedger(workspace, {
    customerId: await addCustomer(workspace, customerFields),
    productId: await addProduct(workspace, {stock: 1000}),
  });
}

/** Returns a customer's ledger in an offline shop whose clock is at noon on 31 March 2027, until `setToday` moves it. */
export async function createOfflineLedger(customerFields = {}) {
  let today = '2027-03-31';
  const workspace = await createOfflineWorkspace({
    getDeviceTime: () => Date.parse(`${today}T12:00+08:00`),
  });
  return {
    ...(await createLedger(workspace, customerFields)),
    setToday: date => {
      today = date;
    },
  };
}
