import type {VoiceOrderResponse} from '../../../schemas/voiceOrder.js';
import type {CatalogueIndex} from '../catalogue/catalogueIndex.js';
import {parseOrder} from '../parseOrder.js';
import {UNRECOGNIZED_TEXT, tokenizeText} from '../tokens.js';
import type {RecognizedWord} from './speechRecognizer.js';

export const T = {doubt: -0.65, name: -2, share: 0.4, sentence: -2};

function sumDurations(words: RecognizedWord[]): number {
  return words.reduce((sum, word) => sum + word.durationSeconds, 0);
}

function isUnrecognized(word: RecognizedWord | undefined): boolean {
  return word?.text === UNRECOGNIZED_TEXT;
}

function isOffTopic(words: RecognizedWord[]): boolean {
  const totalSeconds = sumDurations(words);
  const meanScore =
    words.reduce((sum, word) => sum + word.score * word.durationSeconds, 0) /
    totalSeconds;
  return (
    sumDurations(words.filter(isUnrecognized)) / totalSeconds > T.share ||
    meanScore < T.sentence
  );
}

/** Converts the decoder's words to a transcript and a draft, discarding what fits the audio poorly. */
export function interpretWords(
  decodedWords: RecognizedWord[],
  catalogueIndex: CatalogueIndex,
): VoiceOrderResponse {
  const screenedWords = decodedWords.map(word =>
    word.wordClass === 'customer' && word.score < T.name
      ? {...word, text: UNRECOGNIZED_TEXT}
      : word,
  );
  const words = screenedWords.filter(
    (word, index) =>
      !(isUnrecognized(word) && isUnrecognized(screenedWords[index - 1])),
  );
  const tokens = words.flatMap(word =>
    tokenizeText(word.text, word.score < T.doubt),
  );
  return {
    transcript: words.map(word => word.text).join(' '),
    draft: isOffTopic(screenedWords)
      ? null
      : parseOrder(tokens, catalogueIndex, true),
  };
}
