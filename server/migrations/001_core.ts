import type {Knex} from 'knex';
import {addAppendOnlyTrigger, addShopIndex} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  // An append-only row can be deleted only after its whole tenant has been.
  await knex.raw(`
    create function reject_row_change() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' and not exists (select from tenant where shop_id = old.shop_id) then
        return old;
      end if;
      raise exception 'table % is append-only', tg_table_name;
    end $$`);

  await knex.schema.createTable('tenant', table => {
    table.comment('One row per shop. Every writer of the shop locks it');
    table.uuid('shop_id').primary();
    table.bigInteger('last_sequence').notNullable().defaultTo(0);
    table.integer('device_count').notNullable().defaultTo(0);
  });
  await knex.schema.createTable('account', table => {
    table.uuid('id').primary();
    table
      .uuid('shop_id')
      .notNullable()
      .references('tenant.shop_id')
      .onDelete('cascade')
      .index();
    table.text('login').notNullable().unique();
    table.text('national_number').index();
    table.text('password_hash').notNullable();
  });
  await knex.schema.createTable('device', table => {
    table.comment('One sign-in, and its family of refresh tokens');
    table.uuid('id').primary();
    table.uuid('shop_id').notNullable();
    table
      .uuid('user_id')
      .notNullable()
      .references('account.id')
      .onDelete('cascade')
      .index();
    table.text('code').notNullable();
    table.text('name').notNullable();
    table.text('last_used_token_hash');
    table.timestamp('last_seen_at').notNullable().defaultTo(knex.fn.now());
    table.timestamp('revoked_at');
    table.unique(['shop_id', 'code']);
  });
  await knex.schema.createTable('refresh_token', table => {
    table.text('token_hash').primary();
    table
      .uuid('device_id')
      .notNullable()
      .references('device.id')
      .onDelete('cascade')
      .index();
    table.text('parent_token_hash');
    table.timestamp('expires_at').notNullable();
  });
  await knex.schema.createTable('mutation', table => {
    table.comment('The idempotency record, the pull order and the audit log');
    table.uuid('shop_id').notNullable();
    table.uuid('id').notNullable();
    table.bigInteger('sequence').notNullable();
    table
      .uuid('user_id')
      .comment('Null when the author is the server or a customer');
    table.text('device_code');
    table.text('action').notNullable();
    table.text('entity');
    table.uuid('entity_id');
    table.bigInteger('occurred_at').notNullable();
    table.integer('change_count').notNullable();
    table.smallint('status').notNullable();
    table.json('error');
    table.json('differences');
    table.json('rejected_changes');
    table.primary(['shop_id', 'id']);
  });
  await addShopIndex(knex, 'mutation', 'sequence', {isUnique: true});
  await addAppendOnlyTrigger(knex, 'mutation');

  await knex.schema.createTable('socket_io_attachments', table => {
    table.comment('Required by the Socket.IO PostgreSQL adapter');
    table.bigIncrements('id');
    table.timestamp('created_at').defaultTo(knex.fn.now());
    table.binary('payload');
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    'drop table socket_io_attachments, mutation, refresh_token, device, account, tenant',
  );
  await knex.raw('drop function reject_row_change');
}
