import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  NumberInput,
  StockLineCard,
  memoizeLine,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {calculateSalesLineAmount} from '../../../domain/salesOrder';
import type {AllocatedLine} from '../../../domain/stockAllocation';
import type {LineErrors, LineList} from '../../../hooks/useLineList';
import {
  type SaleableProduct,
  suggestUnitPrice,
} from '../../../services/sales/priceSuggestion.service';
import {joinParts} from '../../../utils/text';
import {formatFieldValue} from '../../../utils/validation';
import {type OrderLineValues, parsePartialOrderLine} from '../order.validation';

interface OrderLineCardProps
  extends
    AllocatedLine<SaleableProduct>,
    Pick<LineList<OrderLineValues>, 'updateLine' | 'removeLine'> {
  line: OrderLineValues;
  errors: LineErrors<OrderLineValues>;
}

export const OrderLineCard = memoizeLine(function OrderLineCard({
  line,
  stock,
  allocation,
  errors,
  updateLine,
  removeLine,
}: OrderLineCardProps): ReactElement {
  const {t} = useTranslation();
  const {
    scales,
    currencySymbol,
    formatMoney,
    formatUnit,
    formatUnitPrice,
    formatDate,
  } = useFormatter();
  const {key, unit, unitPrice, isPriceTyped} = line;
  const {product, lastSale} = stock;
  const suggestedPrice = formatFieldValue(
    suggestUnitPrice(stock, unit),
    scales.unitPrice,
    scales.money,
  );

  useEffect(() => {
    if (!isPriceTyped && unitPrice !== suggestedPrice) {
      updateLine(key, {unitPrice: suggestedPrice});
    }
  }, [isPriceTyped, key, suggestedPrice, unitPrice, updateLine]);

  return (
    <StockLineCard
      direction="outbound"
      line={line}
      stock={stock}
      allocation={allocation}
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
          {joinParts(
            lastSale &&
              t('sales.lastPrice', {
                price: formatUnitPrice(lastSale.unitPrice, lastSale.unit),
                date: formatDate(lastSale.businessDate),
              }),
            product.listPrice !== null &&
              t('sales.listPrice', {
                price: formatUnitPrice(product.listPrice, product.unit),
              }),
          )}
        </AppText>
        <AppText variant="heading">
          {formatMoney(
            calculateSalesLineAmount(parsePartialOrderLine(line, scales)),
          )}
        </AppText>
      </View>
    </StockLineCard>
  );
});
