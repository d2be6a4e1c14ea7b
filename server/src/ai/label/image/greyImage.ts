import sharp, {type Sharp} from 'sharp';

/** One byte per pixel, in row-major order. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const MAX_IMAGE_SIDE = 2000;

export function createImage(width: number, height: number): GreyImage {
  return {pixels: new Uint8Array(width * height), width, height};
}

/** Returns 0 outside the image. */
export function getPixel(
  {pixels, width}: GreyImage,
  x: number,
  y: number,
): number {
  return x < 0 || x >= width ? 0 : (pixels[y * width + x] ?? 0);
}

export function createPipeline({pixels, width, height}: GreyImage): Sharp {
  return sharp(pixels, {raw: {width, height, channels: 1}});
}

export async function renderPipeline(pipeline: Sharp): Promise<GreyImage> {
  const {data, info} = await pipeline
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: new Uint8Array(data), width: info.width, height: info.height};
}

/** Applies the EXIF orientation, and reduces the photo to at most `MAX_IMAGE_SIDE`. */
export async function decodePhoto(photo: Uint8Array): Promise<GreyImage> {
  return renderPipeline(
    sharp(photo, {autoOrient: true, failOn: 'error'})
      .flatten({background: 'white'})
      .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      }),
  );
}
