import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Button,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {salesApi} from '../../features/sales/salesApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {OrderDetails} from '../../services/sales/orderDetails.service';
import {PaymentSheet} from '../finance/components/PaymentSheet';
import {OrderLinesCard} from './components/OrderLinesCard';
import {OrderSummaryCard} from './components/OrderSummaryCard';

function OrderDetailBody(details: OrderDetails): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const payment = useDisclosure();
  const {order, customerName, openAmount, receipts} = details;
  return (
    <ScrollBody
      footer={
        openAmount > 0 && (
          <Button label={t('finance.payment.title')} onPress={payment.open} />
        )
      }>
      <OrderSummaryCard {...details} />
      <OrderLinesCard {...details} />
      {receipts.length > 0 && (
        <Section title={t('common.history')}>
          <RowGroup>
            {receipts.map(receipt => (
              <Row
                key={receipt.id}
                isCompact
                leading={<IconTile name="cash-outline" tone="success" />}
                title={t(
                  `common.paymentMethods.${receipt.paymentMethod ?? 'other'}`,
                )}
                subtitle={formatDate(receipt.businessDate)}
                value={formatAmount(receipt.amount)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {payment.isOpen && order.customerId !== null && (
        <PaymentSheet
          partyType="customer"
          partyId={order.customerId}
          partyName={customerName ?? ''}
          billId={order.id}
          openAmount={openAmount}
          onClose={payment.close}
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
