import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText, Button, ChipRow, Icon} from '../../../components';
import {stockApi} from '../../../features/stock/stockApi';
import {useStockText} from '../../../hooks/useStockText';
import {getProductTitle, joinParts} from '../../../utils/text';

const MAX_CHIP_COUNT = 5;

export function LowStockChips(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const getStockText = useStockText();
  const {data: lowStocks = []} = stockApi.useListLowStockQuery({
    limit: MAX_CHIP_COUNT,
  });
  const openLowStock = (): void => navigate('FilteredStock', {filter: 'low'});
  return lowStocks.length === 0 ? null : (
    <ChipRow>
      {lowStocks.map(({product, quantity}) => {
        const text = joinParts(
          getProductTitle(product),
          getStockText(product, quantity),
        );
        return (
          <Pressable
            key={product.id}
            role="button"
            aria-label={t('analysis.lowStock.chip', {text})}
            onPress={openLowStock}
            className="min-h-11 flex-row items-center gap-1.5 rounded-xl border border-dangerText bg-dangerTint px-3 active:opacity-70">
            <Icon name="warning" tone="danger" size={15} />
            <AppText variant="small" tone="danger">
              {text}
            </AppText>
          </Pressable>
        );
      })}
      <Button
        variant="link"
        label={t('analysis.lowStock.all')}
        onPress={openLowStock}
      />
    </ChipRow>
  );
}
