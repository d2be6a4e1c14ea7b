import {and, eq} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import {buildSearchText} from '../../domain/search';
import {groupBy} from '../../utils/collections';
import {insertRows} from '../bulkInsert';
import {isAnyOf} from '../expressions';
import {listRecordsById} from '../records';
import {searchTextTable} from '../schema/caches';
import {productTable} from '../schema/catalogue';
import {customerTable, supplierTable} from '../schema/parties';
import {batchTable} from '../schema/stock';
import type {Reader} from '../transaction';
import type {CacheDefinition} from './definition';

interface SearchableRecord {
  id: string;
  values: string[];
}

async function listProductValues(
  reader: Reader,
  ids: string[],
): Promise<SearchableRecord[]> {
  const batches = await reader.db
    .select({
      productId: batchTable.productId,
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
    })
    .from(batchTable)
    .where(isAnyOf(batchTable.productId, ids))
    .orderBy(batchTable.productId, batchTable.colour, batchTable.batchNumber);
  const batchesByProduct = groupBy(batches, batch => batch.productId);
  return (await listRecordsById(reader, 'product', ids)).map(
    ({id, name, code, category, composition, barcode, colours}) => ({
      id,
      values: [
        name,
        code,
        category,
        composition,
        barcode,
        ...colours,
        ...(batchesByProduct.get(id) ?? []).flatMap(batch => [
          batch.colour,
          batch.batchNumber,
        ]),
      ],
    }),
  );
}

async function listPartyValues(
  reader: Reader,
  entity: 'customer' | 'supplier',
  ids: string[],
): Promise<SearchableRecord[]> {
  return (await listRecordsById(reader, entity, ids)).map(
    ({id, name, phone}) => ({id, values: [name, phone]}),
  );
}

function defineSearchCache(
  entity: 'product' | 'customer' | 'supplier',
  keyColumns: SQLiteColumn[],
): CacheDefinition {
  return {
    name: `${entity}_search`,
    revision: 1,
    tables: [searchTextTable],
    keyColumns,
    async refresh(transaction, ids) {
      const records = await (entity === 'product'
        ? listProductValues(transaction, ids)
        : listPartyValues(transaction, entity, ids));
      await transaction.db
        .delete(searchTextTable)
        .where(
          and(
            eq(searchTextTable.entity, entity),
            isAnyOf(searchTextTable.recordId, ids),
          ),
        );
      await insertRows(
        transaction,
        searchTextTable,
        records.map(({id, values}) => ({
          entity,
          recordId: id,
          text: buildSearchText(values),
        })),
      );
    },
  };
}

export const searchCaches: CacheDefinition[] = [
  defineSearchCache('product', [productTable.id, batchTable.productId]),
  defineSearchCache('customer', [customerTable.id]),
  defineSearchCache('supplier', [supplierTable.id]),
];
