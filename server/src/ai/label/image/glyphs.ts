import {type Box, padBox} from './box.js';
import {getPixel} from './greyImage.js';
import {BLOCK_SIZE, type InkMap} from './ink.js';
import {getQuantile} from './quantile.js';

interface Component extends Box {
  pixelIndexes: number[];
  peakDarkness: number;
}

/** A connected component of ink: a letter, several touching letters, or part of a Chinese character. */
export interface Glyph extends Component {
  hasEvenGround: boolean;
}

const MIN_GLYPH_AREA = 6;
/** A block is blank when its darkness is below this fraction of the glyph's. */
const BLANK_DARKNESS_RATIO = 0.3;

/** The ground around print varies by less than this fraction of the glyph's darkness. */
const MAX_GROUND_SPREAD = 0.13;
const MIN_GROUND_MARGIN = 16;

/** Flood-fills from `startIndex`, and clears the visited pixels in `unvisited`. */
function traceComponent(
  {darkness}: InkMap,
  unvisited: Uint8Array,
  startIndex: number,
): Component {
  const {width} = darkness;
  const pixelIndexes = [startIndex];
  const top = Math.floor(startIndex / width);
  let [left, right, bottom, peakDarkness] = [width, 0, 0, 0];
  unvisited[startIndex] = 0;
  for (const index of pixelIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    left = Math.min(left, x);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
    peakDarkness = Math.max(peakDarkness, getPixel(darkness, x, y));
    for (let row = Math.max(0, y - 1); row <= y + 1; row++) {
      for (
        let column = Math.max(0, x - 1);
        column <= Math.min(width - 1, x + 1);
        column++
      ) {
        if (unvisited[row * width + column]) {
          unvisited[row * width + column] = 0;
          pixelIndexes.push(row * width + column);
        }
      }
    }
  }
  return {
    left,
    top,
    width: right - left + 1,
    height: bottom - top + 1,
    pixelIndexes,
    peakDarkness,
  };
}

/** Print has blank paper on two opposite sides. A thread in a weave has other threads there. */
function isOnPaper(glyph: Component, {blockDarkness}: InkMap): boolean {
  const centreX = Math.floor((glyph.left + glyph.width / 2) / BLOCK_SIZE);
  const centreY = Math.floor((glyph.top + glyph.height / 2) / BLOCK_SIZE);
  const maxDistance = 9 + Math.max(glyph.width, glyph.height) / BLOCK_SIZE / 2;
  const isBlank = (x: number, y: number): boolean =>
    getPixel(blockDarkness, x, y) < glyph.peakDarkness * BLANK_DARKNESS_RATIO;
  const hasBlankStrip = (stepX: number, stepY: number): boolean => {
    for (let distance = 1; distance <= maxDistance; distance++) {
      const x = centreX + stepX * distance;
      const y = centreY + stepY * distance;
      if (
        [0, -1, 1, -2, 2].every(offset =>
          isBlank(x + stepY * offset, y + stepX * offset),
        )
      ) {
        return true;
      }
    }
    return false;
  };
  return (
    (hasBlankStrip(0, -1) && hasBlankStrip(0, 1)) ||
    (hasBlankStrip(-1, 0) && hasBlankStrip(1, 0))
  );
}

/** Paper is even between the strokes, and the mottle of cloth is not. */
function hasEvenGround(glyph: Component, {darkness, mask}: InkMap): boolean {
  const margin = Math.max(
    MIN_GROUND_MARGIN,
    Math.min(glyph.width, glyph.height),
  );
  const {left, top, width, height} = padBox(glyph, margin, darkness);
  const stride = Math.ceil(margin / 4);
  const samples: number[] = [];
  for (let y = top; y < top + height; y += stride) {
    for (let x = left; x < left + width; x += stride) {
      if (!getPixel(mask, x, y)) {
        samples.push(getPixel(darkness, x, y));
      }
    }
  }
  return (
    getQuantile(samples, 0.55) - getQuantile(samples, 0.05) <
    glyph.peakDarkness * MAX_GROUND_SPREAD
  );
}

export function findGlyphs(ink: InkMap): Glyph[] {
  const unvisited = ink.mask.pixels.slice();
  const glyphs: Glyph[] = [];
  for (
    let index = unvisited.indexOf(1);
    index >= 0;
    index = unvisited.indexOf(1, index)
  ) {
    const glyph = traceComponent(ink, unvisited, index);
    if (glyph.pixelIndexes.length >= MIN_GLYPH_AREA && isOnPaper(glyph, ink)) {
      glyphs.push({...glyph, hasEvenGround: hasEvenGround(glyph, ink)});
    }
  }
  return glyphs;
}
