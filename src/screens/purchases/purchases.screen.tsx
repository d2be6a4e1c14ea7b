import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {PURCHASE_STATES, type PurchaseState} from '../../domain/purchaseOrder';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {PurchaseRow} from './components/PurchaseRow';

export function PurchasesScreen({
  navigation,
}: ScreenProps<'Purchases'>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<PurchaseState | null>(null);
  const query = purchasesApi.useListPurchasesInfiniteQuery({search, state});
  return (
    <Screen
      title={t('purchases.title')}
      floatingActions={[
        {
          icon: 'add',
          label: t('purchases.new'),
          onPress: () => navigation.navigate('PurchaseForm'),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('purchases.search')}
              value={search}
              onChange={setSearch}
            />
            <ChipChoice<PurchaseState | null>
              value={state}
              onChange={setState}
              options={[
                {value: null, label: t('common.all')},
                ...PURCHASE_STATES.map(value => ({
                  value,
                  label: t(`purchases.states.${value}`),
                })),
              ]}
            />
          </>
        }
        isFiltered={search !== '' || state !== null}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('purchases.empty')}
            message={t('purchases.emptyHint')}
          />
        }
        getKey={purchase => purchase.id}
        renderItem={purchase => (
          <PurchaseRow title={purchase.supplierName} purchase={purchase} />
        )}
      />
    </Screen>
  );
}
