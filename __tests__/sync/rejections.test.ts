import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {outboxTable} from '../../src/database/schema/local';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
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
  listRejections,
  readRecord,
  readRows,
  syncPhones,
} from './support';

/** Longer than the server accepts. Only the forms check the length on the phone. */
const OVERLONG_TEXT = 'x'.repeat(2001);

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

const addRejectedProduct = () =>
  addProduct(phone, {code: 'X1', composition: OVERLONG_TEXT});

function addDraftMentioning(mentionedId) {
  const fields = {
    content: {productId: mentionedId},
    total: 0,
    businessDate: '2027-03-01',
    createdBy: phone.session.userId,
    createdAt: 0,
  };
  return commitChanges(
    phone,
    [{entity: 'salesDraft', id: randomUUID(), fields}],
    'saveDraft',
  );
}

describe('one bad mutation', () => {
  it.each([
    ['NUL', {note: 'a\0b'}],
    ['a lone surrogate', {note: '\ud83d'}],
    ['an overflow', {creditLimit: 1e300}],
  ])(
    'with %s is undone, and the next one is accepted',
    async (_name, fields) => {
      await phone.runCommand(updateCustomer, {id: customerId, note: 'Undone'});
      await phone.database.write(({db}) =>
        db
          .update(outboxTable)
          .set({changes: [{entity: 'customer', id: customerId, fields}]})
          .where(eq(outboxTable.state, 'pending')),
      );
      await addOrder(phone, {productId, customerId, quantity: 30});

      await syncPhones(phone, owner);

      expect((await readRecord(phone, 'customer', customerId)).note).toBe('');
      expect(await getStockTotal(owner, productId)).toBe(70);
    },
  );
});

describe('a rejected order', () => {
  it('is undone exactly, although later orders of both phones used its batch and customer', async () => {
    await addOrder(phone, {
      productId,
      customerId,
      quantity: 30,
      note: OVERLONG_TEXT,
    });
    await addOrder(phone, {productId, customerId, quantity: 5});
    await addOrder(owner, {productId, customerId, quantity: 10});

    await syncPhones(owner, phone);

    expect(await getStockTotal(phone, productId)).toBe(85);
    expect(await phone.runQuery(getPartyBalance, customerId)).toBe(300_00);
    await expectToMatchServer(phone);
    await expectCachesToEqualRebuild(phone);
  });

  it('leaves its receipt as an advance', async () => {
    await addOrder(phone, {
      productId,
      customerId,
      paidAmount: 300_00,
      note: OVERLONG_TEXT,
    });

    await syncPhones(phone, owner);

    expect(await owner.runQuery(getPartyBalance, customerId)).toBe(-300_00);
  });

  it("leaves a walk-in customer's money in the cash book", async () => {
    await addOrder(phone, {
      productId,
      customerId: null,
      paidAmount: 1000_00,
      note: OVERLONG_TEXT,
    });

    await syncPhones(phone, owner);

    expect(await readRows(owner, 'ledgerEntry')).toMatchObject([
      {kind: 'receipt', cashAmount: 1000_00},
    ]);
  });
});

describe('a rejection cascades', () => {
  it('to the stock and the sale of a rejected product', async () => {
    await addOrder(phone, {productId: await addRejectedProduct(), customerId});

    await syncPhones(phone);

    expect(await listRejections(phone)).toEqual([
      'createProduct: invalidChange',
      'addOpeningStock: missingReference',
      'createSalesOrder: missingReference',
    ]);
    await expectToMatchServer(phone);
  });

  it.each([0, 500])(
    'to a record that only mentions it, %i mutations later',
    async mutationCount => {
      const rejectedId = await addRejectedProduct();
      for (let index = 0; index < mutationCount; index++) {
        await phone.runCommand(updateCustomer, {
          id: customerId,
          phone: String(index),
        });
      }
      await addDraftMentioning(rejectedId);

      await syncPhones(phone);

      expect(await listRejections(phone)).toContain(
        'saveDraft: missingReference',
      );
    },
  );

  it('in one step, so a sale entered during the push never lacks its product', async () => {
    const rejectedId = await addRejectedProduct();
    phone.interceptors.push.push(async sendRequest => {
      await addOrder(phone, {productId: rejectedId, customerId});
      return sendRequest();
    }, dropRequest);

    await expectSyncToFail(phone);
    expect(await getStockTotal(phone, rejectedId)).toBe(50);

    await syncPhones(phone);
    await expectToMatchServer(phone);
  });

  it('but not to the money of a rejected customer, which stands as an advance', async () => {
    const partyId = await addCustomer(phone, {
      name: 'Wang',
      note: OVERLONG_TEXT,
    });
    await addOrder(phone, {productId, customerId: partyId, paidAmount: 300_00});

    await syncPhones(phone, owner);

    expect((await readRecord(owner, 'customer', partyId)).name).toBe('Wang');
    expect(await owner.runQuery(getPartyBalance, partyId)).toBe(-300_00);
    await expectToMatchServer(phone);
  });
});
