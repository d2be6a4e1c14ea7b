import type {Knex} from 'knex';
import {
  addReference,
  addShopIndex,
  createAppendOnlyTable,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'batch', table => {
    addReference(table, 'product_id', 'product').notNullable();
    table.text('colour').notNullable();
    table.text('batch_number').notNullable();
    table
      .enum('source', ['purchase', 'processing', 'adjustment'])
      .notNullable();
    table.date('received_date').notNullable();
  });
  await createAppendOnlyTable(knex, 'roll', table => {
    addReference(table, 'batch_id', 'batch').notNullable();
    table.integer('roll_number').notNullable();
  });
  await createAppendOnlyTable(knex, 'stock_move', table => {
    addReference(table, 'product_id', 'product').notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    addReference(table, 'roll_id', 'roll');
    table.bigInteger('quantity').notNullable();
    table
      .enum('document_type', [
        'openingStock',
        'salesOrder',
        'salesReturn',
        'goodsReceipt',
        'purchaseReturn',
        'processingOrder',
        'incomingGoods',
        'processingReturn',
        'adjustment',
      ])
      .notNullable();
    table.uuid('document_id').notNullable();
    table.uuid('line_id');
    addReference(table, 'reverses_id', 'stock_move');
    table.date('business_date').notNullable();
    table.bigInteger('occurred_at').notNullable();
  });
  await addShopIndex(knex, 'stock_move', 'batch_id');
  await createAppendOnlyTable(knex, 'cost_entry', table => {
    addReference(table, 'batch_id', 'batch').notNullable();
    table.bigInteger('quantity').notNullable();
    table.bigInteger('amount').notNullable();
    table
      .enum('document_type', [
        'openingStock',
        'salesOrder',
        'salesReturn',
        'goodsReceipt',
        'purchaseReturn',
        'processingOrder',
        'incomingGoods',
        'processingReturn',
        'adjustment',
      ])
      .notNullable();
    table.uuid('document_id').notNullable();
    table.uuid('line_id');
    table.date('business_date').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('cost_entry');
  await knex.schema.dropTable('stock_move');
  await knex.schema.dropTable('roll');
  await knex.schema.dropTable('batch');
}
