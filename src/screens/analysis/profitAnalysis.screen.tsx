import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Routes, ScreenProps} from '../../../models/navigation';
import {
  Badge,
  CardRow,
  EmptyState,
  ItemList,
  PeriodPicker,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components';
import {useShop} from '../../context/shopContext';
import {resolvePeriod} from '../../domain/periods';
import {analysisApi} from '../../features/analysis/analysisApi';
import {
  PROFIT_DIMENSIONS,
  type ProfitDimension,
  type ProfitRow,
} from '../../services/analysis/profitAnalysis.service';
import {ANALYSIS_PERIODS} from './analysisPeriods';
import {useRatioText} from './useRatioText';

interface ProfitCardProps extends Pick<ProfitRow, 'netSales' | 'grossProfit'> {
  title: string;
  isTotal?: boolean;
  onPress(): void;
}

function ProfitCard({
  title,
  netSales,
  grossProfit,
  isTotal,
  onPress,
}: ProfitCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useShop().formatter;
  const {formatRatio} = useRatioText();
  return (
    <CardRow
      title={title}
      subtitle={t('analysis.profit.sales', {amount: formatMoney(netSales)})}
      value={formatMoney(grossProfit)}
      valueTone={grossProfit < 0 ? 'danger' : 'default'}
      statusTone={isTotal ? 'accent' : undefined}
      isCompact={!isTotal}
      trailing={
        netSales > 0 && (
          <Badge
            label={t('analysis.profit.margin', {
              percent: formatRatio(grossProfit, netSales),
            })}
            tone={grossProfit < 0 ? 'danger' : 'success'}
          />
        )
      }
      onPress={onPress}
    />
  );
}

function buildOrderFilter(
  dimension: ProfitDimension,
  id: string | null,
): Omit<Routes['OrderList'], 'title'> {
  return {
    product: {productId: id ?? undefined},
    customer: {customerId: id},
    salesperson: {createdBy: id ?? undefined},
  }[dimension];
}

export function ProfitAnalysisScreen({
  navigation,
  route,
}: ScreenProps<'ProfitAnalysis'>): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const [dimension, setDimension] = useState<ProfitDimension>('product');
  const range = resolvePeriod(period, useShop().today);
  const query = analysisApi.useGetProfitAnalysisQuery({range, dimension});
  return (
    <Screen title={t('analysis.profit.title')}>
      <QueryView query={query}>
        {analysis => (
          <ItemList
            controls={
              <>
                <SegmentedControl
                  value={dimension}
                  onChange={setDimension}
                  options={PROFIT_DIMENSIONS.map(value => ({
                    value,
                    label: t(`analysis.profit.dimensions.${value}`),
                  }))}
                />
                <PeriodPicker
                  presets={ANALYSIS_PERIODS}
                  value={period}
                  onChange={setPeriod}
                />
              </>
            }
            header={
              <ProfitCard
                isTotal
                title={t('analysis.profit.total')}
                netSales={analysis.netSales}
                grossProfit={analysis.grossProfit}
                onPress={() => navigation.navigate('ProfitSummary', {period})}
              />
            }
            items={analysis.rows}
            getKey={row => String(row.id)}
            empty={
              <EmptyState
                icon="pie-chart-outline"
                title={t('analysis.noSales')}
                message={t('analysis.profit.emptyHint')}
              />
            }
            renderItem={({id, name, ...figures}) => {
              const title =
                name || t(`analysis.profit.unassigned.${analysis.dimension}`);
              return (
                <ProfitCard
                  {...figures}
                  title={title}
                  onPress={() =>
                    navigation.navigate('OrderList', {
                      title,
                      period,
                      ...buildOrderFilter(analysis.dimension, id),
                    })
                  }
                />
              );
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
