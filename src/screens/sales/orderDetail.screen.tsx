import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ActionTiles,
  Button,
  FieldRow,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {usePermission} from '../../context/shopContext';
import {salesApi} from '../../features/sales/salesApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {OrderDetails} from '../../services/sales/orderDetails.service';
import {usePreviewActions} from '../documents/usePreviewActions';
import {OrderHistory} from './components/OrderHistory';
import {OrderLinesCard} from './components/OrderLinesCard';
import {OrderPaymentSheet} from './components/OrderPaymentSheet';
import {OrderProfitCard} from './components/OrderProfitCard';
import {OrderSummaryCard} from './components/OrderSummaryCard';
import {VoidOrderSheet} from './components/VoidOrderSheet';
import {useOrderReuse} from './hooks/useOrderReuse';

function OrderDetailBody(details: OrderDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canViewCost = usePermission('viewCost');
  const paymentSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const {repeatOrder, copyOrder} = useOrderReuse();
  const {order, openAmount} = details;
  const {id, customerId} = order;
  const isVoided = order.state === 'voided';
  const previewActions = usePreviewActions('salesOrder', id);
  return (
    <ScrollBody
      footer={
        openAmount > 0 && (
          <Button
            label={t('sales.recordPayment')}
            onPress={paymentSheet.open}
          />
        )
      }>
      <OrderSummaryCard {...details} />
      <ActionTiles
        actions={[
          ...previewActions,
          !isVoided && {
            icon: 'return-down-back-outline',
            label: t('sales.return'),
            onPress: () =>
              navigate('ReturnForm', {kind: 'sales', sourceId: id}),
          },
          isVoided
            ? {
                icon: 'copy-outline',
                label: t('sales.copy'),
                onPress: () => copyOrder(id),
              }
            : {
                icon: 'ban-outline',
                tone: 'danger',
                label: t('sales.void.action'),
                permission: 'voidDocuments',
                onPress: voidSheet.open,
              },
        ]}
      />
      <OrderLinesCard {...details} />
      <FieldRow>
        <Button
          variant="secondary"
          label={t('sales.repeat')}
          onPress={() => repeatOrder(id)}
        />
        {customerId !== null && (
          <Button
            variant="secondary"
            label={t('customers.profile')}
            onPress={() => navigate('CustomerProfile', {customerId})}
          />
        )}
      </FieldRow>
      <OrderHistory {...details} />
      {canViewCost && !isVoided && <OrderProfitCard orderId={id} />}
      {paymentSheet.isOpen && (
        <OrderPaymentSheet summary={details} onClose={paymentSheet.close} />
      )}
      {voidSheet.isOpen && (
        <VoidOrderSheet
          order={order}
          onCopy={() => copyOrder(id)}
          onClose={voidSheet.close}
        />
      )}
    </ScrollBody>
  );
}

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = salesApi.useGetOrderDetailsQuery(route.params.orderId);
  return (
    <Screen title={query.data?.order.documentNumber ?? t('sales.order')}>
      <QueryView query={query}>
        {details => <OrderDetailBody {...details} />}
      </QueryView>
    </Screen>
  );
}
