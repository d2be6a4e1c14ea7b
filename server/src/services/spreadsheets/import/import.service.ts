import type {ServerContext} from '../../../context.js';
import {ApiError} from '../../../errors.js';
import type {WorkerDefinition} from '../../../workerPools.js';
import type {PreviewRequest} from './createPreview.js';
import type {PreviewTaskResult} from './import.worker.js';

const importWorker: WorkerDefinition = {
  moduleUrl: new URL('./import.worker.js', import.meta.url),
  timeoutMs: 45_000,
  maxThreads: 2,
  maxQueueLength: 8,
};

/** Returns the preview as JSON text, so that the event loop never handles its rows. */
export async function previewImport(
  {database, workers}: ServerContext,
  shopId: string,
  request: Omit<PreviewRequest, 'currency'>,
): Promise<string> {
  const {currency} = await database('shop')
    .where({shopId})
    .first<{currency: string}>('currency');
  const result = await workers.runTask<PreviewRequest, PreviewTaskResult>(
    importWorker,
    {...request, currency},
  );
  if ('error' in result) {
    const {code, message, details} = result.error;
    throw new ApiError(code, message, details);
  }
  return result.json;
}
