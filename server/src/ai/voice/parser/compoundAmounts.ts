import {type Amount, type Term, hasKind, isAmount} from './terms.js';

function isPlainAmount(term: Term | undefined): term is Amount {
  return isAmount(term) && term.role === null && !term.codeMatches;
}

/** Whether `amount` can be the second half of "eight fifty" or "twelve oh five". */
function hasTwoDigits({value, digits}: Amount): boolean {
  return /^\d\d$/.test(digits ?? String(value));
}

/** Reads what follows 块 or "dollars": 两毛五, 八, "and fifty cents". */
function readMinorUnits(terms: Term[]): {value: number; termCount: number} {
  let value = 0;
  let placeValue = 0.1;
  let index =
    hasKind(terms[0], 'conjunction') && hasKind(terms[2], 'hundredth') ? 1 : 0;
  for (let term = terms[index]; isPlainAmount(term); term = terms[index]) {
    const nextTerm = terms[index + 1];
    if (hasKind(nextTerm, 'tenth', 'hundredth')) {
      const statedPlaceValue = hasKind(nextTerm, 'tenth') ? 0.1 : 0.01;
      value += term.value * statedPlaceValue;
      placeValue = statedPlaceValue / 10;
      index += 2;
      continue;
    }
    const digit = term.value === 0.5 ? 5 : term.value;
    if (
      Number.isInteger(digit) &&
      digit < 100 &&
      !hasKind(nextTerm, 'unit', 'roll', 'currency')
    ) {
      value += digit * (hasTwoDigits(term) ? 0.01 : placeValue);
      index++;
    }
    break;
  }
  return {value, termCount: index};
}

/** Rewrites each sum of money as one amount that is followed by a currency term. */
export function mergeMoneyAmounts(terms: Term[]): Term[] {
  const mergedTerms: Term[] = [];
  let endIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index < endIndex || term.kind === 'currencySymbol') {
      continue;
    }
    const nextTerm = terms[index + 1];
    if (!isAmount(term)) {
      mergedTerms.push(term);
    } else if (hasKind(nextTerm, 'currency')) {
      const {value, termCount} = readMinorUnits(terms.slice(index + 2));
      const splits = term.splits?.map(([quantity, price]): [number, number] => [
        quantity,
        price + value,
      ]);
      mergedTerms.push(
        {...term, value: term.value + value, splits},
        {kind: 'currency'},
      );
      endIndex = index + 2 + termCount;
    } else if (hasKind(nextTerm, 'tenth', 'hundredth')) {
      const {value, termCount} = readMinorUnits(terms.slice(index));
      mergedTerms.push({...term, value, splits: []}, {kind: 'currency'});
      endIndex = index + termCount;
    } else if (
      hasKind(terms[index - 1], 'currencySymbol') ||
      (hasKind(nextTerm, 'currencySymbol') && !isAmount(terms[index + 2]))
    ) {
      mergedTerms.push(term, {kind: 'currency'});
    } else {
      mergedTerms.push(term);
    }
  }
  return mergedTerms;
}

function readNumberPair(terms: Term[], index: number): Amount | null {
  const [first, second, nextTerm] = terms.slice(index, index + 3);
  if (
    !isPlainAmount(first) ||
    !isPlainAmount(second) ||
    !Number.isInteger(first.value) ||
    first.value >= 100 ||
    !hasTwoDigits(second) ||
    second.splits
  ) {
    return null;
  }
  const isMarked = hasKind(terms[index - 1], 'priceMarker', 'paidMarker');
  // With no third number, "thirty twenty-two" is a quantity and a price.
  const isPair = hasKind(nextTerm, 'unit', 'roll')
    ? !isMarked && first.value < 10
    : isMarked ||
      first.value < 10 ||
      terms.filter(term => isAmount(term) && !term.codeMatches).length > 2;
  const value = first.value * 100 + second.value;
  return isPair
    ? {
        ...first,
        value,
        decimalValue: value / 100,
        isDoubtful: first.isDoubtful || second.isDoubtful,
      }
    : null;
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
