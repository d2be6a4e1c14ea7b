import {and, desc, eq, isNotNull} from 'drizzle-orm';
import {
  type AuditEntry,
  type OutboxEntry,
  auditEntryTable,
  outboxTable,
} from '../../database/schema/local';
import type {Reader} from '../../database/transaction';
import {AppError} from '../../domain/errors';

const MAX_RELATED_REJECTIONS = 1000;

export function findOutboxEntry(
  {db}: Reader,
  id: string,
): Promise<OutboxEntry | undefined> {
  return db.select().from(outboxTable).where(eq(outboxTable.id, id)).get();
}

export async function getAuditEntry(
  {db}: Reader,
  id: string,
): Promise<AuditEntry> {
  const entry = await db
    .select()
    .from(auditEntryTable)
    .where(eq(auditEntryTable.id, id))
    .get();
  if (!entry) {
    throw new AppError('notFound');
  }
  return entry;
}

export async function isMutationKnown(
  {db}: Reader,
  id: string,
): Promise<boolean> {
  return (
    (await db.$count(auditEntryTable, eq(auditEntryTable.id, id))) > 0 ||
    (await db.$count(outboxTable, eq(outboxTable.id, id))) > 0
  );
}

/** Lists the latest rejected mutations of the author of `entry`, oldest first. */
export async function listAuthorRejections(
  {db}: Reader,
  {userId}: AuditEntry,
): Promise<AuditEntry[]> {
  const entries = await db
    .select()
    .from(auditEntryTable)
    .where(
      and(
        eq(auditEntryTable.userId, userId ?? ''),
        isNotNull(auditEntryTable.error),
      ),
    )
    .orderBy(desc(auditEntryTable.sequence))
    .limit(MAX_RELATED_REJECTIONS);
  return entries.reverse();
}
