import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {
  Banner,
  DateField,
  DetailRow,
  FormSheet,
  QueryView,
  StockLineCard,
  type StockLineValues,
  TextField,
  createStockLineValues,
  parsePartialLine,
  stockLineSchema,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import {calculateLotFee} from '../../../domain/processing';
import {getStockQuantity} from '../../../domain/stockLine';
import {processingApi} from '../../../features/processing/processingApi';
import {stockApi} from '../../../features/stock/stockApi';
import {useCommand} from '../../../hooks/useCommand';
import {useLineList} from '../../../hooks/useLineList';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {joinParts} from '../../../utils/text';
import {noteSchema} from '../../../utils/validation';
import type {OrderSheetProps} from './orderSheetProps';

const schema = v.object({
  id: v.string(),
  lines: v.array(stockLineSchema),
  businessDate: v.string(),
  note: noteSchema,
});

/** Records one lot that came back from the processor. */
export function IncomingGoodsSheet({
  details,
  onClose,
}: OrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    today,
    formatter: {formatMoney, formatQuantity},
  } = useShop();
  const {order, outputProduct, processorName, receivedQuantity} = details;
  const stockQuery = stockApi.useGetProductStockQuery(outputProduct.id);
  const receiveIncomingGoods = useCommand(
    processingApi.endpoints.receiveIncomingGoods,
  );
  const form = useValidatedForm({
    schema,
    defaultValues: {
      id: createId(),
      lines: [createStockLineValues(outputProduct, order.outputColour)],
      businessDate: today,
      note: '',
    },
    async onSubmit({lines: [line], ...fields}) {
      await receiveIncomingGoods({...fields, line, orderId: order.id});
      showToast(t('common.saved'));
      onClose();
    },
  });
  const {
    lines: [lineValues],
    getLineErrors,
    updateLine,
  } = useLineList<StockLineValues>(form);
  const quantity =
    getStockQuantity(parsePartialLine(lineValues), outputProduct) ?? 0;
  const outstandingQuantity = order.expectedQuantity - receivedQuantity;
  return (
    <FormSheet
      form={form}
      icon="download-outline"
      title={t('processing.lots')}
      subtitle={joinParts(
        processorName,
        outstandingQuantity > 0 &&
          t('processing.receive.outstanding', {
            quantity: formatQuantity(outstandingQuantity, outputProduct.unit),
          }),
      )}
      onClose={onClose}>
      <QueryView query={stockQuery}>
        {stock => (
          <StockLineCard
            direction="inbound"
            line={lineValues}
            stock={stock}
            errors={getLineErrors(0)}
            onChange={update => updateLine(lineValues.key, update)}>
            <DetailRow
              label={t('processing.receive.fee')}
              value={formatMoney(calculateLotFee(order, details, quantity))}
            />
          </StockLineCard>
        )}
      </QueryView>
      {quantity > Math.max(0, outstandingQuantity) && (
        <Banner
          tone="warning"
          text={t('processing.receive.excess', {
            quantity: formatQuantity(
              quantity - outstandingQuantity,
              outputProduct.unit,
            ),
          })}
        />
      )}
      <DateField
        control={form.control}
        name="businessDate"
        label={t('common.date')}
        minimumDate={order.businessDate}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('common.note')}
        isOptional
      />
    </FormSheet>
  );
}
