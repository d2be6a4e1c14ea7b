import {sql} from 'drizzle-orm';
import type {Messages} from '../../i18n/messages';
import {
  isDatedWithin,
  selectDocumentNumber,
  selectPartyName,
} from './sharedColumns';
import {
  type SheetOptions,
  type SheetQuery,
  selectBoolean,
  selectLabel,
  selectMemberName,
  selectMoney,
} from './sheetQuery';

const OLDEST_ENTRY_FIRST =
  'entry.business_date, entry.created_at, entry.reverses_id is null, entry.id';
/** As in the cash book on screen, a reversal reduces the column of its original. */
const IS_INFLOW = '(cash_amount > 0) = (reverses_id is null)';

function selectEntryColumns(
  messages: Messages,
  amountColumns: SheetQuery['columns'],
): SheetQuery['columns'] {
  return {
    date: 'entry.business_date',
    type: selectLabel('kind', messages.finance.kinds),
    category: selectLabel('category', messages.finance.categories),
    party: selectPartyName(
      'entry.party_id',
      "party_type = 'customer'",
      messages,
    ),
    documentNumber: selectDocumentNumber(
      'coalesce(entry.document_id, entry.bill_id)',
    ),
    ...amountColumns,
    isReversal: selectBoolean('reverses_id is not null', messages),
    recordedBy: selectMemberName('entry.created_by'),
    note: 'entry.note',
  };
}

export function buildCashBookQuery({
  messages,
  range,
}: SheetOptions): SheetQuery {
  return {
    name: 'cashBook',
    columns: selectEntryColumns(messages, {
      paymentMethod: selectLabel(
        "coalesce(payment_method, 'other')",
        messages.common.paymentMethods,
      ),
      inflow: selectMoney(
        `iif(kind != 'openingCash' and ${IS_INFLOW}, cash_amount, null)`,
      ),
      outflow: selectMoney(
        `iif(kind != 'openingCash' and not (${IS_INFLOW}), -cash_amount, null)`,
      ),
      openingCash: selectMoney(
        "iif(kind = 'openingCash', cash_amount, null)",
        'manageFinance',
      ),
      balance: selectMoney(
        `earlier.cash + sum(cash_amount) over (order by ${OLDEST_ENTRY_FIRST})`,
        'manageFinance',
      ),
    }),
    source: sql`(select total(opening_cash + inflow - outflow) as cash from daily_cash
        where business_date < ${range.fromDate}) earlier
      cross join ledger_entry entry
      where cash_amount != 0 and ${isDatedWithin('entry.business_date', range)}`,
    orderBy: OLDEST_ENTRY_FIRST,
  };
}

/** Lists every entry that changed a customer's or a supplier's balance. */
export function buildLedgerQuery({messages, range}: SheetOptions): SheetQuery {
  return {
    name: 'ledger',
    columns: selectEntryColumns(messages, {
      receivableChange: selectMoney(
        "iif(party_type = 'customer', amount, null)",
      ),
      payableChange: selectMoney("iif(party_type = 'supplier', amount, null)"),
    }),
    source: sql`ledger_entry entry where amount != 0 and ${isDatedWithin('entry.business_date', range)}`,
    orderBy: OLDEST_ENTRY_FIRST,
  };
}
