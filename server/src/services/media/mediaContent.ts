import sharp from 'sharp';
import {ApiError} from '../../errors.js';
import {
  MAX_MEDIA_BYTES,
  MAX_MEDIA_PIXELS,
  type MediaFile,
} from '../../schemas/media.js';

const MAGIC_BYTES_BY_CONTENT_TYPE = new Map([
  ['image/jpeg', Buffer.from('ffd8ff', 'hex')],
  ['image/png', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['application/pdf', Buffer.from('%PDF-')],
]);

/** Reads only the header, so an oversized image is never decoded. */
async function checkImageHeader(content: Buffer): Promise<void> {
  const {width, height} = await sharp(content, {limitInputPixels: false})
    .metadata()
    .catch(() => {
      throw new ApiError('unreadableFile', 'image header is corrupt');
    });
  if (width * height > MAX_MEDIA_PIXELS) {
    throw new ApiError(
      'limitExceeded',
      `image of ${width} x ${height} exceeds the limit of ${MAX_MEDIA_PIXELS} pixels`,
      {limit: MAX_MEDIA_PIXELS},
    );
  }
}

export async function checkMediaContent({
  contentType,
  content,
}: MediaFile): Promise<void> {
  if (content.length > MAX_MEDIA_BYTES) {
    throw new ApiError(
      'limitExceeded',
      `content exceeds the limit of ${MAX_MEDIA_BYTES} bytes`,
      {limit: MAX_MEDIA_BYTES},
    );
  }
  const magicBytes = MAGIC_BYTES_BY_CONTENT_TYPE.get(contentType);
  if (!magicBytes?.equals(content.subarray(0, magicBytes.length))) {
    throw new ApiError('unreadableFile', `content is not ${contentType}`);
  }
  if (contentType.startsWith('image/')) {
    await checkImageHeader(content);
  }
}
