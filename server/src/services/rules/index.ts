import type {Session} from '../session.service.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {ledgerRules} from './ledger.rules.js';
import {processingRules} from './processing.rules.js';
import {purchaseRules} from './purchases.rules.js';
import {reminderRules} from './reminders.rules.js';
import {returnRules} from './returns.rules.js';
import {salesRules} from './sales.rules.js';
import {shopRules} from './shop.rules.js';
import {statementRules} from './statements.rules.js';
import {stockRules} from './stock.rules.js';
import {stocktakeRules} from './stocktakes.rules.js';
import {writeOffRules} from './writeOffs.rules.js';

const rules = [
  ...shopRules,
  ...stockRules,
  ...ledgerRules,
  ...writeOffRules,
  ...salesRules,
  ...returnRules,
  ...purchaseRules,
  ...processingRules,
  ...stocktakeRules,
  ...statementRules,
  ...reminderRules,
];

export async function checkConsistency(
  staged: StagedMutation,
  session: Session,
): Promise<void> {
  for (const checkRule of rules) {
    await checkRule(staged, session);
  }
}
