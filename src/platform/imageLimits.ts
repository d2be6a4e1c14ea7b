export const MAX_IMAGE_BYTES = 10 * 1000 * 1000;

/** The longest side in pixels. A 4:3 RGB image fits the limit uncompressed. */
export const MAX_IMAGE_DIMENSION = 2048;

export const JPEG_QUALITY = 0.8;
