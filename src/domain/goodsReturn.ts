import {sumBy} from '../utils/collections';
import {
  type DocumentType,
  type PartyType,
  RETURN_KINDS,
  type ReturnKind,
  type Role,
  type Unit,
} from './enums';
import {
  type Money,
  type Quantity,
  multiplyAndDivide,
  splitIntoPositiveShares,
} from './numbers';
import {type Permission, hasPermission} from './permissions';
import {type CreditedLine, calculateCredit} from './returnCredit';
import type {LineRoll} from './rolls';
import type {RollStock, StockProduct} from './stockLine';
import {convertQuantity} from './units';

interface ReturnKindRules {
  permission: Permission;
  partyType: PartyType;
  documentType: DocumentType;
  sourceEntity: string;
  /** The sign of the return's stock moves. */
  stockSign: 1 | -1;
}

export const RETURN_KIND_RULES = {
  sales: {
    permission: 'sell',
    partyType: 'customer',
    documentType: 'salesReturn',
    sourceEntity: 'salesOrder',
    stockSign: 1,
  },
  purchase: {
    permission: 'managePurchases',
    partyType: 'supplier',
    documentType: 'purchaseReturn',
    sourceEntity: 'goodsReceipt',
    stockSign: -1,
  },
  processing: {
    permission: 'manageStock',
    partyType: 'supplier',
    documentType: 'processingReturn',
    sourceEntity: 'processingOrder',
    stockSign: -1,
  },
} as const satisfies Record<ReturnKind, ReturnKindRules>;

export function listPermittedKinds(role: Role): ReturnKind[] {
  return RETURN_KINDS.filter(kind =>
    hasPermission(role, RETURN_KIND_RULES[kind].permission),
  );
}

/** A quantity in the unit of the source line, and the same quantity in the product's unit. */
export interface QuantityPair {
  quantity: Quantity;
  stockQuantity: Quantity;
}

export interface LineFigures extends QuantityPair {
  amount: Money;
}

/** A sales line, a receipt line or a lot of incoming goods. */
export interface ReturnableLine extends CreditedLine {
  product: StockProduct;
  unit: Unit;
  total: LineFigures;
  remaining: LineFigures;
  /** The tracked rolls that can still be returned. */
  rolls: (RollStock & QuantityPair)[];
}

export interface ReturnRequest {
  unit: Unit;
  /** In `unit`. It is the sum of `rolls` when there are any. */
  quantity: Quantity;
  /** Only with the unit of the source line. */
  rolls: LineRoll[];
}

export interface ReturnMeasurement extends LineFigures {
  /** The requested rolls, in the product's unit. */
  stockRolls: LineRoll[];
}

/** Returns the unreturned quantity of `line` in `unit`, or null when the line does not convert to that unit. */
export function getReturnableQuantity(
  {product, unit: lineUnit, remaining}: ReturnableLine,
  unit: Unit,
): Quantity | null {
  if (unit === product.unit && unit !== lineUnit) {
    return remaining.stockQuantity;
  }
  return (
    convertQuantity(remaining.quantity, lineUnit, unit, product) ??
    convertQuantity(remaining.stockQuantity, product.unit, unit, product)
  );
}

/** A positive share never rounds down to nothing. */
function scaleQuantity(
  quantity: Quantity,
  part: Quantity,
  whole: Quantity,
): Quantity {
  return Math.max(1, multiplyAndDivide(quantity, part, whole));
}

/**
 * Returns the quantities and the credit of `request`, or null unless its quantity is positive and returnable. It
 * converts at the line's own ratio, so the last return takes exactly what is left.
 */
export function measureReturn(
  line: ReturnableLine,
  request: ReturnRequest,
): ReturnMeasurement | null {
  const {remaining} = line;
  const returnableQuantity = getReturnableQuantity(line, request.unit) ?? 0;
  if (!(request.quantity > 0) || request.quantity > returnableQuantity) {
    return null;
  }
  const rollStockQuantities = request.rolls.map(({rollId, quantity}) => {
    const ratio = line.rolls.find(roll => roll.id === rollId) ?? remaining;
    return scaleQuantity(ratio.stockQuantity, quantity, ratio.quantity);
  });
  const share: QuantityPair = {
    quantity: scaleQuantity(
      remaining.quantity,
      request.quantity,
      returnableQuantity,
    ),
    stockQuantity:
      sumBy(rollStockQuantities, quantity => quantity) ||
      scaleQuantity(
        remaining.stockQuantity,
        request.quantity,
        returnableQuantity,
      ),
  };
  const isLastReturn =
    share.quantity >= remaining.quantity ||
    share.stockQuantity >= remaining.stockQuantity;
  const {quantity, stockQuantity} = isLastReturn ? remaining : share;
  return {
    quantity,
    stockQuantity,
    amount: calculateCredit(
      line,
      isLastReturn || request.rolls.length === 0
        ? [quantity]
        : request.rolls.map(roll => roll.quantity),
    ),
    stockRolls: splitIntoPositiveShares(stockQuantity, rollStockQuantities).map(
      (rollQuantity, index) => ({
        rollId: request.rolls[index].rollId,
        quantity: rollQuantity,
      }),
    ),
  };
}
