import {
  type DraftLine,
  MAX_CANDIDATE_COUNT,
} from '../../../schemas/voiceOrder.js';
import {getConversionFactor} from '../parser/units.js';
import {resolveUnitPrice, splitQuantityFromPrice} from './linePrice.js';
import {resolveColour, resolveProduct} from './lineProduct.js';
import {
  convertRollsToPieces,
  findSpokenUnit,
  resolveQuantity,
} from './lineQuantity.js';
import type {SpokenLine} from './spokenLine.js';

export function listFlaggedFields<Field extends string>(
  flags: Record<Field, boolean>,
): Field[] {
  return (Object.keys(flags) as Field[]).filter(field => flags[field]);
}

export function buildDraftLine(
  spokenLine: SpokenLine,
  minorUnitsPerMajor: number,
  isSpoken: boolean,
): DraftLine {
  const {
    product,
    candidates,
    isDoubtful: isProductDoubtful,
  } = resolveProduct(spokenLine);
  const spokenUnit = findSpokenUnit(spokenLine, product);
  const priceContext = {product, spokenUnit, minorUnitsPerMajor, isSpoken};
  const line = splitQuantityFromPrice(
    convertRollsToPieces(spokenLine, product),
    priceContext,
  );
  const {colour, isDoubtful: isColourDoubtful} = resolveColour(line, product);
  const {isDoubtful: isQuantityDoubtful, ...quantityFields} = resolveQuantity(
    line,
    spokenUnit,
  );
  const {unitPrice, isDoubtful: isPriceDoubtful} = resolveUnitPrice(
    line.price,
    priceContext,
  );
  return {
    productId: product?.id ?? null,
    productCandidates: candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(({id, code, name}) => ({id, code, name})),
    colour,
    ...quantityFields,
    unit: spokenUnit?.unit ?? null,
    unitPrice,
    doubtfulFields: listFlaggedFields({
      productId: isProductDoubtful,
      colour: isColourDoubtful,
      quantity: isQuantityDoubtful,
      unit:
        product !== null &&
        spokenUnit !== null &&
        getConversionFactor(spokenUnit.unit, product.unit) === null,
      unitPrice: isPriceDoubtful,
    }),
  };
}
