import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, SegmentedControl, Sheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter} from '../../../context/shopContext';
import {calculateClosingFee} from '../../../domain/processing';
import {processingApi} from '../../../features/processing/processingApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import type {InputDisposal} from '../../../services/processing/orderState.service';
import type {OrderSheetProps} from './orderSheetProps';

const DISPOSALS: InputDisposal[] = ['bringBack', 'writeOff'];

export function CloseOrderButton(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const {formatQuantity, formatMoney} = useFormatter();
  const closeProcessingOrder = useCommand(
    processingApi.endpoints.closeProcessingOrder,
  );
  const {order, outputProduct, receivedQuantity} = details;
  const closing = useAction(async () => {
    const fee = calculateClosingFee(order, details);
    const isConfirmed = await askConfirmation({
      title: t('processing.close.question', {
        quantity: formatQuantity(receivedQuantity, outputProduct.unit),
      }),
      message: t(
        fee > 0
          ? 'processing.close.messageWithFee'
          : 'processing.close.message',
        {fee: formatMoney(fee)},
      ),
      confirmLabel: t('processing.close.title'),
    });
    if (isConfirmed) {
      await closeProcessingOrder(order.id);
    }
  });
  return (
    <Button
      variant="secondary"
      label={t('processing.close.title')}
      onPress={closing.run}
    />
  );
}

function CancelSheet({
  details: {order, state},
  onClose,
}: OrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const [disposal, setDisposal] = useState<InputDisposal>('bringBack');
  const cancelProcessingOrder = useCommand(
    processingApi.endpoints.cancelProcessingOrder,
  );
  const cancellation = useAction(() =>
    cancelProcessingOrder({orderId: order.id, disposal}),
  );
  const isSent = state !== 'draft';
  return (
    <Sheet
      title={t('processing.cancel.question')}
      subtitle={order.documentNumber}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('processing.cancel.title')}
          isBusy={cancellation.isRunning}
          onPress={cancellation.run}
        />
      }>
      {isSent && (
        <SegmentedControl
          value={disposal}
          onChange={setDisposal}
          options={DISPOSALS.map(value => ({
            value,
            label: t(`processing.cancel.disposals.${value}`),
          }))}
        />
      )}
      <Banner
        tone={disposal === 'writeOff' ? 'warning' : 'accent'}
        text={t(`processing.cancel.hints.${isSent ? disposal : 'draft'}`)}
      />
    </Sheet>
  );
}

export function CancelOrderButton(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="secondaryDanger"
        label={t('processing.cancel.title')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <CancelSheet details={details} onClose={sheet.close} />}
    </>
  );
}
