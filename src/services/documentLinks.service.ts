import {listRecordsById} from '../database/records';
import type {DocumentType} from '../domain/enums';
import {groupBy} from '../utils/collections';
import type {QueryContext} from './context';

/** The document that posted a stock move or a ledger entry, if any. */
export interface DocumentLink {
  documentType: DocumentType | null;
  documentId: string | null;
}

const ENTITY_BY_DOCUMENT_TYPE = {
  openingStock: null,
  salesOrder: 'salesOrder',
  salesReturn: 'goodsReturn',
  goodsReceipt: 'goodsReceipt',
  purchaseReturn: 'goodsReturn',
  processingOrder: 'processingOrder',
  incomingGoods: 'incomingGoods',
  processingReturn: 'goodsReturn',
  adjustment: 'adjustment',
} as const;

/** Returns the number of each linked document that this phone holds, by its id. */
export async function getDocumentNumbers(
  context: QueryContext,
  links: DocumentLink[],
): Promise<Map<string | null, string>> {
  const documentNumbers = new Map<string | null, string>();
  for (const [entity, entityLinks] of groupBy(
    links,
    link => link.documentType && ENTITY_BY_DOCUMENT_TYPE[link.documentType],
  )) {
    const records = entity
      ? await listRecordsById(
          context,
          entity,
          entityLinks.flatMap(link => link.documentId ?? []),
        )
      : [];
    records.forEach(record =>
      documentNumbers.set(record.id, record.documentNumber),
    );
  }
  return documentNumbers;
}
