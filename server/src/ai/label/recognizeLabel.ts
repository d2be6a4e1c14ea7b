import sharp from 'sharp';
import {ApiError} from '../../errors.js';
import {type FabricLabel, MAX_PHOTO_PIXELS} from '../../schemas/fabricPhoto.js';
import type {WorkerDefinition, WorkerPools} from '../../workerPools.js';
import {parseLabel} from './parser/parseLabel.js';

const LABEL_WORKER: WorkerDefinition = {
  moduleUrl: new URL('./label.worker.js', import.meta.url),
  timeoutMs: 25_000,
  maxThreads: 2,
  maxQueueLength: 8,
};

const JPEG_OR_PNG_SIGNATURE = /^(?:ffd8ff|89504e47)/;

function createCorruptImageError(): ApiError {
  return new ApiError('unreadableFile', 'image is truncated or corrupt', {
    reason: 'corruptImage',
  });
}

/** Reads only the header, so that a bad upload is rejected without waiting in the queue. */
async function validatePhoto(photo: Buffer): Promise<void> {
  // sharp would also decode SVG, TIFF and other formats, whatever the Content-Type.
  if (!JPEG_OR_PNG_SIGNATURE.test(photo.toString('hex', 0, 4))) {
    throw new ApiError('unreadableFile', 'body is not a JPEG or PNG image', {
      reason: 'unsupportedFormat',
    });
  }
  const {width, height} = await sharp(photo, {limitInputPixels: false})
    .metadata()
    .catch(() => {
      throw createCorruptImageError();
    });
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'limitExceeded',
      `image of ${width} × ${height} exceeds the limit of ${MAX_PHOTO_PIXELS} pixels`,
      {reason: 'tooManyPixels', limit: MAX_PHOTO_PIXELS},
    );
  }
}

export async function recognizeLabel(
  workers: WorkerPools,
  photo: Buffer,
): Promise<FabricLabel> {
  await validatePhoto(photo);
  const text = await workers.runTask<Uint8Array, string | null>(
    LABEL_WORKER,
    photo,
  );
  if (text === null) {
    throw createCorruptImageError();
  }
  return parseLabel(text);
}
