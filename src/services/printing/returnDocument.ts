import {getRecord} from '../../database/records';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import {requirePermission} from '../context';
import {getReturnDetails} from '../returns/returnDetails.service';
import {listFields} from './documentModel';
import {
  type DocumentContent,
  type PrintContext,
  buildAmountInWords,
  buildAmountTotal,
  buildDateField,
  buildGoodsLine,
  buildGoodsTotal,
  listPartyFields,
} from './documentParts';

export async function buildReturnDocument(
  context: PrintContext,
  returnId: string,
): Promise<DocumentContent> {
  const {t, formatter, hasPrices} = context;
  const {goodsReturn, sourceNumber, lines} = await getReturnDetails(
    context,
    returnId,
  );
  const {kind, partyId, refundAmount} = goodsReturn;
  const {permission, partyType, documentType} = RETURN_KIND_RULES[kind];
  requirePermission(context, permission);
  const party = partyId
    ? await getRecord(context, partyType, partyId)
    : {name: t('customers.walkIn')};
  return {
    title: t(`documents.titles.${documentType}`),
    documentNumber: goodsReturn.documentNumber,
    fields: listFields(
      ...listPartyFields(
        context,
        t(`common.pickers.${partyType}.label`),
        party,
      ),
      buildDateField(context, t('common.date'), goodsReturn.businessDate),
      {label: t('documents.source'), value: sourceNumber},
    ),
    lines: lines.map(line => ({
      ...buildGoodsLine(context, [line]),
      ...(hasPrices && {amount: formatter.formatAmount(line.amount)}),
    })),
    totals: listFields(
      buildGoodsTotal(context, lines),
      buildAmountTotal(context, refundAmount),
    ),
    balances: [],
    notes: listFields(buildAmountInWords(context, refundAmount), {
      label: t('common.reason'),
      value: goodsReturn.note,
    }),
    signatures: [
      t('documents.signatures.returner'),
      t('documents.signatures.receiver'),
    ],
  };
}
