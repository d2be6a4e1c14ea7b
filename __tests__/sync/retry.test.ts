import {getMutationDetails} from '../../src/services/audit/mutationDetails.service';
import {
  discardRejectedChange,
  listRejectedChanges,
  retryRejectedChange,
} from '../../src/services/audit/rejectedChanges.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {createOwnerPhone, createSecondPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {addSalesReturn, expectToMatchServer, syncPhones} from './support';

let owner;
let phone;
let productId;
let customerId;
let orderId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  productId = await addProduct(owner);
  customerId = await addCustomer(owner);
  orderId = await addOrder(owner, {productId, customerId, quantity: 50});
  phone = await createSecondPhone(owner);
});

const voidOrder = voidingPhone =>
  voidingPhone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});
const listRejections = () =>
  phone.runQuery(listRejectedChanges, {limit: 30, offset: 0});

async function syncToRejection() {
  await syncPhones(owner, phone);
  return phone.runQuery(getMutationDetails, (await listRejections())[0]);
}

it('posts a retried return that still fits the order', async () => {
  await addSalesReturn(owner, 20);
  await addSalesReturn(phone, 10);

  await phone.runCommand(retryRejectedChange, (await syncToRejection()).id);
  await phone.syncChanges();

  expect(await phone.runQuery(getPartyBalance, customerId)).toBe(400_00);
  await expectToMatchServer(phone);
});

it('never shows or posts a retried return that exceeds the order', async () => {
  await addSalesReturn(owner, 40);
  await addSalesReturn(phone, 40);

  await phone.runCommand(retryRejectedChange, (await syncToRejection()).id);
  expect(await getStockTotal(phone, productId)).toBe(90);

  expect(await syncToRejection()).toMatchObject({
    error: {code: 'returnExceedsSource'},
    remedy: 'enterAgain',
  });
  expect(await getStockTotal(phone, productId)).toBe(90);
});

it('refuses to retry a second void', async () => {
  await voidOrder(owner);
  await voidOrder(phone);

  const {id} = await syncToRejection();

  await expect(phone.runCommand(retryRejectedChange, id)).rejects.toMatchObject(
    {code: 'notResubmittable'},
  );
});

it('leads to the order when a return lost to its void', async () => {
  await voidOrder(owner);
  await addSalesReturn(phone, 10);

  expect(await syncToRejection()).toMatchObject({
    remedy: 'enterAgain',
    winner: {action: 'voidSalesOrder', userName: 'Mei'},
    link: {target: 'salesOrder', id: orderId},
  });
});

it("leads to the customer's ledger when a write-off lost to another", async () => {
  const writeOff = {
    partyType: 'customer',
    partyId: customerId,
    amount: 1000_00,
  };
  await owner.runCommand(writeOffBalance, writeOff);
  await phone.runCommand(writeOffBalance, writeOff);

  expect(await syncToRejection()).toMatchObject({
    remedy: 'enterAgain',
    link: {target: 'customerLedger', id: customerId},
  });
});

it('forgets a discarded change', async () => {
  await voidOrder(owner);
  await voidOrder(phone);

  await phone.runCommand(discardRejectedChange, (await syncToRejection()).id);

  expect(await listRejections()).toEqual([]);
});
