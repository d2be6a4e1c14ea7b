import {mergeBoxes, padBox} from './box.js';
import {type Glyph, findGlyphs} from './glyphs.js';
import {
  type GreyImage,
  MAX_IMAGE_SIDE,
  createPipeline,
  renderPipeline,
} from './greyImage.js';
import {flattenLight} from './ink.js';
import {reduceNoise} from './noise.js';
import {getQuantile} from './quantile.js';
import {estimateSkew} from './skew.js';
import {getGlyphSize, selectWordGlyphs} from './words.js';

/** The part of a photo that looks like print. */
export interface TextRegion {
  darkness: GreyImage;
  glyphs: Glyph[];
  /** The typical height of a character, in pixels. */
  glyphSize: number;
}

/** The height of a character after `straightenRegion`. */
export const TEXT_HEIGHT = 32;
const MIN_GLYPH_COUNT = 4;
/** In characters. Includes short captions, which `selectWordGlyphs` drops. */
const REGION_MARGIN = 12;
/** At this size, the strokes of a close-up are too narrow to be taken for background. */
const CLOSE_UP_IMAGE_SIDE = 600;
const MIN_CLOSE_UP_GLYPH_SIZE = 20;

/** Finds dark print on a lighter ground. Returns null for bare cloth. */
async function findTextRegion(image: GreyImage): Promise<TextRegion | null> {
  const ink = await flattenLight(image);
  const glyphs = selectWordGlyphs(
    findGlyphs(ink).filter(glyph => glyph.hasEvenGround),
    image.width,
  );
  if (glyphs.length < MIN_GLYPH_COUNT) {
    return null;
  }
  const glyphSize = getQuantile(glyphs.map(getGlyphSize), 0.6);
  return {darkness: ink.darkness, glyphs, glyphSize};
}

/** Yields the candidates in order of probability: dark print, light print, then both as a close-up. */
export async function* findTextRegions(
  photo: GreyImage,
): AsyncGenerator<TextRegion> {
  const image = await reduceNoise(photo);
  for (const {side, minGlyphSize} of [
    {side: MAX_IMAGE_SIDE, minGlyphSize: 0},
    {side: CLOSE_UP_IMAGE_SIDE, minGlyphSize: MIN_CLOSE_UP_GLYPH_SIZE},
  ]) {
    for (const isInverted of [false, true]) {
      const pipeline = createPipeline(image)
        .resize(side, side, {fit: 'inside', withoutEnlargement: true})
        .negate(isInverted);
      const region = await findTextRegion(await renderPipeline(pipeline));
      if (region && region.glyphSize >= minGlyphSize) {
        yield region;
      }
    }
  }
}

/** Returns the region as black on white, with level lines of about `TEXT_HEIGHT`. */
export async function straightenRegion(
  {darkness, glyphs, glyphSize}: TextRegion,
  baseAngle: number,
): Promise<GreyImage> {
  const box = padBox(mergeBoxes(glyphs), glyphSize * REGION_MARGIN, darkness);
  const scale = Math.min(
    TEXT_HEIGHT / glyphSize,
    (1.5 * MAX_IMAGE_SIDE) / Math.max(box.width, box.height),
  );
  const rotated = await renderPipeline(
    createPipeline(darkness)
      .extract(box)
      .resize({width: Math.ceil(box.width * scale)})
      .rotate(-estimateSkew(glyphs, darkness, glyphSize, baseAngle), {
        background: 'black',
      }),
  );
  return renderPipeline(createPipeline(rotated).negate());
}
