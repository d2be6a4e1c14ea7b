import {useEffect, useState} from 'react';
import {useCapabilities} from '../../context/runtimeContext';
import {AppError} from '../../domain/errors';
import {useAction} from '../../hooks/useAction';
import {useIsMounted} from '../../hooks/useIsMounted';
import {useSettingsPrompt} from '../../hooks/useSettingsPrompt';
import type {LocalFile} from '../../platform/files';
import type {RecordingProgress} from '../../platform/recorder';

/** Just under the server's limit of 30 seconds. */
const MAX_DURATION_MS = 29_000;

export interface Recording {
  /** Null unless the microphone is on. */
  progress: RecordingProgress | null;
  start(): void;
  stop(): void;
  cancel(): void;
}

export function useRecording(
  onRecorded: (file: LocalFile) => Promise<void>,
): Recording {
  const {recorder} = useCapabilities();
  const promptForSettings = useSettingsPrompt();
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const isMounted = useIsMounted();

  const cancel = useAction(async () => {
    await recorder.cancelRecording();
    setProgress(null);
  });
  const stop = useAction(async () => {
    const result = await recorder.stopRecording();
    setProgress(null);
    if (result.status === 'empty') {
      throw new AppError('silentRecording');
    }
    await onRecorded(result.file);
  });
  const start = useAction(async () => {
    const {status} = await recorder.startRecording(update =>
      update.durationMs < MAX_DURATION_MS ? setProgress(update) : stop.run(),
    );
    if (!isMounted()) {
      await recorder.cancelRecording();
    } else if (status === 'started') {
      setProgress({level: 0, durationMs: 0});
    } else if (status === 'denied') {
      await promptForSettings('microphone');
    } else {
      throw new AppError('microphoneUnavailable');
    }
  });

  useEffect(
    () => () => {
      recorder.cancelRecording();
    },
    [recorder],
  );
  return {progress, start: start.run, stop: stop.run, cancel: cancel.run};
}
