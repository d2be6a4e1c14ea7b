import type {Token} from '../tokens.js';
import {readKeyword, readMeasureHomophone} from './keywords.js';
import {readProductCode, splitJoinedCodes} from './productCodes.js';
import {
  readChineseAmount,
  readDigitSequence,
  readEnglishAmount,
} from './readAmount.js';
import {type ScanOptions, correctSpelling, readName} from './readName.js';
import {
  type Term,
  type TermReading,
  hasKind,
  isAmount,
  markDoubtful,
} from './terms.js';

const LOOKAHEAD_WORD_COUNT = 20;

/** Returns the longest reading. Among equally long ones, the first in the list has priority. */
function readTerm(
  words: string[],
  previousTerm: Term | undefined,
  options: ScanOptions,
): TermReading | undefined {
  const name = readName(words, options);
  const expectsCustomer =
    !previousTerm || previousTerm.kind === 'customerMarker';
  return [
    expectsCustomer && name?.term.kind === 'customer' ? name : null,
    readKeyword(words),
    readProductCode(words, previousTerm, options.catalogueIndex),
    readEnglishAmount(words, previousTerm),
    readChineseAmount(words),
    name,
  ]
    .filter(reading => reading !== null)
    .sort((left, right) => right.wordCount - left.wordCount)[0];
}

function readNextTerm(
  words: string[],
  previousTerm: Term | undefined,
  options: ScanOptions,
): TermReading {
  const keyword = readKeyword(words);
  // In 三十米白色, 米 is the unit and not the start of the colour 米白.
  if (
    isAmount(previousTerm) &&
    !previousTerm.codeMatches &&
    keyword?.term.kind === 'unit' &&
    (words[1] !== '色' || words[2] === '号')
  ) {
    return keyword;
  }
  const reading = readTerm(words, previousTerm, options);
  if (reading && hasKind(reading.term, 'product', 'customer')) {
    return reading;
  }
  const homophone = isAmount(previousTerm)
    ? readMeasureHomophone(words[0] ?? '')
    : null;
  return (
    readDigitSequence(words) ??
    reading ??
    homophone ?? {term: {kind: 'unknown'}, wordCount: 1}
  );
}

function correctToken(token: Token, options: ScanOptions): Token {
  const correctedText = readTerm([token.text], undefined, options)
    ? undefined
    : correctSpelling(token.text, options.catalogueIndex);
  return correctedText && token.text !== 'point'
    ? {text: correctedText, isDoubtful: true}
    : token;
}

/** Removes filler words. One becomes a separator where its neighbours would otherwise be read as one number or name. */
function removeFillers(terms: Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    if (term.kind !== 'filler') {
      return [term];
    }
    return hasKind(terms[index - 1], 'amount', 'unknown') &&
      hasKind(terms[index + 1], 'amount', 'customer')
      ? [{kind: 'separator'}]
      : [];
  });
}

export function scanTerms(rawTokens: Token[], options: ScanOptions): Term[] {
  const tokens = splitJoinedCodes(rawTokens, options.catalogueIndex).map(
    token => correctToken(token, options),
  );
  const words = tokens.map(token => token.text);
  const terms: Term[] = [];
  for (let index = 0; index < tokens.length;) {
    const {term, wordCount} = readNextTerm(
      words.slice(index, index + LOOKAHEAD_WORD_COUNT),
      terms.findLast(previousTerm => previousTerm.kind !== 'filler'),
      options,
    );
    const isDoubtful = tokens
      .slice(index, index + wordCount)
      .some(token => token.isDoubtful);
    terms.push(isDoubtful ? markDoubtful(term) : term);
    index += wordCount;
  }
  return removeFillers(terms);
}
