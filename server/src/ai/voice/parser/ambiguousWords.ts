import {type Term, createAmount, hasKind, isAmount} from './terms.js';
import {POUND} from './units.js';

function followsQuantity(precedingTerms: Term[]): boolean {
  const amountIndex = precedingTerms.findLastIndex(isAmount);
  return (
    amountIndex >= 0 &&
    hasKind(precedingTerms[amountIndex + 1], 'unit', 'roll', 'separator')
  );
}

/** "A" and 一 mean "per" between a price and a unit, and 1 before any other unit. */
function resolveArticle(term: Term, index: number, terms: Term[]): Term[] {
  const nextTerm = terms[index + 1];
  const isChineseOne =
    isAmount(term) &&
    term.value === 1 &&
    (term.isChinese || (nextTerm?.kind === 'unit' && nextTerm.isChinese));
  if (term.kind !== 'article' && !isChineseOne) {
    return [term];
  }
  const precedesUnit = hasKind(terms[index + 1], 'unit');
  const followsPrice = hasKind(
    terms[index - 1],
    'amount',
    'currency',
    'tenth',
    'hundredth',
  );
  // In 五十斤，一斤十六块 the line already has a quantity.
  const precedesPrice =
    isAmount(terms[index + 2]) &&
    !hasKind(terms[index + 3], 'unit') &&
    followsQuantity(terms.slice(0, index));
  if (precedesUnit && (followsPrice || precedesPrice)) {
    return [{kind: 'per'}];
  }
  if (hasKind(terms[index - 1], 'unit') && hasKind(terms[index + 1], 'roll')) {
    return [{kind: 'each'}];
  }
  if (isChineseOne) {
    return [term];
  }
  return hasKind(terms[index + 1], 'unit', 'roll') ? [createAmount(1)] : [];
}

function resolvePound(term: Term, index: number, terms: Term[]): Term {
  const isCurrency =
    term.kind === 'unit' &&
    term.unit === POUND &&
    (hasKind(terms[index - 2], 'priceMarker', 'paidMarker') ||
      hasKind(terms[index + 1], 'per', 'article'));
  return isCurrency ? {kind: 'currency'} : term;
}

/** Decides by position whether a word such as "Brown" is a customer or a colour. */
function resolveHomonym(term: Term, index: number, terms: Term[]): Term {
  if (
    term.kind !== 'customer' ||
    !term.homonym ||
    hasKind(terms[index - 1], 'customerMarker')
  ) {
    return term;
  }
  const {homonym} = term;
  const hasOtherCustomer = terms.some(
    (other, otherIndex) =>
      other.kind === 'customer' &&
      (!other.homonym || hasKind(terms[otherIndex - 1], 'customerMarker')),
  );
  const isPartOfLine =
    homonym.kind === 'colour'
      ? hasKind(terms[index + 1], 'product')
      : !terms.some(other => other.kind === 'product');
  return index > 0 || hasOtherCustomer || isPartOfLine ? homonym : term;
}

/** Reads "colour 32", "32号色" and "#32" as a colour, and an unmatched number after "code" as an unknown product. */
function resolveLabelledNumber(term: Term, index: number, terms: Term[]): Term {
  const [previousTerm, nextTerm] = [terms[index - 1], terms[index + 1]];
  if (!isAmount(term) || hasKind(nextTerm, 'unit', 'roll')) {
    return term;
  }
  if (hasKind(previousTerm, 'codeMarker')) {
    return {kind: 'unknown'};
  }
  const isFirstCode =
    term.codeMatches &&
    !terms
      .slice(0, index)
      .some(
        other =>
          other.kind === 'product' || (isAmount(other) && other.codeMatches),
      );
  const hasNumberSign =
    (hasKind(nextTerm, 'colourSuffix', 'numberSign') &&
      !(hasKind(nextTerm, 'numberSign') && term.codeMatches)) ||
    (hasKind(previousTerm, 'numberSign') && !isColourNumber(terms[index - 2]));
  return hasKind(previousTerm, 'colourMarker') ||
    (hasNumberSign && !isFirstCode)
    ? {
        kind: 'colour',
        colour: term.digits ?? String(term.value),
        isDoubtful: term.isDoubtful,
      }
    : term;
}

function isColourNumber(term: Term | undefined): boolean {
  return isAmount(term) && !term.codeMatches;
}

/** "No" starts a correction, except in a phrase such as "no discount" or 不含税. */
function resolveDenial(term: Term, index: number, terms: Term[]): Term {
  if (term.kind !== 'denial') {
    return term;
  }
  return {
    kind: hasKind(terms[index + 1], 'unknown', 'otherMarker', 'paidMarker')
      ? 'separator'
      : 'correction',
  };
}

export function resolveAmbiguousWords(terms: Term[]): Term[] {
  return terms
    .map(resolveLabelledNumber)
    .map(resolveDenial)
    .map(resolvePound)
    .flatMap(resolveArticle)
    .map(resolveHomonym);
}
