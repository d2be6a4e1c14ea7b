import {skipToken} from '@reduxjs/toolkit/query/react';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Button,
  DateField,
  FormBody,
  PartyInput,
  QueryView,
  Screen,
  TextField,
  useField,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {processingApi} from '../../features/processing/processingApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ProcessingDetails} from '../../services/processing/orderDetails.service';
import {FeeFields, FeeTotalBar} from './components/FeeFields';
import {InputLines} from './components/InputLines';
import {OutputFields} from './components/OutputFields';
import {SuggestedTextField} from './components/SuggestedTextField';
import {
  createEmptyValues,
  createOrderValues,
  createProcessingSchema,
} from './processing.validation';

const COMMON_PROCESSES = [
  'dyeing',
  'printing',
  'finishing',
  'weaving',
  'coating',
  'sewing',
] as const;

interface OrderFormProps {
  details?: ProcessingDetails;
  onSaved(orderId: string): void;
}

function OrderForm({details, onSaved}: OrderFormProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const commands = {
    saveDraft: useCommand(processingApi.endpoints.saveProcessingDraft),
    send: useCommand(processingApi.endpoints.sendProcessingOrder),
    changeTerms: useCommand(processingApi.endpoints.changeProcessingTerms),
  };
  const commandName = useRef<keyof typeof commands>('send');
  const form = useValidatedForm({
    schema: createProcessingSchema(formatter.scales),
    defaultValues: details
      ? createOrderValues(details.order, formatter.scales, today)
      : createEmptyValues(today),
    async onSubmit(input) {
      await commands[commandName.current](input);
      showToast(t('common.saved'));
      onSaved(input.id);
    },
  });
  const {control, submission} = form;
  const [processorField] = useField({control, name: 'processorId'});
  const isSent = details !== undefined && details.state !== 'draft';

  function submitForm(name: keyof typeof commands): void {
    commandName.current = name;
    submission.run();
  }

  return (
    <FormBody
      form={form}
      footer={
        <FeeTotalBar
          form={form}
          sentQuantity={isSent ? details.inputQuantity : undefined}>
          <Button
            label={t(isSent ? 'common.save' : 'processing.form.send')}
            isBusy={submission.isRunning}
            onPress={() => submitForm(isSent ? 'changeTerms' : 'send')}
          />
        </FeeTotalBar>
      }>
      {!isSent && (
        <PartyInput
          partyType="supplier"
          label={t('processing.form.processor')}
          prompt={t('processing.form.chooseProcessor')}
          {...processorField}
        />
      )}
      <SuggestedTextField
        form={form}
        name="process"
        label={t('processing.form.process')}
        suggestions={COMMON_PROCESSES.map(name =>
          t(`processing.processes.${name}`),
        )}
      />
      {!isSent && <InputLines form={form} />}
      <OutputFields form={form} />
      <FeeFields form={form} />
      {!isSent && (
        <DateField
          control={control}
          name="businessDate"
          label={t('processing.form.sentDate')}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
        multiline
      />
      {!isSent && (
        <Button
          variant="secondary"
          label={t('processing.form.saveDraft')}
          isDisabled={submission.isRunning}
          onPress={() => submitForm('saveDraft')}
        />
      )}
    </FormBody>
  );
}

/** Enters a new order, edits and sends a draft, or corrects the terms of an order that has received nothing. */
export function ProcessingFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'ProcessingForm'>): ReactElement {
  const {t} = useTranslation();
  const query = processingApi.useGetProcessingDetailsQuery(
    params?.orderId ?? skipToken,
  );
  return (
    <Screen title={t(params ? 'processing.edit' : 'processing.new')}>
      {params ? (
        <QueryView query={query}>
          {details => (
            <OrderForm details={details} onSaved={() => navigation.goBack()} />
          )}
        </QueryView>
      ) : (
        <OrderForm
          onSaved={documentId =>
            navigation.replace('ProcessingDetail', {documentId})
          }
        />
      )}
    </Screen>
  );
}
