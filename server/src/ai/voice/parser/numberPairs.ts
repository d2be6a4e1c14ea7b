import {hasTwoDigits, isPlainAmount} from './compoundAmounts.js';
import {type Amount, type Term, hasKind, isAmount} from './terms.js';

function isQuantityWithUnit(term: Term, index: number, terms: Term[]): boolean {
  return isAmount(term) && hasKind(terms[index + 1], 'unit');
}

/** Tells "twelve fifty" as one number from a quantity and a price, and from two rolls. */
function isNumberPair(terms: Term[], index: number, first: Amount): boolean {
  const startsWithDigit = first.value < 10;
  const isMarked = hasKind(terms[index - 1], 'priceMarker', 'paidMarker');
  if (hasKind(terms[index + 2], 'unit', 'roll')) {
    return !isMarked && startsWithDigit;
  }
  const previousIndex = terms.slice(0, index).findLastIndex(isAmount);
  const isCorrection = hasKind(
    terms.slice(0, index).findLast(term => term.kind !== 'separator'),
    'correction',
  );
  const correctsSum =
    isCorrection &&
    (startsWithDigit ||
      hasKind(terms[previousIndex - 1], 'priceMarker', 'paidMarker'));
  if (isMarked || correctsSum) {
    return true;
  }
  if (hasKind(terms[index + 2], 'per', 'currency')) {
    return (
      terms.filter(isPlainAmount).length > 2 || terms.some(isQuantityWithUnit)
    );
  }
  const followingTerms = terms
    .slice(index + 2)
    .filter(term => term.kind !== 'separator');
  const precedesNextLine =
    hasKind(followingTerms[1], 'unit') &&
    hasKind(followingTerms[2], 'colour', 'product');
  if (
    hasKind(followingTerms[0], 'priceMarker', 'amount') &&
    !precedesNextLine
  ) {
    return startsWithDigit;
  }
  return (
    hasKind(terms[previousIndex + 1], 'unit') ||
    (isPlainAmount(terms[index - 1]) && startsWithDigit) ||
    (isPlainAmount(terms[index - 2]) && hasKind(terms[index - 1], 'separator'))
  );
}

function readNumberPair(terms: Term[], index: number): Amount | null {
  const [first, second] = [terms[index], terms[index + 1]];
  if (!isPlainAmount(first) || !isPlainAmount(second) || second.isChinese) {
    return null;
  }
  if (
    !Number.isInteger(first.value) ||
    first.value >= 100 ||
    !hasTwoDigits(second) ||
    !isNumberPair(terms, index, first)
  ) {
    return null;
  }
  const value = first.value * 100 + second.value;
  return {
    ...first,
    value,
    decimalValue: value / 100,
    isDoubtful: first.isDoubtful || second.isDoubtful,
  };
}

/** Merges "eight fifty" into one amount that reads as 850 or as 8.50. */
export function mergeNumberPairs(terms: Term[]): Term[] {
  const mergedTerms: Term[] = [];
  let endIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index >= endIndex) {
      const pair = readNumberPair(terms, index);
      mergedTerms.push(pair ?? term);
      endIndex = index + (pair ? 2 : 1);
    }
  }
  return mergedTerms;
}
