import {sql} from 'drizzle-orm';
import {AGEING_BUCKETS, BUCKET_DAY_COUNT} from '../../domain/ageing';
import type {PartyType} from '../../domain/enums';
import type {Messages} from '../../i18n/messages';
import {
  type SheetOptions,
  type SheetQuery,
  selectBoolean,
  selectLabel,
  selectMoney,
} from './sheetQuery';

const ACCOUNT_COLUMNS = {
  name: 'name',
  phone: 'phone',
  balance: selectMoney('coalesce(balance, 0)'),
};

function selectPartyColumns(messages: Messages): SheetQuery['columns'] {
  return {
    ...ACCOUNT_COLUMNS,
    dueDays: 'due_days',
    dueBasis: selectLabel('due_basis', messages.spreadsheets.dueBases),
    address: 'address',
    note: 'note',
    archived: selectBoolean('archived', messages),
  };
}

export function buildCustomersQuery({messages}: SheetOptions): SheetQuery {
  return {
    name: 'customers',
    columns: {
      ...selectPartyColumns(messages),
      creditLimit: selectMoney('credit_limit'),
      creditRating: 'credit_rating',
      email: 'email',
      remind: selectBoolean('remind', messages),
      remindByEmail: selectBoolean('remind_by_email', messages),
    },
    source: sql`customer left join party_balance on party_id = id`,
    orderBy: 'name, id',
  };
}

export function buildSuppliersQuery({messages}: SheetOptions): SheetQuery {
  return {
    name: 'suppliers',
    columns: {
      ...selectPartyColumns(messages),
      isProcessor: selectBoolean('is_processor', messages),
      leadTimeDays: 'lead_time_days',
    },
    source: sql`supplier left join party_balance on party_id = id`,
    orderBy: 'name, id',
  };
}

/** Lists the parties with a debt or an advance, with their open bills by days past due. */
function buildAgeingQuery(
  partyType: PartyType,
  {today}: SheetOptions,
): SheetQuery {
  const bucketIndex = sql`min(${AGEING_BUCKETS.length - 1}, max(0,
    cast((julianday(${today}) - julianday(due_date) + ${BUCKET_DAY_COUNT - 1}) / ${BUCKET_DAY_COUNT} as integer)))`;
  return {
    name: partyType === 'customer' ? 'receivables' : 'payables',
    columns: {
      ...ACCOUNT_COLUMNS,
      openAmount: selectMoney('total(open_amount)'),
      advance: selectMoney('total(open_amount) - balance'),
      ...Object.fromEntries(
        AGEING_BUCKETS.map((bucket, index) => [
          bucket,
          selectMoney(`total(iif(bucket_index = ${index}, open_amount, 0))`),
        ]),
      ),
      earliestDueDate: 'min(due_date)',
    },
    source: sql`${sql.identifier(partyType)} party join party_balance on party_balance.party_id = party.id
      left join (select *, ${bucketIndex} as bucket_index from open_bill) bill on bill.party_id = party.id
      where balance != 0 or open_amount > 0
      group by party.id`,
    orderBy: 'balance desc, name, party.id',
  };
}

export function buildReceivablesQuery(options: SheetOptions): SheetQuery {
  return buildAgeingQuery('customer', options);
}

export function buildPayablesQuery(options: SheetOptions): SheetQuery {
  return buildAgeingQuery('supplier', options);
}
