import {describe, expect, it} from 'vitest';
import {buildProductChange, buildSaleChanges} from './support/changes.js';
import {
  buildMutation,
  signUpOwner,
  useTestServer,
} from './support/testServer.js';

const server = useTestServer();

async function createShopWithSale() {
  const owner = await signUpOwner(server);
  const sale = buildSaleChanges(owner.userId);
  expect(
    await owner.pushChanges('createSalesOrder', Object.values(sale)),
  ).toMatchObject({status: 200});
  return {owner, sale};
}

describe('one bad mutation', () => {
  it.each([
    ['NUL', {name: 'a\0b'}],
    ['a lone surrogate', {name: '\ud800'}],
    ['an overflow', {listPrice: 1e30}],
    ['a fractional price', {listPrice: 1.5}],
    ['an unknown field', {price: 1}],
    ['a missing field', {unit: undefined}],
  ])('with %s does not block the next', async (_description, fields) => {
    const owner = await signUpOwner(server);
    const {results} = await owner.push(
      buildMutation('createProduct', [buildProductChange(fields)]),
      buildMutation('createProduct', [buildProductChange()]),
    );
    expect(results.map(result => result.status)).toEqual([422, 200]);
  });
});

describe('a sale', () => {
  it.each([
    ['order', {total: 1}],
    ['move', {quantity: -1}],
    ['entry', {amount: 1}],
  ])(
    'is rejected whole when its %s disagrees with its lines',
    async (part, fields) => {
      const owner = await signUpOwner(server);
      const sale = buildSaleChanges(owner.userId);
      Object.assign(sale[part].fields, fields);
      const result = await owner.pushChanges(
        'createSalesOrder',
        Object.values(sale),
      );
      expect(result.error.code).toBe('inconsistentMutation');
      expect((await owner.pull()).records.product).toBeUndefined();
    },
  );

  it('cannot have its stock move edited', async () => {
    const {owner, sale} = await createShopWithSale();
    const result = await owner.pushChanges('editMove', [
      {...sale.move, fields: {quantity: -1}},
    ]);
    expect(result.status).toBe(409);
  });

  it('locks the currency', async () => {
    const {owner} = await createShopWithSale();
    const result = await owner.pushChanges('updateShop', [
      {entity: 'shop', id: owner.shopId, fields: {currency: 'JPY'}},
    ]);
    expect(result.error.code).toBe('currencyLocked');
  });

  it.each(['stockMove', 'ledgerEntry', 'mutation'])(
    'has %s rows that PostgreSQL refuses to delete',
    async table => {
      const {owner} = await createShopWithSale();
      await expect(
        server.context.database(table).where({shopId: owner.shopId}).delete(),
      ).rejects.toThrow('append-only');
    },
  );
});

describe('another shop', () => {
  it('cannot update a record by its id', async () => {
    const {owner, sale} = await createShopWithSale();
    const otherOwner = await signUpOwner(server);
    await otherOwner.pushChanges('updateProduct', [
      {...sale.product, fields: {name: 'Changed'}},
    ]);
    expect((await owner.pull()).records.product).toMatchObject([
      {name: 'Twill'},
    ]);
  });

  it('cannot reference a record by its id', async () => {
    const {sale} = await createShopWithSale();
    const otherOwner = await signUpOwner(server);
    const result = await otherOwner.pushChanges('createBatch', [sale.batch]);
    expect(result.error.code).toBe('missingReference');
  });
});

it('rejects the second of two changes that expect the same version', async () => {
  const {owner, sale} = await createShopWithSale();
  const change = {...sale.customer, fields: {}, expectedVersion: null};
  const {results} = await owner.push(
    buildMutation('lockCustomer', [change]),
    buildMutation('lockCustomer', [change]),
  );
  expect(results.map(result => result.status)).toEqual([200, 409]);
});

it('refuses more than 500 mutations and names the limit', async () => {
  const owner = await signUpOwner(server);
  const mutations = Array.from({length: 501}, () =>
    buildMutation('createProduct', [buildProductChange()]),
  );
  const response = await owner.http.post('/sync/push').send({mutations});
  expect(response.status).toBe(413);
  expect(response.body.error.message).toContain('500');
});
