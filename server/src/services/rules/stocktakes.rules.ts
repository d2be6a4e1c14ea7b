import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent, requireLock} from './rule.js';

const SIGNS_BY_ADJUSTMENT_TYPE = {
  damage: [-1],
  loss: [-1],
  sample: [-1],
  transferOut: [-1],
  surplus: [1],
  transferIn: [1],
  returnToStock: [1],
  correction: [-1, 1],
};

function assertNotClosed({id, state}: EntityRecord<'stocktake'>): void {
  if (state === 'posted' || state === 'cancelled') {
    throw new ApiError('conflict', `stocktake ${id} is ${state}`, {
      entity: 'stocktake',
      id,
    });
  }
}

function checkAdjustmentMoves(staged: StagedMutation): void {
  const adjustments = new Map(
    staged
      .listCreated('adjustment')
      .map(adjustment => [adjustment.id, adjustment]),
  );
  for (const move of staged.listCreated('stockMove')) {
    if (move.documentType === 'adjustment') {
      const adjustment = adjustments.get(move.documentId);
      assertConsistent(
        adjustment,
        `stockMove ${move.id} must be created with its adjustment`,
      );
      assertConsistent(
        SIGNS_BY_ADJUSTMENT_TYPE[adjustment.type].includes(
          Math.sign(move.quantity),
        ),
        `stockMove ${move.id} has the wrong sign for adjustment type ${adjustment.type}`,
      );
    }
  }
}

function checkStocktakeLocks(staged: StagedMutation): void {
  const stocktakeIds = new Set([
    ...staged.listUpdated('stocktake').map(({after}) => after.id),
    ...staged
      .listCreated('adjustment')
      .flatMap(({stocktakeId}) => stocktakeId ?? []),
  ]);
  for (const id of stocktakeIds) {
    assertNotClosed(requireLock(staged, 'stocktake', id).before);
  }
}

/** After a server restore, another phone can replay the posting before the counts that preceded it. */
async function checkCountedStocktakes(staged: StagedMutation): Promise<void> {
  if (staged.mutation.isReplay) {
    return;
  }
  for (const {stocktakeId} of [
    ...staged.listCreated('stocktakeLine'),
    ...staged.listUpdated('stocktakeLine').map(({after}) => after),
  ]) {
    const stocktake =
      staged
        .listUpdated('stocktake')
        .find(({before}) => before.id === stocktakeId)?.before ??
      (await staged.findRecord('stocktake', stocktakeId));
    if (stocktake) {
      assertNotClosed(stocktake);
    }
  }
}

async function checkCountedRolls(staged: StagedMutation): Promise<void> {
  for (const {id, batchId, rollId} of staged.listCreated('stocktakeLine')) {
    assertConsistent(
      !rollId || (await staged.findRecord('roll', rollId))?.batchId === batchId,
      `stocktakeLine ${id} must have the batchId of its roll`,
    );
  }
}

export const stocktakeRules: ConsistencyRule[] = [
  checkAdjustmentMoves,
  checkStocktakeLocks,
  checkCountedStocktakes,
  checkCountedRolls,
];
