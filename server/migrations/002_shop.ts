import type {Knex} from 'knex';
import {createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'shop', table => {
    table.text('name').notNullable();
    table.text('currency').notNullable();
    table.text('time_zone').notNullable();
    table.boolean('allow_negative_stock').notNullable();
    table.enum('length_unit', ['m', 'yd']).notNullable();
    table
      .enum('accent', ['indigo', 'teal', 'blue', 'plum', 'rust'])
      .notNullable();
    table.text('logo_key');
    table.text('payment_qr_key');
    table.text('phone').notNullable();
    table.text('address').notNullable();
    table.text('bill_terms').notNullable();
    table.bigInteger('write_off_cap').notNullable();
    table.boolean('shares_prices').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await createMergedTable(knex, 'member', table => {
    table.text('name').notNullable();
    table.text('login');
    table.enum('role', ['owner', 'sales', 'plant']).notNullable();
    table.boolean('active').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('member');
  await knex.schema.dropTable('shop');
}
