import type {Knex} from 'knex';
import {
  addReference,
  addShopIndex,
  createAppendOnlyTable,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'goods_return', table => {
    table.text('document_number').notNullable();
    table.enum('kind', ['sales', 'purchase', 'processing']).notNullable();
    table.uuid('source_id').notNullable();
    table.uuid('party_id');
    table.bigInteger('refund_amount').notNullable();
    table.enum('refund_method', ['offset', 'payout']).notNullable();
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createAppendOnlyTable(knex, 'return_line', table => {
    addReference(table, 'return_id', 'goods_return').notNullable();
    table.enum('kind', ['sales', 'purchase', 'processing']).notNullable();
    table.uuid('source_line_id').notNullable();
    addReference(table, 'product_id', 'product').notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    table.enum('unit', ['m', 'yd', 'kg', 'pcs']).notNullable();
    table.bigInteger('quantity').notNullable().checkPositive();
    table.bigInteger('stock_quantity').notNullable().checkPositive();
    table.jsonb('rolls').notNullable();
    table.bigInteger('amount').notNullable();
  });
  await addShopIndex(knex, 'goods_return', 'source_id');
  await addShopIndex(knex, 'return_line', 'source_line_id');
  await knex.raw(
    "create index ledger_entry_payout on ledger_entry (shop_id, document_id) where kind = 'payout'",
  );
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw('drop index ledger_entry_payout');
  await knex.schema.dropTable('return_line');
  await knex.schema.dropTable('goods_return');
}
