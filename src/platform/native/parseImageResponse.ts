import type {ImagePickerResponse} from 'react-native-image-picker';
import type {Files} from '../files';
import {MAX_IMAGE_BYTES} from '../imageLimits';
import type {ImageMimeType, ImagePickResult} from '../imagePicker';

const FILE_SIGNATURES: {mimeType: ImageMimeType; prefix: number[]}[] = [
  {mimeType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff]},
  {mimeType: 'image/png', prefix: [0x89, 0x50, 0x4e, 0x47]},
];

/**
 * Converts the picker's `response` to a result. The MIME type comes from the
 * file's signature: the library reports `image/jpg` on iOS, and the original
 * type for a HEIC or WebP image that it re-encoded as JPEG on Android.
 */
export async function parseImageResponse(
  response: ImagePickerResponse,
  files: Pick<Files, 'readBytes'>,
): Promise<ImagePickResult> {
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'denied'};
  }
  if (response.errorCode === 'camera_unavailable') {
    return {status: 'unavailable'};
  }
  const uri = response.assets?.[0]?.uri;
  if (!uri) {
    return {status: 'unsupported'};
  }
  const bytes = await files.readBytes(uri);
  const signature = FILE_SIGNATURES.find(({prefix}) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  if (!signature || bytes.length > MAX_IMAGE_BYTES) {
    return {status: 'unsupported'};
  }
  return {status: 'picked', file: {uri, mimeType: signature.mimeType}};
}
