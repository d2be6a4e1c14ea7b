import {type Box, padBox} from './box.js';
import {getPixel} from './greyImage.js';
import type {InkMap} from './ink.js';
import {TEXT_HEIGHT} from './textRegion.js';

const MIN_HORIZONTAL_LENGTH = TEXT_HEIGHT * 4;
const MIN_VERTICAL_LENGTH = TEXT_HEIGHT * 2.5;
/** Covers the blurred edge of a rule, which is below the ink threshold. */
const EDGE_MARGIN = 2;
/** Perspective slants a vertical rule, so a run may continue in a neighbouring column. */
const SLANT_OFFSETS = [0, -EDGE_MARGIN, EDGE_MARGIN];

/** Returns the start and length of each run of at least `minLength` ink pixels. */
function findRuns(
  pixelCount: number,
  minLength: number,
  isInk: (index: number) => boolean,
): [number, number][] {
  const runs: [number, number][] = [];
  let start = 0;
  for (let index = 0; index <= pixelCount; index++) {
    if (!isInk(index)) {
      if (index - start >= minLength) {
        runs.push([start, index - start]);
      }
      start = index + 1;
    }
  }
  return runs;
}

/** Erases table rules, underlines and tall barcodes from `ink`, in place. */
export function eraseTableRules({mask, darkness}: InkMap): void {
  const rules: Box[] = [];
  for (let top = 0; top < mask.height; top++) {
    const runs = findRuns(
      mask.width,
      MIN_HORIZONTAL_LENGTH,
      x => getPixel(mask, x, top) === 1,
    );
    rules.push(
      ...runs.map(([left, width]) =>
        padBox({left, top, width, height: 1}, EDGE_MARGIN, mask),
      ),
    );
  }
  for (let left = 0; left < mask.width; left++) {
    const runs = findRuns(mask.height, MIN_VERTICAL_LENGTH, y =>
      SLANT_OFFSETS.some(offset => getPixel(mask, left + offset, y) === 1),
    );
    rules.push(...runs.map(([top, height]) => ({left, top, width: 1, height})));
  }
  for (const {left, top, width, height} of rules) {
    for (let y = top; y < top + height; y++) {
      const start = y * mask.width + left;
      mask.pixels.fill(0, start, start + width);
      darkness.pixels.fill(0, start, start + width);
    }
  }
}
