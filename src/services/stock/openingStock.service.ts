import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import type {BusinessDate} from '../../domain/dates';
import {
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {type CommandContext, requirePermission} from '../context';
import type {DocumentReference} from '../documents';
import {buildInboundPosting} from './stockPostings';

export interface OpeningStock {
  colour: string;
  batchNumber?: string;
  /** In the product's unit. */
  quantity: Quantity;
  rolls?: LineRoll[];
  /** Defaults to the product's cost. */
  unitCost?: UnitPrice | null;
  businessDate?: BusinessDate;
}

/** The `documentId` of opening stock is its batch's id. Stock without a `unitCost` gets no cost entry. */
export function buildOpeningCost(
  reference: DocumentReference,
  quantity: Quantity,
  unitCost: UnitPrice | null,
): Change[] {
  if (unitCost === null) {
    return [];
  }
  return [
    buildCreation('costEntry', {
      id: createId(),
      ...reference,
      batchId: reference.documentId,
      quantity,
      amount: calculateLineAmount(quantity, unitCost),
    }),
  ];
}

/** Creates a batch for stock that the shop had before it used the app. Returns the batch's id. */
export async function addOpeningStock(
  context: CommandContext,
  input: OpeningStock & {productId: string},
): Promise<string> {
  requirePermission(context, 'manageProducts');
  const {
    productId,
    colour,
    quantity,
    batchNumber = '',
    rolls = [],
    businessDate = context.today,
  } = input;
  const product = await getRecord(context, 'product', productId);
  const batchId = createId();
  const batch = {productId, colour, batchNumber, source: 'adjustment'} as const;
  const reference = {
    documentType: 'openingStock',
    documentId: batchId,
    businessDate,
  } as const;
  const posting = await buildInboundPosting(context, reference, {
    ...batch,
    batchId,
    unit: product.unit,
    quantity,
    stockQuantity: null,
    rolls,
  });

  await commitMutation(context, 'addOpeningStock', [
    buildCreation('batch', {...batch, id: batchId, receivedDate: businessDate}),
    ...posting.changes,
    ...buildOpeningCost(reference, quantity, input.unitCost ?? product.cost),
  ]);
  return batchId;
}
