import type {Knex} from 'knex';

function addCodeColumns(table: Knex.CreateTableBuilder): void {
  table.text('code_hash').notNullable();
  table.integer('failed_attempt_count').notNullable().defaultTo(0);
  table.timestamp('expires_at').notNullable();
}

export async function up(knex: Knex): Promise<void> {
  await knex.schema.alterTable('account', table => {
    table.text('recovery_code_hash');
  });
  await knex.schema.createTable('invite', table => {
    table
      .uuid('shop_id')
      .notNullable()
      .references('tenant.shop_id')
      .onDelete('cascade');
    table.uuid('id').notNullable().comment("Becomes the invitee's user id");
    table.text('login').notNullable().index();
    table.text('national_number').index();
    table.enum('role', ['owner', 'sales', 'plant']).notNullable();
    table.uuid('created_by').notNullable();
    addCodeColumns(table);
    table.primary(['shop_id', 'id']);
  });
  await knex.schema.createTable('reset_code', table => {
    table
      .uuid('user_id')
      .notNullable()
      .references('account.id')
      .onDelete('cascade');
    table.enum('source', ['email', 'owner']).notNullable();
    table.uuid('created_by').comment('Null for a code sent by e-mail');
    addCodeColumns(table);
    table.primary(['user_id', 'source']);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('reset_code');
  await knex.schema.dropTable('invite');
  await knex.schema.alterTable('account', table => {
    table.dropColumn('recovery_code_hash');
  });
}
