import {randomUUID} from 'node:crypto';
import {outboxTable} from '../../src/database/schema/local';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {pullState} from '../../src/sync/syncState';
import {createOwnerPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {
  commitChanges,
  createInterceptedPhone,
  dropRequest,
  dropResponse,
  expectSyncToFail,
  expectToMatchServer,
  passRequest,
  readOutbox,
  readRecord,
  readRows,
  syncPhones,
} from './support';

let owner;
let phone;
let customerId;
let productId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  customerId = await addCustomer(owner);
  productId = await addProduct(owner);
  phone = await createInterceptedPhone(owner);
});

function addCustomers(count) {
  return commitChanges(
    owner,
    Array.from({length: count}, (_, index) => ({
      entity: 'customer',
      id: randomUUID(),
      fields: {name: `Customer ${index}`},
    })),
  );
}

it('posts an order once when the response to its push is lost', async () => {
  await addOrder(phone, {productId, customerId, quantity: 30});
  phone.interceptors.push.push(dropResponse);
  await expectSyncToFail(phone);

  await phone.syncChanges();
  await owner.syncChanges();

  expect(await getStockTotal(owner, productId)).toBe(70);
});

it('misses no record when phones push and pull at the same time', async () => {
  const writeAndSync = async writer => {
    for (let index = 0; index < 15; index++) {
      await addCustomer(writer);
      await writer.syncChanges();
    }
  };

  await Promise.all([writeAndSync(owner), writeAndSync(phone)]);
  await syncPhones(owner, phone);

  expect(await readRows(owner, 'customer')).toHaveLength(31);
  expect(await readRows(phone, 'customer')).toHaveLength(31);
});

it('resumes an interrupted pull after its last whole mutation', async () => {
  await addCustomers(4100);
  await addCustomers(10);
  await owner.syncChanges();
  phone.interceptors.pull.push(passRequest, dropRequest);

  await expectSyncToFail(phone);
  expect(await readRows(phone, 'customer')).toHaveLength(4101);

  await phone.syncChanges();
  expect(await readRows(phone, 'customer')).toHaveLength(4111);
});

it('stores neither a page nor its cursor when storing the page fails', async () => {
  await addOrder(owner, {productId, customerId});
  await owner.syncChanges();
  const initialState = await phone.database.read(pullState.read);
  phone.interceptors.pull.push(async sendRequest => {
    const page = await sendRequest();
    delete page.records.salesLine[0].orderId;
    return page;
  });

  await expect(phone.syncChanges()).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });

  expect(await phone.database.read(pullState.read)).toEqual(initialState);
  expect(await readRows(phone, 'salesOrder')).toEqual([]);
});

it('keeps an unsent edit when a pull brings the same record', async () => {
  await owner.runCommand(updateCustomer, {
    id: customerId,
    phone: '111',
    note: 'Pays late',
  });
  await owner.syncChanges();
  phone.interceptors.pull.push(async sendRequest => {
    await phone.runCommand(updateCustomer, {id: customerId, phone: '222'});
    return sendRequest();
  });
  phone.interceptors.push.push(dropRequest);

  await expectSyncToFail(phone);

  expect(await readRecord(phone, 'customer', customerId)).toMatchObject({
    phone: '222',
    note: 'Pays late',
  });
});

it("takes the server's value when an edit that hid it from the pull is superseded", async () => {
  phone.interceptors.pull.push(async sendRequest => {
    await phone.runCommand(updateCustomer, {id: customerId, phone: '222'});
    await owner.syncChanges();
    await owner.runCommand(updateCustomer, {id: customerId, phone: '111'});
    await owner.syncChanges();
    return sendRequest();
  });

  await phone.syncChanges();

  expect((await readRecord(phone, 'customer', customerId)).phone).toBe('111');
  await expectToMatchServer(phone);
});

it.each([
  [89, 4],
  [91, 1],
])(
  '%i days after 3 mutations were acknowledged, a push leaves %i in the outbox',
  async (dayCount, expectedCount) => {
    await owner.database.write(({db}) =>
      db
        .update(outboxTable)
        .set({acknowledgedAt: Date.now() - dayCount * 86_400_000}),
    );

    await addCustomer(owner);
    await owner.syncChanges();

    expect(await readOutbox(owner)).toHaveLength(expectedCount);
  },
);
