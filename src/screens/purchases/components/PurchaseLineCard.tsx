import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  NumberInput,
  StockLineCard,
  memoizeLine,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {LineErrors, LineList} from '../../../hooks/useLineList';
import type {PurchasableProduct} from '../../../services/purchases/purchasePrice.service';
import {
  type PurchaseLineValues,
  calculatePartialTotal,
} from '../purchase.validation';

interface PurchaseLineCardProps extends Pick<
  LineList<PurchaseLineValues>,
  'updateLine' | 'removeLine'
> {
  line: PurchaseLineValues;
  stock: PurchasableProduct;
  direction: 'planned' | 'inbound';
  /** Replaces the last price. */
  caption?: string;
  errors: LineErrors<PurchaseLineValues>;
}

function LineCard({
  line,
  stock,
  direction,
  caption,
  errors,
  updateLine,
  removeLine,
}: PurchaseLineCardProps): ReactElement {
  const {t} = useTranslation();
  const {
    scales,
    currencySymbol,
    formatMoney,
    formatUnit,
    formatUnitPrice,
    formatDate,
  } = useFormatter();
  const {key, unit, unitPrice} = line;
  const {lastPurchase} = stock;

  return (
    <StockLineCard
      direction={direction}
      line={line}
      stock={stock}
      errors={errors}
      autoFocus={line.quantity === ''}
      onChange={update => updateLine(key, update)}
      onRemove={() => removeLine(key)}
      priceInput={
        <NumberInput
          label={t('lines.price')}
          placeholder={t('lines.price')}
          isLabelHidden
          suffix={`${currencySymbol}/${formatUnit(unit)}`}
          value={unitPrice}
          error={errors.unitPrice}
          onChange={text =>
            updateLine(key, {unitPrice: text, isPriceTyped: true})
          }
        />
      }>
      <View className="flex-row items-center gap-3">
        <AppText variant="caption" className="flex-1">
          {caption ??
            (lastPurchase &&
              t('purchases.lastPrice', {
                price: formatUnitPrice(
                  lastPurchase.unitPrice,
                  lastPurchase.unit,
                ),
                date: formatDate(lastPurchase.businessDate),
              }))}
        </AppText>
        <AppText variant="heading">
          {formatMoney(calculatePartialTotal([line], scales))}
        </AppText>
      </View>
    </StockLineCard>
  );
}

export const PurchaseLineCard = memoizeLine(LineCard);
