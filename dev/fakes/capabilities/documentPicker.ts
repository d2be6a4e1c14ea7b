import type {
  DocumentPicker,
  DocumentPickResult,
} from '../../../src/platform/documentPicker';
import {ResultQueue} from './resultQueue';

export class FakeDocumentPicker implements DocumentPicker {
  readonly results = new ResultQueue<DocumentPickResult>(() => ({
    status: 'cancelled',
  }));
  requestCount = 0;

  async pickSpreadsheet(): Promise<DocumentPickResult> {
    this.requestCount += 1;
    return this.results.dequeue();
  }
}
