import {eq} from 'drizzle-orm';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import {AppError} from '../domain/errors';
import {type EntityName, type EntityRecord, entityTables} from './entities';
import {isAnyOf} from './expressions';
import type {Reader} from './transaction';

export async function listRecordsById<Name extends EntityName>(
  {db}: Reader,
  entity: Name,
  ids: readonly string[],
): Promise<EntityRecord<Name>[]> {
  const table: SQLiteTable = entityTables[entity];
  return (await db
    .select()
    .from(table)
    .where(isAnyOf(entityTables[entity].id, ids))) as EntityRecord<Name>[];
}

export async function findRecord<Name extends EntityName>(
  {db}: Reader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | undefined> {
  const table: SQLiteTable = entityTables[entity];
  return (await db
    .select()
    .from(table)
    .where(eq(entityTables[entity].id, id))
    .get()) as EntityRecord<Name> | undefined;
}

/** Like `findRecord`, but throws `notFound`. */
export async function getRecord<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name>> {
  const record = await findRecord(reader, entity, id);
  if (!record) {
    throw new AppError('notFound', {entity, id});
  }
  return record;
}
