import type {Knex} from 'knex';
import {addReference, createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'reminder', table => {
    addReference(table, 'customer_id', 'customer').notNullable();
    table.date('due_date').notNullable();
    table.bigInteger('amount').notNullable();
    table.enum('language', ['en', 'zh']).notNullable();
    table.enum('state', ['scheduled', 'sent', 'dismissed']).notNullable();
  });
  await knex.raw(
    "create index reminder_unsent on reminder (due_date) where state = 'scheduled' and amount > 0",
  );
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('reminder');
}
