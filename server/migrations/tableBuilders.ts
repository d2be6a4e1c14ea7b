// Released migrations call these functions, so their output must never change.
import type {Knex} from 'knex';

type AddColumns = (table: Knex.CreateTableBuilder) => void;

/**
 * Indexes `columnName` within a shop. The predicate keeps the index out of queries that do not filter on that column.
 * Without it, a lookup by id in a shop that has no statistics yet can use this index, and scan the whole shop.
 */
export async function addShopIndex(
  knex: Knex,
  tableName: string,
  columnName: string,
  {isUnique = false} = {},
): Promise<void> {
  await knex.raw(
    `create ${isUnique ? 'unique index' : 'index'} on :tableName: (shop_id, :columnName:) where :columnName: is not null`,
    {tableName, columnName},
  );
}

async function createSyncedTable(
  knex: Knex,
  tableName: string,
  addColumns: AddColumns,
): Promise<void> {
  await knex.schema.createTable(tableName, table => {
    table.uuid('shop_id').notNullable();
    table.uuid('id').notNullable();
    table
      .bigInteger('sequence')
      .notNullable()
      .comment('Sequence number of the last mutation that wrote the row');
    table.primary(['shop_id', 'id']);
    addColumns(table);
  });
  await addShopIndex(knex, tableName, 'sequence');
}

/** Creates the table of an entity whose fields merge by last writer wins. */
export async function createMergedTable(
  knex: Knex,
  tableName: string,
  addColumns: AddColumns,
): Promise<void> {
  await createSyncedTable(knex, tableName, table => {
    table
      .uuid('version')
      .comment('Id of the last mutation that locked the row');
    table
      .bigInteger('base_timestamp')
      .notNullable()
      .comment('Timestamp of the mutation that created the row');
    table
      .jsonb('field_timestamps')
      .comment('Timestamp of each field that was written after creation');
    addColumns(table);
  });
}

export async function createAppendOnlyTable(
  knex: Knex,
  tableName: string,
  addColumns: AddColumns,
): Promise<void> {
  await createSyncedTable(knex, tableName, addColumns);
  await addAppendOnlyTrigger(knex, tableName);
}

export async function addAppendOnlyTrigger(
  knex: Knex,
  tableName: string,
): Promise<void> {
  await knex.raw(
    'create trigger append_only before update or delete on ?? for each row execute function reject_row_change()',
    [tableName],
  );
}

/** Adds a foreign key within the row's shop. It is checked at commit, so a push can write tables in any order. */
export function addReference(
  table: Knex.CreateTableBuilder,
  columnName: string,
  referencedTable: string,
): Knex.ColumnBuilder {
  const column = table.uuid(columnName);
  table
    .foreign(['shop_id', columnName])
    .references(['shop_id', 'id'])
    .inTable(referencedTable)
    .deferrable('deferred');
  return column;
}
