import {Buffer} from 'node:buffer';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {invitePhone} from '../../dev/headlessPhone';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';
import {acceptRejectedChange} from '../../src/services/audit/acceptRejected.service';
import {listAuditEntries} from '../../src/services/audit/auditLog.service';
import {retryRejectedChange} from '../../src/services/audit/rejectedChanges.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {updateProduct} from '../../src/services/products/product.service';
import {createAccount, createOwnerPhone} from '../support/phones';
import {
  addCustomer,
  addOrder,
  addProduct,
  getStockTotal,
} from '../support/records';
import {
  commitLockedUpdate,
  createDatabaseDirectory,
  expectSyncToFail,
  expectToMatchServer,
  readOutbox,
  readRecord,
  syncPhones,
  updateMember,
} from './support';

/** 98,765.43 a metre. 100 m cost the same integer in minor units. */
const COST = 987_654_300;

let owner;
let productId;
let customerId;
let directory;

beforeEach(async () => {
  owner = await createOwnerPhone();
  productId = await addProduct(owner, {cost: COST / 10_000});
  customerId = await addCustomer(owner);
  await owner.syncChanges();
  directory = createDatabaseDirectory();
});

const inviteMember = role =>
  invitePhone(owner, role, createAccount('Jun'), {
    sqlite: createNodeSqliteDriver(directory),
  });

/** Searches the database and its write-ahead log, for the cost as JSON text and as an SQLite integer. */
function isCostOnDisk() {
  const integerBytes = Buffer.alloc(4);
  integerBytes.writeInt32BE(COST);
  return readdirSync(directory)
    .map(fileName => readFileSync(path.join(directory, fileName)))
    .some(
      bytes => bytes.includes(String(COST)) || bytes.includes(integerBytes),
    );
}

async function listRejectedEntries() {
  await owner.syncChanges();
  return owner.runQuery(listAuditEntries, {
    userId: null,
    kind: 'rejected',
    period: 'all',
    limit: 30,
    offset: 0,
  });
}

async function acceptChange(action, options = {}) {
  const {id} = (await listRejectedEntries()).find(
    entry => entry.action === action,
  );
  await owner.runCommand(acceptRejectedChange, {id, ...options});
  await owner.syncChanges();
}

describe.each(['sales', 'plant'])('the database file of the %s role', role => {
  it('holds no cost', async () => {
    await inviteMember(role);

    expect(isCostOnDisk()).toBe(false);
  });

  it('holds no cost after a demotion from owner with sent and unsent costs', async () => {
    const member = await inviteMember('owner');
    await addProduct(member, {code: 'Sent', cost: COST / 10_000});
    await member.syncChanges();
    await addProduct(member, {code: 'Unsent', cost: COST / 10_000});
    expect(isCostOnDisk()).toBe(true);

    await updateMember(owner, member, {role});
    await syncPhones(member);

    expect(isCostOnDisk()).toBe(false);
    await expectToMatchServer(member);
  });
});

describe('a role change', () => {
  it('brings the records that the new role may see', async () => {
    const member = await inviteMember('sales');

    await updateMember(owner, member, {role: 'owner'});
    await member.syncChanges();

    expect(member.session.role).toBe('owner');
    expect((await readRecord(member, 'product', productId)).cost).toBe(COST);
  });

  it("keeps unsent work that the new role allows, and the device's document numbers", async () => {
    const member = await inviteMember('owner');
    await addOrder(member, {productId, customerId, quantity: 10});
    await updateMember(owner, member, {role: 'sales'});
    await member.syncChanges();

    const orderId = await addOrder(member, {
      productId,
      customerId,
      quantity: 10,
    });

    expect(
      (await readRecord(member, 'salesOrder', orderId)).documentNumber,
    ).toBe('S-A2-00002');
    expect(await getStockTotal(member, productId)).toBe(80);
  });

  it('empties the media cache', async () => {
    const member = await inviteMember('owner');
    const {files} = member.getSyncContext();
    const location = {
      storage: 'persistent',
      path: `media-${member.session.shopId}-${member.session.userId}/photo.jpg`,
    };
    await files.writeText(location, 'content');

    await updateMember(owner, member, {role: 'plant'});
    await member.syncChanges();

    expect(await files.findUri(location)).toBeNull();
  });

  it("rejects a demoted member's unsent cost, which the owner can accept", async () => {
    const member = await inviteMember('owner');
    await member.runCommand(updateProduct, {id: productId, cost: 95_000});
    await updateMember(owner, member, {role: 'sales'});
    await syncPhones(member);
    expect(await readOutbox(member, 'rejected')).toMatchObject([
      {action: 'updateProduct'},
    ]);

    await acceptChange('updateProduct');

    expect((await readRecord(owner, 'product', productId)).cost).toBe(95_000);
  });
});

describe('the unsent work of a deactivated member', () => {
  let member;
  let newCustomerId;

  beforeEach(async () => {
    member = await inviteMember('sales');
    newCustomerId = await addCustomer(member, {name: 'Wang'});
    await addOrder(member, {
      productId,
      customerId: newCustomerId,
      paidAmount: 300_00,
    });
    await commitLockedUpdate(member, 'customer', customerId, {note: 'first'});
    await commitLockedUpdate(member, 'customer', customerId, {note: 'second'});
    await updateMember(owner, member, {active: false});
    await expectSyncToFail(member, 'unauthenticated');
  });

  it('is in the audit log as rejected, and not in the books', async () => {
    expect(await listRejectedEntries()).toHaveLength(5);
    expect(await getStockTotal(owner, productId)).toBe(100);
  });

  it('can be accepted one change at a time, with the customer that it needs', async () => {
    await acceptChange('createSalesOrder');

    expect(await owner.runQuery(getPartyBalance, newCustomerId)).toBe(1000_00);
  });

  it('can be accepted as a whole, with its chain of locks', async () => {
    await acceptChange('recordReceipt', {includesAll: true});

    expect(await owner.runQuery(getPartyBalance, newCustomerId)).toBe(700_00);
    expect((await readRecord(owner, 'customer', customerId)).note).toBe(
      'second',
    );
  });

  it('posts once when the owner accepts it and the reactivated member retries it', async () => {
    await updateMember(owner, member, {active: true});
    await member.client.setTokens(
      await member.client.requestJson('post', '/auth/login', {
        body: member.account,
      }),
    );
    await syncPhones(member);
    for (const {id} of (await readOutbox(member, 'rejected')).slice(0, 3)) {
      await member.runCommand(retryRejectedChange, id);
    }

    await acceptChange('recordReceipt', {includesAll: true});
    await syncPhones(member);

    expect(await member.runQuery(getPartyBalance, newCustomerId)).toBe(700_00);
  });
});

it('stores nothing from a revoked device of a deactivated member', async () => {
  const member = await inviteMember('sales');
  await addCustomer(member);
  await owner.client.requestJson('delete', '/devices/{id}', {
    path: {id: member.session.deviceId},
  });
  await updateMember(owner, member, {active: false});

  await expectSyncToFail(member, 'unauthenticated');

  expect(await listRejectedEntries()).toEqual([]);
});
