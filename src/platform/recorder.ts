import type {LocalFile} from './files';

export interface RecordingProgress {
  /** The input level, from 0 (−60 dBFS or less) to 1 (0 dBFS). */
  level: number;
  durationMs: number;
}

export type RecordingStartResult =
  | {status: 'started'}
  | {status: 'denied'}
  /** The microphone is missing or in use, as during a call. */
  | {status: 'unavailable'};

export type RecordingStopResult =
  | {status: 'recorded'; file: LocalFile<'audio/mp4' | 'audio/wav'>}
  /** No recording was active, or it stopped before its first sample. */
  | {status: 'empty'};

/** Records one mono clip at a time. The caller enforces the duration limit. */
export interface Recorder {
  /** Requests permission, then calls `onProgress` about ten times a second. */
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<RecordingStartResult>;
  /** The returned file is valid until the next `startRecording`. */
  stopRecording(): Promise<RecordingStopResult>;
  /** Discards the active recording, if there is one. */
  cancelRecording(): Promise<void>;
}
