import type {ServerContext} from '../../context.js';
import {ApiError} from '../../errors.js';
import type {VoiceOrderResponse} from '../../schemas/voiceOrder.js';
import type {WorkerDefinition, WorkerPools} from '../../workerPools.js';
import {selectCatalogueJson} from './catalogue/catalogue.js';
import type {SpeechResult, SpeechTask} from './speech.worker.js';
import type {TranscriptTask} from './transcript.worker.js';

type VoiceContext = Pick<ServerContext, 'database' | 'workers'>;

const speechWorker: WorkerDefinition = {
  moduleUrl: new URL('./speech.worker.js', import.meta.url),
  // Covers compiling the grammar of a large catalogue on a busy server.
  timeoutMs: 45_000,
  maxThreads: 2,
  maxQueueLength: 16,
};

/** A separate pool, so that a typed sentence never waits behind audio. */
const transcriptWorker: WorkerDefinition = {
  moduleUrl: new URL('./transcript.worker.js', import.meta.url),
  timeoutMs: 15_000,
  maxThreads: 1,
  maxQueueLength: 128,
};

export async function draftOrderFromTranscript(
  {database, workers}: VoiceContext,
  shopId: string,
  transcript: string,
): Promise<VoiceOrderResponse> {
  return workers.runTask<TranscriptTask, VoiceOrderResponse>(transcriptWorker, {
    transcript,
    catalogueJson: await selectCatalogueJson(database, shopId),
  });
}

export async function runSpeechTask(
  workers: WorkerPools,
  task: SpeechTask,
): Promise<VoiceOrderResponse> {
  const result = await workers.runTask<SpeechTask, SpeechResult>(
    speechWorker,
    task,
  );
  if ('error' in result) {
    const {code, message, details} = result.error;
    throw new ApiError(code, message, details);
  }
  return result;
}

export async function draftOrderFromAudio(
  {database, workers}: VoiceContext,
  shopId: string,
  content: Buffer,
): Promise<VoiceOrderResponse> {
  return runSpeechTask(workers, {
    content,
    catalogueJson: await selectCatalogueJson(database, shopId),
  });
}
