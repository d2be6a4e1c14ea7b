import {hasEarlierPrice} from './payments.js';
import {type Term, hasKind, isAmount} from './terms.js';

/** Whether the amount at `index` is a width, a date, a discount or the like, or a total that the form calculates. */
function isOtherNumber(terms: Term[], index: number): boolean {
  const [previousTerm, nextTerm] = [terms[index - 1], terms[index + 1]];
  if (
    hasKind(previousTerm, 'otherMarker') ||
    hasKind(nextTerm, 'otherMeasure')
  ) {
    return true;
  }
  const isMoney = hasKind(nextTerm, 'currency');
  const [suffix, termAfterSuffix] = terms.slice(index + (isMoney ? 2 : 1));
  const hasOwnSuffix =
    !hasKind(previousTerm, 'priceMarker', 'paidMarker') &&
    !isAmount(termAfterSuffix);
  // "22 tax included" states a price, and "at 22, 50 shipping" does not.
  if (
    hasOwnSuffix &&
    (hasKind(suffix, 'otherMeasure') ||
      (hasKind(suffix, 'otherMarker') && hasEarlierPrice(terms, index)))
  ) {
    return true;
  }
  const isTotal =
    hasKind(previousTerm, 'total') ||
    (hasOwnSuffix && hasKind(suffix, 'total'));
  const precedingTerms = terms.slice(0, index);
  const isRollTotal =
    !isMoney &&
    hasKind(terms[precedingTerms.findLastIndex(isAmount) + 1], 'roll');
  return (
    isTotal &&
    !isRollTotal &&
    !hasKind(nextTerm, 'unit', 'roll') &&
    !hasKind(terms[index - 2], 'paidMarker')
  );
}

/** Replaces each number that belongs to no field of the draft with a separator. */
export function removeOtherNumbers(terms: Term[]): Term[] {
  return terms
    .map((term, index): Term =>
      isAmount(term) && isOtherNumber(terms, index)
        ? {kind: 'separator'}
        : term,
    )
    .filter(term => !hasKind(term, 'total', 'otherMarker', 'otherMeasure'));
}
