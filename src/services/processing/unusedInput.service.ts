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

export interface UnusedInputLine {
  batchId: string;
  /** In the product's unit. */
  quantity: Quantity;
  /** The sent rolls that `quantity` refills, in order. What they do not hold comes back without a roll. */
  rollIds: string[];
}

export interface UnusedInput {
  orderId: string;
  lines: UnusedInputLine[];
  businessDate?: BusinessDate;
}

/** Builds the moves that put `quantity` of `input` back into its batch. */
export function buildInputReturn(
  context: CommandContext,
  reference: DocumentReference,
  input: SentInput,
  {quantity, rollIds}: Omit<UnusedInputLine, 'batchId'>,
): Change[] {
  const {product, batch} = input;
  if (quantity > input.quantity) {
    throw new AppError('unusedInputExceedsSent', {
      product: product.name,
      unit: product.unit,
      requested: quantity,
      available: input.quantity,
    });
  }
  const moves: LineRoll[] = [];
  for (const rollId of new Set(rollIds)) {
    const sentQuantity =
      input.rolls.find(roll => roll.id === rollId)?.quantity ?? 0;
    moves.push({
      rollId,
      quantity: Math.min(sentQuantity, quantity - sumQuantities(moves)),
    });
  }
  moves.push({rollId: null, quantity: quantity - sumQuantities(moves)});
  return buildStockMoves(
    context,
    reference,
    {
      productId: product.id,
      batchId: batch.id,
      moves: moves.filter(move => move.quantity > 0),
    },
    1,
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
  if (lines.length === 0 || lines.some(line => !(line.quantity > 0))) {
    throw new AppError('mustBePositive');
  }
  const reference = {
    documentType: 'processingOrder',
    documentId: orderId,
    businessDate,
  } as const;
  const moves = [...groupBy(lines, line => line.batchId)].flatMap(
    ([batchId, batchLines]) => {
      const input = status.inputs.find(({batch}) => batch.id === batchId);
      if (!input) {
        throw new AppError('notFound', {entity: 'batch', id: batchId});
      }
      return buildInputReturn(context, reference, input, {
        quantity: sumQuantities(batchLines),
        rollIds: batchLines.flatMap(line => line.rollIds),
      });
    },
  );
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
