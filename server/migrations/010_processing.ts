import type {Knex} from 'knex';
import {addReference, createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'processing_order', table => {
    table.text('document_number').notNullable();
    addReference(table, 'processor_id', 'supplier').notNullable();
    table.text('process').notNullable();
    table.jsonb('draft_lines').notNullable();
    table.jsonb('inputs').notNullable();
    addReference(table, 'output_product_id', 'product').notNullable();
    table.text('output_colour').notNullable();
    table.bigInteger('expected_quantity').notNullable().checkPositive();
    table.date('expected_date');
    table
      .enum('fee_basis', ['perOutputUnit', 'perInputUnit', 'lumpSum'])
      .notNullable();
    table.bigInteger('fee_rate').notNullable();
    table.bigInteger('lump_sum_fee').notNullable();
    table
      .enum('state', ['draft', 'sent', 'inProcess', 'closed', 'cancelled'])
      .notNullable();
    table.date('started_date');
    table.date('closed_date');
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createMergedTable(knex, 'incoming_goods', table => {
    table.text('document_number').notNullable();
    addReference(
      table,
      'processing_order_id',
      'processing_order',
    ).notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    table.bigInteger('quantity').notNullable().checkPositive();
    table.jsonb('rolls').notNullable();
    table.bigInteger('fee').notNullable();
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('incoming_goods');
  await knex.schema.dropTable('processing_order');
}
