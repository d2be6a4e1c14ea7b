import type {PartyType} from '../../src/domain/enums';
import type {Period} from '../../src/domain/periods';

export type FinanceRoutes = {
  PartyLedger: {
    partyType: PartyType;
    partyId: string;
    initialSheet?: 'payment' | 'openingBalance';
  };
  LedgerEntry: {entryId: string};
  OverdueReceivables: undefined;
  ProfitSummary: {period: Period} | undefined;
  SimilarPayments: undefined;
  Reminders: undefined;
};
