import type {
  OrderDraft,
  VoiceOrderResponse,
} from '../../../schemas/voiceOrder.js';
import type {CatalogueIndex} from '../catalogue/catalogueIndex.js';
import {parseOrder} from '../parseOrder.js';
import {UNRECOGNIZED_TEXT, tokenizeText} from '../tokens.js';
import type {RecognizedWord} from './speechRecognizer.js';
import type {WordClass} from './vocabularyEntries.js';

const DOUBTFUL_WORD_SCORE = -0.42;
/** Stricter, because a name that the shop lacks often resembles one that it has. */
const DOUBTFUL_CUSTOMER_SCORE = -0.35;
const CLEAR_SENTENCE_SCORE = -0.31;
const MIN_SENTENCE_SCORE = -0.42;
const MAX_UNRECOGNIZED_SHARE = 0.4;
/** A name that scores this far below the mean of its sentence is taken for a name that the shop lacks. */
const MAX_SCORE_DEFICITS: Partial<Record<WordClass, number>> = {
  customer: 0.26,
  product: 0.33,
};
const NUMBER_CLASSES: WordClass[] = [
  'number',
  'priceNumber',
  'multiplier',
  'remainder',
  'fraction',
  'cents',
  'digit',
];

function sumDurations(words: RecognizedWord[]): number {
  return words.reduce((sum, word) => sum + word.durationSeconds, 0);
}

function getMeanScore(words: RecognizedWord[]): number {
  return (
    words.reduce((sum, word) => sum + word.score * word.durationSeconds, 0) /
    sumDurations(words)
  );
}

function isUnrecognized(word: RecognizedWord | undefined): boolean {
  return word?.text === UNRECOGNIZED_TEXT;
}

function rejectUnlikelyNames(words: RecognizedWord[]): RecognizedWord[] {
  const meanScore = getMeanScore(words);
  return words.map(word =>
    meanScore - word.score > (MAX_SCORE_DEFICITS[word.wordClass] ?? Infinity)
      ? {...word, text: UNRECOGNIZED_TEXT}
      : word,
  );
}

/** Writes a comma for the pause between two numbers, as in "at twenty, two hundred metres". */
function punctuateNumber(
  word: RecognizedWord,
  index: number,
  words: RecognizedWord[],
): RecognizedWord {
  const [nextClass, followingClass] = words
    .slice(index + 1, index + 3)
    .map(({wordClass}) => wordClass);
  const precedesNumber =
    nextClass === 'pause' &&
    (followingClass === 'number' || followingClass === 'multiplicand');
  return precedesNumber && NUMBER_CLASSES.includes(word.wordClass)
    ? {...word, text: `${word.text},`}
    : word;
}

/** "Fifteen" and "fifty eight" are always doubtful, because they differ so little from "fifty". */
function isDoubtful({
  score,
  hasSoundalike,
  text,
  wordClass,
}: RecognizedWord): boolean {
  const minScore =
    wordClass === 'customer' ? DOUBTFUL_CUSTOMER_SCORE : DOUBTFUL_WORD_SCORE;
  return score < minScore || hasSoundalike || /(?:teen|ty eight),?$/.test(text);
}

/** The grammar turns any speech into words of an order, so the worse they fit, the more complete the order must be. */
function isPlausibleOrder(
  words: RecognizedWord[],
  {lines}: OrderDraft,
): boolean {
  const meanScore = getMeanScore(words);
  const unrecognizedShare =
    sumDurations(words.filter(isUnrecognized)) / sumDurations(words);
  if (
    meanScore < MIN_SENTENCE_SCORE ||
    unrecognizedShare > MAX_UNRECOGNIZED_SHARE
  ) {
    return false;
  }
  const hasProduct = lines.some(
    line => line.productId !== null || line.productCandidates.length > 0,
  );
  const hasQuantity = words.some(word => word.wordClass === 'unit');
  const hasPrice = lines.some(line => line.unitPrice !== null);
  const hasColour = lines.some(line => line.colour !== null);
  if (meanScore < CLEAR_SENTENCE_SCORE) {
    return hasProduct && hasQuantity && (hasPrice || hasColour);
  }
  return (
    (hasProduct && hasQuantity) ||
    ((hasProduct || hasQuantity) && hasPrice && hasColour)
  );
}

/** Converts the decoder's words to a transcript and a draft, discarding what fits the audio poorly. */
export function interpretWords(
  decodedWords: RecognizedWord[],
  catalogueIndex: CatalogueIndex,
): VoiceOrderResponse {
  const screenedWords = rejectUnlikelyNames(
    decodedWords
      .map(punctuateNumber)
      .filter(word => word.wordClass !== 'pause'),
  );
  const words = screenedWords.filter(
    (word, index) =>
      !(isUnrecognized(word) && isUnrecognized(screenedWords[index - 1])),
  );
  const tokens = words.flatMap(word =>
    tokenizeText(word.text, isDoubtful(word)),
  );
  const draft = parseOrder(tokens, catalogueIndex, true);
  return {
    transcript: words.map(word => word.text).join(' '),
    draft: draft && isPlausibleOrder(screenedWords, draft) ? draft : null,
  };
}
