import type {
  ImagePicker,
  ImagePickResult,
  ImageSource,
} from '../../../src/platform/imagePicker';
import {ResultQueue} from './resultQueue';

export class FakeImagePicker implements ImagePicker {
  readonly results = new ResultQueue<ImagePickResult>(() => ({
    status: 'cancelled',
  }));
  readonly requestedSources: ImageSource[] = [];

  async pickImage(source: ImageSource): Promise<ImagePickResult> {
    this.requestedSources.push(source);
    return this.results.dequeue();
  }
}
