import {
  type DraftLine,
  MAX_CANDIDATE_COUNT,
} from '../../../schemas/voiceOrder.js';
import {getConversionFactor} from '../parser/units.js';
import {
  type PriceContext,
  resolveUnitPrice,
  splitQuantityFromPrice,
} from './linePrice.js';
import {resolveColour, resolveProduct} from './lineProduct.js';
import {
  convertRollsToPieces,
  findSpokenUnit,
  resolveQuantity,
} from './lineQuantity.js';
import {inheritAmounts, inheritProduct} from './sharedFields.js';
import type {SpokenLine} from './spokenLine.js';

export function listFlaggedFields<Field extends string>(
  flags: Record<Field, boolean>,
): Field[] {
  return (Object.keys(flags) as Field[]).filter(field => flags[field]);
}

type PriceOptions = Pick<PriceContext, 'minorUnitsPerMajor' | 'isSpoken'>;

function buildPriceContext(
  line: SpokenLine,
  options: PriceOptions,
): PriceContext {
  const {product} = resolveProduct(line);
  return {...options, product, spokenUnit: findSpokenUnit(line, product)};
}

function buildDraftLine(
  spokenLine: SpokenLine,
  options: PriceOptions,
): DraftLine {
  const {
    product,
    candidates,
    isDoubtful: isProductDoubtful,
  } = resolveProduct(spokenLine);
  const priceContext = buildPriceContext(spokenLine, options);
  const {spokenUnit} = priceContext;
  const line = convertRollsToPieces(spokenLine, product);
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

export function buildDraftLines(
  spokenLines: SpokenLine[],
  options: PriceOptions,
): DraftLine[] {
  return spokenLines
    .map(inheritProduct)
    .map(line => splitQuantityFromPrice(line, buildPriceContext(line, options)))
    .map(inheritAmounts)
    .map(line => buildDraftLine(line, options));
}
