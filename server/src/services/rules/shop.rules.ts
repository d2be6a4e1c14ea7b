import {ApiError} from '../../errors.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

function checkSingleShop(staged: StagedMutation): void {
  assertConsistent(
    staged.listCreated('shop').length === 0,
    "a shop change must have the caller's shopId as its id",
  );
}

async function checkCurrencyLock(staged: StagedMutation): Promise<void> {
  if (
    !staged
      .listUpdated('shop')
      .some(update => update.changedFields.includes('currency'))
  ) {
    return;
  }
  for (const entity of ['ledgerEntry', 'stockMove'] as const) {
    if (await staged.queryTable(entity, rows => rows.first('id'))) {
      throw new ApiError(
        'currencyLocked',
        'currency cannot change after the first posting',
      );
    }
  }
}

export const shopRules: ConsistencyRule[] = [
  checkSingleShop,
  checkCurrencyLock,
];
