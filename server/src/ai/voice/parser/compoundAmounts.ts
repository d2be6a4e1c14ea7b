import {type Amount, type Term, hasKind, isAmount} from './terms.js';

export function isPlainAmount(term: Term | undefined): term is Amount {
  return isAmount(term) && term.role === null && !term.codeMatches;
}

/** Whether `amount` can be the second half of "eight fifty" or "twelve oh five". */
export function hasTwoDigits({value, digits}: Amount): boolean {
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
    const digit = term.isFraction ? 5 : term.value;
    const maxValue = placeValue === 0.1 && !term.isChinese ? 99 : 9;
    if (
      !Number.isInteger(digit) ||
      digit > maxValue ||
      hasKind(nextTerm, 'unit', 'roll', 'currency', 'otherMeasure')
    ) {
      break;
    }
    value += digit * (hasTwoDigits(term) ? 0.01 : placeValue);
    index++;
    if (hasTwoDigits(term) || placeValue < 0.1) {
      break;
    }
    placeValue = 0.01;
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
      // A digit before an unknown word may belong to that word.
      const isDoubtful =
        termCount > 0 &&
        (hasKind(terms[index + 2 + termCount], 'unknown') ||
          terms
            .slice(index + 2, index + 2 + termCount)
            .some(other => isAmount(other) && other.isDoubtful));
      mergedTerms.push(
        {
          ...term,
          value: term.value + value,
          splits,
          isDoubtful: term.isDoubtful || isDoubtful,
        },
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

/** Returns the fraction that follows the unit in "two metres and a half", 两米半 and 三米五, or else 0. */
function readTrailingFraction([
  amount,
  unit,
  fraction,
  nextTerm,
]: Term[]): number {
  if (
    !isAmount(amount) ||
    !Number.isInteger(amount.value) ||
    unit?.kind !== 'unit' ||
    !isAmount(fraction)
  ) {
    return 0;
  }
  if (fraction.isFraction) {
    return hasKind(nextTerm, 'unit', 'roll') ? 0 : fraction.value;
  }
  const isDigit = Number.isInteger(fraction.value) && fraction.value < 10;
  const endsNumber =
    !nextTerm ||
    hasKind(
      nextTerm,
      'separator',
      'amount',
      'priceMarker',
      'colour',
      'product',
    );
  return unit.isChinese && isDigit && endsNumber ? fraction.value / 10 : 0;
}

export function mergeTrailingFractions(terms: Term[]): Term[] {
  const fractions = terms.map((_term, index) =>
    readTrailingFraction(terms.slice(index, index + 4)),
  );
  return terms.flatMap((term, index): Term[] => {
    const fraction = fractions[index];
    if (fractions[index - 2]) {
      return [];
    }
    if (!fraction || !isAmount(term)) {
      return [term];
    }
    // With no number after it, 三十米五 may also be 30 metres at 5.
    const isDoubtful =
      term.isDoubtful || !terms.slice(index + 3).some(isAmount);
    return [
      {
        ...term,
        value: term.value + fraction,
        perUnitValue: undefined,
        isDoubtful,
      },
    ];
  });
}
