import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Button,
  ChoiceField,
  DateField,
  EmptyState,
  FieldError,
  FormBody,
  QueryView,
  Screen,
  TextField,
  TotalBar,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import {REFUND_METHODS} from '../../domain/refund';
import {returnsApi} from '../../features/returns/returnsApi';
import {useCommand} from '../../hooks/useCommand';
import {useLineList} from '../../hooks/useLineList';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ReturnSource} from '../../services/returns/returnSource.service';
import {sumBy} from '../../utils/collections';
import {joinParts} from '../../utils/text';
import {ReturnLineCard} from './components/ReturnLineCard';
import {
  type ReturnLineValues,
  createReturnValues,
  previewTypedLine,
  returnSchema,
} from './return.validation';

function ReturnForm({source}: {source: ReturnSource}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {today, formatter} = useShop();
  const {kind, document, partyId, partyName} = source;
  const postReturn = useCommand(returnsApi.endpoints.postReturn);
  const form = useValidatedForm({
    schema: returnSchema,
    defaultValues: createReturnValues(source, today),
    async onSubmit(values) {
      const returnId = await postReturn({
        ...values,
        kind,
        sourceId: document.id,
      });
      showToast(t('returns.saved'));
      navigation.dispatch(StackActions.replace('ReturnDetail', {returnId}));
    },
  });
  const {control, submission} = form;
  const refundMethod = useWatch({control, name: 'refundMethod'});
  const {lines, listError, getLineErrors, updateLine} =
    useLineList<ReturnLineValues>(form);
  const sourceLines = new Map(source.lines.map(line => [line.id, line]));
  const cards = lines.flatMap((line, index) => {
    const sourceLine = sourceLines.get(line.key);
    return sourceLine
      ? {line, sourceLine, fieldError: getLineErrors(index).quantity}
      : [];
  });
  const credit = sumBy(
    cards,
    card => previewTypedLine(card.sourceLine, card.line).amount,
  );

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="return-down-back-outline"
        title={t('returns.allReturned')}
        message={t('returns.allReturnedHint')}
      />
    );
  }
  return (
    <FormBody
      form={form}
      footer={
        <TotalBar
          label={t('returns.credit')}
          value={formatter.formatMoney(credit)}>
          <Button
            label={t('common.save')}
            isBusy={submission.isRunning}
            onPress={submission.run}
          />
        </TotalBar>
      }>
      <AppText variant="strong" className="px-1">
        {joinParts(
          partyName ?? t('customers.walkIn'),
          document.documentNumber,
          formatter.formatDate(document.businessDate),
        )}
      </AppText>
      {cards.map(card => (
        <ReturnLineCard key={card.line.key} {...card} updateLine={updateLine} />
      ))}
      <FieldError error={listError} />
      {partyId !== null && (
        <ChoiceField
          control={control}
          name="refundMethod"
          label={t('returns.method')}
          hint={t(`returns.methodHints.${refundMethod}`)}
          isSegmented
          options={REFUND_METHODS.map(value => ({
            value,
            label: t(`returns.methods.${value}`),
          }))}
        />
      )}
      <DateField
        control={control}
        name="businessDate"
        label={t('common.date')}
        minimumDate={document.businessDate}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.reason')}
        isOptional
        multiline
      />
    </FormBody>
  );
}

export function ReturnFormScreen({
  route: {params},
}: ScreenProps<'ReturnForm'>): ReactElement {
  const {t} = useTranslation();
  const query = returnsApi.useGetReturnSourceQuery(params);
  return (
    <Screen
      title={t(
        `common.documentTypes.${RETURN_KIND_RULES[params.kind].documentType}`,
      )}>
      <QueryView query={query}>
        {source => <ReturnForm key={source.document.id} source={source} />}
      </QueryView>
    </Screen>
  );
}
