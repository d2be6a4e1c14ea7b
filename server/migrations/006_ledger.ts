import type {Knex} from 'knex';
import {
  addReference,
  addShopIndex,
  createAppendOnlyTable,
  createMergedTable,
} from './tableBuilders.js';

export async function up(knex: Knex): Promise<void> {
  await createAppendOnlyTable(knex, 'ledger_entry', table => {
    table
      .enum('kind', [
        'sale',
        'purchase',
        'processingFee',
        'processingExtra',
        'priceCorrection',
        'return',
        'receipt',
        'payment',
        'payout',
        'writeOff',
        'openingBalance',
        'openingCash',
        'income',
        'expense',
      ])
      .notNullable();
    table.enum('party_type', ['customer', 'supplier']);
    table.uuid('party_id');
    table.bigInteger('amount').notNullable();
    table.bigInteger('cash_amount').notNullable();
    table.enum('payment_method', ['cash', 'bank', 'wechat', 'alipay', 'other']);
    table.text('category').notNullable();
    table.enum('document_type', [
      'openingStock',
      'salesOrder',
      'salesReturn',
      'goodsReceipt',
      'purchaseReturn',
      'processingOrder',
      'incomingGoods',
      'processingReturn',
      'adjustment',
    ]);
    table.uuid('document_id');
    table.uuid('bill_id');
    table.date('due_date');
    addReference(table, 'reverses_id', 'ledger_entry');
    table.text('device_code');
    table.text('note').notNullable();
    table.date('business_date').notNullable();
    addReference(table, 'created_by', 'member').notNullable();
    table.bigInteger('created_at').notNullable();
  });
  await addShopIndex(knex, 'ledger_entry', 'party_id');
  await createMergedTable(knex, 'payment_review', table => {
    table.uuid('first_entry_id').notNullable();
    table.uuid('second_entry_id').notNullable();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('payment_review');
  await knex.schema.dropTable('ledger_entry');
}
