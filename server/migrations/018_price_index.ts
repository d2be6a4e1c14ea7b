import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('price_point', table => {
    table.comment('The published price index, shared by all shops');
    table.enum('kind', ['shopMedian', 'imported', 'sample']).notNullable();
    table.text('source').notNullable();
    table.text('category').notNullable();
    table.enum('unit', ['m', 'yd', 'kg', 'pcs']).notNullable();
    table.text('currency').notNullable();
    table.date('date').notNullable();
    table.bigInteger('price').notNullable().checkPositive();
    table.primary(['kind', 'source', 'category', 'unit', 'currency', 'date']);
  });
  await knex.schema.createTable('shop_median_refresh', table => {
    table.comment('One row: when the shop medians were last computed');
    table.timestamp('refreshed_at').notNullable();
  });
  await knex('shop_median_refresh').insert({refreshed_at: new Date(0)});
  await knex.schema.alterTable('sales_order', table => {
    table.index(['shop_id', 'business_date'], 'sales_order_by_date', {
      predicate: knex.whereNotNull('business_date'),
    });
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw('drop index sales_order_by_date');
  await knex.schema.dropTable('shop_median_refresh');
  await knex.schema.dropTable('price_point');
}
