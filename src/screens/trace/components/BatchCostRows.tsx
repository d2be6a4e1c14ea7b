import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Collapsible,
  DetailRow,
  Divider,
  QueryView,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Unit} from '../../../domain/enums';
import {costApi} from '../../../features/cost/costApi';
import {useStockHiding} from '../../../hooks/useStockText';
import type {BatchCost} from '../../../services/cost/batchCost.service';
import type {TracedBatch} from '../../../services/trace/batchTrace.service';
import {joinParts} from '../../../utils/text';
import {OrderCostRows} from '../../processing/components/OrderCostRows';

function CostSources({
  entries,
  processingShares,
  unit,
}: BatchCost & {unit: Unit}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatQuantity, formatDate} = useFormatter();
  return (
    <Collapsible title={t('processing.trace.costSources')}>
      {entries.map(({id, documentType, businessDate, quantity, amount}) => (
        <DetailRow
          key={id}
          label={joinParts(
            formatDate(businessDate),
            quantity === 0
              ? t('processing.trace.priceCorrection')
              : t(`common.documentTypes.${documentType}`),
            quantity !== 0 && formatQuantity(quantity, unit),
          )}
          value={formatMoney(amount)}
        />
      ))}
      {processingShares.map(({documentNumber, quantity, value, orderCost}) => (
        <Fragment key={orderCost.orderId}>
          <AppText variant="label">
            {joinParts(
              t('common.documentTypes.processingOrder'),
              documentNumber,
            )}
          </AppText>
          <OrderCostRows cost={orderCost} unit={unit} />
          <DetailRow
            label={t('processing.trace.batchShare', {
              quantity: formatQuantity(quantity, unit),
            })}
            value={formatMoney(value)}
            isTotal
          />
        </Fragment>
      ))}
    </Collapsible>
  );
}

/** A batch's cost and how it arose, as the rows of a `Card`. */
export function BatchCostRows({
  batch,
  product,
}: TracedBatch): ReactElement | null {
  const {t} = useTranslation();
  const {formatMoney, formatUnitPrice} = useFormatter();
  const isStockHidden = useStockHiding();
  const query = costApi.useGetBatchCostQuery(batch.id);
  const {unit} = product;
  // The value divided by the unit cost would reveal the quantity.
  return isStockHidden(product) ? null : (
    <QueryView query={query}>
      {cost => (
        <>
          <Divider />
          <DetailRow
            label={t('processing.cost.unitCost')}
            value={formatUnitPrice(cost.unitCost, unit)}
          />
          <DetailRow
            label={t('processing.trace.stockValue')}
            value={formatMoney(cost.value)}
          />
          {cost.basis !== 'actual' && (
            <Banner
              tone="warning"
              text={t(`processing.cost.bases.${cost.basis}`)}
            />
          )}
          {cost.entries.length + cost.processingShares.length > 0 && (
            <CostSources {...cost} unit={unit} />
          )}
        </>
      )}
    </QueryView>
  );
}
