import type {Knex} from 'knex';
import {runPreparedQuery} from '../../database/preparedQuery.js';
import type {Session} from '../session.service.js';
import {INITIAL_CURSOR, formatCursor, verifyCursor} from './cursor.js';
import {PAGE_STATEMENTS, type PageRow} from './pageSql.js';

/** Returns the JSON text of the page after `since`, read from one snapshot and filtered by the caller's role. */
export async function pullRecords(
  database: Knex,
  {shopId, userId, role}: Session,
  since?: string,
): Promise<string> {
  const sinceSequence = await verifyCursor(database, shopId, since);
  const [page] = await runPreparedQuery<PageRow>(
    database,
    PAGE_STATEMENTS[role],
    {shopId, userId, role, sinceSequence},
  );
  if (!page) {
    return JSON.stringify({
      records: {},
      cursor: since ?? INITIAL_CURSOR,
      hasMore: false,
      progress: 1,
      role,
      serverTime: Date.now(),
    });
  }
  const {id, sequence, lastSequence, ...jsonByEntity} = page;
  const members = Object.entries(jsonByEntity).flatMap(([entity, json]) =>
    json === null ? [] : `"${entity}":${json}`,
  );
  const position = JSON.stringify({
    cursor: formatCursor({id, sequence}),
    hasMore: sequence < lastSequence,
    progress: sequence / lastSequence,
    role,
    serverTime: Date.now(),
  });
  return `{"records":{${members.join(',')}},${position.slice(1)}`;
}
