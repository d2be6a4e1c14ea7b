import type {media as english} from '../en/media';
import type {Translation} from '../messages';

export const media: Translation<typeof english> = {
  photo: '照片',
  add: '添加图片',
  change: '点按更换',
  camera: '拍照',
  gallery: '从相册选择',
  remove: '移除图片',
  errors: {
    cameraUnavailable: '这台手机没有相机，请从相册选择。',
    unsupportedImage: '这张图片无法使用，请选择 10 MB 以内的 JPEG 或 PNG。',
  },
};
