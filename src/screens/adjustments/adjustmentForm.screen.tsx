import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ChoiceField,
  DateField,
  FormBody,
  Screen,
  TextField,
  createStockLineValues,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {ADJUSTMENT_TYPES} from '../../domain/enums';
import {adjustmentsApi} from '../../features/adjustments/adjustmentsApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {adjustmentSchema} from './adjustment.validation';
import {AdjustmentLines} from './components/AdjustmentLines';

export function AdjustmentFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'AdjustmentForm'>): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today} = useShop();
  const postAdjustment = useCommand(adjustmentsApi.endpoints.postAdjustment);
  const form = useValidatedForm({
    schema: adjustmentSchema,
    defaultValues: {
      type: 'damage',
      lines: params
        ? [
            {
              ...createStockLineValues(
                {id: params.productId, unit: params.unit},
                params.colour,
              ),
              batchId: params.batchId,
            },
          ]
        : [],
      businessDate: today,
      note: '',
    },
    async onSubmit(input) {
      const adjustmentId = await postAdjustment(input);
      showToast(t('common.saved'));
      navigation.replace('AdjustmentDetail', {adjustmentId});
    },
  });
  const {control} = form;
  return (
    <Screen title={t('stock.adjustments.new')}>
      <FormBody form={form}>
        <ChoiceField
          control={control}
          name="type"
          label={t('stock.adjustments.type')}
          options={ADJUSTMENT_TYPES.map(value => ({
            value,
            label: t(`audit.choices.adjustmentType.${value}`),
          }))}
        />
        <AdjustmentLines form={form} />
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          isOptional
          multiline
        />
        <DateField
          control={control}
          name="businessDate"
          label={t('common.date')}
        />
      </FormBody>
    </Screen>
  );
}
