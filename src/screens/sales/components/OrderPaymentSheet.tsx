import type {ReactElement} from 'react';
import type {OrderSummary} from '../../../services/sales/orderList.service';
import {PaymentSheet} from '../../finance/components/PaymentSheet';

/** A walk-in's order is never open, so it has no sheet. */
export function OrderPaymentSheet({
  summary: {order, customerName, openAmount},
  onClose,
}: {
  summary: OrderSummary;
  onClose(): void;
}): ReactElement | null {
  return order.customerId === null ? null : (
    <PaymentSheet
      partyType="customer"
      partyId={order.customerId}
      partyName={customerName ?? ''}
      billId={order.id}
      openAmount={openAmount}
      onClose={onClose}
    />
  );
}
