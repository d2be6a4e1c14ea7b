import type {Knex} from 'knex';

async function listShopTables(database: Knex): Promise<string[]> {
  const {rows} = await database.raw<{rows: {name: string}[]}>(
    `select quote_ident(table_name) as name
     from information_schema.columns join information_schema.tables using (table_schema, table_name)
     where table_schema = current_schema() and table_type = 'BASE TABLE'
       and column_name = 'shop_id' and table_name <> 'tenant'`,
  );
  return rows.map(row => row.name);
}

/**
 * Deletes the shop's rows from every table that has a `shop_id` column. Foreign keys are checked after the single
 * statement, so table order does not matter. The tenant goes first, as the append-only trigger requires.
 */
export async function deleteShop(
  transaction: Knex.Transaction,
  shopId: string,
): Promise<void> {
  const deletions = (await listShopTables(transaction)).map(
    (table, index) =>
      `deletion_${index} as (delete from ${table} where shop_id = (select shop_id from deleted_tenant))`,
  );
  await transaction.raw(
    `with deleted_tenant as (delete from tenant where shop_id = ? returning shop_id), ${deletions.join(', ')}
     select from deleted_tenant`,
    [shopId],
  );
}
