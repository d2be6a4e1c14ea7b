import {describe, expect, it} from 'vitest';
import {
  BUSINESS_DATE,
  buildChange,
  buildProductChange,
  buildSaleChanges,
} from './support/changes.js';
import {runWhileRequestWaits} from './support/shopLock.js';
import {
  buildMutation,
  signUpMember,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const DISTINCTIVE_COST = 7319046285;
const server = useTestServer();

async function createShop(role) {
  const owner = await signUpOwner(server);
  const member = await signUpMember(server, owner, role);
  const sale = buildSaleChanges(owner.userId);
  Object.assign(sale.product.fields, {
    cost: DISTINCTIVE_COST,
    listPrice: 200000,
  });
  const costEntry = buildChange('costEntry', {
    batchId: sale.batch.id,
    quantity: 1000,
    amount: DISTINCTIVE_COST,
    documentType: 'openingStock',
    documentId: sale.batch.id,
    businessDate: BUSINESS_DATE,
  });
  const openingMove = buildChange('stockMove', {
    ...sale.move.fields,
    quantity: 1000,
    documentType: 'openingStock',
    documentId: sale.batch.id,
  });
  const supplier = buildChange('supplier', {name: 'Hengli', phone: '555'});
  const payable = buildLedgerChange(owner, {
    kind: 'openingBalance',
    partyType: 'supplier',
    partyId: supplier.id,
    amount: DISTINCTIVE_COST,
  });
  const mutation = buildMutation('importRecords', [
    ...Object.values(sale),
    openingMove,
    costEntry,
    supplier,
    payable,
  ]);
  expect((await owner.push(mutation)).results).toMatchObject([{status: 200}]);
  return {owner, member, sale, costEntry, payable, mutation};
}

function buildLedgerChange(author, fields) {
  return buildChange('ledgerEntry', {
    businessDate: BUSINESS_DATE,
    createdBy: author.userId,
    createdAt: Date.now(),
    ...fields,
  });
}

describe('a pull', () => {
  it.each([
    [
      'sales',
      [
        'shop',
        'member',
        'product',
        'customer',
        'batch',
        'stockMove',
        'ledgerEntry',
        'salesOrder',
        'salesLine',
      ],
    ],
    ['plant', ['shop', 'member', 'product', 'supplier', 'batch', 'stockMove']],
  ])(
    'by %s holds only the entities of that role',
    async (role, expectedEntities) => {
      const {member} = await createShop(role);
      expect(new Set(Object.keys((await member.pull()).records))).toEqual(
        new Set(expectedEntities),
      );
    },
  );

  it.each([
    ['sales', 'product', 'cost'],
    ['sales', 'member', 'login'],
    ['plant', 'product', 'cost'],
    ['plant', 'product', 'listPrice'],
    ['plant', 'member', 'login'],
    ['plant', 'supplier', 'phone'],
  ])('by %s omits %s.%s', async (role, entity, field) => {
    const {owner, member} = await createShop(role);
    expect((await owner.pull()).records[entity][0]).toHaveProperty(field);
    expect((await member.pull()).records[entity][0]).not.toHaveProperty(field);
  });
});

describe('a push', () => {
  const OWNER_ENTITIES = [
    'shop',
    'product',
    'supplier',
    'costEntry',
    'purchaseOrder',
    'goodsReceipt',
    'receiptLine',
    'priceCorrection',
  ];

  it.each([
    ['owner', ['member']],
    [
      'sales',
      [
        'member',
        ...OWNER_ENTITIES,
        'processingOrder',
        'incomingGoods',
        'adjustment',
        'stocktake',
        'stocktakeLine',
      ],
    ],
    [
      'plant',
      [
        'member',
        ...OWNER_ENTITIES,
        'customer',
        'salesDraft',
        'salesOrder',
        'salesLine',
        'statement',
        'reminder',
      ],
    ],
  ])(
    'by %s is refused for the entities that the role may not write',
    async (role, entities) => {
      const {member} = await createShop(role);
      for (const entity of entities) {
        const result = await member.pushChanges('createRecord', [
          buildChange(entity, {}),
        ]);
        expect(result.status, entity).toBe(403);
      }
    },
  );

  it.each([
    [{phone: '555'}, 200],
    [{creditLimit: 1}, 403],
    [{creditRating: 'A'}, 403],
  ])(
    'by sales of the customer fields %o gets %i',
    async (fields, expectedStatus) => {
      const {member, sale} = await createShop('sales');
      const result = await member.pushChanges('updateCustomer', [
        {...sale.customer, fields},
      ]);
      expect(result.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['sales', 'receipt', 200],
    ['sales', 'openingBalance', 403],
    ['sales', 'income', 403],
    ['plant', 'receipt', 403],
  ])('by %s of a %s entry gets %i', async (role, kind, expectedStatus) => {
    const {member, sale} = await createShop(role);
    const result = await member.pushChanges('recordEntry', [
      buildLedgerChange(member, {
        kind,
        partyType: 'customer',
        partyId: sale.customer.id,
        amount: -100,
        cashAmount: 100,
      }),
    ]);
    expect(result.status).toBe(expectedStatus);
  });

  it('by sales posts a sale', async () => {
    const {owner, member} = await createShop('sales');
    const {product, ...sale} = buildSaleChanges(member.userId);
    await owner.pushChanges('createProduct', [product]);
    expect(
      (await member.pushChanges('createSalesOrder', Object.values(sale)))
        .status,
    ).toBe(200);
  });

  it('by sales cannot void a sale', async () => {
    const {member, sale} = await createShop('sales');
    const result = await member.pushChanges('voidSalesOrder', [
      {...sale.order, fields: {state: 'voided'}, expectedVersion: null},
    ]);
    expect(result.status).toBe(403);
  });

  it('uses the role that the member has once it holds the shop lock', async () => {
    const {member, sale} = await createShop('owner');
    const response = await runWhileRequestWaits(
      server.context.database,
      member.shopId,
      () =>
        member.push(
          buildMutation('updateProduct', [
            {...sale.product, fields: {name: 'Satin'}},
          ]),
        ),
      transaction =>
        transaction('member')
          .where({id: member.userId})
          .update({role: 'sales'}),
    );
    expect(response.results).toMatchObject([{status: 403}]);
    expect(response.records.product[0]).not.toHaveProperty('cost');
  });

  it('is refused when its device was revoked while it waited for the lock', async () => {
    const {member} = await createShop('owner');
    const mutations = [buildMutation('createProduct', [buildProductChange()])];
    const response = await runWhileRequestWaits(
      server.context.database,
      member.shopId,
      () => member.http.post('/sync/push').send({mutations}),
      transaction =>
        transaction('device')
          .where({id: member.deviceId})
          .update({revokedAt: new Date()}),
    );
    expect(response.status).toBe(401);
  });
});

describe('a cost', () => {
  /** Covers each response that carries stored values: a pull, the summary, and a rejected or repeated push. */
  async function collectResponses({
    member,
    sale,
    costEntry,
    payable,
    mutation,
  }) {
    const emptyUpdates = [sale.product, costEntry, payable].map(change =>
      buildMutation('updateRecord', [{...change, fields: {}}]),
    );
    return JSON.stringify([
      await member.pull(),
      (await member.http.get('/backup/summary').expect(200)).body,
      await member.push(...emptyUpdates),
      await member.push(mutation),
    ]);
  }

  it('reaches an owner', async () => {
    expect(await collectResponses(await createShop('owner'))).toContain(
      String(DISTINCTIVE_COST),
    );
  });

  it.each(['sales', 'plant'])('is in no response to %s', async role => {
    expect(await collectResponses(await createShop(role))).not.toContain(
      String(DISTINCTIVE_COST),
    );
  });

  it.each(['sales', 'plant'])(
    "is in no response to an owner's token after a demotion to %s",
    async role => {
      const shop = await createShop('owner');
      await shop.owner.http
        .patch(`/members/${shop.member.userId}`)
        .send({role});
      expect(await collectResponses(shop)).not.toContain(
        String(DISTINCTIVE_COST),
      );
    },
  );
});
