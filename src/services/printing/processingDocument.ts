import {getRecord} from '../../database/records';
import {getProductTitle, joinParts} from '../../utils/text';
import {
  type ProcessingDetails,
  getProcessingDetails,
} from '../processing/orderDetails.service';
import {type PrintedField, listFields} from './documentModel';
import {
  type DocumentContent,
  type Goods,
  type PrintContext,
  buildDateField,
  buildGoodsLine,
  buildGoodsTotal,
  listPartyFields,
} from './documentParts';

/** What was sent or, until then, what is planned. */
function listInputGoods({
  order,
  inputs,
  inputProducts,
}: ProcessingDetails): Goods[] {
  if (order.inputs.length === 0) {
    return inputProducts.flatMap(product =>
      order.draftLines
        .filter(line => line.productId === product.id)
        .map(line => ({...line, product})),
    );
  }
  return inputs.flatMap(({product, batch}) =>
    order.inputs
      .filter(input => input.batchId === batch.id)
      .map(input => ({...batch, ...input, product, unit: product.unit})),
  );
}

function buildFeeField(
  {t, formatter, shop}: PrintContext,
  {order, outputProduct}: ProcessingDetails,
  goods: Goods[],
): PrintedField {
  const {feeBasis, feeRate, lumpSumFee} = order;
  const {unit} = feeBasis === 'perInputUnit' ? goods[0] : outputProduct;
  const fee =
    feeBasis === 'lumpSum'
      ? formatter.formatAmount(lumpSumFee)
      : `${formatter.formatUnitPrice(feeRate)}/${formatter.formatUnit(unit)}`;
  return {
    label: t('processing.fee'),
    value: t(`processing.feeTerms.${feeBasis}`, {
      price: `${shop.currency} ${fee}`,
    }),
  };
}

export async function buildProcessingDocument(
  context: PrintContext,
  orderId: string,
): Promise<DocumentContent> {
  const {t, formatter, hasPrices} = context;
  const details = await getProcessingDetails(context, orderId);
  const {order, state, outputProduct} = details;
  const processor = await getRecord(context, 'supplier', order.processorId);
  const goods = listInputGoods(details);
  return {
    title: t('documents.titles.processingOrder'),
    documentNumber: order.documentNumber,
    statusMark:
      state === 'draft' || state === 'cancelled'
        ? t(`documents.marks.${state}`)
        : undefined,
    fields: listFields(
      ...listPartyFields(context, t('processing.form.processor'), processor),
      buildDateField(context, t('common.date'), order.businessDate),
      buildDateField(context, t('documents.deliveryDate'), order.expectedDate),
      {label: t('processing.form.process'), value: order.process},
      {
        label: t('documents.output'),
        value: joinParts(getProductTitle(outputProduct), order.outputColour),
      },
      {
        label: t('processing.form.expectedQuantity'),
        value: formatter.formatQuantity(
          order.expectedQuantity,
          outputProduct.unit,
        ),
      },
      hasPrices && buildFeeField(context, details, goods),
    ),
    lines: goods.map(input => buildGoodsLine(context, [input])),
    totals: [buildGoodsTotal(context, goods)],
    balances: [],
    notes: listFields({label: t('common.note'), value: order.note}),
    signatures: [
      t('documents.signatures.sender'),
      t('documents.signatures.receiver'),
    ],
  };
}
