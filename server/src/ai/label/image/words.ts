import {clusterBoxes, getHorizontalGap, getVerticalGap} from './box.js';
import type {Glyph} from './glyphs.js';
import {getQuantile} from './quantile.js';

const MIN_GLYPH_SIZE = 6;
/** More glyphs than this are a pattern in the cloth. */
const MAX_GLYPH_COUNT = 3000;
const MAX_ELONGATION = 5;
const MIN_GLYPHS_PER_WORD = 3;
/** The motifs of a print all have one area. Letters differ by at least this ratio. */
const MIN_AREA_SPREAD = 1.15;

export function getGlyphSize(glyph: Glyph): number {
  return Math.max(glyph.width, glyph.height);
}

/** Returns the ratio of the glyph's principal axes, which is high for a stripe at any angle. */
function getElongation({pixelIndexes}: Glyph, imageWidth: number): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const index of pixelIndexes) {
    const x = index % imageWidth;
    const y = (index - x) / imageWidth;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const momentXX = sumXX - sumX ** 2 / pixelIndexes.length;
  const momentYY = sumYY - sumY ** 2 / pixelIndexes.length;
  const momentXY = sumXY - (sumX * sumY) / pixelIndexes.length;
  const difference = Math.hypot(momentXX - momentYY, 2 * momentXY);
  return Math.sqrt(
    (momentXX + momentYY + difference) / (momentXX + momentYY - difference),
  );
}

function areInOneWord(first: Glyph, second: Glyph): boolean {
  const smallerSize = Math.min(getGlyphSize(first), getGlyphSize(second));
  const largerSize = Math.max(getGlyphSize(first), getGlyphSize(second));
  return (
    getHorizontalGap(first, second) < largerSize / 2 &&
    getVerticalGap(first, second) < largerSize / 2 &&
    largerSize < smallerSize * 4
  );
}

function isWord(glyphs: Glyph[]): boolean {
  const areas = glyphs.map(glyph => glyph.pixelIndexes.length);
  return (
    glyphs.length >= MIN_GLYPHS_PER_WORD &&
    getQuantile(areas, 0.8) > getQuantile(areas, 0.3) * MIN_AREA_SPREAD
  );
}

/** Keeps the glyphs that form words in any direction. Drops stripes, dots and barcodes. */
export function selectWordGlyphs(glyphs: Glyph[], imageWidth: number): Glyph[] {
  const candidates = glyphs.filter(
    glyph =>
      getGlyphSize(glyph) >= MIN_GLYPH_SIZE &&
      getElongation(glyph, imageWidth) < MAX_ELONGATION,
  );
  return candidates.length > MAX_GLYPH_COUNT
    ? []
    : clusterBoxes(candidates, areInOneWord).filter(isWord).flat();
}
