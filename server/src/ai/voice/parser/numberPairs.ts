import {hasTwoDigits, isPlainAmount} from './compoundAmounts.js';
import {type Amount, type Term, hasKind, isAmount} from './terms.js';

/** Tells "twelve fifty" as one number from a quantity and a price, and from two rolls. */
function isNumberPair(terms: Term[], index: number, first: Amount): boolean {
  const nextTerm = terms[index + 2];
  const isMarked = hasKind(terms[index - 1], 'priceMarker', 'paidMarker');
  if (hasKind(nextTerm, 'unit', 'roll')) {
    return !isMarked && first.value < 10;
  }
  if (isMarked) {
    return true;
  }
  const followingTerm = terms
    .slice(index + 2)
    .find(term => term.kind !== 'separator');
  if (hasKind(followingTerm, 'priceMarker', 'amount')) {
    return first.value < 10;
  }
  if (hasKind(nextTerm, 'per', 'currency')) {
    return (
      terms.filter(isPlainAmount).length > 2 ||
      terms.some(
        (term, termIndex) =>
          isAmount(term) && hasKind(terms[termIndex + 1], 'unit'),
      )
    );
  }
  const previousAmountIndex = terms.slice(0, index).findLastIndex(isAmount);
  return (
    hasKind(terms[previousAmountIndex + 1], 'unit') ||
    (isPlainAmount(terms[index - 1]) && first.value < 10) ||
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
