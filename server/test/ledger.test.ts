import {describe, expect, it} from 'vitest';
import {BUSINESS_DATE, buildChange} from './support/changes.js';
import {
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();

async function createShop() {
  const owner = await signUpOwner(server);
  const customer = buildChange('customer', {name: 'Lin'});
  await owner.pushChanges('createCustomer', [customer]);
  const buildEntry = (fields, author = owner) =>
    buildChange('ledgerEntry', {
      partyType: 'customer',
      partyId: customer.id,
      businessDate: BUSINESS_DATE,
      createdBy: author.userId,
      createdAt: Date.now(),
      ...fields,
    });
  const lock = {
    entity: 'customer',
    id: customer.id,
    fields: {},
    expectedVersion: null,
  };
  return {owner, buildEntry, lock};
}

async function getErrorCode(client, changes) {
  return (await client.pushChanges('recordEntry', changes)).error?.code;
}

describe('a ledger entry', () => {
  it.each([
    {kind: 'receipt', amount: -100, cashAmount: 50},
    {kind: 'payout', amount: -100, cashAmount: 100},
    {kind: 'writeOff', amount: 100},
    {kind: 'writeOff', amount: -100, cashAmount: -100},
    {kind: 'expense', amount: -100, cashAmount: -100},
  ])('is rejected as %o', async fields => {
    const {owner, buildEntry, lock} = await createShop();
    expect(await getErrorCode(owner, [buildEntry(fields), lock])).toBe(
      'inconsistentMutation',
    );
  });

  it.each(['writeOff', 'openingBalance'])(
    'of kind %s is rejected without a lock on its party',
    async kind => {
      const {owner, buildEntry} = await createShop();
      expect(
        await getErrorCode(owner, [buildEntry({kind, amount: -100})]),
      ).toBe('inconsistentMutation');
    },
  );
});

describe("a salesperson's write-off under a cap of 5000", () => {
  it.each([
    [[5000], undefined],
    [[5001], 'writeOffExceedsCap'],
    [[3000, 3000], 'writeOffExceedsCap'],
  ])('of %j gets the error %s', async (amounts, expectedCode) => {
    const {owner, buildEntry, lock} = await createShop();
    await owner.pushChanges('updateShop', [
      {entity: 'shop', id: owner.shopId, fields: {writeOffCap: 5000}},
    ]);
    const sales = await signUpMember(server, owner, 'sales');
    const entries = amounts.map(amount =>
      buildEntry({kind: 'writeOff', amount: -amount}, sales),
    );
    expect(await getErrorCode(sales, [...entries, lock])).toBe(expectedCode);
  });
});

describe('a reversal', () => {
  async function createReceipt() {
    const {owner, buildEntry} = await createShop();
    const receipt = buildEntry({
      kind: 'receipt',
      amount: -100,
      cashAmount: 100,
    });
    await owner.pushChanges('recordReceipt', [receipt]);
    const buildReversal = (original, amount = -original.fields.amount) =>
      buildEntry({
        kind: 'receipt',
        reversesId: original.id,
        amount,
        cashAmount: -amount,
      });
    return {owner, receipt, buildReversal};
  }

  it('must negate its original exactly', async () => {
    const {owner, receipt, buildReversal} = await createReceipt();
    expect(await getErrorCode(owner, [buildReversal(receipt, 99)])).toBe(
      'inconsistentMutation',
    );
  });

  it('conflicts with an earlier one that has another id', async () => {
    const {owner, receipt, buildReversal} = await createReceipt();
    await owner.pushChanges('reverseLedgerEntry', [buildReversal(receipt)]);
    expect(await getErrorCode(owner, [buildReversal(receipt)])).toBe(
      'conflict',
    );
  });

  it('is forbidden to a salesperson', async () => {
    const {owner, receipt, buildReversal} = await createReceipt();
    const sales = await signUpMember(server, owner, 'sales');
    const reversal = buildReversal(receipt);
    reversal.fields.createdBy = sales.userId;
    expect(await getErrorCode(sales, [reversal])).toBe('forbidden');
  });

  it('of a write-off is forbidden to a salesperson without a return', async () => {
    const {owner, buildEntry, lock} = await createShop();
    const writeOff = buildEntry({kind: 'writeOff', amount: -100});
    await owner.pushChanges('writeOffBalance', [writeOff, lock]);
    const sales = await signUpMember(server, owner, 'sales');
    const reversal = buildEntry(
      {kind: 'writeOff', amount: 100, reversesId: writeOff.id},
      sales,
    );
    expect(await getErrorCode(sales, [reversal])).toBe('forbidden');
  });

  it('cannot be reversed', async () => {
    const {owner, receipt, buildReversal} = await createReceipt();
    const reversal = buildReversal(receipt);
    await owner.pushChanges('reverseLedgerEntry', [reversal]);
    expect(await getErrorCode(owner, [buildReversal(reversal)])).toBe(
      'inconsistentMutation',
    );
  });
});
