import {type Term, hasKind, isAmount} from './terms.js';

function fillsSameField(original: Term, replacement: Term): boolean {
  if (isAmount(original) && isAmount(replacement)) {
    return (
      original.role === replacement.role ||
      original.role === null ||
      replacement.role === null ||
      (original.role === 'rollQuantity' && replacement.role === 'quantity')
    );
  }
  return (
    original.kind === replacement.kind &&
    hasKind(original, 'customer', 'product', 'colour')
  );
}

/** A corrected number keeps the role and unit that it does not restate. */
function mergeReplacement(original: Term | undefined, replacement: Term): Term {
  return isAmount(original) && isAmount(replacement)
    ? {
        ...replacement,
        role: original.role ?? replacement.role,
        unit: replacement.unit ?? original.unit,
        isShared: original.isShared || replacement.isShared,
      }
    : replacement;
}

function getTermValue(term: Term | undefined): unknown {
  switch (term?.kind) {
    case 'amount':
      return term.value;
    case 'colour':
      return term.colour;
    case 'customer':
    case 'product':
      return term.match.values[0];
    default:
      return undefined;
  }
}

/** Removes the term after "not". When that term was said before, the words after it are a correction. */
function resolveNegations(terms: Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (term.kind !== 'negation') {
      return hasKind(terms[index - 1], 'negation') ? [] : [term];
    }
    const negatedValue = getTermValue(terms[index + 1]);
    const isCorrection =
      negatedValue === undefined ||
      terms
        .slice(0, index)
        .some(earlierTerm => getTermValue(earlierTerm) === negatedValue);
    return isCorrection ? [{kind: 'correction'}] : [];
  });
}

/**
 * The term after "no" or 不对 replaces the last term for the same field. Further terms replace their counterparts too,
 * for as long as they repeat the order of the original words.
 */
export function applyCorrections(terms: Term[]): Term[] {
  const correctedTerms: Term[] = [];
  let isCorrectionPending = false;
  let replacedIndex = -1;
  for (const term of resolveNegations(terms)) {
    if (term.kind === 'correction') {
      isCorrectionPending = true;
      continue;
    }
    if (isCorrectionPending && hasKind(term, 'separator', 'unknown')) {
      continue;
    }
    if (isCorrectionPending) {
      replacedIndex = correctedTerms.findLastIndex(original =>
        fillsSameField(original, term),
      );
    } else if (replacedIndex >= 0) {
      const previousIndex = replacedIndex;
      replacedIndex = correctedTerms.findIndex(
        (original, index) =>
          index > previousIndex && fillsSameField(original, term),
      );
    }
    isCorrectionPending = false;
    if (replacedIndex >= 0) {
      correctedTerms[replacedIndex] = mergeReplacement(
        correctedTerms[replacedIndex],
        term,
      );
    } else {
      correctedTerms.push(term);
    }
  }
  return correctedTerms;
}
