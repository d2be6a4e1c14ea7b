import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, FieldRow, FigureCard, QueryView} from '../../../components';
import {useFormatter, useShop} from '../../../context/shopContext';
import type {Period} from '../../../domain/periods';
import {analysisApi} from '../../../features/analysis/analysisApi';
import type {SalesComparison} from '../../../services/analysis/salesSummary.service';
import {useRatioText} from '../../analysis/useRatioText';

interface SalesCardProps extends SalesComparison {
  period: Period;
  /** Limits the card to one salesperson's orders. */
  createdBy?: string;
}

function SalesCard({
  current,
  prior,
  period,
  createdBy,
}: SalesCardProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney} = useFormatter();
  const {describeChange} = useRatioText();
  const title = t(createdBy ? 'analysis.mySales' : 'analysis.netSales');
  return (
    <FigureCard
      icon={createdBy ? 'person-outline' : 'trending-up'}
      tone={createdBy ? 'accent' : 'success'}
      label={title}
      value={formatMoney(current.netSales)}
      footer={[
        {label: t('analysis.orders'), value: String(current.orderCount)},
        {
          label: t('analysis.versusPrior'),
          ...describeChange(current.netSales, prior.netSales),
        },
      ]}
      onPress={() => navigate('OrderList', {title, period, createdBy})}
    />
  );
}

function OwnSalesCard({period}: {period: Period}): ReactElement | undefined {
  const {userId} = useShop().session;
  const {data} = analysisApi.useGetSalesComparisonQuery({
    period,
    salespersonId: userId,
  });
  return data && <SalesCard {...data} period={period} createdBy={userId} />;
}

export function SalesFigures({period}: {period: Period}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney} = useFormatter();
  const {formatRatio, describeChange} = useRatioText();
  const query = analysisApi.useGetSalesComparisonQuery({period});
  return (
    <QueryView query={query}>
      {({current, prior}) => (
        <>
          <FieldRow>
            <SalesCard current={current} prior={prior} period={period} />
            {current.grossProfit === null ? (
              <OwnSalesCard period={period} />
            ) : (
              <FigureCard
                icon="pie-chart-outline"
                label={t('analysis.grossProfit')}
                value={formatMoney(current.grossProfit)}
                footer={[
                  {
                    label: t('analysis.margin'),
                    value: formatRatio(current.grossProfit, current.netSales),
                  },
                  {
                    label: t('analysis.versusPrior'),
                    ...describeChange(
                      current.grossProfit,
                      prior.grossProfit ?? 0,
                    ),
                  },
                ]}
                onPress={() => navigate('ProfitAnalysis', {period})}
              />
            )}
          </FieldRow>
          {current.reversedSales > 0 && (
            <AppText variant="caption" className="-mt-1 px-1">
              {t('analysis.reversedSales', {
                amount: formatMoney(current.reversedSales),
              })}
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
