import type {Knex} from 'knex';
import {
  addReference,
  addShopIndex,
  createAppendOnlyTable,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'purchase_order', table => {
    table.text('document_number').notNullable();
    addReference(table, 'supplier_id', 'supplier').notNullable();
    table.jsonb('lines').notNullable();
    table.bigInteger('total').notNullable();
    table
      .enum('state', ['draft', 'ordered', 'closed', 'cancelled'])
      .notNullable();
    table.date('expected_date');
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createMergedTable(knex, 'goods_receipt', table => {
    table.text('document_number').notNullable();
    addReference(table, 'purchase_order_id', 'purchase_order').notNullable();
    addReference(table, 'supplier_id', 'supplier').notNullable();
    table.bigInteger('total').notNullable();
    table.enum('state', ['confirmed', 'voided']).notNullable();
    table.text('void_reason').notNullable();
    table.date('void_date');
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createAppendOnlyTable(knex, 'receipt_line', table => {
    addReference(table, 'receipt_id', 'goods_receipt').notNullable();
    table.uuid('purchase_line_id').notNullable();
    table.integer('line_number').notNullable();
    addReference(table, 'product_id', 'product').notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    table.enum('unit', ['m', 'yd', 'kg', 'pcs']).notNullable();
    table.bigInteger('quantity').notNullable().checkPositive();
    table.bigInteger('stock_quantity').notNullable().checkPositive();
    table.jsonb('rolls').notNullable();
    table.bigInteger('unit_price').notNullable();
    table.bigInteger('amount').notNullable();
  });
  await createAppendOnlyTable(knex, 'price_correction', table => {
    addReference(table, 'receipt_line_id', 'receipt_line').notNullable();
    table.integer('correction_number').notNullable();
    table.bigInteger('unit_price').notNullable();
    table.bigInteger('amount').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await addShopIndex(knex, 'price_correction', 'receipt_line_id');
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('price_correction');
  await knex.schema.dropTable('receipt_line');
  await knex.schema.dropTable('goods_receipt');
  await knex.schema.dropTable('purchase_order');
}
