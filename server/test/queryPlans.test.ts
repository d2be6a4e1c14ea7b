import {beforeAll, expect, it} from 'vitest';
import {toSnakeCase} from '../src/database/identifiers.js';
import {ENTITY_NAMES} from '../src/schemas/entities/index.js';
import {selectRecordsById} from '../src/services/sync/recordSql.js';
import {buildProductChange} from './support/changes.js';
import {signUpOwner, useTestServer} from './support/testServer.js';

const server = useTestServer();
const SYNCED_TABLES = [...ENTITY_NAMES, 'mutation'].map(toSnakeCase);
let indexes;

beforeAll(async () => {
  indexes = await server.context
    .database('pgIndexes')
    .whereIn('tablename', SYNCED_TABLES)
    .select('tablename as table', 'indexdef as definition');
});

async function createShopWithProducts(productCount) {
  const owner = await signUpOwner(server);
  const changes = Array.from({length: productCount}, () =>
    buildProductChange(),
  );
  await owner.pushChanges('importProducts', changes);
  return {shopId: owner.shopId, productIds: changes.map(change => change.id)};
}

it('has an index for the pull range on every synced table', () => {
  const indexedTables = indexes
    .filter(index => index.definition.includes('(shop_id, sequence)'))
    .map(index => index.table);

  expect(indexedTables.toSorted()).toEqual(SYNCED_TABLES.toSorted());
});

it('has a predicate on every index that could replace the primary key in a lookup', () => {
  const unconditionalIndexes = indexes.filter(
    ({definition}) =>
      /\(shop_id(?!, id\))/.test(definition) && !definition.includes('WHERE'),
  );

  expect(unconditionalIndexes, 'create these with addShopIndex').toEqual([]);
});

it('reads only the requested rows of a shop that has no statistics', async () => {
  const {database} = server.context;
  await createShopWithProducts(1000);
  await database.raw('analyze product');
  const {shopId, productIds} = await createShopWithProducts(1000);

  const readRowCount = await database.transaction(async transaction => {
    const countReadRows = async () => {
      const statistics = await transaction('pgStatXactUserTables')
        .where({relname: 'product'})
        .first();
      return statistics.seqTupRead + statistics.idxTupFetch;
    };
    const initialCount = await countReadRows();
    await selectRecordsById(transaction, shopId, [
      {table: 'product', fields: ['name'], ids: productIds.slice(-10)},
    ]);
    return (await countReadRows()) - initialCount;
  });

  expect(readRowCount).toBe(10);
});
