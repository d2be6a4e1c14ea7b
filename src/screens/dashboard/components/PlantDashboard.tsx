import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  FieldRow,
  FigureCard,
  QueryView,
  Section,
} from '../../../components';
import {analysisApi} from '../../../features/analysis/analysisApi';
import {processingApi} from '../../../features/processing/processingApi';
import {AtProcessorsCard} from '../../processing/components/AtProcessorsCard';
import {ProcessingRow} from '../../processing/components/ProcessingRow';
import {LowStockChips} from './LowStockChips';

const VISIBLE_ORDER_COUNT = 5;

/** The dashboard of a plant manager, whose phone holds no sales. */
export function PlantDashboard(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const summaryQuery = analysisApi.useGetPlantSummaryQuery();
  const ordersQuery = processingApi.useListProcessingOrdersInfiniteQuery({
    search: '',
    filter: 'open',
  });
  const openOrderList = (): void => navigate('ProcessingOrders');
  return (
    <>
      <QueryView query={summaryQuery}>
        {({productCount, batchCount, openOrderCount, lateOrderCount}) => (
          <FieldRow>
            <FigureCard
              icon="layers-outline"
              tone="success"
              label={t('analysis.plant.productsInStock')}
              value={String(productCount)}
              footer={[
                {label: t('analysis.plant.batches'), value: String(batchCount)},
              ]}
              onPress={() => navigate('Tabs', {screen: 'Stock'})}
            />
            <FigureCard
              icon="color-fill-outline"
              label={t('analysis.plant.openOrders')}
              value={String(openOrderCount)}
              footer={[
                {
                  label: t('analysis.plant.late'),
                  value: String(lateOrderCount),
                  tone: lateOrderCount > 0 ? 'danger' : 'default',
                },
              ]}
              onPress={openOrderList}
            />
          </FieldRow>
        )}
      </QueryView>
      <LowStockChips />
      <Section
        title={t('analysis.plant.processing')}
        action={
          <Button
            variant="link"
            label={t('analysis.plant.allOrders')}
            onPress={openOrderList}
          />
        }>
        <AtProcessorsCard onPick={openOrderList} />
        <QueryView query={ordersQuery}>
          {({pages: [{items}]}) =>
            items.length === 0 ? (
              <EmptyState
                icon="color-fill-outline"
                title={t('analysis.plant.empty')}
                message={t('analysis.plant.emptyHint')}
              />
            ) : (
              items
                .slice(0, VISIBLE_ORDER_COUNT)
                .map(summary => (
                  <ProcessingRow key={summary.order.id} {...summary} />
                ))
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
