import type {Knex} from 'knex';
import {createMergedTable} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'product', table => {
    table.text('code').notNullable();
    table.text('name').notNullable();
    table.enum('unit', ['m', 'yd', 'kg', 'pcs']).notNullable();
    table.text('category').notNullable();
    table.text('composition').notNullable();
    table.specificType('width_cm', 'double precision');
    table.specificType('gsm', 'double precision');
    table.text('yarn_count').notNullable();
    table.text('density').notNullable();
    table.text('barcode').notNullable();
    table.bigInteger('list_price');
    table.bigInteger('cost');
    table.jsonb('colours').notNullable();
    table.bigInteger('reorder_point');
    table.text('photo_key');
    table.boolean('archived').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('product');
}
