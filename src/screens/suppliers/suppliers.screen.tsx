import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Badge,
  CardRow,
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {suppliersApi} from '../../features/suppliers/suppliersApi';
import type {SupplierFilter} from '../../services/parties/supplierList.service';

export function SuppliersScreen({
  navigation,
}: ScreenProps<'Suppliers'>): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const [search, setSearch] = useState('');
  const [group, setGroup] = useState<SupplierFilter['group']>('active');
  const query = suppliersApi.useListSuppliersInfiniteQuery({search, group});
  return (
    <Screen
      title={t('purchases.suppliers.title')}
      floatingActions={[
        {
          icon: 'add',
          label: t('purchases.suppliers.new'),
          onPress: () => navigation.navigate('SupplierForm'),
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
            <ChipChoice<SupplierFilter['group']>
              value={group}
              onChange={setGroup}
              options={[
                {value: 'active', label: t('common.active')},
                {
                  value: 'processors',
                  label: t('purchases.suppliers.processors'),
                },
                {value: 'archived', label: t('common.archived')},
              ]}
            />
          </>
        }
        isFiltered={search !== '' || group !== 'active'}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('purchases.suppliers.empty')}
            message={t('purchases.suppliers.emptyHint')}
          />
        }
        getKey={supplier => supplier.id}
        renderItem={({id, name, phone, balance, isProcessor}) => (
          <CardRow
            title={name}
            subtitle={phone}
            value={formatMoney(balance)}
            trailing={
              isProcessor && (
                <Badge
                  tone="accent"
                  label={t('purchases.suppliers.processor')}
                />
              )
            }
            onPress={() =>
              navigation.navigate('SupplierProfile', {supplierId: id})
            }
          />
        )}
      />
    </Screen>
  );
}
