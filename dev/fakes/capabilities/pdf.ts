import type {LocalFile} from '../../../src/platform/files';
import type {Pdf} from '../../../src/platform/pdf';
import type {FakeFiles} from './files';
import {ResultQueue} from './resultQueue';

/** By default the output holds only a PDF header and trailer. */
export class FakePdf implements Pdf {
  readonly results: ResultQueue<LocalFile>;
  readonly renderedHtml: string[] = [];

  constructor(files: FakeFiles) {
    this.results = new ResultQueue<LocalFile>(() =>
      files.createFile('%PDF-1.4\n%%EOF\n', 'application/pdf'),
    );
  }

  async renderHtml(html: string): Promise<LocalFile> {
    this.renderedHtml.push(html);
    return this.results.dequeue();
  }
}
