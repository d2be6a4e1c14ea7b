import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const reminderTable = sqliteTable(
  'reminder',
  {
    id: text().primaryKey(),
    version: text(),
    customerId: text().notNull(),
    dueDate: text().notNull(),
    amount: integer().notNull(),
    state: text({enum: ['scheduled', 'sent', 'dismissed']})
      .notNull()
      .default('scheduled'),
  },
  table => [index('reminder_by_customer').on(table.customerId)],
);
export type Reminder = typeof reminderTable.$inferSelect;

export const reminderTables = {reminder: reminderTable};
