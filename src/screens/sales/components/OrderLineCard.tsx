import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Banner,
  NumberInput,
  StockLineCard,
  memoizeLine,
} from '../../../components';
import {useFormatter, useShop} from '../../../context/shopContext';
import {
  calculateBilledQuantity,
  calculateSalesLineAmount,
} from '../../../domain/salesOrder';
import type {LineErrors, LineList} from '../../../hooks/useLineList';
import type {SaleableProduct} from '../../../services/sales/priceSuggestion.service';
import {joinParts} from '../../../utils/text';
import type {LineStock} from '../hooks/useOrderStock';
import {
  type OrderLineValues,
  parsePartialOrderLine,
} from '../orderLine.validation';
import {DoubtBanner} from './DoubtBanner';
import {LineBillingOptions} from './LineBillingOptions';

interface OrderLineCardProps
  extends
    LineStock,
    Pick<LineList<OrderLineValues>, 'updateLine' | 'removeLine'> {
  line: OrderLineValues;
  errors: LineErrors<OrderLineValues>;
}

function LineAmount({
  line: values,
  stock: {product, lastSale},
}: {
  line: OrderLineValues;
  stock: SaleableProduct;
}): ReactElement {
  const {t} = useTranslation();
  const {scales, formatMoney, formatQuantity, formatUnitPrice, formatDate} =
    useFormatter();
  const line = parsePartialOrderLine(values, scales);
  const billedQuantity = calculateBilledQuantity(line);
  const hasTypedRollCount = line.rolls.length === 0 && Boolean(line.rollCount);
  const billingText = joinParts(
    hasTypedRollCount && t('lines.rollCount', {count: line.rollCount}),
    billedQuantity !== line.quantity &&
      t('sales.billing.billed', {
        quantity: formatQuantity(billedQuantity, line.unit),
      }),
  );
  return (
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
      <View className="max-w-[55%] items-end">
        <AppText variant="heading">
          {formatMoney(calculateSalesLineAmount(line))}
        </AppText>
        {billingText !== '' && (
          <AppText variant="small" tone="accent" className="text-right">
            {billingText}
          </AppText>
        )}
      </View>
    </View>
  );
}

function OrderLineEditor({
  line,
  stock,
  allocation,
  hasMixedBatches,
  errors,
  updateLine,
  removeLine,
}: OrderLineCardProps): ReactElement {
  const {t} = useTranslation();
  const {currencySymbol, formatUnit} = useFormatter();
  const {allowNegativeStock} = useShop().shop;
  const {key, unit, unitPrice, doubtfulFields} = line;

  const editLine = (update: Partial<OrderLineValues>): void =>
    updateLine(key, {
      ...update,
      doubtfulFields: doubtfulFields.filter(field => !(field in update)),
    });

  return (
    <StockLineCard
      direction="outbound"
      line={line}
      stock={stock}
      allocation={allocation}
      errors={errors}
      autoFocus={line.quantity === ''}
      rollEntry={line.rollEntry}
      onRollEntryChange={rollEntry => updateLine(key, {rollEntry})}
      onChange={editLine}
      onRemove={() => removeLine(key)}
      priceInput={
        <NumberInput
          label={t('lines.price')}
          placeholder={t('lines.price')}
          isLabelHidden
          suffix={`${currencySymbol}/${formatUnit(unit)}`}
          value={unitPrice}
          error={errors.unitPrice}
          onChange={text => editLine({unitPrice: text, isPriceTyped: true})}
        />
      }>
      {allocation.isShort && !allowNegativeStock && (
        <AppText variant="caption">{t('sales.shortStockHint')}</AppText>
      )}
      <DoubtBanner
        fields={doubtfulFields}
        onConfirm={() => updateLine(key, {doubtfulFields: []})}
      />
      {hasMixedBatches && (
        <Banner tone="warning" text={t('sales.mixedBatches')} />
      )}
      <LineAmount line={line} stock={stock} />
      <LineBillingOptions line={line} errors={errors} onChange={editLine} />
    </StockLineCard>
  );
}

export const OrderLineCard = memoizeLine(OrderLineEditor);
