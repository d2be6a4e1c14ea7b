import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {outboxTable} from '../../src/database/schema/local';
import {recordPayment} from '../../src/services/finance/payment.service';
import {updateCustomer} from '../../src/services/parties/customer.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {updateProduct} from '../../src/services/products/product.service';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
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

async function listRejections() {
  const entries = await readOutbox(phone, 'rejected');
  return entries.map(({action, error}) => `${action}: ${error.code}`);
}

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

    expect(await listRejections()).toEqual([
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

      expect(await listRejections()).toContain('saveDraft: missingReference');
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

describe('two phones lock one record', () => {
  beforeEach(async () => {
    await commitLockedUpdate(owner, 'customer', customerId, {note: 'first'});
    await commitLockedUpdate(phone, 'customer', customerId, {
      address: 'second',
    });
    await owner.syncChanges();
  });

  it('rejects the second, and tells it what the first did', async () => {
    await syncPhones(phone);

    const [{error}] = await readOutbox(phone, 'rejected');
    expect(error).toMatchObject({
      code: 'conflict',
      details: {winner: {action: 'updateCustomer', deviceCode: 'A1'}},
    });
    expect(await readRecord(phone, 'customer', customerId)).toMatchObject({
      note: 'first',
      address: '',
    });
  });

  it('rejects a further lock that builds on the second', async () => {
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone);

    expect(await listRejections()).toHaveLength(2);
    await expectToMatchServer(phone);
  });

  it("grants the second phone no lock until it has pulled the first one's work", async () => {
    phone.interceptors.pull.push(dropRequest);
    await expectSyncToFail(phone);
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone);

    expect(await listRejections()).toHaveLength(2);
  });

  it('accepts a new lock after the pull', async () => {
    await syncPhones(phone);
    await commitLockedUpdate(phone, 'customer', customerId, {phone: 'third'});

    await syncPhones(phone, owner);

    expect((await readRecord(owner, 'customer', customerId)).phone).toBe(
      'third',
    );
  });
});

describe('without a lock', () => {
  it('accepts the receipts of both phones', async () => {
    const receipt = {
      partyType: 'customer',
      partyId: customerId,
      paymentMethod: 'cash',
    };
    await owner.runCommand(recordPayment, {...receipt, amount: 300_00});
    await phone.runCommand(recordPayment, {...receipt, amount: 200_00});

    await syncPhones(owner, phone);

    expect(await phone.runQuery(getPartyBalance, customerId)).toBe(-500_00);
  });

  it('accepts both sales of the last roll', async () => {
    await addOrder(owner, {productId, customerId, quantity: 100});
    await addOrder(phone, {productId, customerId, quantity: 100});

    await syncPhones(owner, phone);

    expect(await getStockTotal(phone, productId)).toBe(-100);
  });

  it('accepts, at its own price, the sale of a product that another phone archived and repriced', async () => {
    await owner.runCommand(updateProduct, {
      id: productId,
      archived: true,
      listPrice: 1,
    });
    await addOrder(phone, {productId, customerId});

    await syncPhones(owner, phone, owner);

    expect(await owner.runQuery(getPartyBalance, customerId)).toBe(1000_00);
  });

  it("rejects a product's first batch when another phone changed its unit", async () => {
    const id = await addProduct(owner, {code: 'X2', stock: 0});
    await syncPhones(owner, phone);
    await owner.runCommand(updateProduct, {id, unit: 'kg'});
    await phone.runCommand(addOpeningStock, {
      productId: id,
      colour: '',
      quantity: 1000,
    });

    await syncPhones(owner, phone);

    expect(await listRejections()).toEqual(['addOpeningStock: conflict']);
  });
});
