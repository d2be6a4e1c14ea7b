import {
  type GreyImage,
  createImage,
  createPipeline,
  getPixel,
  renderPipeline,
} from './greyImage.js';

/** A photo with its lighting removed. */
export interface InkMap {
  /** How much darker each pixel is than the paper around it: 0 is paper, 255 is black. */
  darkness: GreyImage;
  /** The maximum of `darkness` in each block of `BLOCK_SIZE` pixels. */
  blockDarkness: GreyImage;
  /** 1 where a pixel is part of a stroke. */
  mask: GreyImage;
}

export const BLOCK_SIZE = 4;
/** In blocks. A dark area wider than twice this radius is background, not a stroke. */
const BACKGROUND_RADIUS = 3;
const CONTRAST_RADIUS = 2;
const MIN_INK_DARKNESS = 45;

function reduceToBlockMaxima(image: GreyImage): GreyImage {
  const blocks = createImage(
    Math.ceil(image.width / BLOCK_SIZE),
    Math.ceil(image.height / BLOCK_SIZE),
  );
  for (let y = 0; y < image.height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * blocks.width;
    for (let x = 0; x < image.width; x++) {
      const index = rowOffset + Math.floor(x / BLOCK_SIZE);
      blocks.pixels[index] = Math.max(
        blocks.pixels[index] ?? 0,
        getPixel(image, x, y),
      );
    }
  }
  return blocks;
}

/** Filters each row and transposes the result, so that two calls filter a square. */
function filterRows(
  image: GreyImage,
  radius: number,
  extremum: 'min' | 'max',
): GreyImage {
  const result = createImage(image.height, image.width);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      let value = getPixel(image, x, y);
      const lastColumn = Math.min(image.width - 1, x + radius);
      for (
        let column = Math.max(0, x - radius);
        column <= lastColumn;
        column++
      ) {
        const neighbour = getPixel(image, column, y);
        value =
          extremum === 'max'
            ? Math.max(value, neighbour)
            : Math.min(value, neighbour);
      }
      result.pixels[x * image.height + y] = value;
    }
  }
  return result;
}

/** Greyscale dilation or erosion. Those of sharp are binary. */
function filterSquare(
  image: GreyImage,
  radius: number,
  extremum: 'min' | 'max',
): GreyImage {
  return filterRows(filterRows(image, radius, extremum), radius, extremum);
}

function expandBlocks(blocks: GreyImage): Promise<GreyImage> {
  return renderPipeline(
    createPipeline(blocks).resize({
      width: blocks.width * BLOCK_SIZE,
      kernel: 'linear',
    }),
  );
}

/** Divides `image` by its morphological closing, which has the shadows but not the strokes. */
export async function flattenLight(image: GreyImage): Promise<InkMap> {
  const {width, height} = image;
  const dilated = filterSquare(
    reduceToBlockMaxima(image),
    BACKGROUND_RADIUS,
    'max',
  );
  // Eroding one block further keeps the label's edge from becoming a stroke.
  const background = await expandBlocks(
    filterSquare(dilated, BACKGROUND_RADIUS + 1, 'min'),
  );
  const darkness = createImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const ratio =
        (getPixel(image, x, y) + 1) / (getPixel(background, x, y) + 1);
      darkness.pixels[y * width + x] = 255 * Math.max(0, 1 - ratio);
    }
  }

  const blockDarkness = reduceToBlockMaxima(darkness);
  const peaks = await expandBlocks(
    filterSquare(blockDarkness, CONTRAST_RADIUS, 'max'),
  );
  const mask = createImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const threshold = Math.max(MIN_INK_DARKNESS, getPixel(peaks, x, y) / 2);
      mask.pixels[y * width + x] = getPixel(darkness, x, y) > threshold ? 1 : 0;
    }
  }
  return {darkness, blockDarkness, mask};
}
