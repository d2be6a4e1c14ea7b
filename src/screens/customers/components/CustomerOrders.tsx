import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, QueryView, Section} from '../../../components';
import {salesApi} from '../../../features/sales/salesApi';
import {OrderRow} from '../../sales/components/OrderRow';

const RECENT_ORDER_COUNT = 5;

export function CustomerOrders({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = salesApi.useListOrdersInfiniteQuery({customerId});
  const title = t('customers.orders');
  return (
    <QueryView query={query}>
      {({pages: [{items}]}) => (
        <Section
          title={title}
          action={
            items.length > RECENT_ORDER_COUNT && (
              <Button
                variant="link"
                label={t('customers.allOrders')}
                onPress={() => navigate('OrderList', {title, customerId})}
              />
            )
          }>
          {items.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t('sales.empty')}
              message={t('customers.noOrders')}
            />
          )}
          {items.slice(0, RECENT_ORDER_COUNT).map(summary => (
            <OrderRow key={summary.order.id} {...summary} isCustomerHidden />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
