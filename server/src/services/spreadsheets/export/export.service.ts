import type {ExportSheet} from '../../../schemas/workbookExport.js';
import type {WorkerDefinition, WorkerPools} from '../../../workerPools.js';

const exportWorker: WorkerDefinition = {
  moduleUrl: new URL('./export.worker.js', import.meta.url),
  timeoutMs: 60_000,
  maxThreads: 1,
  maxQueueLength: 4,
};

export function exportWorkbook(
  workers: WorkerPools,
  sheets: ExportSheet[],
): Promise<Uint8Array> {
  return workers.runTask(exportWorker, sheets);
}
