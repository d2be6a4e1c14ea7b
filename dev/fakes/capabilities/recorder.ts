import type {
  Recorder,
  RecordingProgress,
  RecordingStartResult,
  RecordingStopResult,
} from '../../../src/platform/recorder';
import {ResultQueue} from './resultQueue';

export class FakeRecorder implements Recorder {
  readonly startResults = new ResultQueue<RecordingStartResult>(() => ({
    status: 'started',
  }));
  readonly stopResults = new ResultQueue<RecordingStopResult>(() => ({
    status: 'empty',
  }));
  cancelledCount = 0;
  private onProgress: ((progress: RecordingProgress) => void) | null = null;

  get isRecording(): boolean {
    return this.onProgress !== null;
  }

  emitProgress(progress: RecordingProgress): void {
    if (!this.onProgress) {
      throw new Error('emitProgress requires an active recording');
    }
    this.onProgress(progress);
  }

  async startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<RecordingStartResult> {
    const result = this.startResults.dequeue();
    this.onProgress = result.status === 'started' ? onProgress : null;
    return result;
  }

  async stopRecording(): Promise<RecordingStopResult> {
    if (!this.isRecording) {
      return {status: 'empty'};
    }
    this.onProgress = null;
    return this.stopResults.dequeue();
  }

  async cancelRecording(): Promise<void> {
    if (this.isRecording) {
      this.onProgress = null;
      this.cancelledCount += 1;
    }
  }
}
