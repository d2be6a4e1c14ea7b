import type {Unit} from '../../domain/enums';
import {
  AppError,
  type ErrorDescription,
  describeError,
} from '../../domain/errors';
import {
  type LineFigures,
  type ReturnRequest,
  getReturnableQuantity,
  measureReturn,
} from '../../domain/goodsReturn';
import {
  type Money,
  type Quantity,
  multiplyAndDivide,
  splitProportionally,
} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {
  type LineAllocation,
  allocateStock,
  sumQuantities,
} from '../../domain/stockAllocation';
import type {StockLine} from '../../domain/stockLine';
import type {SourceLine} from './returnSource.service';

export interface ReturnLinePosting extends LineFigures {
  /** In the unit of the source line. */
  rolls: LineRoll[];
  /** The unsigned stock moves. */
  moves: LineRoll[];
}

/** Treats the returnable part of `line` as the only stock, so that rolls are chosen as on any other document. */
function allocateReturnedRolls(
  line: SourceLine,
  {quantity, rolls}: Pick<StockLine, 'quantity' | 'rolls'>,
): LineAllocation {
  const {product, batchId, colour, batchNumber} = line;
  const batch = {
    id: batchId,
    colour,
    batchNumber,
    receivedDate: line.businessDate,
    quantity: line.quantityOnHand ?? line.remaining.stockQuantity,
    rolls: line.rolls.map(roll => ({...roll, quantity: roll.stockQuantity})),
  };
  const [allocation] = allocateStock(
    [
      {
        productId: product.id,
        colour,
        batchId,
        batchNumber,
        unit: product.unit,
        quantity,
        stockQuantity: null,
        rolls,
      },
    ],
    [{product, batches: [batch]}],
  );
  return allocation;
}

/** Returns the figures and stock moves of returning `request` of `line`, or throws the reason why it cannot be returned. */
export function planReturnLine(
  line: SourceLine,
  request: ReturnRequest,
): ReturnLinePosting {
  const {product} = line;
  if (
    !(request.quantity > 0) ||
    request.rolls.some(roll => roll.quantity <= 0)
  ) {
    throw new AppError('mustBePositive');
  }
  if (
    request.rolls.length > 0 &&
    (request.unit !== line.unit ||
      sumQuantities(request.rolls) !== request.quantity)
  ) {
    throw new RangeError(
      `request.rolls must be in ${line.unit} and sum to request.quantity ${request.quantity}`,
    );
  }
  const available = getReturnableQuantity(line, request.unit);
  if (available === null) {
    throw new AppError('stockQuantityRequired', {product: product.name});
  }
  const measurement = measureReturn(line, request);
  if (!measurement) {
    throw new AppError('returnExceedsSource', {
      product: product.name,
      unit: request.unit,
      requested: request.quantity,
      available,
    });
  }

  const {stockRolls, ...figures} = measurement;
  const {parts, isShort, availableQuantity} = allocateReturnedRolls(line, {
    quantity: figures.stockQuantity,
    rolls: stockRolls,
  });
  if (isShort) {
    throw new AppError(
      figures.stockQuantity > availableQuantity
        ? 'insufficientStock'
        : 'rollUnavailable',
      {
        product: product.name,
        unit: product.unit,
        productId: product.id,
        category: product.category,
        requested: figures.stockQuantity,
        available: availableQuantity,
      },
    );
  }
  const [{rolls, moves}] = parts;
  const rollQuantities = splitProportionally(
    figures.quantity,
    (request.rolls.length > 0 ? request.rolls : rolls).map(
      roll => roll.quantity,
    ),
  );
  return {
    ...figures,
    rolls: rolls
      .map(({rollId}, index) => ({rollId, quantity: rollQuantities[index]}))
      .filter(roll => roll.quantity > 0),
    moves,
  };
}

export interface ReturnPreview {
  amount: Money;
  error: ErrorDescription | null;
}

/** Like `planReturnLine` for a form, which shows a refusal beside the line. */
export function previewReturnLine(
  line: SourceLine,
  request: ReturnRequest,
): ReturnPreview {
  try {
    return {amount: planReturnLine(line, request).amount, error: null};
  } catch (error) {
    if (error instanceof AppError) {
      return {amount: 0, error: describeError(error)};
    }
    throw error;
  }
}

/** Returns the unreturned quantity of `line` in `unit`, less any received goods that the shop no longer holds. */
export function getMaximumReturn(line: SourceLine, unit: Unit): Quantity {
  const {quantityOnHand, remaining} = line;
  const returnableQuantity = getReturnableQuantity(line, unit) ?? 0;
  if (quantityOnHand === null || quantityOnHand >= remaining.stockQuantity) {
    return returnableQuantity;
  }
  const quantity = multiplyAndDivide(
    returnableQuantity,
    quantityOnHand,
    remaining.stockQuantity,
  );
  const isRoundedUp =
    (measureReturn(line, {unit, quantity, rolls: []})?.stockQuantity ?? 0) >
    quantityOnHand;
  return isRoundedUp ? quantity - 1 : quantity;
}
