import type {Knex} from 'knex';
import type {BackupSummary} from '../schemas/backup.js';
import {ENTITY_NAMES, type EntityName} from '../schemas/entities/index.js';
import {listMediaKeys} from './media/media.service.js';
import {getPermission} from './permissions.js';
import {type Session, readSnapshot} from './session.service.js';
import {formatCursor} from './sync/cursor.js';

function queryReadableRows(
  database: Knex,
  {shopId, role}: Session,
  entity: EntityName,
): Knex.QueryBuilder {
  const permission = getPermission(role, entity);
  const query = database(entity)
    .where({shopId})
    .where(permission !== undefined);
  for (const [field, values = []] of Object.entries(permission?.rows ?? {})) {
    query.whereIn(field, values);
  }
  return query;
}

async function countRows(query: Knex.QueryBuilder): Promise<number> {
  const [{count}] = await query.count();
  return count;
}

async function sumField(
  query: Knex.QueryBuilder,
  field: string,
): Promise<number> {
  const [{sum}] = await query.clone().sum(field);
  return sum ?? 0;
}

async function countReadableRows(
  database: Knex,
  session: Session,
): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const entity of ENTITY_NAMES) {
    if (getPermission(session.role, entity)) {
      rowCounts[entity] = await countRows(
        queryReadableRows(database, session, entity),
      );
    }
  }
  if (session.role === 'owner') {
    rowCounts.auditEntry = await countRows(
      database('mutation').where({shopId: session.shopId}),
    );
  }
  return rowCounts;
}

/** Summarises, from one snapshot, what a full pull by the caller would return. */
export function getBackupSummary(
  database: Knex,
  {deviceId}: Session,
): Promise<BackupSummary> {
  return readSnapshot(database, deviceId, async (snapshot, session) => {
    const lastMutation = await snapshot('mutation')
      .where({shopId: session.shopId})
      .orderBy('sequence', 'desc')
      .first('id', 'sequence');
    const stockMoves = queryReadableRows(snapshot, session, 'stockMove');
    const ledgerEntries = queryReadableRows(snapshot, session, 'ledgerEntry');
    return {
      cursor: formatCursor(lastMutation),
      rowCounts: await countReadableRows(snapshot, session),
      sums: {
        stockQuantity: await sumField(stockMoves, 'quantity'),
        ledgerAmount: await sumField(ledgerEntries, 'amount'),
        ledgerCashAmount: await sumField(ledgerEntries, 'cashAmount'),
      },
      mediaKeys: await listMediaKeys(snapshot, session),
    };
  });
}
