import type {Decoder} from 'soundswallower';
import type {MonoAudio} from '../audio/decodeAudio.js';
import type {Catalogue} from '../catalogue/catalogue.js';
import {createDecoder, createOrderDecoder, decodeSegments} from './decoder.js';
import {Lexicon} from './lexicon.js';
import {getPhoneDistance} from './phones.js';
import {type Vocabulary, buildVocabulary} from './vocabulary.js';
import type {VocabularyEntry} from './vocabularyEntries.js';

export interface RecognizedWord extends VocabularyEntry {
  durationSeconds: number;
  /** Log-probability per second, relative to the best state in each frame. 0 is a perfect fit. */
  score: number;
  /** Whether the word is a customer's name, and another customer's name sounds nearly the same. */
  hasSoundalike: boolean;
}

/** The decoder rounds a probability to three decimals, so a very poor fit is reported as 0. */
const MIN_PROBABILITY = 0.0005;

/** Decodes English speech against one catalogue. Its methods block, so it belongs in a worker thread. */
export class SpeechRecognizer {
  private constructor(
    private readonly vocabulary: Vocabulary,
    private readonly decoder: Decoder,
  ) {}

  static async createForCatalogue(
    catalogue: Catalogue,
  ): Promise<SpeechRecognizer> {
    const lexicon = new Lexicon(await createDecoder());
    const vocabulary = buildVocabulary(catalogue, lexicon);
    return new SpeechRecognizer(
      vocabulary,
      await createOrderDecoder(vocabulary),
    );
  }

  /** The result includes the pauses. */
  async recognizeWords(audio: MonoAudio): Promise<RecognizedWord[]> {
    const segments = await decodeSegments(this.decoder, audio);
    return segments.flatMap(({t: word, d: durationSeconds, p: probability}) => {
      const entry = this.vocabulary.get(word);
      const score =
        Math.log(Math.max(probability, MIN_PROBABILITY)) / durationSeconds;
      return entry
        ? {
            ...entry,
            durationSeconds,
            score,
            hasSoundalike: this.hasSoundalike(entry),
          }
        : [];
    });
  }

  private hasSoundalike({wordClass, text, phones}: VocabularyEntry): boolean {
    return (
      wordClass === 'customer' &&
      [...this.vocabulary.values()].some(
        other =>
          other.wordClass === wordClass &&
          other.text !== text &&
          getPhoneDistance(other.phones, phones) <= 1,
      )
    );
  }
}
