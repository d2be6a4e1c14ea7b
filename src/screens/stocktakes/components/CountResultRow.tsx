import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, CardRow, ColourSwatch} from '../../../components';
import {useStockText} from '../../../hooks/useStockText';
import type {CountResult} from '../../../services/stocktakes/variance.service';
import {getProductTitle, joinLines, joinParts} from '../../../utils/text';

export function CountResultRow({
  product,
  batch,
  rollNumber,
  expectedQuantity,
  countedQuantity,
  isSuperseded,
}: CountResult): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const getStockText = useStockText();
  const variance = countedQuantity - expectedQuantity;
  return (
    <CardRow
      isCompact
      leading={<ColourSwatch colour={batch.colour} />}
      title={getProductTitle(product)}
      subtitle={joinLines(
        joinParts(
          batch.colour,
          batch.batchNumber,
          rollNumber !== null && t('lines.roll', {number: rollNumber}),
        ),
        t('stocktakes.books', {
          quantity: getStockText(product, expectedQuantity),
        }),
        t('stocktakes.counted', {
          quantity: getStockText(product, countedQuantity),
        }),
      )}
      value={
        variance === 0
          ? t('stocktakes.same')
          : getStockText(product, variance, {isSigned: true})
      }
      valueTone={variance < 0 ? 'danger' : 'success'}
      trailing={isSuperseded && <Badge label={t('stocktakes.superseded')} />}
      onPress={() =>
        navigate('StockHistory', {productId: product.id, batchId: batch.id})
      }
    />
  );
}
