import type {Knex} from 'knex';

// PostgreSQL searches each referencing table once per deleted row, so deleting a shop is quadratic without these.
const COLUMNS_BY_TABLE = {
  batch: ['product_id'],
  roll: ['batch_id'],
  stock_move: ['product_id', 'roll_id', 'reverses_id'],
  cost_entry: ['batch_id'],
  ledger_entry: ['reverses_id'],
  sales_draft: ['customer_id'],
  sales_order: ['customer_id'],
  sales_line: ['order_id', 'product_id', 'batch_id'],
  return_line: ['return_id', 'product_id', 'batch_id'],
  purchase_order: ['supplier_id'],
  goods_receipt: ['purchase_order_id', 'supplier_id'],
  receipt_line: ['receipt_id', 'product_id', 'batch_id'],
  processing_order: ['processor_id', 'output_product_id'],
  incoming_goods: ['processing_order_id', 'batch_id'],
  stocktake_line: ['stocktake_id', 'batch_id', 'roll_id'],
  adjustment: ['stocktake_id'],
  reminder: ['customer_id'],
};

const indexes = Object.entries(COLUMNS_BY_TABLE).flatMap(([table, columns]) =>
  columns.map(column => ({
    name: `${table}_${column}_reference`,
    table,
    column,
  })),
);

export async function up(knex: Knex): Promise<void> {
  for (const index of indexes) {
    await knex.raw(
      'create index :name: on :table: (shop_id, :column:) where :column: is not null',
      index,
    );
  }
}

export async function down(knex: Knex): Promise<void> {
  for (const {name} of indexes) {
    await knex.raw('drop index ??', [name]);
  }
}
