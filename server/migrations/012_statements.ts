import type {Knex} from 'knex';
import {
  addReference,
  addShopIndex,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createMergedTable(knex, 'statement', table => {
    table.enum('party_type', ['customer', 'supplier']).notNullable();
    table.uuid('party_id').notNullable();
    table.date('from_date').notNullable();
    table.date('to_date').notNullable();
    table.boolean('archived').notNullable();
    table.text('pdf_key');
    table
      .enum('sign_state', ['none', 'requested', 'signed', 'disputed'])
      .notNullable();
    table.bigInteger('opening_balance');
    table.bigInteger('closing_balance');
    table
      .json('frozen_content')
      .comment('Not jsonb, which would reorder the hashed text');
    table.text('content_hash').comment('SHA-256 of frozen_content');
    table.jsonb('cutoff_entry_ids');
    table.bigInteger('link_expires_at');
    table.text('signer_name').notNullable();
    table.text('signature_key');
    table.bigInteger('signed_at');
    table.text('dispute_comment').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await addShopIndex(knex, 'statement', 'party_id');

  await knex.schema.createTable('signature_link', table => {
    table.text('token_hash').primary();
    table.uuid('shop_id').notNullable();
    addReference(table, 'statement_id', 'statement').notNullable();
    table.enum('language', ['en', 'zh']).notNullable();
    table.timestamp('revoked_at');
  });
  await addShopIndex(knex, 'signature_link', 'statement_id');
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('signature_link');
  await knex.schema.dropTable('statement');
}
