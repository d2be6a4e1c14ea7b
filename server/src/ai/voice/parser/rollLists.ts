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
