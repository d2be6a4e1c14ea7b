import {type Term, hasKind, isAmount, markDoubtful} from './terms.js';

/** Reads "30 yards, no, metres" as "30 metres". */
export function applyUnitCorrections(terms: Term[]): Term[] {
  const correctedTerms: Term[] = [];
  for (const term of terms) {
    const originalIndex = correctedTerms.findLastIndex(
      other => !hasKind(other, 'separator', 'correction'),
    );
    const followsCorrection = correctedTerms
      .slice(originalIndex)
      .some(other => other.kind === 'correction');
    if (
      term.kind === 'unit' &&
      hasKind(correctedTerms[originalIndex], 'unit') &&
      followsCorrection
    ) {
      correctedTerms.splice(originalIndex);
    }
    correctedTerms.push(term);
  }
  return correctedTerms;
}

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

/** Marks the term before an unknown replacement, and before an unpunctuated 不是, which is either "not" or "no, it is". */
function markUnclearCorrections(terms: Term[]): Term[] {
  return terms.map((term, index) => {
    const followingTerms = terms
      .slice(index + 1)
      .filter(other => other.kind !== 'separator');
    const replacement = followingTerms.find(
      other => other.kind !== 'correction',
    );
    const isUnclear =
      (hasKind(followingTerms[0], 'correction') &&
        hasKind(replacement, 'unknown')) ||
      (hasKind(terms[index + 1], 'negation') &&
        terms[index + 2]?.kind === term.kind);
    return isUnclear ? markDoubtful(term) : term;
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
  for (const term of resolveNegations(markUnclearCorrections(terms))) {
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
