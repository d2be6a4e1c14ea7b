import type {LocalFile} from '../../../src/platform/files';
import type {ShareResult, Sharing} from '../../../src/platform/sharing';
import {ResultQueue} from './resultQueue';

export class FakeSharing implements Sharing {
  readonly results = new ResultQueue<ShareResult>(() => ({status: 'shared'}));
  readonly sharedFiles: (LocalFile & {fileName: string})[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: LocalFile, fileName: string): Promise<ShareResult> {
    this.sharedFiles.push({...file, fileName});
    return this.results.dequeue();
  }

  async shareText(text: string): Promise<ShareResult> {
    this.sharedTexts.push(text);
    return this.results.dequeue();
  }
}
