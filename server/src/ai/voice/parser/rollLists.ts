import {type Term, hasKind, isAmount} from './terms.js';

function isListElement(terms: Term[], index: number): boolean {
  const term = terms[index];
  return (
    isAmount(term) &&
    !(term.codeMatches && term.value >= 1000) &&
    !hasKind(terms[index - 1], 'priceMarker', 'paidMarker') &&
    !hasKind(terms[index + 1], 'currency', 'per', 'roll')
  );
}

/** Returns the indexes of the first run of numbers from `startIndex`. A corrected number counts once. */
function findListIndexes(terms: Term[], startIndex: number): number[] {
  const indexes: number[] = [];
  for (let index = startIndex; index < terms.length; index++) {
    if (isListElement(terms, index)) {
      const previousTerm = terms
        .slice(0, index)
        .findLast(term => term.kind !== 'separator');
      if (!hasKind(previousTerm, 'correction')) {
        indexes.push(index);
      }
    } else if (
      hasKind(terms[index], 'roll') ||
      (indexes.length > 0 &&
        !hasKind(
          terms[index],
          'separator',
          'conjunction',
          'unit',
          'correction',
        ))
    ) {
      break;
    }
  }
  return indexes;
}

/** Rewrites "three rolls of 50 m", "3 × 50 m" and "three 50 m rolls" as "three rolls, each 50 m". */
export function expandRollMultiples(terms: Term[]): Term[] {
  const rollsOfEach: Term[] = [{kind: 'roll'}, {kind: 'each'}];
  return terms.flatMap((term, index): Term[] => {
    const previousTerm = terms[index - 1];
    const precedesQuantity =
      isAmount(terms[index + 1]) && hasKind(terms[index + 2], 'unit');
    if (term.kind === 'rollsOf') {
      return precedesQuantity ? rollsOfEach : [{kind: 'roll'}];
    }
    if (term.kind === 'times' && hasKind(previousTerm, 'roll')) {
      return [{kind: 'each'}];
    }
    if (term.kind === 'times') {
      const followsCount =
        isAmount(previousTerm) &&
        !previousTerm.codeMatches &&
        !hasKind(terms[index - 2], 'priceMarker', 'currencySymbol');
      return followsCount && precedesQuantity
        ? rollsOfEach
        : [{kind: 'separator'}];
    }
    return isAmount(term) &&
      precedesQuantity &&
      hasKind(terms[index + 3], 'roll', 'rollsOf')
      ? [term, ...rollsOfEach]
      : [term];
  });
}

/** After "three rolls", marks the next three consecutive numbers as the quantities of those rolls. */
export function markRollLists(terms: Term[]): Term[] {
  const rollIndexes = new Set(
    terms.flatMap((term, index) => {
      if (
        !isAmount(term) ||
        term.value < 2 ||
        !hasKind(terms[index + 1], 'roll')
      ) {
        return [];
      }
      const indexes = findListIndexes(terms, index + 2).slice(0, term.value);
      const unitFlags = indexes.map(listIndex =>
        hasKind(terms[listIndex + 1], 'unit'),
      );
      const isTotalAndPrice =
        indexes.length === 2 && unitFlags[0] && !unitFlags[1];
      return indexes.length === term.value && !isTotalAndPrice ? indexes : [];
    }),
  );
  return terms.map((term, index) =>
    isAmount(term) && rollIndexes.has(index)
      ? {...term, role: 'rollQuantity'}
      : term,
  );
}
