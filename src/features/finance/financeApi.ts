import {
  getPartyCredit,
  refundAdvance,
} from '../../services/finance/advance.service';
import {
  getAgeing,
  getOverdueSummary,
} from '../../services/finance/ageing.service';
import {
  getCashSummary,
  getCashToday,
  listCashEntries,
} from '../../services/finance/cash.service';
import {
  listExpenseTotals,
  recordCashEntry,
} from '../../services/finance/cashEntry.service';
import {
  getEntryDetails,
  listPartyEntries,
} from '../../services/finance/ledgerEntries.service';
import {listPayableBills} from '../../services/finance/openBills.service';
import {
  findOpeningBalance,
  setOpeningBalance,
} from '../../services/finance/openingBalance.service';
import {
  listOpeningCash,
  setOpeningCash,
} from '../../services/finance/openingCash.service';
import {
  getPartyAccount,
  listPartyAccounts,
} from '../../services/finance/partyAccounts.service';
import {recordPayment} from '../../services/finance/payment.service';
import {reverseLedgerEntry} from '../../services/finance/reverseEntry.service';
import {
  dismissSimilarPayments,
  listSimilarPayments,
} from '../../services/finance/similarPayments.service';
import {writeOffBalance} from '../../services/finance/writeOff.service';
import {
  defineCommand,
  definePagedQuery,
  defineQuery,
  localApi,
} from '../localApi';

export const financeApi = localApi.injectEndpoints({
  endpoints: build => ({
    findOpeningBalance: defineQuery(build, findOpeningBalance),
    getAgeing: defineQuery(build, getAgeing),
    getCashSummary: defineQuery(build, getCashSummary),
    getCashToday: defineQuery(build, getCashToday),
    getEntryDetails: defineQuery(build, getEntryDetails),
    getOverdueSummary: defineQuery(build, getOverdueSummary),
    getPartyAccount: defineQuery(build, getPartyAccount),
    getPartyCredit: defineQuery(build, getPartyCredit),
    listExpenseTotals: defineQuery(build, listExpenseTotals),
    listOpeningCash: defineQuery(build, listOpeningCash),
    listPayableBills: defineQuery(build, listPayableBills),
    listCashEntries: definePagedQuery(build, listCashEntries),
    listPartyAccounts: definePagedQuery(build, listPartyAccounts),
    listPartyEntries: definePagedQuery(build, listPartyEntries),
    listSimilarPayments: definePagedQuery(build, listSimilarPayments),
    dismissSimilarPayments: defineCommand(build, dismissSimilarPayments),
    recordCashEntry: defineCommand(build, recordCashEntry),
    recordPayment: defineCommand(build, recordPayment),
    refundAdvance: defineCommand(build, refundAdvance),
    reverseLedgerEntry: defineCommand(build, reverseLedgerEntry),
    setOpeningBalance: defineCommand(build, setOpeningBalance),
    setOpeningCash: defineCommand(build, setOpeningCash),
    writeOffBalance: defineCommand(build, writeOffBalance),
  }),
});
