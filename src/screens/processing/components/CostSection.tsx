import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Card, DetailRow, QueryView, Section} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {costApi} from '../../../features/cost/costApi';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {OrderCostRows} from './OrderCostRows';

export function CostSection({
  order,
  outputProduct: {unit},
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {formatUnitPrice} = useFormatter();
  return (
    <Section title={t('processing.cost.title')}>
      <QueryView query={costApi.useGetProcessingCostQuery(order.id)}>
        {cost => (
          <Card>
            <OrderCostRows cost={cost} unit={unit} />
            {cost.unitCost !== null && (
              <DetailRow
                label={t('processing.cost.unitCost')}
                value={formatUnitPrice(cost.unitCost, unit)}
                isTotal
              />
            )}
            {cost.isProvisional && (
              <Banner
                tone="warning"
                text={t('processing.cost.bases.provisional')}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
