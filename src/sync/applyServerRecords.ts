import {eq} from 'drizzle-orm';
import type {Change, ServerRecords} from '../../models';
import {insertRows} from '../database/bulkInsert';
import {getWrittenFields} from '../database/changes';
import {ENTITY_NAMES, entityTables} from '../database/entities';
import {isAnyOf} from '../database/expressions';
import {auditEntryTable, outboxTable} from '../database/schema/local';
import type {Reader, Transaction} from '../database/transaction';

/** Returns the fields of every unsent change, keyed by entity name and record id. */
async function loadPendingFields({
  db,
}: Reader): Promise<Map<string, Change['fields']>> {
  const pendingFields = new Map<string, Change['fields']>();
  const entries = await db
    .select({id: outboxTable.id, changes: outboxTable.changes})
    .from(outboxTable)
    .where(eq(outboxTable.state, 'pending'))
    .orderBy(outboxTable.sequence);
  for (const entry of entries) {
    for (const change of entry.changes) {
      const key = change.entity + change.id;
      pendingFields.set(key, {
        ...pendingFields.get(key),
        ...getWrittenFields(change, entry.id),
      });
    }
  }
  return pendingFields;
}

/** Stores the server's rows. A field with an unsent change keeps its local value. Unknown entities and fields are ignored. */
export async function applyServerRecords(
  transaction: Transaction,
  records: ServerRecords,
  {isOverwriting}: {isOverwriting?: boolean} = {},
): Promise<void> {
  const entities = ENTITY_NAMES.filter(entity => records[entity]?.length);
  const pendingFields =
    entities.length > 0 ? await loadPendingFields(transaction) : undefined;
  for (const entity of entities) {
    const table = entityTables[entity];
    const rows: {id: string}[] = records[entity] ?? [];
    if ('version' in table) {
      await insertRows(
        transaction,
        table,
        rows.map(row => ({...row, ...pendingFields?.get(entity + row.id)})),
        'replace',
      );
    } else {
      if (isOverwriting) {
        const ids = rows.map(row => row.id);
        await transaction.db.delete(table).where(isAnyOf(table.id, ids));
      }
      await insertRows(transaction, table, rows, 'ignore');
    }
  }
  if (records.auditEntry) {
    await insertRows(
      transaction,
      auditEntryTable,
      records.auditEntry,
      'ignore',
    );
  }
}
