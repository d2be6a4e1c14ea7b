import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Screen} from '../../components';
import {StockList} from './components/StockList';

export function StockScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Screen
      title={t('common.tabs.Stock')}
      floatingActions={[
        {
          icon: 'shirt-outline',
          label: t('products.new'),
          permission: 'manageProducts',
          onPress: () => navigate('ProductForm'),
        },
        {
          icon: 'options-outline',
          label: t('stock.adjustments.new'),
          permission: 'manageStock',
          onPress: () => navigate('AdjustmentForm'),
        },
        {
          icon: 'clipboard-outline',
          label: t('stocktakes.title'),
          permission: 'manageStock',
          onPress: () => navigate('Stocktakes'),
        },
      ]}>
      <StockList />
    </Screen>
  );
}

export function FilteredStockScreen({
  route: {params},
}: ScreenProps<'FilteredStock'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.Stock')}>
      <StockList key={params.filter} initialCondition={params.filter} />
    </Screen>
  );
}
