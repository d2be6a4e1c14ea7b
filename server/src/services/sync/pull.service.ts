import type {Knex} from 'knex';
import {toSnakeCase} from '../../database/identifiers.js';
import {ENTITY_NAMES} from '../../schemas/entities/index.js';
import {auditEntrySchema} from '../../schemas/sync.js';
import {getPermission, listReadableFields} from '../permissions.js';
import {type Session, readSnapshot} from '../session.service.js';
import {INITIAL_CURSOR, formatCursor, verifyCursor} from './cursor.js';
import {
  type RecordSelection,
  buildSelectStatement,
  selectRecordsAsJson,
} from './recordSql.js';

/** A page ends with the mutation that reaches this many rows, counting one row for its log entry. */
const PAGE_ROW_COUNT = 4000;

interface PageEnd {
  id: string;
  sequence: number;
  hasMore: boolean;
}

async function findPageEnd(
  database: Knex,
  shopId: string,
  sinceSequence: number,
): Promise<PageEnd | undefined> {
  const {rows} = await database
    .raw<{rows: PageEnd[]}>(
      `select id, sequence, sequence < (select last_sequence from tenant where shop_id = :shopId) as "hasMore"
     from (
       select id, sequence, sum(change_count + 1) over (order by sequence) - (change_count + 1) as preceding_row_count
       from mutation
       where shop_id = :shopId and sequence > :sinceSequence and sequence <= :maxSequence
     ) candidate
     where preceding_row_count < :pageRowCount
     order by sequence desc limit 1`,
      {
        shopId,
        sinceSequence,
        maxSequence: sinceSequence + PAGE_ROW_COUNT / 2,
        pageRowCount: PAGE_ROW_COUNT,
      },
    )
    .options({name: 'find_page_end'});
  return rows[0];
}

function listSelections(
  {shopId, role}: Session,
  sinceSequence: number,
  endSequence: number,
): RecordSelection[] {
  const condition = 'shop_id = ? and sequence > ? and sequence <= ?';
  const bindings = [shopId, sinceSequence, endSequence];
  const selections = ENTITY_NAMES.flatMap<RecordSelection>(entity => {
    const permission = getPermission(role, entity);
    if (!permission) {
      return [];
    }
    const filters = Object.entries(permission.rows ?? {});
    const filterConditions = filters.map(
      ([field]) => `"${toSnakeCase(field)}" = any(?)`,
    );
    return {
      key: entity,
      sql: buildSelectStatement(
        entity,
        listReadableFields(entity, permission),
        [condition, ...filterConditions].join(' and '),
      ),
      bindings: [...bindings, ...filters.map(([, values = []]) => [...values])],
    };
  });
  if (role === 'owner') {
    selections.push({
      key: 'auditEntry',
      sql: buildSelectStatement(
        'mutation',
        Object.keys(auditEntrySchema.entries),
        condition,
      ),
      bindings,
    });
  }
  return selections;
}

/** Returns the JSON text of the page after `since`, read from one snapshot and filtered by the caller's role. */
export function pullRecords(
  database: Knex,
  {deviceId}: Session,
  since?: string,
): Promise<string> {
  return readSnapshot(database, deviceId, async (transaction, session) => {
    const sinceSequence = await verifyCursor(
      transaction,
      session.shopId,
      since,
    );
    const pageEnd = await findPageEnd(
      transaction,
      session.shopId,
      sinceSequence,
    );
    if (!pageEnd) {
      return JSON.stringify({
        records: {},
        cursor: since ?? INITIAL_CURSOR,
        hasMore: false,
      });
    }
    const records = await selectRecordsAsJson(
      transaction,
      listSelections(session, sinceSequence, pageEnd.sequence),
      `pull_${session.role}`,
    );
    return `{"records":${records},"cursor":"${formatCursor(pageEnd)}","hasMore":${pageEnd.hasMore}}`;
  });
}
