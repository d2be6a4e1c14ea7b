import type {LocalFile} from '../../../src/platform/files';
import type {ViewCapture, ViewRef} from '../../../src/platform/viewCapture';
import type {FakeFiles} from './files';
import {ResultQueue} from './resultQueue';

const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

/** By default the output holds only the PNG signature. */
export class FakeViewCapture implements ViewCapture {
  readonly results: ResultQueue<LocalFile<'image/png'>>;
  readonly capturedViews: ViewRef[] = [];

  constructor(files: FakeFiles) {
    this.results = new ResultQueue(() =>
      files.createFile(PNG_SIGNATURE, 'image/png'),
    );
  }

  async capturePng(viewRef: ViewRef): Promise<LocalFile<'image/png'>> {
    this.capturedViews.push(viewRef);
    return this.results.dequeue();
  }
}
