import {Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '../viewCapture';
import {convertPathToUri} from './filePaths';

export const nativeViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const output = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      // The default iOS renderer returns a blank image for a very tall view.
      useRenderInContext: true,
    });
    // The library returns a path on iOS and a URI on Android.
    const uri = Platform.OS === 'ios' ? convertPathToUri(output) : output;
    return {uri, mimeType: 'image/png'};
  },
};
