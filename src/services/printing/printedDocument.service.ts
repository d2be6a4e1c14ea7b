import {createTranslator} from '../../i18n';
import {createFormatter} from '../../i18n/formatter';
import type {Language} from '../../i18n/messages';
import type {QueryContext} from '../context';
import {buildBillDocument} from './billDocument';
import type {PrintedDocument} from './documentModel';
import {buildProcessingDocument} from './processingDocument';
import {buildPurchaseDocument} from './purchaseDocument';
import {buildReturnDocument} from './returnDocument';

const BUILDERS_BY_ENTITY = {
  salesOrder: buildBillDocument,
  purchaseOrder: buildPurchaseDocument,
  processingOrder: buildProcessingDocument,
  goodsReturn: buildReturnDocument,
};

interface DocumentRequest {
  entity: keyof typeof BUILDERS_BY_ENTITY;
  id: string;
  language: Language;
  hasPrices: boolean;
}

export async function getPrintedDocument(
  context: QueryContext,
  {entity, id, language, hasPrices}: DocumentRequest,
): Promise<PrintedDocument> {
  const {t} = createTranslator(language);
  const formatter = createFormatter({
    ...context.shop,
    today: context.today,
    language,
  });
  return {
    ...(await BUILDERS_BY_ENTITY[entity](
      {...context, t, formatter, hasPrices},
      id,
    )),
    columnTitles: {
      goods: t('documents.goods'),
      quantity: t('common.quantity'),
      unitPrice: t('lines.price'),
      amount: t('common.amount'),
    },
  };
}
