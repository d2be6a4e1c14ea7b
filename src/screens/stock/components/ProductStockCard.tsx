import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ColourSwatch,
  Icon,
  Row,
  RowGroup,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {sumQuantities} from '../../../domain/stockAllocation';
import {useSpecificationText} from '../../../hooks/useSpecificationText';
import {useStockHiding, useStockText} from '../../../hooks/useStockText';
import type {StockListItem} from '../../../services/stock/stockList.service';
import {getProductTitle, joinParts} from '../../../utils/text';

const COLLAPSED_BATCH_COUNT = 3;

/** A product's stock with a row per colour and batch. Each row opens its movements. */
export function ProductStockCard({
  product,
  batches,
  isLow,
  atProcessors,
}: StockListItem): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate, formatQuantity} = useFormatter();
  const getStockText = useStockText();
  const isStockHidden = useStockHiding();
  const getSpecificationText = useSpecificationText();
  // The list reuses this card for other products.
  const [expandedProductId, setExpandedProductId] = useState<string>();
  const isExpanded = expandedProductId === product.id;

  const isHidden = isStockHidden(product);
  const quantity = sumQuantities(batches);
  const isNegative = batches.some(batch => batch.quantity < 0);
  const stockTone =
    isLow || isNegative || quantity === 0 ? 'danger' : 'success';
  const listedBatches =
    batches.length > 1 ||
    batches.some(batch => batch.colour || batch.batchNumber)
      ? batches
      : [];
  const extraBatchCount = listedBatches.length - COLLAPSED_BATCH_COUNT;
  const isCollapsible = extraBatchCount > 1;
  const shownBatches =
    isCollapsible && !isExpanded
      ? listedBatches.slice(0, COLLAPSED_BATCH_COUNT)
      : listedBatches;
  return (
    <RowGroup>
      <Row
        title={getProductTitle(product)}
        subtitle={joinParts(
          product.archived && t('common.archived'),
          getSpecificationText(product),
        )}
        value={getStockText(product, quantity)}
        statusTone={isHidden ? 'neutral' : stockTone}
        trailing={
          !isHidden &&
          (isLow || isNegative) && (
            <Badge
              tone="danger"
              label={t(`stock.conditions.${isNegative ? 'negative' : 'low'}`)}
            />
          )
        }
        onPress={() => navigate('StockHistory', {productId: product.id})}
      />
      {atProcessors.map(stock => (
        <Row
          key={stock.orderId + stock.batch.id}
          isCompact
          hasChevron
          leading={<Icon name="color-fill-outline" tone="warning" size={22} />}
          title={stock.processorName}
          subtitle={joinParts(
            stock.documentNumber,
            stock.batch.colour,
            stock.batch.batchNumber,
          )}
          value={formatQuantity(stock.quantity, product.unit)}
          valueTone="warning"
          onPress={() =>
            navigate('ProcessingDetail', {documentId: stock.orderId})
          }
        />
      ))}
      {shownBatches.map(batch => (
        <Row
          key={batch.id}
          isCompact
          hasChevron
          leading={<ColourSwatch colour={batch.colour} />}
          title={
            joinParts(batch.colour, batch.batchNumber) ||
            t('lines.unnumberedBatch')
          }
          subtitle={joinParts(
            !isHidden &&
              batch.rolls.length > 0 &&
              t('lines.rollCount', {count: batch.rolls.length}),
            formatDate(batch.receivedDate),
          )}
          value={getStockText(product, batch.quantity)}
          valueTone={!isHidden && batch.quantity < 0 ? 'danger' : 'default'}
          onPress={() =>
            navigate('StockHistory', {productId: product.id, batchId: batch.id})
          }
        />
      ))}
      {isCollapsible && (
        <Button
          variant="link"
          label={
            isExpanded
              ? t('stock.fewerBatches')
              : t('stock.moreBatches', {number: extraBatchCount})
          }
          onPress={() =>
            setExpandedProductId(isExpanded ? undefined : product.id)
          }
        />
      )}
    </RowGroup>
  );
}
