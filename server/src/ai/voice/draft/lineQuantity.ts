import type {DraftLine} from '../../../schemas/voiceOrder.js';
import type {Product} from '../catalogue/catalogue.js';
import type {SpokenUnit} from '../parser/units.js';
import {QUANTITY_SCALE, scaleToInteger} from './scaling.js';
import type {SpokenLine} from './spokenLine.js';

const MAX_ROLL_COUNT = 1000;

/** 条 counts rolls of cloth, but pieces of a product such as a zip. */
export function convertRollsToPieces(
  line: SpokenLine,
  product: Product | null,
): SpokenLine {
  if (
    product?.unit !== 'pcs' ||
    !line.rollCount ||
    line.quantities.some(amount => amount.role)
  ) {
    return line;
  }
  return {
    ...line,
    quantities: [line.rollCount],
    rollCount: undefined,
    price: line.price ?? line.quantities[0],
  };
}

/** Returns the unit of the quantity, or else of the price, or else of the product. */
export function findSpokenUnit(
  {quantities, price}: SpokenLine,
  product: Product | null,
): SpokenUnit | null {
  return (
    quantities.find(amount => amount.unit)?.unit ??
    price?.unit ??
    (product && {unit: product.unit, factor: 1})
  );
}

export function resolveQuantity(
  line: SpokenLine,
  spokenUnit: SpokenUnit | null,
): Pick<DraftLine, 'quantity' | 'rollCount' | 'rolls'> & {isDoubtful: boolean} {
  const statedCount = line.rollCount?.value ?? 0;
  const rollCount =
    Number.isInteger(statedCount) && statedCount <= MAX_ROLL_COUNT
      ? statedCount
      : 0;
  const quantities = line.quantities.flatMap(
    ({value, unit}) =>
      scaleToInteger(
        value * ((unit ?? spokenUnit)?.factor ?? 1),
        QUANTITY_SCALE,
      ) || [],
  );
  const isPerRoll =
    quantities.length === 1 &&
    (rollCount === 1 || line.quantities[0]?.isShared);
  const listedRolls = quantities.length > 1 ? quantities : [];
  const rolls = isPerRoll
    ? Array.from({length: rollCount}, () => quantities).flat()
    : listedRolls;
  const total = (rolls.length > 0 ? rolls : quantities).reduce(
    (sum, quantity) => sum + quantity,
    0,
  );
  return {
    quantity: scaleToInteger(total, 1) || null,
    rollCount: rollCount || rolls.length || null,
    rolls,
    isDoubtful:
      quantities.length < line.quantities.length ||
      (rolls.length > 0 && rolls.length !== rollCount) ||
      line.quantities.some(
        ({isDoubtful, unit}) =>
          isDoubtful || (unit && unit.unit !== spokenUnit?.unit),
      ),
  };
}
