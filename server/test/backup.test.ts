import {beforeAll, describe, expect, it} from 'vitest';
import {
  BUSINESS_DATE,
  buildChange,
  buildProductChange,
  buildSaleChanges,
} from './support/changes.js';
import {putMedia} from './support/mediaFiles.js';
import {
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();
const getSummary = async client =>
  (await client.http.get('/backup/summary').expect(200)).body;

async function createShopWithRecords() {
  const owner = await signUpOwner(server);
  await owner.pushChanges(
    'createSalesOrder',
    Object.values(buildSaleChanges(owner.userId)),
  );
  await owner.pushChanges('recordExpense', [
    buildChange('ledgerEntry', {
      kind: 'expense',
      amount: 0,
      cashAmount: -700,
      businessDate: BUSINESS_DATE,
      createdBy: owner.userId,
      createdAt: Date.now(),
    }),
  ]);
  for (const key of ['logo', 'statement-1', 'supplierStatement-1']) {
    await putMedia(owner, key);
  }
  return owner;
}

describe.each([
  [
    'owner',
    {ledgerAmount: 100000, ledgerCashAmount: -700},
    ['logo', 'statement-1', 'supplierStatement-1'],
  ],
  [
    'sales',
    {ledgerAmount: 100000, ledgerCashAmount: 0},
    ['logo', 'statement-1'],
  ],
  ['plant', {ledgerAmount: 0, ledgerCashAmount: 0}, ['logo']],
])('the summary for %s', (role, expectedLedgerSums, expectedMediaKeys) => {
  let member;
  beforeAll(async () => {
    member = await signUpMember(server, await createShopWithRecords(), role);
  });

  it('has the cursor and row counts of a full pull', async () => {
    const {cursor, records} = await member.pull();
    const summary = await getSummary(member);
    expect(summary.cursor).toBe(cursor);
    expect(
      Object.entries(summary.rowCounts).filter(([, count]) => count > 0),
    ).toEqual(
      Object.entries(records).map(([entity, rows]) => [entity, rows.length]),
    );
  });

  it('sums the rows that the role may read', async () => {
    expect((await getSummary(member)).sums).toEqual({
      stockQuantity: -50000,
      ...expectedLedgerSums,
    });
  });

  it('lists the media that the role may read', async () => {
    expect((await getSummary(member)).mediaKeys).toEqual(expectedMediaKeys);
  });
});

it('reads the cursor and the counts from one snapshot', async () => {
  const owner = await signUpOwner(server);
  const summaries = await Promise.all(
    Array.from({length: 30}, async () => {
      await owner.pushChanges('createProduct', [buildProductChange()]);
      return getSummary(owner);
    }),
  );
  for (const {cursor, rowCounts} of summaries) {
    const sequence = Number(cursor.split('_')[0]);
    expect(rowCounts).toMatchObject({
      auditEntry: sequence,
      product: sequence - 1,
    });
  }
});
