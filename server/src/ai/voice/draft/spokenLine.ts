import {
  type Amount,
  type ColourTerm,
  type ProductTerm,
  type Term,
  hasKind,
  hasRole,
  isAmount,
  markDoubtful,
} from '../parser/terms.js';

/** An order line in the speaker's own units. */
export interface SpokenLine {
  productTerms: ProductTerm[];
  colourTerm?: ColourTerm;
  /** The total, or one amount per roll. */
  quantities: Amount[];
  rollCount?: Amount;
  price?: Amount;
  hasUnknownWords: boolean;
}

/** Numbers that differ by more than this factor are rolls only when the roll count says so. */
const MAX_ROLL_RATIO = 3;

/** Separates the price from the quantities when no keyword marks it: it is the last number. */
function inferPrice(
  amounts: Amount[],
  rollCount?: Amount,
): Pick<SpokenLine, 'quantities' | 'price'> {
  const lastAmount = amounts.at(-1);
  const quantities = amounts.slice(0, -1);
  if (
    !lastAmount ||
    quantities.length === 0 ||
    lastAmount.role === 'rollQuantity'
  ) {
    return {quantities: amounts};
  }
  if (lastAmount.role === 'quantity') {
    return lastAmount.perUnitValue
      ? {quantities, price: {...lastAmount, value: lastAmount.perUnitValue}}
      : {quantities: amounts};
  }
  const isUnmarkedList = quantities.every(amount => amount.role === null);
  if (isUnmarkedList && amounts.length < (rollCount?.value ?? 0)) {
    return {quantities: amounts};
  }
  const isDoubtful =
    lastAmount.isDoubtful || (isUnmarkedList && quantities.length > 1);
  return {quantities, price: {...lastAmount, isDoubtful}};
}

/** Keeps the quantity that has a unit when other numbers stand apart from it, and are therefore not its roll list. */
function discardStrayNumbers(quantities: Amount[], terms: Term[]): Amount[] {
  const indexes = quantities.map(amount => terms.indexOf(amount));
  const isContiguous = terms
    .slice(indexes[0], indexes.at(-1))
    .every(
      term =>
        hasKind(term, 'separator', 'conjunction') ||
        (isAmount(term) && term.role !== 'price'),
    );
  const listedRolls = quantities.filter(
    amount => amount.role === 'rollQuantity',
  );
  const total = quantities.find(amount => amount.role === 'quantity');
  if (listedRolls.length > 0 && total) {
    const sum = listedRolls.reduce(
      (partialSum, amount) => partialSum + amount.value,
      0,
    );
    const isDoubtful = Math.abs(sum - total.value) > 0.001;
    return listedRolls.map(amount => ({
      ...amount,
      unit: amount.unit ?? total.unit,
      isDoubtful,
    }));
  }
  const quantity = total ?? quantities[0];
  const values = quantities.map(amount => amount.value);
  const areAlike =
    listedRolls.length > 0 ||
    Math.max(...values) <= Math.min(...values) * MAX_ROLL_RATIO;
  return (isContiguous && areAlike) || !quantity
    ? quantities
    : [{...quantity, isDoubtful: true}];
}

/** An unknown word may give an unmarked number another meaning, as in "gate 25" or "30 bales". */
function markUnexplainedNumber(term: Term, index: number, terms: Term[]): Term {
  const followsUnknownWord =
    hasKind(terms[index - 1], 'unknown') &&
    terms.slice(0, index).some(isAmount);
  return hasRole(term, null) &&
    (followsUnknownWord || hasKind(terms[index + 1], 'unknown'))
    ? markDoubtful(term)
    : term;
}

export function readSpokenLine(lineTerms: Term[]): SpokenLine {
  const terms = lineTerms.map(markUnexplainedNumber);
  const amounts = terms.filter(isAmount);
  const rollCount = amounts.find(amount => amount.role === 'rollCount');
  const prices = amounts.filter(amount => amount.role === 'price');
  const otherAmounts = amounts.filter(amount =>
    hasRole(amount, null, 'quantity', 'rollQuantity'),
  );
  const {quantities, price} = prices[0]
    ? {
        quantities: otherAmounts,
        price: {
          ...prices[0],
          isDoubtful: prices[0].isDoubtful || prices.length > 1,
        },
      }
    : inferPrice(otherAmounts, rollCount);
  return {
    productTerms: terms.filter(term => term.kind === 'product'),
    colourTerm: terms.find(term => term.kind === 'colour'),
    quantities: discardStrayNumbers(quantities, terms),
    rollCount,
    price,
    hasUnknownWords: terms.some(term => term.kind === 'unknown'),
  };
}
