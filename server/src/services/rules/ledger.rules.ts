import type {StagedMutation} from '../sync/stagedMutation.js';
import {type ConsistencyRule, assertConsistent} from './rule.js';

function checkReceipts(staged: StagedMutation): void {
  for (const entry of staged.listCreated('ledgerEntry')) {
    if (entry.kind === 'receipt' && !entry.reversesId) {
      assertConsistent(
        entry.partyType === 'customer' &&
          entry.cashAmount > 0 &&
          entry.amount === -entry.cashAmount,
        `receipt ${entry.id} must credit a customer by its positive cashAmount`,
      );
    }
  }
}

export const ledgerRules: ConsistencyRule[] = [checkReceipts];
