import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Banner,
  IconButton,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {VoiceOrderSheet} from '../recognition/components/VoiceOrderSheet';
import {OrderAmounts} from './components/OrderAmounts';
import {OrderCustomerField} from './components/OrderCustomerField';
import {OrderExtraFields} from './components/OrderExtraFields';
import {OrderFormActions} from './components/OrderFormActions';
import {OrderLines} from './components/OrderLines';
import {OrderNotices} from './components/OrderNotices';
import {OrderTotalBar} from './components/OrderTotalBar';
import {UnfinishedOrderPrompt} from './components/UnfinishedOrderPrompt';
import {useOrderForm} from './hooks/useOrderForm';
import {useOrderStart} from './hooks/useOrderStart';
import type {OrderValues} from './order.validation';

function OrderEditor({
  initialValues,
  onStartOver,
}: {
  initialValues: OrderValues;
  onStartOver(): void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useOrderForm(initialValues);
  const voiceSheet = useDisclosure();
  const [transcript, setTranscript] = useState('');
  return (
    <Screen
      title={t('sales.new')}
      headerAction={
        <IconButton
          icon="mic"
          tone="onFill"
          label={t('recognition.voice.title')}
          onPress={voiceSheet.open}
        />
      }>
      <ScrollBody footer={<OrderTotalBar form={form} />}>
        {transcript !== '' && (
          <Banner text={t('recognition.voice.heard', {transcript})} />
        )}
        <OrderCustomerField form={form} />
        <OrderNotices form={form} />
        <OrderLines form={form} />
        <OrderAmounts form={form} />
        <OrderExtraFields form={form} />
        <OrderFormActions form={form} onStartOver={onStartOver} />
      </ScrollBody>
      {voiceSheet.isOpen && (
        <VoiceOrderSheet
          onFill={async (prefill, sentence) => {
            await form.appendPrefill(prefill);
            setTranscript(sentence);
          }}
          onClose={voiceSheet.close}
        />
      )}
    </Screen>
  );
}

/** Resumes the order that the user was typing, or starts a new one from the route's `prefill`. */
export function OrderFormScreen({
  route,
}: ScreenProps<'OrderForm'>): ReactElement {
  const {t} = useTranslation();
  const prefill = route.params?.prefill;
  const {state, resolveUnfinished, startOver} = useOrderStart(prefill);
  if (state.status === 'editing') {
    return (
      <OrderEditor
        key={state.formKey}
        initialValues={state.values}
        onStartOver={startOver}
      />
    );
  }
  return (
    <Screen title={t('sales.new')}>
      {state.status === 'unfinished' && prefill ? (
        <UnfinishedOrderPrompt
          values={state.values}
          prefill={prefill}
          onChoose={choice => resolveUnfinished(state.values, choice)}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
