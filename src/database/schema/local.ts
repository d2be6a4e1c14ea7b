// Tables that exist only on the phone.
import {sql} from 'drizzle-orm';
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Change, ServerError, ServerRecords} from '../../../models';

export const localStateTable = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text({mode: 'json'}),
});

/** A `pending` entry has written its rows on this phone. A `resubmitted` one, which repeats a rejected one, has not. */
export const UNSENT_STATES = ['pending', 'resubmitted'] as const;
/** A `replaying` entry is sent again to a server that was restored from a dump. It has no local rows either. */
export const QUEUED_STATES = [...UNSENT_STATES, 'replaying'] as const;

/** The entries that stay out of the books until their author or another phone acts. */
export const UNACCEPTED_STATES = ['rejected', 'replaying'] as const;

export const outboxTable = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({autoIncrement: true}),
    id: text().notNull().unique(),
    action: text().notNull(),
    timestamp: integer().notNull(),
    state: text({enum: [...QUEUED_STATES, 'acknowledged', 'rejected']})
      .notNull()
      .default('pending'),
    changes: text({mode: 'json'}).$type<Change[]>().notNull(),
    /** The indexes of the `changes` that created their record, which a rejection deletes again. */
    creationIndexes: text({mode: 'json'}).$type<number[]>().notNull(),
    error: text({mode: 'json'}).$type<ServerError>(),
    /** In the server's time. */
    acknowledgedAt: integer(),
  },
  table => [
    index('outbox_by_state').on(table.state),
    index('outbox_by_acknowledgement').on(table.acknowledgedAt),
  ],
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
  table => [
    index('audit_entry_by_time').on(
      table.occurredAt,
      table.sequence,
      table.userId,
    ),
    index('audit_entry_by_entity').on(
      table.entity,
      table.occurredAt,
      table.sequence,
      table.userId,
    ),

    index('audit_entry_rejections_by_time')
      .on(table.occurredAt, table.sequence)
      .where(sql`status <> 200`),
    index('audit_entry_rejections')
      .on(table.userId, table.sequence)
      .where(sql`error is not null`),
  ],
);
export type AuditEntry = typeof auditEntryTable.$inferSelect;
