import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, CardRow, type Tone} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {AbcClass} from '../../../domain/abc';
import type {DateRange} from '../../../domain/dates';
import {useStockValueMask} from '../../../hooks/useStockText';
import type {AbcProduct} from '../../../services/analysis/abc.service';

export const TONE_BY_ABC_CLASS: Record<AbcClass, Tone> = {
  A: 'success',
  B: 'accent',
  C: 'warning',
};

/** Opens the product's orders in `range`, or its stock movements when it has no sales. */
export function AbcProductRow({
  product,
  range,
}: {
  product: AbcProduct;
  range: DateRange;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney} = useFormatter();
  const maskStockValue = useStockValueMask();
  const {
    id: productId,
    title,
    netSales,
    stockValue,
    turnoverDays,
    isIdle,
  } = product;
  return (
    <CardRow
      title={title}
      subtitle={t('analysis.abc.stock', {
        amount: maskStockValue(formatMoney(stockValue)),
      })}
      value={formatMoney(netSales)}
      statusTone={TONE_BY_ABC_CLASS[product.abcClass]}
      trailing={
        isIdle ? (
          <Badge label={t('analysis.abc.lists.idle.label')} tone="danger" />
        ) : (
          turnoverDays !== null && (
            <Badge label={t('analysis.abc.turnsIn', {count: turnoverDays})} />
          )
        )
      }
      onPress={() =>
        netSales > 0
          ? navigate('OrderList', {title, productId, period: range})
          : navigate('StockHistory', {productId})
      }
    />
  );
}
