import {eq} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import type {Change} from '../../models';
import {AppError} from '../domain/errors';
import type {Messages} from '../i18n/messages';
import {groupBy} from '../utils/collections';
import {isStorableNumber} from '../utils/decimal';
import {insertRows} from './bulkInsert';
import {refreshCaches} from './caches';
import {getWrittenFields} from './changes';
import {type EntityName, entityTables} from './entities';
import {isAnyOf} from './expressions';
import {listRecordsById} from './records';
import {outboxTable} from './schema/local';
import type {Transaction} from './transaction';

/** Every action has a label in the audit log. */
export type MutationAction = keyof Messages['actions'];

/** The server's limit for one push. A larger command commits several mutations. */
export const MAX_MUTATION_CHANGES = 5000;
/** Keeps the JSON text within the server's 5 MB at three bytes a character. */
export const MAX_MUTATION_JSON_LENGTH = 1_600_000;

/** Refuses at entry what the server would refuse later, while the form still holds the input. */
function checkStorable(changes: Change[]): void {
  const json = JSON.stringify(changes, (_key, value: unknown) => {
    if (typeof value === 'number' && !isStorableNumber(value)) {
      throw new AppError('numberTooLarge');
    }
    if (
      typeof value === 'string' &&
      (value.includes('\0') || /[\ud800-\udfff]/u.test(value))
    ) {
      throw new AppError('invalidCharacters');
    }
    return value;
  });
  if (
    changes.length > MAX_MUTATION_CHANGES ||
    json.length > MAX_MUTATION_JSON_LENGTH
  ) {
    throw new AppError('documentTooLarge');
  }
}

/** Writes the `changes` of one entity, and returns those that created their record. */
async function writeEntityChanges(
  transaction: Transaction,
  entity: EntityName,
  changes: Change[],
  mutationId: string,
): Promise<Change[]> {
  const {db} = transaction;
  const table = entityTables[entity];
  const isUpdatable = 'version' in table;
  const existingRows = isUpdatable
    ? await db
        .select({id: table.id})
        .from(table)
        .where(
          isAnyOf(
            table.id,
            changes.map(change => change.id),
          ),
        )
    : [];
  const existingIds = new Set(existingRows.map(row => row.id));
  const creations: Change[] = [];
  const updates: Change[] = [];
  for (const change of changes) {
    (isUpdatable && existingIds.has(change.id) ? updates : creations).push(
      change,
    );
    existingIds.add(change.id);
  }

  await insertRows(
    transaction,
    table,
    creations.map(change => ({
      ...getWrittenFields(change, mutationId),
      id: change.id,
    })),
  );
  const hasFields = (change: Change): boolean =>
    Object.keys(change.fields).length > 0;
  const lockOnlyIds = updates.flatMap(change =>
    hasFields(change) ? [] : change.id,
  );
  if (isUpdatable && lockOnlyIds.length > 0) {
    await db
      .update(table)
      .set({version: mutationId})
      .where(isAnyOf(table.id, lockOnlyIds));
  }
  for (const change of updates.filter(hasFields)) {
    await db
      .update(table)
      .set(getWrittenFields(change, mutationId))
      .where(eq(table.id, change.id));
  }
  return creations;
}

/** Adds to a new batch the unit of its quantities, which another phone can change until the server has the batch. */
async function addExpectedUnits(
  transaction: Transaction,
  changes: Change[],
): Promise<Change[]> {
  const productIds = changes.flatMap(({entity, fields}) =>
    entity === 'batch' && fields.productId ? String(fields.productId) : [],
  );
  if (productIds.length === 0) {
    return changes;
  }
  const products = await listRecordsById(transaction, 'product', productIds);
  const units = new Map(products.map(({id, unit}) => [id, unit]));
  return changes.map(change =>
    change.entity === 'batch'
      ? {...change, expectedUnit: units.get(String(change.fields.productId))}
      : change,
  );
}

/**
 * The only way for a command to change a record. It writes the rows, their outbox entry and the caches in the caller's
 * transaction. The first change names the mutation's subject in the audit log.
 */
export async function commitMutation(
  transaction: Transaction & {now: number},
  action: MutationAction,
  allChanges: Change[],
): Promise<void> {
  const id = createId();
  const changes = allChanges.filter(
    change => Object.keys(getWrittenFields(change, id)).length > 0,
  );
  if (changes.length === 0) {
    return;
  }
  checkStorable(changes);

  const creations = new Set<Change>();
  for (const [entity, entityChanges] of groupBy(
    changes,
    change => change.entity,
  )) {
    (await writeEntityChanges(transaction, entity, entityChanges, id)).forEach(
      change => creations.add(change),
    );
  }
  const creationIndexes = changes.flatMap((change, index) =>
    creations.has(change) ? index : [],
  );
  await insertRows(transaction, outboxTable, [
    {
      id,
      action,
      timestamp: transaction.now,
      changes: await addExpectedUnits(transaction, changes),
      creationIndexes,
    },
  ]);
  await refreshCaches(transaction);
}
