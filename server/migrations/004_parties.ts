import type {Knex} from 'knex';
import {createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'customer', table => {
    table.text('name').notNullable();
    table.text('phone').notNullable();
    table.text('email').notNullable();
    table.text('address').notNullable();
    table.text('note').notNullable();
    table.bigInteger('credit_limit');
    table.enum('credit_rating', ['A', 'B', 'C', 'D']).notNullable();
    table.integer('due_days').notNullable();
    table.enum('due_basis', ['orderDate', 'monthEnd']).notNullable();
    table.boolean('remind').notNullable();
    table.boolean('remind_by_email').notNullable();
    table.boolean('archived').notNullable();
  });
  await createMergedTable(knex, 'supplier', table => {
    table.text('name').notNullable();
    table.boolean('is_processor').notNullable();
    table.text('phone').notNullable();
    table.text('address').notNullable();
    table.text('note').notNullable();
    table.integer('due_days').notNullable();
    table.enum('due_basis', ['orderDate', 'monthEnd']).notNullable();
    table.integer('lead_time_days').notNullable();
    table.boolean('archived').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('supplier');
  await knex.schema.dropTable('customer');
}
