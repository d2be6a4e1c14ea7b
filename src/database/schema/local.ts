// Tables that exist only on the phone.
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Change, ServerError, ServerRecords} from '../../../models';

export const localStateTable = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text({mode: 'json'}),
});

export const outboxTable = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({autoIncrement: true}),
    id: text().notNull().unique(),
    action: text().notNull(),
    timestamp: integer().notNull(),
    state: text({enum: ['pending', 'acknowledged', 'rejected']})
      .notNull()
      .default('pending'),
    changes: text({mode: 'json'}).$type<Change[]>().notNull(),
    /** The indexes of the `changes` that created their record, which a rejection deletes again. */
    creationIndexes: text({mode: 'json'}).$type<number[]>().notNull(),
    error: text({mode: 'json'}).$type<ServerError>(),
  },
  table => [index('outbox_by_state').on(table.state)],
);
export type OutboxEntry = typeof outboxTable.$inferSelect;

type ServerAuditEntry = NonNullable<ServerRecords['auditEntry']>[number];

/** The server's mutation log. Only the owner's phone receives it. */
export const auditEntryTable = sqliteTable(
  'audit_entry',
  {
    id: text().primaryKey(),
    sequence: integer().notNull(),
    userId: text(),
    deviceCode: text(),
    action: text().notNull(),
    entity: text().$type<ServerAuditEntry['entity']>(),
    entityId: text(),
    occurredAt: integer().notNull(),
    status: integer().notNull(),
    error: text({mode: 'json'}).$type<ServerAuditEntry['error']>(),
    differences: text({mode: 'json'}).$type<ServerAuditEntry['differences']>(),
    rejectedChanges: text({mode: 'json'}).$type<
      ServerAuditEntry['rejectedChanges']
    >(),
  },
  table => [index('audit_entry_by_sequence').on(table.sequence)],
);
export type AuditEntry = typeof auditEntryTable.$inferSelect;
