import {toBlob} from 'html-to-image';
import type {ViewCapture} from '../../../src/platform/viewCapture';

export const previewViewCapture: ViewCapture = {
  async capturePng({current: element}) {
    // In react-native-web, the ref of a View is its DOM element.
    if (!(element instanceof HTMLElement)) {
      throw new TypeError('viewRef must refer to a mounted View');
    }
    const blob = await toBlob(element, {pixelRatio: 2});
    if (!blob) {
      throw new Error('the view of viewRef has no area to capture');
    }
    return {uri: URL.createObjectURL(blob), mimeType: 'image/png'};
  },
};
