import {
  JPEG_QUALITY,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_DIMENSION,
} from '../../../src/platform/imageLimits';
import type {
  ImageMimeType,
  ImagePicker,
} from '../../../src/platform/imagePicker';
import {chooseFile} from './browserFiles';

function resizeImage(image: ImageBitmap, type: ImageMimeType): Promise<Blob> {
  const longestSide = Math.max(image.width, image.height);
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / longestSide);
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type, quality: JPEG_QUALITY});
}

/** Opens the file chooser for both sources, and resizes as a phone does. */
export const previewImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) {
      return {status: 'cancelled'};
    }
    const image = await createImageBitmap(file).catch(() => null);
    if (!image) {
      return {status: 'unsupported'};
    }
    const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
    const blob = await resizeImage(image, mimeType);
    if (blob.size > MAX_IMAGE_BYTES) {
      return {status: 'unsupported'};
    }
    return {status: 'picked', file: {uri: URL.createObjectURL(blob), mimeType}};
  },
};
