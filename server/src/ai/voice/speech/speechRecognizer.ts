import {fileURLToPath} from 'node:url';
import createSoundSwallower, {
  type Decoder,
  type DictEntry,
} from 'soundswallower';
import type {MonoAudio} from '../audio/decodeAudio.js';
import type {Catalogue} from '../catalogue/catalogue.js';
import {buildGrammar} from './grammar.js';
import {Lexicon} from './lexicon.js';
import {
  type VocabularyEntry,
  type WordClass,
  buildVocabulary,
} from './vocabulary.js';

export interface RecognizedWord {
  text: string;
  /** Undefined for a word that is fixed in the grammar. */
  wordClass?: WordClass;
  durationSeconds: number;
  /** Acoustic log-probability per second. 0 is a perfect fit. */
  score: number;
}

const MODEL_DIRECTORY = fileURLToPath(
  new URL('model/en-us', import.meta.resolve('soundswallower')),
);
export const DECODER_CONFIG = {
  hmm: MODEL_DIRECTORY,
  // Scores every acoustic state, so that word scores do not depend on the grammar.
  compallsen: true,
  bestpath: false,
  loglevel: 'FATAL',
  beam: 1e-70,
  pbeam: 1e-70,
  wbeam: 1e-50,
  wip: 0.3,
};

const soundSwallower = await createSoundSwallower();

/** Decodes English speech against one catalogue. Its methods block, so it belongs in a worker thread. */
export class SpeechRecognizer {
  private constructor(
    private readonly decoder: Decoder,
    private readonly entriesByWord: Map<string, VocabularyEntry>,
  ) {}

  static async createForCatalogue(
    catalogue: Catalogue,
  ): Promise<SpeechRecognizer> {
    const decoder = new soundSwallower.Decoder(DECODER_CONFIG);
    await decoder.initialize();
    const vocabulary = buildVocabulary(catalogue, new Lexicon(decoder));
    for (const {word, phones} of vocabulary) {
      decoder.add_words([word, phones] satisfies DictEntry);
    }
    decoder.set_grammar(buildGrammar(vocabulary));
    return new SpeechRecognizer(
      decoder,
      new Map(vocabulary.map(entry => [entry.word, entry])),
    );
  }

  async recognizeWords({
    samples,
    sampleRate,
  }: MonoAudio): Promise<RecognizedWord[]> {
    const {decoder} = this;
    decoder.set_config('samprate', sampleRate);
    await decoder.reinitialize_audio();
    decoder.start();
    decoder.process_audio(samples, false, true);
    decoder.stop();
    const segments = decoder.get_text()
      ? (decoder.get_alignment().w ?? [])
      : [];
    return segments
      .filter(segment => /^[a-z]/.test(segment.t))
      .map(segment => {
        const word = segment.t.replace(/\(\d+\)$/, '');
        const entry = this.entriesByWord.get(word);
        return {
          text:
            entry?.text ??
            word.replace('meter', 'metre').replace('color', 'colour'),
          wordClass: entry?.wordClass,
          durationSeconds: segment.d,
          score: Math.log(segment.p) / segment.d,
        };
      });
  }

  releaseMemory(): void {
    this.decoder.delete();
  }
}
