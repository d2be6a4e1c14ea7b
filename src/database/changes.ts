import type {Change} from '../../models';
import type {EntityName, NewRecord} from './entities';

type FieldUpdates<Name extends EntityName> = Partial<
  Omit<NewRecord<Name>, 'id'>
>;

export function buildCreation<Name extends EntityName>(
  entity: Name,
  record: NewRecord<Name> & {id: string},
): Change {
  const {id, ...fields} = record;
  return {entity, id, fields};
}

/** Includes only the `updates` that differ from `record`, so that edits of other fields on other phones survive. */
export function buildUpdate<Name extends EntityName>(
  entity: Name,
  record: {id: string},
  updates: FieldUpdates<Name>,
): Change {
  const changedEntries = Object.entries(updates).filter(
    ([field, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(Reflect.get(record, field)),
  );
  return {entity, id: record.id, fields: Object.fromEntries(changedEntries)};
}

/** An update that the server rejects, with its whole mutation, when another phone locked `record` first. */
export function buildLockedUpdate<Name extends EntityName>(
  entity: Name,
  record: {id: string; version: string | null},
  updates: FieldUpdates<Name> = {},
): Change {
  return {
    entity,
    id: record.id,
    fields: updates,
    expectedVersion: record.version,
  };
}

/** The column values that `change` writes when it belongs to the mutation `mutationId`. */
export function getWrittenFields(
  change: Change,
  mutationId: string,
): Change['fields'] {
  return change.expectedVersion === undefined
    ? change.fields
    : {...change.fields, version: mutationId};
}
