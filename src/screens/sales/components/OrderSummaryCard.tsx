import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Banner, Card, ProgressBar} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {deriveOrderState} from '../../../domain/salesOrder';
import type {OrderDetails} from '../../../services/sales/orderDetails.service';
import {joinParts} from '../../../utils/text';
import {OrderStateBadge} from './OrderStateBadge';

export function OrderSummaryCard({
  order,
  customerName,
  authorName,
  openAmount,
}: OrderDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatDate, formatFullDate} = useFormatter();
  const isOpen = openAmount > 0;
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">
            {customerName ?? t('customers.walkIn')}
          </AppText>
          <AppText variant="caption">
            {joinParts(
              formatFullDate(order.businessDate),
              authorName && t('sales.by', {name: authorName}),
              isOpen && t('sales.due', {date: formatDate(order.dueDate)}),
            )}
          </AppText>
        </View>
        <OrderStateBadge state={deriveOrderState(order, openAmount)} />
      </View>
      {order.voidDate ? (
        <Banner
          tone="danger"
          text={t('sales.void.notice', {
            date: formatDate(order.voidDate),
            reason: order.voidReason,
          })}
        />
      ) : (
        <>
          <View>
            <AppText variant="label">
              {t(isOpen ? 'sales.stillToPay' : 'sales.settled')}
            </AppText>
            <AppText variant="display">
              {formatMoney(isOpen ? openAmount : order.total)}
            </AppText>
          </View>
          <ProgressBar
            tone="success"
            ratio={isOpen ? 1 - openAmount / order.total : 1}
          />
        </>
      )}
    </Card>
  );
}
