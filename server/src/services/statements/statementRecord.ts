import type {Knex} from 'knex';
import {ApiError} from '../../errors.js';
import type {EntityFields, EntityRecord} from '../../schemas/entities/index.js';
import {getPermission, matchesRowFilter} from '../permissions.js';
import type {Session} from '../session.service.js';
import type {Author} from '../sync/logEntry.js';
import {commitServerMutation} from '../sync/serverMutation.js';

export type Statement = EntityRecord<'statement'> & {
  shopId: string;
  version: string | null;
};

/** A statement of another shop, or one that the role may not read, is `notFound`. */
export async function getStatement(
  database: Knex,
  {shopId, role}: Session,
  id: string,
): Promise<Statement> {
  const permission = getPermission(role, 'statement');
  const statement = await database('statement').where({shopId, id}).first();
  if (
    !statement ||
    !permission ||
    !matchesRowFilter(statement, permission.rows)
  ) {
    throw new ApiError('notFound', `statement ${id} does not exist`);
  }
  return statement;
}

/** The change is locked, so it wins whatever the timestamps of earlier changes. */
export function updateStatement(
  transaction: Knex.Transaction,
  {userId, deviceCode}: Author,
  action: string,
  {shopId, id, version}: Statement,
  fields: Partial<EntityFields<'statement'>>,
): Promise<void> {
  return commitServerMutation(
    transaction,
    {shopId, userId, deviceCode},
    action,
    [{entity: 'statement', id, fields, expectedVersion: version}],
  );
}
