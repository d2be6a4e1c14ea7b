import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, Divider, DocumentLine} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {SalesOrder} from '../../../database/schema/sales';
import type {BilledLine} from '../../../services/sales/orderDetails.service';
import {joinParts} from '../../../utils/text';

interface OrderLinesCardProps {
  order: Pick<SalesOrder, 'discount' | 'otherCharges' | 'total' | 'note'>;
  lines: BilledLine[];
}

/** The lines and totals of an order or a draft. */
export function OrderLinesCard({
  order,
  lines,
}: OrderLinesCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatAmount, formatQuantity, formatUnitPrice} =
    useFormatter();
  return (
    <Card>
      {lines.map((line, index) => (
        <DocumentLine
          key={index}
          product={line.product}
          colour={line.colour}
          rolls={line.rolls}
          value={formatAmount(line.amount)}
          caption={joinParts(
            line.isSample && t('sales.sample'),
            line.batchNumber,
            line.rollCount > 0 && t('lines.rollCount', {count: line.rollCount}),
            line.billedQuantity !== line.quantity &&
              t('sales.billing.physical', {
                quantity: formatQuantity(line.quantity, line.unit),
              }),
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
