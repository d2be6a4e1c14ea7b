import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile, Row, RowGroup} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {sumQuantities} from '../../../domain/stockAllocation';
import {processingApi} from '../../../features/processing/processingApi';
import {groupBy} from '../../../utils/collections';

/** What each processor still holds. */
export function AtProcessorsCard({
  onPick,
}: {
  onPick(processorName: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatter();
  const {data: stocks = []} = processingApi.useListStockAtProcessorsQuery();
  return (
    <RowGroup>
      {[...groupBy(stocks, stock => stock.processorId)].map(
        ([processorId, processorStocks]) => {
          const [{processorName}] = processorStocks;
          return (
            <Row
              key={processorId}
              isCompact
              leading={<IconTile name="color-fill-outline" tone="warning" />}
              title={processorName}
              subtitle={t('processing.heldForOrders', {
                count: new Set(processorStocks.map(stock => stock.orderId))
                  .size,
              })}
              value={[...groupBy(processorStocks, stock => stock.product.unit)]
                .map(([unit, unitStocks]) =>
                  formatQuantity(sumQuantities(unitStocks), unit),
                )
                .join('\n')}
              onPress={() => onPick(processorName)}
            />
          );
        },
      )}
    </RowGroup>
  );
}
