import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, Badge, Card, Icon} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {useStockHiding, useStockText} from '../../../hooks/useStockText';
import type {RestockSuggestion} from '../../../services/restock/restockPlan.service';
import {getProductTitle, joinParts} from '../../../utils/text';

interface SuggestionCardProps {
  suggestion: RestockSuggestion;
  isSelected: boolean;
  onToggle(): void;
}

export function SuggestionCard({
  suggestion,
  isSelected,
  onToggle,
}: SuggestionCardProps): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const getStockText = useStockText();
  const isStockHidden = useStockHiding();
  const {
    product,
    colour,
    quantity,
    orderDate,
    soldQuantity,
    stock,
    onOrder,
    trend,
  } = suggestion;
  const formatQuantity = (value: number): string =>
    formatter.formatQuantity(value, product.unit);
  const isDue = orderDate <= today;
  const daysOfCover = Math.floor(suggestion.daysOfCover);
  const reason = t('restock.reason', {
    sales: t(`restock.sales.${trend ?? 'steady'}`, {
      quantity: formatQuantity(soldQuantity),
    }),
    supply: t(onOrder > 0 ? 'restock.stockAndOrders' : 'restock.stock', {
      stock: getStockText(product, stock),
      onOrder: formatQuantity(onOrder),
    }),
    cover:
      daysOfCover > 0
        ? t('restock.cover', {count: daysOfCover})
        : t('restock.noCover'),
  });
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      className="active:opacity-70">
      <Card isPadded={false} className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            tone={isSelected ? 'accent' : 'muted'}
            size={24}
          />
          <AppText variant="heading" className="flex-1">
            {joinParts(getProductTitle(product), colour)}
          </AppText>
          <View className="items-end gap-1">
            <AppText variant="heading">{formatQuantity(quantity)}</AppText>
            <Badge
              label={
                isDue
                  ? t('restock.orderToday')
                  : t('restock.orderBy', {
                      date: formatter.formatDate(orderDate),
                    })
              }
              tone={isDue ? 'danger' : 'warning'}
            />
          </View>
        </View>
        {!isStockHidden(product) && (
          <AppText variant="caption">{reason}</AppText>
        )}
      </Card>
    </Pressable>
  );
}
