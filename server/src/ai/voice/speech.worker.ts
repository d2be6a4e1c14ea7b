import {LRUCache} from 'lru-cache';
import {ApiError, type ErrorBody} from '../../errors.js';
import type {VoiceOrderResponse} from '../../schemas/voiceOrder.js';
import {decodeAudio} from './audio/decodeAudio.js';
import {extractSpeech} from './audio/extractSpeech.js';
import type {Catalogue} from './catalogue/catalogue.js';
import {
  type CatalogueIndex,
  indexCatalogue,
} from './catalogue/catalogueIndex.js';
import {interpretWords} from './speech/interpretWords.js';
import {SpeechRecognizer} from './speech/speechRecognizer.js';

export interface SpeechTask {
  content: Uint8Array;
  catalogueJson: string;
}

/** An `ApiError` is returned as a value, because a thrown error loses its class between threads. */
export type SpeechResult = VoiceOrderResponse | {error: ErrorBody};

interface CompiledCatalogue {
  recognizer: SpeechRecognizer;
  catalogueIndex: CatalogueIndex;
}

/** Keyed by the catalogue's content, so a change needs no invalidation. */
const catalogueCache = new LRUCache<string, CompiledCatalogue>({
  max: 3,
  async fetchMethod(catalogueJson) {
    const catalogue: Catalogue = JSON.parse(catalogueJson);
    return {
      recognizer: await SpeechRecognizer.createForCatalogue(catalogue),
      catalogueIndex: indexCatalogue(catalogue),
    };
  },
});

export default async function recognizeOrder({
  content,
  catalogueJson,
}: SpeechTask): Promise<SpeechResult> {
  try {
    const speech = extractSpeech(await decodeAudio(content));
    const {recognizer, catalogueIndex} =
      await catalogueCache.forceFetch(catalogueJson);
    return interpretWords(
      await recognizer.recognizeWords(speech),
      catalogueIndex,
    );
  } catch (error) {
    if (error instanceof ApiError) {
      return {error: error.toBody()};
    }
    // The decoder's state is unknown after an error.
    catalogueCache.delete(catalogueJson);
    throw error;
  }
}
