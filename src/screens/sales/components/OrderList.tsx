import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipChoice,
  EmptyState,
  IconButton,
  PagedList,
  SearchBar,
  SwipeableRow,
} from '../../../components';
import {salesApi} from '../../../features/sales/salesApi';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {
  OrderFilter,
  OrderSummary,
} from '../../../services/sales/orderList.service';
import {useOrderReuse} from '../hooks/useOrderReuse';
import {OrderFilterSheet, OrderFilterSummary} from './OrderFilterSheet';
import {OrderPaymentSheet} from './OrderPaymentSheet';
import {OrderRow} from './OrderRow';

const STATE_FILTERS = [
  undefined,
  'confirmed',
  'partPaid',
  'paid',
  'voided',
] as const;

/** The posted orders, with their search, filters and swipe actions. */
export function OrderList({
  initialFilter = {},
  header,
}: {
  initialFilter?: OrderFilter;
  header?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [orderToPay, setOrderToPay] = useState<OrderSummary | null>(null);
  const filterSheet = useDisclosure();
  const {repeatOrder} = useOrderReuse();
  const query = salesApi.useListOrdersInfiniteQuery(filter);
  const updateFilter = (update: OrderFilter): void =>
    setFilter(previous => ({...previous, ...update}));
  return (
    <>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('sales.search')}
              value={filter.search ?? ''}
              onChange={search => updateFilter({search})}
              action={
                <IconButton
                  icon="options-outline"
                  isTinted
                  label={t('sales.filters.title')}
                  onPress={filterSheet.open}
                />
              }
            />
            <ChipChoice
              value={filter.state}
              onChange={state => updateFilter({state})}
              options={STATE_FILTERS.map(value => ({
                value,
                label: value ? t(`sales.states.${value}`) : t('common.all'),
              }))}
            />
            <OrderFilterSummary filter={filter} onChange={updateFilter} />
          </>
        }
        header={header}
        isFiltered={Object.values(filter).some(
          value => value !== undefined && value !== '',
        )}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('sales.empty')}
            message={t('sales.emptyHint')}
          />
        }
        getKey={({order}) => order.id}
        renderItem={summary => (
          <SwipeableRow
            actions={[
              summary.openAmount > 0 && {
                icon: 'cash-outline',
                tone: 'success',
                label: t('sales.collect'),
                onPress: () => setOrderToPay(summary),
              },
              {
                icon: 'repeat-outline',
                label: t('sales.repeat'),
                onPress: () => repeatOrder(summary.order.id),
              },
            ]}>
            <OrderRow {...summary} />
          </SwipeableRow>
        )}
      />
      {filterSheet.isOpen && (
        <OrderFilterSheet
          filter={filter}
          onChange={updateFilter}
          onClose={filterSheet.close}
        />
      )}
      {orderToPay && (
        <OrderPaymentSheet
          summary={orderToPay}
          onClose={() => setOrderToPay(null)}
        />
      )}
    </>
  );
}
