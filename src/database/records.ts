import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import {AppError} from '../domain/errors';
import {type EntityName, type EntityRecord, entityTables} from './entities';
import {isAnyOf} from './expressions';
import {type Parameter, prepareStatement} from './preparedStatement';
import type {Reader} from './transaction';

const SELECTIONS_BY_ENTITY = Object.fromEntries(
  Object.entries(entityTables).map(([entity, table]) => [
    entity,
    prepareStatement((db, ids: Parameter<readonly string[]>) =>
      db
        .select()
        .from(table as SQLiteTable)
        .where(isAnyOf(table.id, ids)),
    ),
  ]),
);

export async function listRecordsById<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  ids: readonly string[],
): Promise<EntityRecord<Name>[]> {
  return (await SELECTIONS_BY_ENTITY[entity](
    reader,
    ids,
  )) as EntityRecord<Name>[];
}

export async function findRecord<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | undefined> {
  return (await listRecordsById(reader, entity, [id])).at(0);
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
