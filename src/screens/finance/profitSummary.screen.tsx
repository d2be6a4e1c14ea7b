import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  PeriodPicker,
  QueryView,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useFormatter, useShop} from '../../context/shopContext';
import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {type Period, resolvePeriod} from '../../domain/periods';
import {costApi} from '../../features/cost/costApi';
import {useStockValueMask} from '../../hooks/useStockText';
import {financeApi} from '../../features/finance/financeApi';
import type {ProfitSummary} from '../../services/cost/profitSummary.service';
import {FINANCE_PERIODS} from './components/CashBook';
import {TotalHeading} from './components/TotalHeading';
import {useLedgerText} from './useLedgerText';

function ProfitCard({summary}: {summary: ProfitSummary}): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatPercent} = useFormatter();
  const {netSales, grossProfit, netProfit} = summary;
  const renderLine = (
    figure: keyof ProfitSummary,
    amount: Money,
    isTotal = false,
  ): ReactElement => (
    <DetailRow
      label={t(`finance.profit.${figure}`)}
      value={formatAmount(amount)}
      isTotal={isTotal}
    />
  );
  return (
    <Card>
      <TotalHeading
        label={t('finance.profit.netProfit')}
        amount={netProfit}
        tone={netProfit < 0 ? 'danger' : 'default'}
      />
      {netSales > 0 && (
        <AppText variant="caption">
          {t('finance.profit.margin', {
            percent: formatPercent(grossProfit / netSales),
          })}
        </AppText>
      )}
      <Divider />
      {renderLine('netSales', netSales)}
      {renderLine('costOfSales', -summary.costOfSales)}
      {renderLine('grossProfit', grossProfit, true)}
      <Divider />
      {renderLine('otherIncome', summary.otherIncome)}
      {renderLine('expenses', -summary.expenses)}
      {renderLine('writeOffs', -summary.writeOffs)}
      {renderLine('stockGainsAndLosses', summary.stockGainsAndLosses)}
    </Card>
  );
}

function ExpenseSection({
  dateRange,
}: {
  dateRange: DateRange;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatAmount} = useFormatter();
  const {getCategoryLabel} = useLedgerText();
  const {data: totals = []} = financeApi.useListExpenseTotalsQuery(dateRange);
  return totals.length === 0 ? null : (
    <Section title={t('finance.profit.expenses')}>
      <Card>
        {totals.map(({category, amount}) => (
          <DetailRow
            key={category}
            label={getCategoryLabel(category)}
            value={formatAmount(amount)}
          />
        ))}
      </Card>
    </Section>
  );
}

function StockValueSection(): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatMoney} = useFormatter();
  const maskStockValue = useStockValueMask();
  const query = costApi.useGetStockValueQuery();
  return (
    <Section title={t('finance.profit.stock')}>
      <QueryView query={query}>
        {({inStock, atProcessors, total}) => (
          <Card>
            <DetailRow
              label={t('finance.profit.inStock')}
              value={maskStockValue(formatAmount(inStock))}
            />
            <DetailRow
              label={t('finance.profit.atProcessors')}
              value={formatAmount(atProcessors)}
            />
            <DetailRow
              label={t('common.total')}
              value={maskStockValue(formatMoney(total))}
              isTotal
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

export function ProfitSummaryScreen({
  route,
}: ScreenProps<'ProfitSummary'>): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<Period>(route.params?.period ?? 'month');
  const dateRange = resolvePeriod(period, useShop().today);
  const query = costApi.useGetProfitSummaryQuery(dateRange);
  return (
    <Screen title={t('finance.profit.title')}>
      <ScrollBody>
        <PeriodPicker
          presets={FINANCE_PERIODS}
          value={period}
          onChange={setPeriod}
        />
        <QueryView query={query}>
          {summary => <ProfitCard summary={summary} />}
        </QueryView>
        <ExpenseSection dateRange={dateRange} />
        <StockValueSection />
      </ScrollBody>
    </Screen>
  );
}
