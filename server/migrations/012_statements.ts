import type {Knex} from 'knex';
import {addReference, createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'statement', table => {
    table.enum('party_type', ['customer', 'supplier']).notNullable();
    table.uuid('party_id').notNullable();
    table.date('from_date').notNullable();
    table.date('to_date').notNullable();
    table.bigInteger('opening_balance').notNullable();
    table.bigInteger('closing_balance').notNullable();
    table
      .enum('sign_state', [
        'none',
        'requested',
        'signed',
        'disputed',
        'expired',
      ])
      .notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('statement');
}
