// Every measurement is in integer thousandths, and every percentage in basis points.
import {type Quantity, multiplyAndDivide} from './numbers';

const WHOLE_BASIS_POINTS = 10_000;
/** Loss and waste must be below this. */
export const LOSS_LIMIT_BASIS_POINTS = 5000;
/** A light lining weighs 0.0975 kg/m, which three decimals would round. */
export const WEIGHT_PER_METRE_SCALE = 4;

interface WovenFabric {
  gsm: number;
  widthCm: number;
}

/** Returns the kg in `length` metres: GSM × width in metres ÷ 1000 × length. */
export function calculateWovenWeight(
  {gsm, widthCm}: WovenFabric,
  length: Quantity,
): Quantity {
  return multiplyAndDivide(gsm * widthCm, length, 1e11);
}

/** Returns the kg per metre, with `WEIGHT_PER_METRE_SCALE` decimals. */
export function calculateWeightPerMetre({gsm, widthCm}: WovenFabric): number {
  return multiplyAndDivide(gsm * widthCm, 10 ** WEIGHT_PER_METRE_SCALE, 1e11);
}

/** Returns fabric kg ÷ (1 − loss). */
export function calculateYarnUsage(
  fabricWeight: Quantity,
  lossBasisPoints: number,
): Quantity {
  return multiplyAndDivide(
    fabricWeight,
    WHOLE_BASIS_POINTS,
    WHOLE_BASIS_POINTS - lossBasisPoints,
  );
}

/** Returns usage per piece × `pieceCount` × (1 + waste). `pieceCount` is a plain count. */
export function calculateGarmentUsage(
  usagePerPiece: Quantity,
  pieceCount: number,
  wasteBasisPoints: number,
): Quantity {
  return multiplyAndDivide(
    usagePerPiece * pieceCount,
    WHOLE_BASIS_POINTS + wasteBasisPoints,
    WHOLE_BASIS_POINTS,
  );
}
