import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  EmptyState,
  PagedList,
  PeriodPicker,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {PaymentMethod} from '../../../domain/enums';
import type {Period} from '../../../domain/periods';
import {financeApi} from '../../../features/finance/financeApi';
import type {CashBookEntry} from '../../../services/finance/cash.service';
import {joinParts} from '../../../utils/text';
import {useLedgerText} from '../useLedgerText';
import {CashSummaryCard} from './CashSummaryCard';
import {EntryRow} from './EntryRow';

export const FINANCE_PERIODS = [
  'month',
  'today',
  'last7Days',
  'last30Days',
  'lastMonth',
] as const;

function CashEntryRow({entry}: {entry: CashBookEntry}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const {getEntryTitle, getMethodLabel, getPartyName} = useLedgerText();
  const {dayFlow, cashAmount} = entry;
  return (
    <View className="gap-2">
      {dayFlow && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
          <AppText variant="label" role="heading">
            {formatDate(entry.businessDate)}
          </AppText>
          <AppText variant="caption">
            {t('finance.cash.dayTotals', {
              inflow: formatAmount(dayFlow.inflow),
              outflow: formatAmount(dayFlow.outflow),
            })}
          </AppText>
        </View>
      )}
      <EntryRow
        entry={entry}
        title={getEntryTitle(entry)}
        subtitle={joinParts(getPartyName(entry), getMethodLabel(entry))}
        value={(cashAmount > 0 ? '+' : '') + formatAmount(cashAmount)}
        valueTone={cashAmount > 0 ? 'success' : 'default'}
      />
    </View>
  );
}

export function CashBook(): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>('month');
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod | null>(
    null,
  );
  const filter = {period, paymentMethod};
  const query = financeApi.useListCashEntriesInfiniteQuery(filter);
  const {data: summary} = financeApi.useGetCashSummaryQuery(period);
  return (
    <PagedList
      query={query}
      controls={
        <PeriodPicker
          presets={FINANCE_PERIODS}
          value={period}
          onChange={setPeriod}
        />
      }
      header={
        summary && (
          <CashSummaryCard
            {...filter}
            summary={summary}
            onMethodChange={setPaymentMethod}
          />
        )
      }
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('finance.cash.empty')}
          message={t('finance.cash.emptyHint')}
        />
      }
      getKey={entry => entry.id}
      renderItem={entry => <CashEntryRow entry={entry} />}
    />
  );
}
