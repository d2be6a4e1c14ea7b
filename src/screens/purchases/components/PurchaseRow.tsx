import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, CardRow, type Tone} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {PurchaseState} from '../../../domain/purchaseOrder';
import type {PurchaseSummary} from '../../../services/purchases/purchaseList.service';
import {joinParts} from '../../../utils/text';

export const TONE_BY_PURCHASE_STATE: Record<PurchaseState, Tone> = {
  draft: 'neutral',
  ordered: 'accent',
  partReceived: 'warning',
  received: 'success',
  cancelled: 'danger',
};

export function PurchaseRow({
  title,
  purchase: {id, documentNumber, businessDate, state, amount},
}: {
  title: string;
  purchase: Omit<PurchaseSummary, 'supplierName'>;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney, formatDate} = useFormatter();
  const tone = TONE_BY_PURCHASE_STATE[state];
  return (
    <CardRow
      title={title}
      subtitle={joinParts(documentNumber, formatDate(businessDate))}
      value={formatMoney(amount)}
      statusTone={tone}
      trailing={<Badge label={t(`purchases.states.${state}`)} tone={tone} />}
      onPress={() => navigate('PurchaseDetail', {purchaseOrderId: id})}
    />
  );
}
