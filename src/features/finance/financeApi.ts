import {refundAdvance} from '../../services/finance/advance.service';
import {
  getAgeing,
  getOverdueSummary,
} from '../../services/finance/ageing.service';
import {getCashToday} from '../../services/finance/cash.service';
import {recordCashEntry} from '../../services/finance/cashEntry.service';
import {listPayableBills} from '../../services/finance/openBills.service';
import {
  findOpeningBalance,
  setOpeningBalance,
} from '../../services/finance/openingBalance.service';
import {
  listOpeningCash,
  setOpeningCash,
} from '../../services/finance/openingCash.service';
import {recordPayment} from '../../services/finance/payment.service';
import {reverseLedgerEntry} from '../../services/finance/reverseEntry.service';
import {writeOffBalance} from '../../services/finance/writeOff.service';
import {defineCommand, defineQuery, localApi} from '../localApi';

export const financeApi = localApi.injectEndpoints({
  endpoints: build => ({
    findOpeningBalance: defineQuery(build, findOpeningBalance),
    getAgeing: defineQuery(build, getAgeing),
    getCashToday: defineQuery(build, getCashToday),
    getOverdueSummary: defineQuery(build, getOverdueSummary),
    listOpeningCash: defineQuery(build, listOpeningCash),
    listPayableBills: defineQuery(build, listPayableBills),
    recordCashEntry: defineCommand(build, recordCashEntry),
    recordPayment: defineCommand(build, recordPayment),
    refundAdvance: defineCommand(build, refundAdvance),
    reverseLedgerEntry: defineCommand(build, reverseLedgerEntry),
    setOpeningBalance: defineCommand(build, setOpeningBalance),
    setOpeningCash: defineCommand(build, setOpeningCash),
    writeOffBalance: defineCommand(build, writeOffBalance),
  }),
});
