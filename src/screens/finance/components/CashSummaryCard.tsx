import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, ChipChoice, DetailRow} from '../../../components';
import {useFormatter, usePermission} from '../../../context/shopContext';
import type {PaymentMethod} from '../../../domain/enums';
import type {
  CashFilter,
  CashSummary,
} from '../../../services/finance/cash.service';
import {TotalHeading} from './TotalHeading';

interface CashSummaryCardProps extends CashFilter {
  summary: CashSummary;
  onMethodChange(paymentMethod: PaymentMethod | null): void;
}

/** The period's totals, and a chip for each payment method. A salesperson's phone cannot know the balances. */
export function CashSummaryCard({
  summary,
  period,
  paymentMethod,
  onMethodChange,
}: CashSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount, formatDate} = useFormatter();
  const hasBalances = usePermission('manageFinance');
  const canViewProfit = usePermission('viewCost');
  const mainFigure = hasBalances ? 'endBalance' : 'netFlow';
  const totals =
    summary.methods.find(method => method.paymentMethod === paymentMethod) ??
    summary;
  return (
    <>
      <Card>
        <TotalHeading
          label={
            hasBalances
              ? t('finance.cash.balance', {date: formatDate(summary.toDate)})
              : t('finance.cash.net')
          }
          amount={totals[mainFigure]}
          link={
            canViewProfit && {
              label: t('finance.profit.title'),
              onPress: () => navigate('ProfitSummary', {period}),
            }
          }
        />
        <View className="gap-1">
          {hasBalances && (
            <DetailRow
              label={t('finance.cash.startBalance')}
              value={formatAmount(totals.startBalance)}
            />
          )}
          <DetailRow
            label={t('finance.cash.inflow')}
            value={formatAmount(totals.inflow)}
            tone="success"
          />
          <DetailRow
            label={t('finance.cash.outflow')}
            value={formatAmount(totals.outflow)}
            tone="danger"
          />
        </View>
      </Card>
      <ChipChoice<PaymentMethod | null>
        value={paymentMethod}
        onChange={onMethodChange}
        options={[
          {value: null, label: t('common.all')},
          ...summary.methods.map(method => ({
            value: method.paymentMethod,
            label: `${t(`common.paymentMethods.${method.paymentMethod}`)} ${formatAmount(method[mainFigure])}`,
          })),
        ]}
      />
    </>
  );
}
