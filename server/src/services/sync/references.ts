import * as v from 'valibot';
import {ApiError} from '../../errors.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';
import {type EntityName, entities} from '../../schemas/entities/index.js';
import {idSchema} from '../../schemas/primitives.js';
import type {Change} from '../../schemas/sync.js';
import type {RecordKey} from './shopWriter.js';
import type {StagedMutation} from './stagedMutation.js';

const ENTITY_BY_DOCUMENT_TYPE = new Map<unknown, EntityName>([
  ['openingStock', 'batch'],
  ['salesOrder', 'salesOrder'],
  ['salesReturn', 'goodsReturn'],
  ['goodsReceipt', 'goodsReceipt'],
  ['purchaseReturn', 'goodsReturn'],
  ['processingOrder', 'processingOrder'],
  ['incomingGoods', 'incomingGoods'],
  ['processingReturn', 'goodsReturn'],
  ['adjustment', 'adjustment'],
]);

/** Lists the declared references in `fields`, and the two whose entity another field selects: `documentId` and `partyId`. */
function listReferences(entity: EntityName, fields: Fields): RecordKey[] {
  const candidates = [
    ...entities[entity].references.map(([field, target]) => ({
      entity: target,
      id: fields[field],
    })),
    {
      entity: ENTITY_BY_DOCUMENT_TYPE.get(fields.documentType),
      id: fields.documentId,
    },
    {entity: fields.partyType, id: fields.partyId},
  ];
  return candidates.filter(
    (key): key is RecordKey =>
      typeof key.entity === 'string' &&
      Object.hasOwn(entities, key.entity) &&
      v.is(idSchema, key.id),
  );
}

/** Lists the records that must be loaded before `changes` are staged. */
export function listRequiredRecords(changes: Change[]): RecordKey[] {
  return changes.flatMap(change => [
    change,
    ...listReferences(change.entity, change.fields),
  ]);
}

export function checkReferences(staged: StagedMutation): void {
  for (const change of staged.mutation.changes) {
    for (const {entity, id} of listReferences(change.entity, change.fields)) {
      if (!staged.getRecord(entity, id)) {
        throw new ApiError(
          'missingReference',
          `${change.entity} ${change.id} references missing ${entity} ${id}`,
          {entity, id},
        );
      }
    }
  }
}
