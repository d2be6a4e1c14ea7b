import {eq} from 'drizzle-orm';
import type {Change} from '../../../models';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, listRecordsById} from '../../database/records';
import {
  type ProcessingInput,
  incomingGoodsTable,
} from '../../database/schema/processing';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import type {ProcessingTerms} from '../../domain/processing';
import {sumQuantities} from '../../domain/stockAllocation';
import type {StockLine} from '../../domain/stockLine';
import {groupBy, removeDuplicates} from '../../utils/collections';
import {type CommandContext, requirePermission} from '../context';
import {getAuthorFields, issueDocumentNumber} from '../documents';
import {listProductStocks} from '../stock/stockLevels.service';
import {allocateOutboundLines, buildStockMoves} from '../stock/stockPostings';
import {requireOperation} from './orderStatus';

/** What can still change after sending, until goods arrive. */
export interface ProcessingTermsInput extends ProcessingTerms {
  /** Chosen when the form opens, so that saving the same form twice makes one order. */
  id: string;
  process: string;
  outputProductId: string;
  outputColour: string;
  expectedDate: BusinessDate | null;
  note: string;
}

export interface ProcessingOrderInput extends ProcessingTermsInput {
  processorId: string;
  lines: StockLine[];
  businessDate?: BusinessDate;
}

/** Validates `input`, and returns the order's fields for it. `lines` are the order's input lines. */
async function parseTerms(
  context: CommandContext,
  input: ProcessingTermsInput,
  lines: StockLine[],
): Promise<Omit<ProcessingTermsInput, 'id'>> {
  const {
    process,
    outputProductId,
    outputColour,
    expectedQuantity,
    expectedDate,
    feeBasis,
    note,
  } = input;
  if (lines.length === 0) {
    throw new AppError('noLines');
  }
  if (process.trim() === '') {
    throw new AppError('required', {field: 'process'});
  }
  if (!(expectedQuantity > 0)) {
    throw new AppError('mustBePositive', {field: 'expectedQuantity'});
  }
  if (Math.min(input.feeRate, input.lumpSumFee) < 0) {
    throw new AppError('mustNotBeNegative');
  }
  const products = await listRecordsById(
    context,
    'product',
    lines.map(line => line.productId),
  );
  if (
    feeBasis === 'perInputUnit' &&
    removeDuplicates(products.map(product => product.unit)).length > 1
  ) {
    throw new AppError('inputUnitsDiffer', {field: 'feeRate'});
  }
  return {
    process,
    outputProductId,
    outputColour,
    expectedQuantity,
    expectedDate,
    feeBasis,
    feeRate: feeBasis === 'lumpSum' ? 0 : input.feeRate,
    lumpSumFee: feeBasis === 'lumpSum' ? input.lumpSumFee : 0,
    note,
  };
}

/** Validates a form's line, and keeps only its stored fields. */
function parseDraftLine(line: StockLine): StockLine {
  const {
    productId,
    colour,
    batchId,
    batchNumber,
    unit,
    quantity,
    stockQuantity,
    rolls,
  } = line;
  if (
    Math.min(
      quantity,
      stockQuantity ?? quantity,
      ...rolls.map(roll => roll.quantity),
    ) <= 0
  ) {
    throw new AppError('mustBePositive');
  }
  return {
    productId,
    colour,
    batchId,
    batchNumber,
    unit,
    quantity,
    stockQuantity,
    rolls,
  };
}

/** Builds the creation of the order, or the locked update of its draft. */
async function buildOrderChange(
  context: CommandContext,
  input: ProcessingOrderInput,
  stateFields: {state: 'draft' | 'sent'; inputs: ProcessingInput[]},
): Promise<Change> {
  const {id, processorId, lines, businessDate = context.today} = input;
  const fields = {
    ...(await parseTerms(context, input, lines)),
    ...stateFields,
    processorId,
    businessDate,
    draftLines: lines.map(parseDraftLine),
  };
  const draft = await findRecord(context, 'processingOrder', id);
  return draft
    ? buildLockedUpdate('processingOrder', draft, fields)
    : buildCreation('processingOrder', {
        id,
        documentNumber: await issueDocumentNumber(context, 'processingOrder'),
        ...fields,
        ...getAuthorFields(context),
      });
}

async function requireUnsentOrder(
  context: CommandContext,
  orderId: string,
): Promise<void> {
  requirePermission(context, 'manageStock');
  if (await findRecord(context, 'processingOrder', orderId)) {
    await requireOperation(context, orderId, 'edit');
  }
}

/** Creates or edits a draft, which reserves no stock. Returns the order's id. */
export async function saveProcessingDraft(
  context: CommandContext,
  input: ProcessingOrderInput,
): Promise<string> {
  await requireUnsentOrder(context, input.id);
  await commitMutation(context, 'saveProcessingDraft', [
    await buildOrderChange(context, input, {state: 'draft', inputs: []}),
  ]);
  return input.id;
}

/** Takes the inputs of a new order or of a draft out of stock, which must cover them. Returns the order's id. */
export async function sendProcessingOrder(
  context: CommandContext,
  input: ProcessingOrderInput,
): Promise<string> {
  const {id, lines, businessDate = context.today} = input;
  await requireUnsentOrder(context, id);
  const partsByLine = await allocateOutboundLines(context, lines, {
    stocks: await listProductStocks(
      context,
      lines.map(line => line.productId),
    ),
    allowNegativeStock: false,
  });
  const parts = partsByLine.flatMap((lineParts, index) =>
    lineParts.map(part => ({...part, productId: lines[index].productId})),
  );
  const inputs = [...groupBy(parts, part => part.batchId)].map(
    ([batchId, batchParts]) => ({
      productId: batchParts[0].productId,
      batchId,
      quantity: sumQuantities(batchParts.flatMap(part => part.moves)),
      rolls: batchParts.flatMap(part =>
        part.rolls.length > 0
          ? part.moves.filter(move => move.quantity > 0)
          : [],
      ),
    }),
  );
  const reference = {
    documentType: 'processingOrder',
    documentId: id,
    businessDate,
  } as const;
  await commitMutation(context, 'sendProcessingOrder', [
    await buildOrderChange(context, input, {state: 'sent', inputs}),
    ...parts.flatMap(part => buildStockMoves(context, reference, part, -1)),
  ]);
  return id;
}

/** Corrects the output, fee or note of a sent order that has received nothing. */
export async function changeProcessingTerms(
  context: CommandContext,
  input: ProcessingTermsInput,
): Promise<void> {
  const {order} = await requireOperation(context, input.id, 'changeTerms');
  const returnedLotCount = await context.db.$count(
    incomingGoodsTable,
    eq(incomingGoodsTable.processingOrderId, order.id),
  );
  if (returnedLotCount > 0 && input.outputProductId !== order.outputProductId) {
    throw new AppError('outputProductFixed', {field: 'outputProductId'});
  }
  await commitMutation(context, 'changeProcessingTerms', [
    buildLockedUpdate(
      'processingOrder',
      order,
      await parseTerms(context, input, order.draftLines),
    ),
  ]);
}
