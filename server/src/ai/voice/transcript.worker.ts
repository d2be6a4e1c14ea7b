import {LRUCache} from 'lru-cache';
import type {VoiceOrderResponse} from '../../schemas/voiceOrder.js';
import {
  type CatalogueIndex,
  indexCatalogue,
} from './catalogue/catalogueIndex.js';
import {parseOrder} from './parseOrder.js';
import {tokenizeText} from './tokens.js';

export interface TranscriptTask {
  transcript: string;
  catalogueJson: string;
}

/** Keyed by the catalogue's content, so a change needs no invalidation. */
const indexCache = new LRUCache<string, CatalogueIndex>({
  max: 8,
  memoMethod: catalogueJson => indexCatalogue(JSON.parse(catalogueJson)),
});

export default function parseTranscript({
  transcript,
  catalogueJson,
}: TranscriptTask): VoiceOrderResponse {
  const catalogueIndex = indexCache.memo(catalogueJson);
  return {
    transcript,
    draft: parseOrder(tokenizeText(transcript), catalogueIndex),
  };
}
