import type {LocalFile} from './files';

export type ImageSource = 'camera' | 'gallery';

export type ImageMimeType = 'image/jpeg' | 'image/png';

export type ImagePickResult =
  | {status: 'picked'; file: LocalFile<ImageMimeType>}
  | {status: 'cancelled'}
  /** Camera permission was denied. The gallery needs no permission. */
  | {status: 'denied'}
  /** The device has no camera. */
  | {status: 'unavailable'}
  /** The image could not be converted to a JPEG or PNG within the limit. */
  | {status: 'unsupported'};

export interface ImagePicker {
  /** Returns a temporary JPEG or PNG file within the 10 MB media limit. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}
