import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, DetailRow, ProgressBar} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {RETURN_KIND_RULES} from '../../../domain/goodsReturn';
import {canSeePayments} from '../../../services/returns/refundStatus';
import type {ReturnDetails} from '../../../services/returns/returnDetails.service';
import {joinParts} from '../../../utils/text';
import {TotalHeading} from '../../finance/components/TotalHeading';
import {SummaryCard} from '../../purchases/components/SummaryCard';
import {TONE_BY_REFUND_STATE} from './ReturnRow';

export function RefundCard({
  goodsReturn,
  partyName,
  refund,
  sourceNumber,
}: ReturnDetails): ReactElement {
  const {t} = useTranslation();
  const {
    session,
    formatter: {formatMoney, formatFullDate},
  } = useShop();
  const {kind, businessDate, refundAmount} = goodsReturn;
  const {state, paidOutAmount, offsetAmount, unsettledAmount, payoutLimit} =
    refund;
  const isUnsettled = unsettledAmount > 0;
  return (
    <SummaryCard
      title={partyName ?? t('customers.walkIn')}
      caption={joinParts(
        t(`common.documentTypes.${RETURN_KIND_RULES[kind].documentType}`),
        formatFullDate(businessDate),
      )}
      badge={{
        label: t(`returns.states.${state}`),
        tone: TONE_BY_REFUND_STATE[state],
      }}>
      <TotalHeading label={t('returns.refundAmount')} amount={refundAmount} />
      <ProgressBar
        tone="success"
        ratio={isUnsettled ? 1 - unsettledAmount / refundAmount : 1}
      />
      {offsetAmount > 0 && (
        <DetailRow
          label={t('returns.offset')}
          value={formatMoney(offsetAmount)}
        />
      )}
      {paidOutAmount > 0 && (
        <DetailRow
          label={t('returns.paidOut')}
          value={formatMoney(paidOutAmount)}
        />
      )}
      {isUnsettled && unsettledAmount < refundAmount && (
        <DetailRow
          label={t('returns.unsettled')}
          value={formatMoney(unsettledAmount)}
          tone="warning"
        />
      )}
      {payoutLimit < unsettledAmount && (
        <AppText variant="caption">
          {t('returns.awaitingSettlement', {number: sourceNumber})}
        </AppText>
      )}
      {isUnsettled && !canSeePayments(session) && (
        <AppText variant="caption">{t('returns.partialLedger')}</AppText>
      )}
    </SummaryCard>
  );
}
