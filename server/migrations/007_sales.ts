import type {Knex} from 'knex';
import {
  addReference,
  createAppendOnlyTable,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'sales_draft', table => {
    addReference(table, 'customer_id', 'customer');
    table.jsonb('content').notNullable();
    table.bigInteger('total').notNullable();
    table.date('business_date').notNullable();
    table.boolean('needs_approval').notNullable();
    addReference(table, 'approved_by', 'member');
    table.enum('state', ['open', 'posted', 'discarded']).notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createMergedTable(knex, 'sales_order', table => {
    table.text('document_number').notNullable();
    addReference(table, 'customer_id', 'customer');
    table.enum('mode', ['woven', 'knit', 'garment']).notNullable();
    table.bigInteger('discount').notNullable();
    table.bigInteger('other_charges').notNullable();
    table.bigInteger('total').notNullable();
    table.text('note').notNullable();
    table.enum('state', ['confirmed', 'voided']).notNullable();
    table.text('void_reason').notNullable();
    table.date('void_date');
    table.date('business_date').notNullable();
    table.date('due_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createAppendOnlyTable(knex, 'sales_line', table => {
    addReference(table, 'order_id', 'sales_order').notNullable();
    table.integer('line_number').notNullable();
    addReference(table, 'product_id', 'product').notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    table.enum('unit', ['m', 'yd', 'kg', 'pcs']).notNullable();
    table.bigInteger('quantity').notNullable().checkPositive();
    table.bigInteger('stock_quantity').notNullable().checkPositive();
    table.bigInteger('billed_quantity').notNullable();
    table.integer('roll_count').notNullable();
    table.jsonb('rolls').notNullable();
    table.bigInteger('roll_deduction').notNullable();
    table.integer('billing_basis_points').notNullable();
    table.bigInteger('billing_adjustment').notNullable();
    table.bigInteger('unit_price').notNullable();
    table.bigInteger('amount').notNullable();
    table.bigInteger('net_amount').notNullable();
    table.boolean('is_sample').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('sales_line');
  await knex.schema.dropTable('sales_order');
  await knex.schema.dropTable('sales_draft');
}
