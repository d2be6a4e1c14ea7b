// Checks that the records are as the phone assumed when it built a mutation.
import {ApiError} from '../../errors.js';
import type {RecordKey} from './shopWriter.js';
import type {StagedMutation} from './stagedMutation.js';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Rejects a mutation that mentions one of `rejectedRecords` in any field, declared as a reference or not. Money that
 * changed hands may name a rejected bill, and then stands as an advance.
 */
export function checkDependencies(
  staged: StagedMutation,
  rejectedRecords: Map<string, RecordKey>,
): void {
  if (rejectedRecords.size === 0) {
    return;
  }
  for (const {entity, id, fields} of staged.mutation.changes) {
    const json = JSON.stringify(
      fields.cashAmount ? {...fields, billId: null} : fields,
    );
    for (const mentionedId of json.match(ID_PATTERN) ?? []) {
      const key = rejectedRecords.get(mentionedId);
      if (key && !staged.getRecord(key.entity, key.id)) {
        throw new ApiError(
          'missingReference',
          `${entity} ${id} depends on rejected ${key.entity} ${key.id}`,
          {entity: key.entity, id: key.id},
        );
      }
    }
  }
}

/** A product's unit is fixed by its first batch. An earlier change from another phone would reinterpret the quantities. */
export function checkExpectedUnits(staged: StagedMutation): void {
  for (const {expectedUnit, fields} of staged.mutation.changes) {
    const product =
      expectedUnit && staged.getRecord('product', String(fields.productId));
    if (product && product.unit !== expectedUnit) {
      throw new ApiError(
        'conflict',
        `product ${product.id} has unit ${product.unit}, expected ${expectedUnit}`,
        {entity: 'product', id: product.id},
      );
    }
  }
}
