import type {Change} from '../../../models';
import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {type Quantity, multiplyAndDivide} from '../../domain/numbers';
import {
  calculateClosingFee,
  deriveProcessingState,
} from '../../domain/processing';
import type {LineRoll} from '../../domain/rolls';
import {sumQuantities} from '../../domain/stockAllocation';
import {groupBy} from '../../utils/collections';
import type {CommandContext} from '../context';
import type {DocumentReference} from '../documents';
import {buildStockMoves} from '../stock/stockPostings';
import {buildFeeEntries} from './charges.service';
import {
  type OrderStatus,
  type SentInput,
  requireDateAfterSending,
  requireOperation,
} from './orderStatus';

/** A quantity, in the product's unit, of one sent roll or of the cloth that was sent without a roll list. */
export interface UnusedInputLine extends LineRoll {
  batchId: string;
}

export interface UnusedInput {
  orderId: string;
  lines: UnusedInputLine[];
  businessDate?: BusinessDate;
}

/** Lists everything of `input` that can come back. */
export function listReturnableLines({
  batch,
  quantity,
  rolls,
}: SentInput): UnusedInputLine[] {
  return [
    ...rolls.map(roll => ({rollId: roll.id, quantity: roll.quantity})),
    {rollId: null, quantity: quantity - sumQuantities(rolls)},
  ]
    .filter(line => line.quantity > 0)
    .map(line => ({...line, batchId: batch.id}));
}

function requireReturnable(input: SentInput, lines: UnusedInputLine[]): void {
  const returnableLines = listReturnableLines(input);
  for (const [rollId, rollLines] of groupBy(lines, line => line.rollId)) {
    const requested = sumQuantities(rollLines);
    const available = sumQuantities(
      returnableLines.filter(line => line.rollId === rollId),
    );
    if (requested > available) {
      const {name: product, unit} = input.product;
      throw new AppError('unusedInputExceedsSent', {
        product,
        unit,
        requested,
        available,
      });
    }
  }
}

/** Builds the moves that put `lines` of `inputs` back into their batches. */
export function buildInputReturns(
  context: CommandContext,
  reference: DocumentReference,
  inputs: SentInput[],
  lines: UnusedInputLine[],
): Change[] {
  return [...groupBy(lines, line => line.batchId)].flatMap(
    ([batchId, moves]) => {
      const input = inputs.find(({batch}) => batch.id === batchId);
      if (!input) {
        throw new AppError('notFound', {entity: 'batch', id: batchId});
      }
      requireReturnable(input, moves);
      return buildStockMoves(
        context,
        reference,
        {productId: input.product.id, batchId, moves},
        1,
      );
    },
  );
}

/** Returns the output to expect from `inputQuantity`. Inputs in several units have no common measure, and change nothing. */
function scaleExpectedOutput(
  status: OrderStatus,
  inputQuantity: Quantity,
): Quantity {
  const {expectedQuantity} = status.order;
  const unitCount = new Set(status.inputs.map(input => input.product.unit))
    .size;
  return unitCount > 1
    ? expectedQuantity
    : Math.max(
        1,
        multiplyAndDivide(
          expectedQuantity,
          inputQuantity,
          status.inputQuantity,
        ),
      );
}

/** Puts unused input back into stock. The expected output falls in proportion, and so does a fee per input unit. */
export async function returnUnusedInput(
  context: CommandContext,
  {orderId, lines, businessDate = context.today}: UnusedInput,
): Promise<void> {
  const status = await requireOperation(context, orderId, 'returnInput');
  const {order} = status;
  requireDateAfterSending(order, businessDate);
  if (lines.length === 0) {
    throw new AppError('noUnusedInput');
  }
  if (lines.some(line => !(line.quantity > 0))) {
    throw new AppError('mustBePositive');
  }
  const reference = {
    documentType: 'processingOrder',
    documentId: orderId,
    businessDate,
  } as const;
  const moves = buildInputReturns(context, reference, status.inputs, lines);
  const inputQuantity = status.inputQuantity - sumQuantities(lines);
  if (inputQuantity === 0) {
    throw new AppError('unusedInputIsEverything');
  }

  const expectedQuantity = scaleExpectedOutput(status, inputQuantity);
  const updatedOrder = {...order, expectedQuantity};
  const fee =
    deriveProcessingState(updatedOrder, status.receivedQuantity) === 'completed'
      ? calculateClosingFee(updatedOrder, {...status, inputQuantity})
      : 0;
  await commitMutation(context, 'returnUnusedInput', [
    buildLockedUpdate('processingOrder', order, {expectedQuantity}),
    ...moves,
    ...(await buildFeeEntries(context, order, reference, fee)),
  ]);
}
