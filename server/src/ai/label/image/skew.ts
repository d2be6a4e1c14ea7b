import type {Glyph} from './glyphs.js';
import type {GreyImage} from './greyImage.js';

const MAX_SAMPLE_COUNT = 30_000;
const ANGLE_STEP_DEGREES = 0.25;
const BINS_PER_GLYPH = 6;

/**
 * Returns the clockwise angle of the text lines in degrees, within 45 of `baseAngle`.
 * At that angle, the ink's projection is concentrated in the fewest rows.
 */
export function estimateSkew(
  glyphs: Glyph[],
  {width, height}: GreyImage,
  glyphSize: number,
  baseAngle: number,
): number {
  const pixelIndexes = glyphs.flatMap(glyph => glyph.pixelIndexes);
  const stride = Math.ceil(pixelIndexes.length / MAX_SAMPLE_COUNT);
  const points = pixelIndexes
    .filter((_pixelIndex, index) => index % stride === 0)
    .map(index => ({x: index % width, y: Math.floor(index / width)}));
  const binSize = Math.max(2, Math.round(glyphSize / BINS_PER_GLYPH));
  const offset = width + height;

  let best = {angle: baseAngle, score: 0};
  for (
    let angle = baseAngle - 45;
    angle < baseAngle + 45;
    angle += ANGLE_STEP_DEGREES
  ) {
    const sine = Math.sin((angle * Math.PI) / 180);
    const cosine = Math.cos((angle * Math.PI) / 180);
    const histogram = new Int32Array(Math.ceil((2 * offset) / binSize));
    for (const {x, y} of points) {
      const bin = Math.floor((y * cosine - x * sine + offset) / binSize);
      histogram[bin] = (histogram[bin] ?? 0) + 1;
    }
    const score = histogram.reduce(
      (sum, count, bin) => sum + (count - (histogram[bin + 1] ?? 0)) ** 2,
      0,
    );
    if (score > best.score) {
      best = {angle, score};
    }
  }
  return best.angle;
}
