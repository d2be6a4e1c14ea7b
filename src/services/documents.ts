import {defineLocalValue} from '../database/localState';
import {type BusinessDate, getEndOfDay} from '../domain/dates';
import type {DocumentType} from '../domain/enums';
import type {CommandContext, QueryContext} from './context';

/** Identifies the document that posts a stock move or a ledger entry. */
export interface DocumentReference {
  documentType: DocumentType;
  documentId: string;
  businessDate: BusinessDate;
}

const NUMBER_PREFIXES = {
  salesOrder: 'S',
  goodsReturn: 'R',
  purchaseOrder: 'P',
  goodsReceipt: 'G',
  processingOrder: 'W',
  incomingGoods: 'I',
  adjustment: 'A',
  stocktake: 'C',
} as const;

/** Returns the device's next number, such as `S-A1-00142`. The device code makes it unique without a network. */
export async function issueDocumentNumber(
  context: CommandContext,
  entity: keyof typeof NUMBER_PREFIXES,
): Promise<string> {
  const series = `${NUMBER_PREFIXES[entity]}-${context.session.deviceCode}`;
  const counter = defineLocalValue(`documentCount:${series}`, 0);
  const documentCount = (await counter.read(context)) + 1;
  await counter.write(context, documentCount);
  return `${series}-${String(documentCount).padStart(5, '0')}`;
}

export function getAuthorFields({session, now}: QueryContext): {
  createdBy: string;
  createdAt: number;
} {
  return {createdBy: session.userId, createdAt: now};
}

/** The `occurredAt` of a document's stock moves: now, or the end of `businessDate` when it is backdated. */
export function getOccurredAt(
  {shop, now, today}: QueryContext,
  businessDate: BusinessDate,
): number {
  return businessDate < today ? getEndOfDay(businessDate, shop.timeZone) : now;
}
