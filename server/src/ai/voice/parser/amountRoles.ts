import {hasEarlierPrice} from './payments.js';
import {type Amount, type Term, hasKind, isAmount} from './terms.js';
import type {SpokenUnit} from './units.js';

function getUnit(term: Term | undefined): SpokenUnit | null {
  return term?.kind === 'unit' ? term.unit : null;
}

/** `precedingTerms` is ordered from the nearest term to the farthest. */
function findPriceUnit(
  precedingTerms: Term[],
  followingTerms: Term[],
): SpokenUnit | null {
  if (hasKind(followingTerms[0], 'per')) {
    return getUnit(followingTerms[1]);
  }
  const hasUnitPrefix =
    hasKind(precedingTerms[1], 'per') && !isAmount(precedingTerms[2]);
  return hasUnitPrefix ? getUnit(precedingTerms[0]) : null;
}

function assignRole(amount: Amount, index: number, terms: Term[]): Amount {
  const isNotCurrency = (term: Term): boolean => term.kind !== 'currency';
  const precedingTerms = terms.slice(0, index).filter(isNotCurrency).reverse();
  const followingTerms = terms.slice(index + 1).filter(isNotCurrency);
  const previousTerm = precedingTerms.find(
    term => !hasKind(term, 'correction', 'customerMarker'),
  );
  const [nextTerm, secondNextTerm] = followingTerms;
  const unit = getUnit(terms[index + 1]);
  const isShared =
    hasKind(
      precedingTerms.find(term => term.kind !== 'priceMarker'),
      'all',
      'each',
    ) ||
    hasKind(unit ? secondNextTerm : nextTerm, 'each', 'all') ||
    (hasKind(nextTerm, 'customerMarker') && hasKind(secondNextTerm, 'all'));

  if (amount.role) {
    return {...amount, unit};
  }
  if (hasKind(nextTerm, 'roll')) {
    return {...amount, role: 'rollCount', isShared};
  }
  if (unit || hasKind(previousTerm, 'quantityMarker')) {
    return {...amount, role: 'quantity', unit, isShared};
  }
  if (hasKind(previousTerm, 'paidMarker')) {
    return {...amount, role: 'paid'};
  }
  const priceUnit = findPriceUnit(precedingTerms, followingTerms);
  if (priceUnit || hasKind(previousTerm, 'priceMarker')) {
    return {...amount, role: 'price', unit: priceUnit, isShared};
  }

  if (
    hasKind(nextTerm, 'paidMarker') &&
    hasEarlierPrice(terms, index) &&
    !isAmount(secondNextTerm)
  ) {
    return {...amount, role: 'paid'};
  }
  const isPrice =
    hasKind(terms[index + 1], 'currency') || hasKind(previousTerm, 'all');
  return {...amount, role: isPrice ? 'price' : null, isShared};
}

/** Gives each number the role that its neighbouring keywords state, and removes those keywords. */
export function assignAmountRoles(terms: Term[]): Term[] {
  return terms
    .map((term, index) =>
      isAmount(term) ? assignRole(term, index, terms) : term,
    )
    .map((term): Term =>
      term.kind === 'customerMarker' ? {kind: 'separator'} : term,
    )
    .filter(term =>
      hasKind(
        term,
        'amount',
        'customer',
        'product',
        'colour',
        'correction',
        'negation',
        'conjunction',
        'separator',
        'unknown',
      ),
    );
}
