import {type BackupStep, runBackup} from '../../sync/backup';
import type {Runtime} from '../runtime';

export function backUpNow(
  runtime: Runtime,
  onStep: (step: BackupStep) => void,
): Promise<void> {
  const syncEngine = runtime.getSyncEngine();
  return runBackup({
    workspace: runtime.getWorkspace(),
    client: runtime.client,
    syncRecords: () => syncEngine.syncNow(),
    uploadMedia: () => syncEngine.syncNow(),
    onStep,
  });
}
