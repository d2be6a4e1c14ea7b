import type {EntityName} from '../../database/entities';
import type {PartyType} from '../../domain/enums';
import type {RecordKey, RecordLookup} from './recordLookup';

/** The entities that have a screen of their own. */
const LINKED_ENTITIES = [
  'salesOrder',
  'salesDraft',
  'goodsReturn',
  'purchaseOrder',
  'goodsReceipt',
  'processingOrder',
  'incomingGoods',
  'adjustment',
  'stocktake',
  'statement',
  'product',
  'batch',
  'customer',
  'supplier',
] as const satisfies EntityName[];

export interface RecordLink {
  /** An entity, or the ledger of a party. */
  target: (typeof LINKED_ENTITIES)[number] | `${PartyType}Ledger`;
  id: string;
  title: string;
}

/** Returns the screen on which to review a mutation: its subject's, else that of the first stored record it changed. */
export async function findRecordLink(
  lookup: RecordLookup,
  subject: RecordKey,
  changedRecords: RecordKey[],
): Promise<RecordLink | null> {
  const {partyType, partyId, stocktakeId} =
    (await lookup.findFields(subject)) ?? {};
  const parents = [
    {entity: partyType, id: String(partyId)},
    {entity: 'stocktake', id: String(stocktakeId)},
  ];
  for (const {entity: candidate, id} of [
    subject,
    ...changedRecords,
    ...parents,
  ]) {
    const entity = LINKED_ENTITIES.find(name => name === candidate);
    const record = entity && (await lookup.findStored({entity, id}));
    if (record) {
      const isLedger =
        subject.entity === 'ledgerEntry' &&
        (entity === 'customer' || entity === 'supplier');
      return {
        target: isLedger ? `${entity}Ledger` : entity,
        id,
        title: await lookup.getTitle(record),
      };
    }
  }
  return null;
}
