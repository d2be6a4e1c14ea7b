import type {Product} from '../catalogue/catalogue.js';
import {findColour} from '../catalogue/colours.js';
import {splitName} from '../tokens.js';
import type {SpokenLine} from './spokenLine.js';

interface ProductResolution {
  product: Product | null;
  candidates: Product[];
  isDoubtful: boolean;
}

/** Bounds the work for a word that occurs in thousands of product names. */
const MAX_COLOUR_COMPARISON_COUNT = 100;

/** Among products with the same name, prefers those that are sold in the line's colour. */
export function resolveProduct({
  productTerms,
  colourTerm,
}: SpokenLine): ProductResolution {
  const [firstTerm, ...otherTerms] = productTerms;
  if (!firstTerm) {
    return {product: null, candidates: [], isDoubtful: false};
  }
  const nameMatches = firstTerm.match.values.filter(product =>
    otherTerms.every(term => term.match.values.includes(product)),
  );
  const colourMatches =
    colourTerm && nameMatches.length <= MAX_COLOUR_COMPARISON_COUNT
      ? nameMatches.filter(
          product =>
            product.colours.length === 0 ||
            findColour(product.colours, colourTerm.colour),
        )
      : [];
  const matches = colourMatches.length > 0 ? colourMatches : nameMatches;
  const candidates = [...new Set([...matches, ...nameMatches])];
  return {
    product: matches.length === 1 ? (matches[0] ?? null) : null,
    candidates: candidates.length > 1 ? candidates : [],
    isDoubtful:
      candidates.length > 1 || productTerms.every(term => term.isDoubtful),
  };
}

/** Returns the colour as the product spells it. A colour that the product does not list is doubtful. */
export function resolveColour(
  {colourTerm}: SpokenLine,
  product: Product | null,
): {colour: string | null; isDoubtful: boolean} {
  const colours = product?.colours ?? [];
  if (!colourTerm) {
    const [colourInName = null] = splitName(product?.name ?? '').flatMap(
      word => findColour(colours, word) ?? [],
    );
    return {colour: colourInName, isDoubtful: false};
  }
  const listedColour = findColour(colours, colourTerm.colour);
  return {
    colour: listedColour ?? colourTerm.colour,
    isDoubtful: colourTerm.isDoubtful || (colours.length > 0 && !listedColour),
  };
}
