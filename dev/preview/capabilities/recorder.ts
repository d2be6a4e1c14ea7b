import {Mutex} from 'async-mutex';
import encodeWav from 'audiobuffer-to-wav';
import type {
  Recorder,
  RecordingProgress,
  RecordingStartResult,
} from '../../../src/platform/recorder';
import {type AudioCapture, startCapture} from './audioCapture';
import {createBlobUri} from './browserFiles';

/** Records the browser's microphone as 16-bit WAV. */
export function createPreviewRecorder(): Recorder {
  // A stop or cancel that arrives during a start must run after it.
  const mutex = new Mutex();
  let capture: AudioCapture | null = null;

  async function stopActiveCapture(): Promise<AudioBuffer | null> {
    const audio = capture && (await capture.stopCapture());
    capture = null;
    return audio;
  }

  async function startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<RecordingStartResult> {
    await stopActiveCapture();
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: {channelCount: 1, noiseSuppression: false},
      });
      capture = startCapture(stream, onProgress);
      return {status: 'started'};
    } catch (error) {
      const isDenied =
        error instanceof DOMException && error.name === 'NotAllowedError';
      return {status: isDenied ? 'denied' : 'unavailable'};
    }
  }

  return {
    startRecording: onProgress =>
      mutex.runExclusive(() => startRecording(onProgress)),

    async stopRecording() {
      const audio = await mutex.runExclusive(stopActiveCapture);
      if (!audio) {
        return {status: 'empty'};
      }
      const uri = createBlobUri(new Uint8Array(encodeWav(audio)));
      return {status: 'recorded', file: {uri, mimeType: 'audio/wav'}};
    },

    async cancelRecording() {
      await mutex.runExclusive(stopActiveCapture);
    },
  };
}
