import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, Divider, DocumentLine} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {OrderDetails} from '../../../services/sales/orderDetails.service';
import {joinParts} from '../../../utils/text';

export function OrderLinesCard({order, lines}: OrderDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatAmount, formatQuantity, formatUnitPrice} =
    useFormatter();
  return (
    <Card>
      {lines.map(line => (
        <DocumentLine
          key={line.id}
          product={line.product}
          colour={line.colour}
          rolls={line.rolls}
          value={formatAmount(line.amount)}
          caption={joinParts(
            line.batchNumber,
            line.rollCount > 0 && t('lines.rollCount', {count: line.rollCount}),
            `${formatQuantity(line.billedQuantity, line.unit)} × ${formatUnitPrice(line.unitPrice)}`,
          )}
        />
      ))}
      <Divider />
      {order.discount > 0 && (
        <DetailRow
          label={t('sales.discount')}
          value={formatAmount(-order.discount)}
        />
      )}
      {order.otherCharges > 0 && (
        <DetailRow
          label={t('sales.otherCharges')}
          value={formatAmount(order.otherCharges)}
        />
      )}
      <DetailRow
        label={t('common.total')}
        value={formatMoney(order.total)}
        isTotal
      />
      {order.note !== '' && (
        <DetailRow label={t('common.note')} value={order.note} />
      )}
    </Card>
  );
}
