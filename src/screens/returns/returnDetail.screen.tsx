import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ActionTiles,
  Button,
  FieldFrame,
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import {REFUND_METHODS, type RefundMethod} from '../../domain/refund';
import {returnsApi} from '../../features/returns/returnsApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOpenDocument} from '../../hooks/useOpenDocument';
import type {ReturnDetails} from '../../services/returns/returnDetails.service';
import {usePreviewActions} from '../documents/usePreviewActions';
import {PayoutHistory} from './components/PayoutHistory';
import {PayoutSheet} from './components/PayoutSheet';
import {RefundCard} from './components/RefundCard';
import {ReturnLinesCard} from './components/ReturnLinesCard';

function RefundMethodControl({
  goodsReturn: {id, refundMethod},
}: ReturnDetails): ReactElement {
  const {t} = useTranslation();
  const changeRefundMethod = useCommand(
    returnsApi.endpoints.changeRefundMethod,
  );
  const change = useAction((method: RefundMethod) =>
    changeRefundMethod({returnId: id, refundMethod: method}),
  );
  return (
    <FieldFrame
      label={t('returns.method')}
      hint={t(`returns.methodHints.${refundMethod}`)}>
      <SegmentedControl
        value={refundMethod}
        onChange={change.run}
        options={REFUND_METHODS.map(value => ({
          value,
          label: t(`returns.methods.${value}`),
        }))}
      />
    </FieldFrame>
  );
}

function ReturnDetailBody(details: ReturnDetails): ReactElement {
  const {t} = useTranslation();
  const getDocumentOpener = useOpenDocument();
  const payoutSheet = useDisclosure();
  const {goodsReturn, refund, sourceNumber, payouts} = details;
  const {id, kind, sourceId, partyId, refundAmount} = goodsReturn;
  const {partyType, sourceEntity} = RETURN_KIND_RULES[kind];
  const openSource = getDocumentOpener({
    documentType: sourceEntity,
    documentId: sourceId,
  });
  const previewActions = usePreviewActions('goodsReturn', id);
  return (
    <ScrollBody
      footer={
        refund.payoutLimit > 0 && (
          <Button
            label={t(`returns.payout.${partyType}`)}
            onPress={payoutSheet.open}
          />
        )
      }>
      <RefundCard {...details} />
      <ActionTiles
        actions={[
          ...previewActions,
          openSource !== undefined && {
            icon: 'receipt-outline',
            label: sourceNumber,
            onPress: openSource,
          },
        ]}
      />
      <ReturnLinesCard {...details} />
      {partyId !== null && refund.paidOutAmount < refundAmount && (
        <RefundMethodControl {...details} />
      )}
      {payouts.length > 0 && <PayoutHistory payouts={payouts} />}
      {payoutSheet.isOpen && (
        <PayoutSheet {...details} onClose={payoutSheet.close} />
      )}
    </ScrollBody>
  );
}

export function ReturnDetailScreen({
  route,
}: ScreenProps<'ReturnDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = returnsApi.useGetReturnDetailsQuery(route.params.returnId);
  return (
    <Screen
      title={query.data?.goodsReturn.documentNumber ?? t('returns.return')}>
      <QueryView query={query}>
        {details => <ReturnDetailBody {...details} />}
      </QueryView>
    </Screen>
  );
}
