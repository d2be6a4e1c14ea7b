import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {JPEG_QUALITY, MAX_IMAGE_DIMENSION} from '../imageLimits';
import type {ImagePicker} from '../imagePicker';
import {nativeFiles} from './files';
import {parseImageResponse} from './parseImageResponse';
import {requestCameraPermission} from './permissions';
import {waitForDuration} from './timers';

/** iOS reports a gallery pick while the picker still slides away. A sheet that closed by then could stay presented. */
const GALLERY_DISMISSAL_MS = 600;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_DIMENSION,
  maxHeight: MAX_IMAGE_DIMENSION,
  // A quality below 1 makes both systems re-encode HEIC and WebP as JPEG.
  quality: JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
};

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera') {
      // The library does not request the permission itself.
      const permission = await requestCameraPermission();
      if (permission !== 'granted') {
        return {status: permission};
      }
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    if (Platform.OS === 'ios' && source === 'gallery') {
      await waitForDuration(GALLERY_DISMISSAL_MS);
    }
    return parseImageResponse(response, nativeFiles);
  },
};
