import type {FinanceRoutes} from '../../../models/navigation/finance';
import {LedgerEntryScreen} from '../../screens/finance/ledgerEntry.screen';
import {OverdueReceivablesScreen} from '../../screens/finance/overdueReceivables.screen';
import {PartyLedgerScreen} from '../../screens/finance/partyLedger.screen';
import {ProfitSummaryScreen} from '../../screens/finance/profitSummary.screen';
import {SimilarPaymentsScreen} from '../../screens/finance/similarPayments.screen';
import {RemindersScreen} from '../../screens/reminders/reminders.screen';
import type {StackDefinition} from '../stackDefinition';

export const financeStack: StackDefinition<FinanceRoutes> = {
  PartyLedger: {component: PartyLedgerScreen, permission: 'sell'},
  LedgerEntry: {component: LedgerEntryScreen, permission: 'sell'},
  OverdueReceivables: {component: OverdueReceivablesScreen, permission: 'sell'},
  ProfitSummary: {component: ProfitSummaryScreen, permission: 'viewCost'},
  SimilarPayments: {
    component: SimilarPaymentsScreen,
    permission: 'manageFinance',
  },
  Reminders: {component: RemindersScreen, permission: 'sell'},
};
