import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

async function checkStockMoves(staged: StagedMutation): Promise<void> {
  for (const move of staged.listCreated('stockMove')) {
    const batch = await staged.findRecord('batch', move.batchId);
    assertConsistent(
      batch?.productId === move.productId,
      `stockMove ${move.id} must have the productId of its batch`,
    );
    if (move.rollId) {
      const roll = await staged.findRecord('roll', move.rollId);
      assertConsistent(
        roll?.batchId === move.batchId,
        `stockMove ${move.id} must have the batchId of its roll`,
      );
    }
    if (move.reversesId) {
      const original = await staged.findRecord('stockMove', move.reversesId);
      assertConsistent(
        original?.batchId === move.batchId &&
          original.documentId === move.documentId &&
          original.quantity === -move.quantity,
        `stockMove ${move.id} must negate stockMove ${move.reversesId}`,
      );
    }
  }
}

/** Stock moves are in the product's unit, so changing it would reinterpret every quantity. */
async function checkProductUnitLock(staged: StagedMutation): Promise<void> {
  for (const {after, changedFields} of staged.listUpdated('product')) {
    if (changedFields.includes('unit')) {
      const batch = await staged.queryTable('batch', rows =>
        rows.where({productId: after.id}).first('id'),
      );
      assertConsistent(
        !batch,
        `unit of product ${after.id} cannot change after it has a batch`,
      );
    }
  }
}

export const stockRules: ConsistencyRule[] = [
  checkStockMoves,
  checkProductUnitLock,
];
