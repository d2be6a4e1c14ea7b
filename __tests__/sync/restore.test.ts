import {randomUUID} from 'node:crypto';
import {ledgerEntryTable} from '../../src/database/schema/ledger';
import {customerTable} from '../../src/database/schema/parties';
import {salesLineTable} from '../../src/database/schema/sales';
import {lastBackup, runBackup} from '../../src/sync/backup';
import {pulledFields} from '../../src/sync/fullPull';
import {runRestore} from '../../src/sync/runSync';
import {expectCachesToEqualRebuild} from '../simulation/runRandomActions';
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
  expectSyncToFail,
  expectToMatchServer,
  passRequest,
  readRows,
} from './support';

let owner;
let phone;
let customerId;
let productId;

beforeEach(async () => {
  owner = await createOwnerPhone();
  customerId = await addCustomer(owner, {note: 'Pays late'});
  productId = await addProduct(owner);
  await addOrder(owner, {
    productId,
    customerId,
    quantity: 10,
    line: {isSample: true},
  });
  phone = await createInterceptedPhone(owner);
});

describe('backup', () => {
  const backUp = (syncNow = phone.syncChanges) =>
    runBackup({
      ...phone.getSyncContext(),
      syncNow,
    });

  it('sends the outbox, and records the time of the verification', async () => {
    await addOrder(phone, {productId, customerId, quantity: 20});
    const startTime = Date.now();

    await backUp();
    await owner.syncChanges();

    expect(await getStockTotal(owner, productId)).toBe(70);
    expect(
      (await phone.database.read(lastBackup.read)).verifiedAt,
    ).toBeGreaterThanOrEqual(startTime);
  });

  it('is not verified when the phone lacks a record', async () => {
    await phone.database.write(({db}) => db.delete(ledgerEntryTable));

    await expect(backUp()).rejects.toMatchObject({code: 'backupMismatch'});
    expect(await phone.database.read(lastBackup.read)).toBeNull();
  });

  it('compares again when another phone writes before the summary', async () => {
    await addCustomer(owner);

    await backUp(async () => {
      await phone.syncChanges();
      await owner.syncChanges();
    });

    expect(await phone.database.read(lastBackup.read)).not.toBeNull();
  });
});

describe('restore', () => {
  it('repairs missing and surplus records, and keeps an unsent order', async () => {
    await phone.database.write(async ({db}) => {
      await db.delete(ledgerEntryTable);
      await db
        .insert(customerTable)
        .values({id: randomUUID(), name: 'Surplus'});
    });
    await addOrder(phone, {productId, customerId, quantity: 20});

    await runRestore(phone.getSyncContext());

    expect(await getStockTotal(phone, productId)).toBe(70);
    await expectToMatchServer(phone);
    await expectCachesToEqualRebuild(phone);
  });

  it('deletes nothing without a network', async () => {
    phone.interceptors.pull.push(dropRequest);

    await expect(runRestore(phone.getSyncContext())).rejects.toMatchObject({
      code: 'needsNetwork',
    });

    expect(await getStockTotal(phone, productId)).toBe(90);
  });

  it('reports its progress, and the next sync completes it after an interruption', async () => {
    await commitChanges(
      phone,
      Array.from({length: 4000}, () => ({
        entity: 'customer',
        id: randomUUID(),
        fields: {name: 'Wang'},
      })),
    );
    await addOrder(phone, {productId, customerId, quantity: 20});
    await phone.syncChanges();
    phone.interceptors.pull.push(passRequest, passRequest, dropRequest);
    const onProgress = jest.fn();

    await expect(
      runRestore({...phone.getSyncContext(), onProgress}),
    ).rejects.toMatchObject({code: 'needsNetwork'});
    expect(onProgress).toHaveBeenLastCalledWith({
      isRestored: false,
      pulledRatio: 6 / 7,
    });

    await phone.syncChanges();
    expect(await getStockTotal(phone, productId)).toBe(70);
  });
});

describe('when the schema grows', () => {
  it('an old app ignores unknown entities and fields', async () => {
    await addCustomer(owner, {name: 'Wang'});
    await owner.syncChanges();
    phone.interceptors.pull.push(async sendRequest => {
      const page = await sendRequest();
      page.records.customer[0].loyaltyPoints = 5;
      page.records.voucher = [{id: randomUUID()}];
      return page;
    });

    await phone.syncChanges();

    expect(await readRows(phone, 'customer')).toHaveLength(2);
  });

  describe('the upgraded app', () => {
    // A migration gives the new columns of the stored rows their defaults.
    beforeEach(() =>
      phone.database.write(async transaction => {
        await transaction.db.update(customerTable).set({note: ''});
        await transaction.db.update(salesLineTable).set({isSample: false});
        await pulledFields.write(transaction, 'the fields of an older version');
      }),
    );

    it('pulls the fields that it ignored, also of append-only rows', async () => {
      await phone.syncChanges();

      await expectToMatchServer(phone);
      await expectCachesToEqualRebuild(phone);
    });

    it('keeps its books while it is offline', async () => {
      phone.interceptors.pull.push(dropRequest);

      await expectSyncToFail(phone);

      expect(await getStockTotal(phone, productId)).toBe(90);
    });
  });
});
