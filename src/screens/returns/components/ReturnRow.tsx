import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, CardRow, type Tone} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {RefundState} from '../../../domain/refund';
import type {ReturnSummary} from '../../../services/returns/returnList.service';
import {joinParts} from '../../../utils/text';

export const TONE_BY_REFUND_STATE: Record<RefundState, Tone> = {
  pending: 'accent',
  partRefunded: 'warning',
  refunded: 'success',
};

export function ReturnRow({
  goodsReturn,
  partyName,
  refund: {state},
}: ReturnSummary): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney, formatDate} = useFormatter();
  const {id, kind, documentNumber, businessDate, refundAmount} = goodsReturn;
  const tone = TONE_BY_REFUND_STATE[state];
  return (
    <CardRow
      title={partyName ?? t('customers.walkIn')}
      subtitle={joinParts(
        t(`returns.kinds.${kind}`),
        documentNumber,
        formatDate(businessDate),
      )}
      value={formatMoney(refundAmount)}
      statusTone={tone}
      trailing={<Badge label={t(`returns.states.${state}`)} tone={tone} />}
      onPress={() => navigate('ReturnDetail', {returnId: id})}
    />
  );
}
