import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ColourSwatch, Row, RowGroup} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import {
  type ProductStock,
  sumQuantities,
} from '../../../domain/stockAllocation';
import {useSpecificationText} from '../../../hooks/useSpecificationText';
import {useStockText} from '../../../hooks/useStockText';
import {getProductTitle, joinParts} from '../../../utils/text';

/** A product's stock with a row per colour and batch. Each row opens its movements. */
export function ProductStockCard({
  product,
  batches,
}: ProductStock<Product>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const getStockText = useStockText();
  const getSpecificationText = useSpecificationText();
  const quantity = sumQuantities(batches);
  const isLow =
    product.reorderPoint !== null && quantity <= product.reorderPoint;
  const hasNamedBatch = batches.some(
    batch => batch.colour || batch.batchNumber,
  );
  return (
    <RowGroup>
      <Row
        title={getProductTitle(product)}
        subtitle={getSpecificationText(product)}
        value={getStockText(product, quantity)}
        statusTone={isLow || quantity <= 0 ? 'danger' : 'success'}
        trailing={
          (isLow || quantity < 0) && (
            <Badge
              tone="danger"
              label={t(quantity < 0 ? 'stock.negative' : 'stock.low')}
            />
          )
        }
        onPress={() =>
          navigation.navigate('StockHistory', {productId: product.id})
        }
      />
      {hasNamedBatch &&
        batches.map(batch => (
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
              batch.rolls.length > 0 &&
                t('lines.rollCount', {count: batch.rolls.length}),
              formatDate(batch.receivedDate),
            )}
            value={getStockText(product, batch.quantity)}
            valueTone={batch.quantity < 0 ? 'danger' : 'default'}
            onPress={() =>
              navigation.navigate('StockHistory', {
                productId: product.id,
                batchId: batch.id,
              })
            }
          />
        ))}
    </RowGroup>
  );
}
