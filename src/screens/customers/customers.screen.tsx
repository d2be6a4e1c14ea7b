import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  CardRow,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {customersApi} from '../../features/customers/customersApi';
import {joinLines} from '../../utils/text';
import {
  CustomerFilterChips,
  type CustomerGroup,
} from './components/CustomerFilterChips';
import {RatingBadge} from './components/RatingBadge';
import {SegmentBadge} from './components/SegmentBadge';

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<CustomerGroup>('active');
  const query = customersApi.useListCustomersInfiniteQuery({
    search,
    archived: group === 'archived',
    segment: group === 'active' || group === 'archived' ? undefined : group,
  });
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
            <CustomerFilterChips value={group} onChange={setGroup} />
          </>
        }
        isFiltered={search !== '' || group !== 'active'}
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
            subtitle={joinLines(
              customer.phone,
              customer.deposit > 0 &&
                t('customers.afterDeposit', {
                  deposit: formatMoney(customer.deposit),
                }),
            )}
            value={formatMoney(customer.balance)}
            trailing={
              <View className="flex-row flex-wrap justify-end gap-1">
                {customer.segment && (
                  <SegmentBadge segment={customer.segment} />
                )}
                <RatingBadge rating={customer.creditRating} />
              </View>
            }
            onPress={() =>
              navigation.navigate('CustomerProfile', {customerId: customer.id})
            }
          />
        )}
      />
    </Screen>
  );
}
