import type {Knex} from 'knex';
import {addReference, createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'stocktake', table => {
    table.text('document_number').notNullable();
    table.enum('mode', ['blind', 'open']).notNullable();
    table.text('category');
    table.jsonb('product_ids');
    table
      .enum('state', ['counting', 'review', 'posted', 'cancelled'])
      .notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createMergedTable(knex, 'stocktake_line', table => {
    addReference(table, 'stocktake_id', 'stocktake').notNullable();
    addReference(table, 'batch_id', 'batch').notNullable();
    addReference(table, 'roll_id', 'roll');
    table.bigInteger('system_quantity').notNullable();
    table.bigInteger('postdated_quantity').notNullable();
    table.bigInteger('counted_quantity');
    table.bigInteger('counted_at').notNullable();
    addReference(table, 'counted_by', 'member').notNullable();
    table.date('business_date').notNullable();
    table.boolean('is_superseded').notNullable();
  });
  await createMergedTable(knex, 'adjustment', table => {
    table.text('document_number').notNullable();
    table
      .enum('type', [
        'damage',
        'loss',
        'surplus',
        'sample',
        'transferIn',
        'transferOut',
        'returnToStock',
        'correction',
      ])
      .notNullable();
    addReference(table, 'stocktake_id', 'stocktake');
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('adjustment');
  await knex.schema.dropTable('stocktake_line');
  await knex.schema.dropTable('stocktake');
}
