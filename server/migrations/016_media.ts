import type {Knex} from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('media', table => {
    table
      .uuid('shop_id')
      .notNullable()
      .references('tenant.shop_id')
      .onDelete('cascade');
    table.text('key').notNullable();
    table
      .enum('content_type', ['image/jpeg', 'image/png', 'application/pdf'])
      .notNullable();
    table.binary('content').notNullable();
    table.text('checksum').notNullable().comment('SHA-256 of content');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.primary(['shop_id', 'key']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('media');
}
