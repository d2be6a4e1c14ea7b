import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ArchiveFilter,
  CardRow,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {customersApi} from '../../features/customers/customersApi';
import {RatingBadge} from './components/RatingBadge';

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const query = customersApi.useListCustomersInfiniteQuery({search, archived});
  return (
    <Screen
      title={t('customers.title')}
      floatingActions={[
        {
          icon: 'add',
          label: t('customers.new'),
          onPress: () => navigation.navigate('CustomerForm'),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('common.pickers.partySearch')}
              value={search}
              onChange={setSearch}
            />
            <ArchiveFilter value={archived} onChange={setArchived} />
          </>
        }
        isFiltered={search !== '' || archived}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('customers.empty')}
            message={t('customers.emptyHint')}
          />
        }
        getKey={customer => customer.id}
        renderItem={customer => (
          <CardRow
            title={customer.name}
            subtitle={customer.phone}
            value={formatMoney(customer.balance)}
            trailing={<RatingBadge rating={customer.creditRating} />}
            onPress={() =>
              navigation.navigate('CustomerProfile', {customerId: customer.id})
            }
          />
        )}
      />
    </Screen>
  );
}
