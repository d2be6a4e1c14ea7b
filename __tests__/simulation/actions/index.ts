import {catalogueActions} from './catalogue';
import {financeActions} from './finance';
import {processingActions} from './processing';
import {purchasesActions} from './purchases';
import {returnsActions} from './returns';
import {salesActions} from './sales';
import {statementsActions} from './statements';
import {stocktakesActions} from './stocktakes';

/** Each action is `{name, roles, run(phone, random)}`, and runs one command with random input. */
export const ACTIONS = [
  ...catalogueActions,
  ...financeActions,
  ...processingActions,
  ...purchasesActions,
  ...returnsActions,
  ...salesActions,
  ...statementsActions,
  ...stocktakesActions,
];
