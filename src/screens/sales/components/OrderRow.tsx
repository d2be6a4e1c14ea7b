import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {deriveOrderState} from '../../../domain/salesOrder';
import type {OrderSummary} from '../../../services/sales/orderList.service';
import {joinParts} from '../../../utils/text';
import {OrderStateBadge, TONE_BY_ORDER_STATE} from './OrderStateBadge';

export function OrderRow({
  order,
  customerName,
  openAmount,
  isCustomerHidden,
}: OrderSummary & {isCustomerHidden?: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney, formatDate} = useFormatter();
  const state = deriveOrderState(order, openAmount);
  return (
    <CardRow
      title={
        isCustomerHidden
          ? order.documentNumber
          : (customerName ?? t('customers.walkIn'))
      }
      subtitle={joinParts(
        !isCustomerHidden && order.documentNumber,
        formatDate(order.businessDate),
      )}
      value={formatMoney(order.total)}
      statusTone={TONE_BY_ORDER_STATE[state]}
      trailing={<OrderStateBadge state={state} />}
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
    />
  );
}
