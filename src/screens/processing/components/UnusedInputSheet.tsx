import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  Banner,
  DateField,
  FieldError,
  FormSheet,
  NumberInput,
  RowGroup,
  Section,
  StockRollRow,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter, useShop} from '../../../context/shopContext';
import {sumQuantities} from '../../../domain/stockAllocation';
import {processingApi} from '../../../features/processing/processingApi';
import {useCommand} from '../../../hooks/useCommand';
import {type LineList, useLineList} from '../../../hooks/useLineList';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import type {SentInput} from '../../../services/processing/orderStatus';
import {QUANTITY_SCALE} from '../../../utils/scales';
import {getProductTitle, joinParts} from '../../../utils/text';
import {createDecimalSchema} from '../../../utils/validation';
import type {OrderSheetProps} from './orderSheetProps';

const lineSchema = v.object({
  key: v.string(),
  batchId: v.string(),
  rollId: v.nullable(v.string()),
  quantity: createDecimalSchema(QUANTITY_SCALE, 'positive'),
});
type LineValues = v.InferInput<typeof lineSchema>;

const schema = v.object({
  lines: v.pipe(v.array(lineSchema), v.nonEmpty('noUnusedInput')),
  businessDate: v.string(),
});

interface QuantityBinding {
  /** Undefined while nothing of the roll comes back. */
  value: string | undefined;
  error: string | undefined;
  onChange(quantity: string | undefined): void;
}

function InputFields({
  input,
  lineList,
}: {
  input: SentInput;
  lineList: LineList<LineValues>;
}): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity, formatUnit} = useFormatter();
  const {product, batch, rolls} = input;
  const {lines, getLineErrors, addLine, updateLine, removeLine} = lineList;

  function bindQuantity(rollId: string | null): QuantityBinding {
    const key = rollId ?? batch.id;
    const index = lines.findIndex(line => line.key === key);
    return {
      value: lines[index]?.quantity,
      error: getLineErrors(index).quantity,
      onChange(quantity) {
        if (quantity === undefined) {
          removeLine(key);
        } else if (index === -1) {
          addLine({key, batchId: batch.id, rollId, quantity});
        } else {
          updateLine(key, {quantity});
        }
      },
    };
  }

  const unlistedQuantity = input.quantity - sumQuantities(rolls);
  const unlistedField = bindQuantity(null);
  return (
    <Section
      title={joinParts(
        getProductTitle(product),
        batch.colour,
        batch.batchNumber,
      )}>
      <RowGroup>
        {rolls.map(roll => (
          <StockRollRow
            key={roll.id}
            roll={{
              ...roll,
              caption: formatQuantity(roll.quantity, product.unit),
            }}
            {...bindQuantity(roll.id)}
          />
        ))}
      </RowGroup>
      {unlistedQuantity > 0 && (
        <NumberInput
          label={t('common.quantity')}
          hint={t('processing.unused.sent', {
            quantity: formatQuantity(unlistedQuantity, product.unit),
          })}
          suffix={formatUnit(product.unit)}
          value={unlistedField.value ?? ''}
          error={unlistedField.error}
          onChange={text => unlistedField.onChange(text || undefined)}
        />
      )}
    </Section>
  );
}

export function UnusedInputSheet({
  details: {order, inputs},
  onClose,
}: OrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {today} = useShop();
  const returnUnusedInput = useCommand(
    processingApi.endpoints.returnUnusedInput,
  );
  const form = useValidatedForm({
    schema,
    defaultValues: {lines: [], businessDate: today},
    async onSubmit(fields) {
      await returnUnusedInput({...fields, orderId: order.id});
      showToast(t('common.saved'));
      onClose();
    },
  });
  const lineList = useLineList<LineValues>(form);
  return (
    <FormSheet
      form={form}
      icon="arrow-undo-outline"
      title={t('processing.unused.title')}
      onClose={onClose}>
      <Banner text={t('processing.unused.hint')} />
      <FieldError error={lineList.listError} />
      {inputs
        .filter(input => input.quantity > 0)
        .map(input => (
          <InputFields key={input.batch.id} input={input} lineList={lineList} />
        ))}
      <DateField
        control={form.control}
        name="businessDate"
        label={t('common.date')}
        minimumDate={order.businessDate}
      />
    </FormSheet>
  );
}
