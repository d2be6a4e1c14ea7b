import type {CatalogueIndex} from '../catalogue/catalogueIndex.js';
import {buildCodeKey} from '../catalogue/nameKeys.js';
import {isNumeral} from '../numbers/numberWords.js';
import {SEPARATOR_TEXT, type Token, isAlphanumeric} from '../tokens.js';
import {readKeyword, startsWithMeasureWord} from './keywords.js';
import {
  type Term,
  type TermReading,
  createAmount,
  createProductTerm,
  hasKind,
  hasRole,
  isAmount,
} from './terms.js';

const MAX_CODE_WORD_COUNT = 10;
/** A shorter number is a code only after a word such as "code". */
const MIN_UNMARKED_CODE_LENGTH = 3;

function continuesAmount(words: string[]): boolean {
  const isPerUnit =
    hasKind(readKeyword(words)?.term, 'per', 'article') &&
    startsWithMeasureWord(words.slice(1));
  return (
    isPerUnit ||
    startsWithMeasureWord(words) ||
    /^(?:hundred|thousand|point|[百千万点])$/.test(words[0] ?? '')
  );
}

/** Reads a product code. A code that could also be a quantity stays an amount until `resolveProductCodes`. */
export function readProductCode(
  words: string[],
  previousTerm: Term | undefined,
  {productsByCode}: CatalogueIndex,
): TermReading | null {
  if (
    hasKind(
      previousTerm,
      'priceMarker',
      'paidMarker',
      'currencySymbol',
      'colourMarker',
    ) ||
    !isAlphanumeric(words[0] ?? '')
  ) {
    return null;
  }
  for (
    let wordCount = Math.min(words.length, MAX_CODE_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const codeWords = words.slice(0, wordCount);
    const key = buildCodeKey(codeWords);
    const products = productsByCode.get(key);
    const hasPunctuation =
      codeWords.includes(SEPARATOR_TEXT) ||
      !isAlphanumeric(codeWords.at(-1) ?? '');
    if (
      !products ||
      hasPunctuation ||
      continuesAmount(words.slice(wordCount))
    ) {
      continue;
    }
    const isLong = key.length >= MIN_UNMARKED_CODE_LENGTH;
    const isSpelledOut =
      wordCount === key.length && isLong && !isNumeral(words[0]);
    const hasLetters = /\D/.test(key) && key.length > 1;
    if (hasKind(previousTerm, 'codeMarker') || hasLetters || isSpelledOut) {
      return {term: createProductTerm(products), wordCount};
    }
    if (isLong) {
      const value = Number(key);
      const decimalValue = wordCount > 1 ? value / 100 : undefined;
      return {
        term: {...createAmount(value), decimalValue, codeMatches: products},
        wordCount,
      };
    }
  }
  return null;
}

/** Dictation joins a product code and a colour number, as in 801232号色. */
export function splitJoinedCodes(
  tokens: Token[],
  {productsByCode}: CatalogueIndex,
): Token[] {
  return tokens.flatMap((token, index) => {
    const {text} = token;
    const isJoined =
      /^\d{5,}$/.test(text) &&
      tokens[index + 1]?.text === '号' &&
      !productsByCode.has(text);
    const code =
      isJoined &&
      [1, 2, 3]
        .map(length => text.slice(0, -length))
        .find(prefix => productsByCode.has(prefix));
    return code
      ? [code, SEPARATOR_TEXT, text.slice(code.length)].map(part => ({
          text: part,
          isDoubtful: true,
        }))
      : [token];
  });
}

function isSignificant(term: Term): boolean {
  return !hasKind(term, 'colour', 'separator', 'unknown', 'customer');
}

function isProductCode(terms: Term[], index: number): boolean {
  const term = terms[index];
  if (!isAmount(term) || term.role !== null || !term.codeMatches) {
    return false;
  }
  const precedingTerms = terms.slice(0, index).filter(isSignificant);
  const previousTerm = precedingTerms.at(-1);
  const nextTerm = terms.slice(index + 1).find(isSignificant);
  const neighbour = [previousTerm, nextTerm].find(
    other => other?.kind === 'product',
  );
  if (hasRole(nextTerm, 'quantity', 'rollCount')) {
    return true;
  }
  const isCorrectedAmount =
    hasKind(previousTerm, 'correction') &&
    isAmount(precedingTerms.findLast(other => other.kind !== 'correction'));
  const followsLastLine =
    hasRole(previousTerm, 'price', 'paid') &&
    !nextTerm &&
    precedingTerms.some(other => other.kind === 'product');
  if (isCorrectedAmount || followsLastLine) {
    return false;
  }
  if (neighbour) {
    return term.codeMatches.some(product =>
      neighbour.match.values.includes(product),
    );
  }
  return (
    !hasRole(previousTerm, null) &&
    !(
      hasRole(previousTerm, 'quantity') &&
      hasKind(precedingTerms.at(-2), 'product')
    )
  );
}

/** Converts a number that equals a product code to that product, unless its position makes it a quantity or a price. */
export function resolveProductCodes(terms: Term[]): Term[] {
  const resolvedTerms = [...terms];
  for (const [index, term] of terms.entries()) {
    if (isAmount(term) && isProductCode(resolvedTerms, index)) {
      resolvedTerms[index] = createProductTerm(
        term.codeMatches ?? [],
        term.isDoubtful,
      );
    } else if (
      isAmount(term) &&
      term.role === null &&
      (term.digits?.length ?? 0) > MIN_UNMARKED_CODE_LENGTH
    ) {
      resolvedTerms[index] = {kind: 'unknown'};
    }
  }
  return resolvedTerms;
}
