import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen, SearchBar} from '../../components';
import {salesApi} from '../../features/sales/salesApi';
import {OrderRow} from './components/OrderRow';

export function SalesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = salesApi.useListOrdersInfiniteQuery({search});
  return (
    <Screen
      title={t('common.tabs.Sales')}
      floatingActions={[
        {
          icon: 'add',
          label: t('sales.new'),
          onPress: () => navigation.navigate('OrderForm'),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <SearchBar
            placeholder={t('sales.search')}
            value={search}
            onChange={setSearch}
          />
        }
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('sales.empty')}
            message={t('sales.emptyHint')}
          />
        }
        getKey={({order}) => order.id}
        renderItem={summary => <OrderRow {...summary} />}
      />
    </Screen>
  );
}
