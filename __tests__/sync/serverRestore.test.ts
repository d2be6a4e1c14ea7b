import {getPartyBalance} from '../../src/services/parties/party.service';
import {loadMediaDataUri, storeMedia} from '../../src/sync/media';
import {createOwnerPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {dumpShop} from './shopDump';
import {
  commitLockedUpdate,
  createInterceptedPhone,
  dropRequest,
  expectSyncToFail,
  expectToMatchServer,
  readOutbox,
  readRecord,
  readRows,
  syncPhones,
} from './support';

let owner;
let phone;
let customerId;
let productId;
let restoreDump;

beforeEach(async () => {
  owner = await createOwnerPhone();
  customerId = await addCustomer(owner);
  productId = await addProduct(owner);
  phone = await createInterceptedPhone(owner);
  restoreDump = await dumpShop(owner);
});

describe('after the server is restored from an older dump', () => {
  it('the phones send the lost and the unsent orders, and none twice', async () => {
    await addOrder(owner, {productId, customerId, quantity: 10});
    await addOrder(phone, {productId, customerId, quantity: 20});
    await syncPhones(owner, phone, owner);
    await addOrder(owner, {productId, customerId, quantity: 5});
    await restoreDump();

    await syncPhones(owner, phone, owner);

    expect(await getStockTotal(owner, productId)).toBe(65);
    await expectToMatchServer(owner);
    await expectToMatchServer(phone);
  });

  it('a phone sends an order that was acknowledged after its last pull', async () => {
    await addOrder(phone, {productId, customerId, quantity: 20});
    phone.interceptors.pull.push(dropRequest);
    await expectSyncToFail(phone);
    await restoreDump();

    await syncPhones(phone, owner);

    expect(await getStockTotal(owner, productId)).toBe(80);
  });

  it('a phone uploads its media again', async () => {
    const context = phone.getSyncContext();
    const key = await storeMedia(
      context,
      'statement',
      context.files.createFile('%PDF-1.7', 'application/pdf'),
    );
    await addCustomer(phone);
    await phone.syncChanges();
    await restoreDump();

    await phone.syncChanges();

    expect(await loadMediaDataUri(owner.getSyncContext(), key)).toBe(
      'data:application/pdf;base64,JVBERi0xLjc=',
    );
  });

  it('a phone numbers its documents with a new device code', async () => {
    await addOrder(phone, {productId, customerId, quantity: 20});
    await phone.syncChanges();
    await restoreDump();
    await phone.syncChanges();

    const orderId = await addOrder(phone, {productId, customerId, quantity: 1});

    expect(
      (await readRecord(phone, 'salesOrder', orderId)).documentNumber,
    ).toBe('S-A3-00001');
  });

  it("an order waits for another phone's customer, without blocking the next order", async () => {
    const laterCustomerId = await addCustomer(owner, {name: 'Wang'});
    await syncPhones(owner, phone);
    await addOrder(phone, {
      productId,
      customerId: laterCustomerId,
      quantity: 10,
      paidAmount: 50_00,
    });
    await addOrder(phone, {productId, customerId, quantity: 20});
    await phone.syncChanges();
    await restoreDump();

    await phone.syncChanges();
    expect(await readOutbox(phone, 'replaying')).toHaveLength(2);
    expect(await readRows(phone, 'salesOrder')).toMatchObject([{customerId}]);

    await syncPhones(owner, phone);
    expect(await phone.runQuery(getPartyBalance, laterCustomerId)).toBe(150_00);
  });

  it("a lock waits for another phone's version", async () => {
    await commitLockedUpdate(owner, 'customer', customerId, {note: 'first'});
    await syncPhones(owner, phone);
    await commitLockedUpdate(phone, 'customer', customerId, {note: 'second'});
    await phone.syncChanges();
    await restoreDump();

    await syncPhones(phone, owner, phone, owner);

    expect((await readRecord(owner, 'customer', customerId)).note).toBe(
      'second',
    );
  });
});
