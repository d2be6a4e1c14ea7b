import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** What a customer has open for one due date. It exists only for an e-mail or after a dismissal. */
export const reminderTable = sqliteTable(
  'reminder',
  {
    id: text().primaryKey(),
    version: text(),
    customerId: text().notNull(),
    dueDate: text().notNull(),
    amount: integer().notNull(),
    /** The language of the e-mail. */
    language: text({enum: ['en', 'zh']})
      .notNull()
      .default('en'),
    state: text({enum: ['scheduled', 'sent', 'dismissed']})
      .notNull()
      .default('scheduled'),
  },
  table => [
    index('reminder_by_customer').on(table.customerId, table.dueDate),
    index('reminder_by_state').on(table.state, table.amount),
  ],
);
export type Reminder = typeof reminderTable.$inferSelect;

export const reminderTables = {reminder: reminderTable};
