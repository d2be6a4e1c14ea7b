import {
  type GreyImage,
  createPipeline,
  getPixel,
  renderPipeline,
} from './greyImage.js';
import {getQuantile} from './quantile.js';

const SAMPLE_STRIDE = 7;
/** The noise level that one pixel of blur radius compensates for. */
const NOISE_PER_SIGMA = 12;
const MIN_SIGMA = 0.5;
const MAX_SIGMA = 1.5;

/** Returns the median mixed second difference, which is near 0 on gradients and straight edges. */
function estimateNoise(image: GreyImage): number {
  const differences: number[] = [];
  for (let y = 1; y < image.height; y += SAMPLE_STRIDE) {
    for (let x = 1; x < image.width; x += SAMPLE_STRIDE) {
      const diagonal = getPixel(image, x, y) + getPixel(image, x - 1, y - 1);
      const antidiagonal =
        getPixel(image, x - 1, y) + getPixel(image, x, y - 1);
      differences.push(Math.abs(diagonal - antidiagonal));
    }
  }
  return getQuantile(differences, 0.5);
}

/** Blurs `image` in proportion to its sensor noise, which would otherwise count as ink in shadows. */
export async function reduceNoise(image: GreyImage): Promise<GreyImage> {
  const sigma = Math.min(MAX_SIGMA, estimateNoise(image) / NOISE_PER_SIGMA);
  return sigma < MIN_SIGMA
    ? image
    : renderPipeline(createPipeline(image).blur(sigma));
}
