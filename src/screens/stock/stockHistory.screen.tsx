import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Card,
  CardRow,
  EmptyState,
  PagedList,
  QueryView,
  Screen,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import type {Product} from '../../database/schema/catalogue';
import {sumQuantities} from '../../domain/stockAllocation';
import {stockApi} from '../../features/stock/stockApi';
import {useOpenDocument} from '../../hooks/useOpenDocument';
import {useStockText} from '../../hooks/useStockText';
import type {StockHistoryRow} from '../../services/stock/stockHistory.service';
import {getProductTitle, joinParts} from '../../utils/text';

function MoveRow({
  product,
  move,
  colour,
  batchNumber,
  rollNumber,
  balance,
}: StockHistoryRow & {product: Product}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const getStockText = useStockText();
  const getOpenHandler = useOpenDocument();
  const documentName = t(`common.documentTypes.${move.documentType}`);
  const isInbound = move.quantity > 0;
  return (
    <CardRow
      title={
        move.reversesId
          ? t('stock.reversal', {document: documentName})
          : documentName
      }
      statusTone={isInbound ? 'success' : 'accent'}
      subtitle={joinParts(
        formatDate(move.businessDate),
        colour,
        batchNumber,
        rollNumber !== null && t('lines.roll', {number: rollNumber}),
      )}
      value={(isInbound ? '+' : '') + getStockText(product, move.quantity)}
      valueTone={isInbound ? 'success' : 'default'}
      trailing={
        <AppText variant="caption">
          {t('stock.balance', {quantity: getStockText(product, balance)})}
        </AppText>
      }
      onPress={getOpenHandler(move)}
    />
  );
}

export function StockHistoryScreen({
  route: {params},
}: ScreenProps<'StockHistory'>): ReactElement {
  const {t} = useTranslation();
  const getStockText = useStockText();
  const stockQuery = stockApi.useGetProductStockQuery(params.productId);
  const historyQuery = stockApi.useListStockHistoryInfiniteQuery(params);
  return (
    <Screen title={t('stock.movements')}>
      <QueryView query={stockQuery}>
        {({product, batches}) => (
          <PagedList
            query={historyQuery}
            header={
              <Card>
                <AppText variant="heading">{getProductTitle(product)}</AppText>
                <AppText variant="display">
                  {getStockText(
                    product,
                    sumQuantities(
                      batches.filter(
                        batch => !params.batchId || batch.id === params.batchId,
                      ),
                    ),
                  )}
                </AppText>
              </Card>
            }
            empty={
              <EmptyState
                icon="swap-vertical-outline"
                title={t('stock.noMovements')}
                message={t('stock.noMovementsHint')}
              />
            }
            getKey={({move}) => move.id}
            renderItem={row => <MoveRow product={product} {...row} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
