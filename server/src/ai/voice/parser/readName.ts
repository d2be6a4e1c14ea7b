import {distance} from 'fastest-levenshtein';
import type {CatalogueIndex} from '../catalogue/catalogueIndex.js';
import {MAX_NAME_WORD_COUNT, removeTitle} from '../catalogue/partialNames.js';
import {
  CHINESE_DIGITS,
  ENGLISH_NUMBER_WORDS,
  isNumeral,
} from '../numbers/numberWords.js';
import {
  SEPARATOR_TEXT,
  UNRECOGNIZED_TEXT,
  isAlphanumeric,
  isChinese,
} from '../tokens.js';
import {readKeyword, startsWithMeasureWord} from './keywords.js';
import type {
  ColourTerm,
  CustomerTerm,
  ProductTerm,
  TermReading,
} from './terms.js';

export interface ScanOptions {
  catalogueIndex: CatalogueIndex;
  /** Whether the words come from the speech decoder. */
  isSpoken: boolean;
}

interface RankedName<NameTerm = ColourTerm | CustomerTerm | ProductTerm> {
  term: NameTerm;
  rank: number;
}

const MIN_CORRECTED_WORD_LENGTH = 5;

function findColourOrProduct(
  words: string[],
  {catalogueIndex, isSpoken}: ScanOptions,
): RankedName<ColourTerm | ProductTerm> | null {
  const colourMatch = catalogueIndex.colours.findName(words);
  const match = catalogueIndex.products.findName(words, isSpoken);
  const colour = colourMatch?.values[0];
  if (colourMatch && colour && (!match || colourMatch.rank < match.rank)) {
    return {
      term: {kind: 'colour', colour, isDoubtful: colourMatch.rank > 0},
      rank: colourMatch.rank,
    };
  }
  return (
    match && {
      term: {kind: 'product', match, isDoubtful: match.rank > 0},
      rank: match.rank,
    }
  );
}

function findCustomer(
  words: string[],
  {catalogueIndex: {customers}, isSpoken}: ScanOptions,
): RankedName<CustomerTerm> | null {
  const untitledWords = removeTitle(words);
  const hasTitle = untitledWords.length < words.length;
  const [match] = [words, untitledWords]
    .flatMap(name => customers.findName(name, isSpoken) ?? [])
    .sort((left, right) => left.rank - right.rank);
  return match
    ? {
        term: {kind: 'customer', match, hasTitle, isDoubtful: match.rank > 0},
        rank: match.rank,
      }
    : null;
}

function findName(words: string[], options: ScanOptions): RankedName | null {
  const customer = findCustomer(words, options);
  const homonym = findColourOrProduct(words, options);
  if (!customer || !homonym) {
    return customer ?? homonym;
  }
  const isSpelledDifferently = customer.rank > homonym.rank + 1;
  return isSpelledDifferently
    ? homonym
    : {
        term: {...customer.term, homonym: homonym.term},
        rank: Math.min(customer.rank, homonym.rank),
      };
}

function isNumberWord(word: string): boolean {
  return (
    isNumeral(word) ||
    ENGLISH_NUMBER_WORDS.has(word) ||
    CHINESE_DIGITS.has(word) ||
    '十百千'.includes(word)
  );
}

export function isReservedWord(word: string): boolean {
  return isNumberWord(word) || readKeyword([word]) !== null;
}

/** Whether `words` may match a name partially or by sound, without taking a word from a neighbouring term. */
function allowsLooseMatch(words: string[], {term, rank}: RankedName): boolean {
  const outerWords = [words[0] ?? '', words.at(-1) ?? ''];
  if (words.includes(SEPARATOR_TEXT)) {
    return false;
  }
  // The short name of a business may consist of reserved words, as 三和 does.
  const isShortName =
    term.kind === 'customer' &&
    rank === 1 &&
    !words.every(isNumberWord) &&
    !startsWithMeasureWord(words.slice(-1));
  return words.every(isChinese)
    ? words.length > 1 && (isShortName || !words.every(isReservedWord))
    : !words.every(isReservedWord) &&
        !outerWords.some(word => readKeyword([word]));
}

/** Reads the longest name of a customer, a product or a colour. */
export function readName(
  words: string[],
  options: ScanOptions,
): TermReading | null {
  for (
    let wordCount = Math.min(words.length, MAX_NAME_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const nameWords = words.slice(0, wordCount);
    const lastWord = nameWords.at(-1) ?? '';
    const endsInAmount =
      isNumberWord(lastWord) && startsWithMeasureWord(words.slice(wordCount));
    if (
      endsInAmount ||
      ![words[0] ?? '', lastWord].every(isAlphanumeric) ||
      nameWords.includes(UNRECOGNIZED_TEXT)
    ) {
      continue;
    }
    const name = findName(nameWords, options);
    if (name && (name.rank === 0 || allowsLooseMatch(nameWords, name))) {
      return {term: name.term, wordCount};
    }
  }
  return null;
}

/** Returns the word of a product name or a colour that is one edit away from `word`. */
export function correctSpelling(
  word: string,
  {vocabulary}: CatalogueIndex,
): string | undefined {
  return word.length < MIN_CORRECTED_WORD_LENGTH
    ? undefined
    : vocabulary.find(
        candidate =>
          candidate[0] === word[0] && distance(candidate, word) === 1,
      );
}
