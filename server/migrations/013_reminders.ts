import type {Knex} from 'knex';
import {addReference, createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'reminder', table => {
    addReference(table, 'customer_id', 'customer').notNullable();
    table.date('due_date').notNullable();
    table.bigInteger('amount').notNullable();
    table.enum('state', ['scheduled', 'sent', 'dismissed']).notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('reminder');
}
