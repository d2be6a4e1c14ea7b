import type {ApiResponse, ApiRequest} from '../../models';
import type {ApiClient} from './client';
import {type SyncServer, createSyncServer} from './syncServer';

interface MediaFile {
  content: Uint8Array;
  contentType: string;
}

export interface OrderRecognizer {
  recognizeAudio(file: MediaFile): Promise<ApiResponse<'draftVoiceOrder'>>;
  parseTranscript(transcript: string): Promise<ApiResponse<'draftVoiceOrder'>>;
}

export interface LabelReader {
  readLabel(file: MediaFile): Promise<ApiResponse<'recognizeFabricPhoto'>>;
}

export interface RestockAdvisor {
  suggestRestock(
    request: ApiRequest<'suggestRestock'>,
  ): Promise<ApiResponse<'suggestRestock'>>;
}

export interface PriceIndexSource {
  fetchPriceIndex(): Promise<ApiResponse<'getPriceIndex'>>;
}

/** The server features that tests can replace with the fakes in `dev/`. */
export interface RemoteServices {
  syncServer: SyncServer;
  orderRecognizer: OrderRecognizer;
  labelReader: LabelReader;
  restockAdvisor: RestockAdvisor;
  priceIndexSource: PriceIndexSource;
}

/** For the requests that have a local fallback. */
const SHORT_TIMEOUT_MS = 8000;
/** Covers the upload and the server's own timeout. */
const RECOGNITION_TIMEOUT_MS = 60_000;

export function createRemoteServices(client: ApiClient): RemoteServices {
  return {
    syncServer: createSyncServer(client),
    orderRecognizer: {
      recognizeAudio: file =>
        client.requestJson('post', '/ai/voice-order', {
          file,
          timeoutMs: RECOGNITION_TIMEOUT_MS,
        }),
      parseTranscript: transcript =>
        client.requestJson('post', '/ai/voice-order', {body: {transcript}}),
    },
    labelReader: {
      readLabel: file =>
        client.requestJson('post', '/ai/fabric-photo', {
          file,
          timeoutMs: RECOGNITION_TIMEOUT_MS,
        }),
    },
    restockAdvisor: {
      suggestRestock: body =>
        client.requestJson('post', '/ai/restock', {
          body,
          timeoutMs: SHORT_TIMEOUT_MS,
        }),
    },
    priceIndexSource: {
      fetchPriceIndex: () =>
        client.requestJson('get', '/price-index', {
          timeoutMs: SHORT_TIMEOUT_MS,
        }),
    },
  };
}
