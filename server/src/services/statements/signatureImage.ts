import sharp from 'sharp';

/** The `data:` header, and the PNG magic bytes in base64. */
const PNG_URI_PATTERN = /^data:image\/png;base64,(iVBORw0KGgo.*)$/;
const MAX_INPUT_PIXELS = 4_000_000;
const STORED_SIZE = {width: 600, height: 300};
const INK_THRESHOLD = 160;
/** More than the dot of a single tap, at `STORED_SIZE`. */
const MIN_INK_PIXELS = 150;

/** Returns the signature as a PNG on white, or null when `dataUri` is not a PNG with strokes. */
export async function normalizeSignature(
  dataUri: string,
): Promise<Buffer | null> {
  const base64 = PNG_URI_PATTERN.exec(dataUri)?.[1];
  if (!base64) {
    return null;
  }
  const pixels = await sharp(Buffer.from(base64, 'base64'), {
    limitInputPixels: MAX_INPUT_PIXELS,
  })
    .flatten({background: 'white'})
    .resize({...STORED_SIZE, fit: 'contain', background: 'white'})
    .greyscale()
    .raw()
    .toBuffer()
    .catch(() => Buffer.alloc(0));
  const inkPixelCount = pixels.filter(value => value < INK_THRESHOLD).length;
  if (inkPixelCount < MIN_INK_PIXELS || inkPixelCount > pixels.length / 2) {
    return null;
  }
  return sharp(pixels, {raw: {...STORED_SIZE, channels: 1}})
    .png()
    .toBuffer();
}
