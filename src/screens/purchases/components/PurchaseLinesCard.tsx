import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  Divider,
  DocumentLine,
  ProgressBar,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {PurchaseDetails} from '../../../services/purchases/purchaseDetails.service';
import {joinParts} from '../../../utils/text';

export function PurchaseLinesCard({
  order,
  state,
  lines,
}: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatAmount, formatQuantity, formatUnitPrice} =
    useFormatter();
  return (
    <Card>
      {lines.map(
        ({
          id,
          product,
          colour,
          unit,
          quantity,
          unitPrice,
          amount,
          receivedQuantity,
          outstanding,
        }) => (
          <View key={id} className="gap-1.5">
            <DocumentLine
              product={product}
              colour={colour}
              caption={`${formatQuantity(quantity, unit)} × ${formatUnitPrice(unitPrice)}`}
              value={formatAmount(amount)}
            />
            {(state === 'partReceived' || state === 'received') && (
              <>
                <ProgressBar
                  tone="success"
                  ratio={receivedQuantity / quantity}
                />
                <AppText variant="caption">
                  {joinParts(
                    t('purchases.receivedQuantity', {
                      quantity: formatQuantity(receivedQuantity, unit),
                    }),
                    state === 'partReceived' &&
                      outstanding.quantity > 0 &&
                      t('purchases.outstandingQuantity', {
                        quantity: formatQuantity(outstanding.quantity, unit),
                      }),
                  )}
                </AppText>
              </>
            )}
          </View>
        ),
      )}
      <Divider />
      <DetailRow
        label={t('purchases.orderValue')}
        value={formatMoney(order.total)}
        isTotal
      />
      {order.note !== '' && (
        <DetailRow label={t('common.note')} value={order.note} />
      )}
    </Card>
  );
}
