import {padBox} from './box.js';
import {createPipeline, getPixel, renderPipeline} from './greyImage.js';
import type {TextSegment} from './textSegments.js';

const RENDER_MARGIN = 12;

/** Returns a PNG of the segment alone, as black on white, `height` pixels high without its margin. */
export async function renderSegment(
  segment: TextSegment,
  height: number,
): Promise<Buffer> {
  const gain = 300 / segment.peakDarkness;
  const line = await renderPipeline(
    createPipeline(segment.darkness)
      .extract(padBox(segment, 3, segment.darkness))
      .resize({height})
      .linear(-gain, 290),
  );
  return createPipeline(line)
    .extend({
      top: RENDER_MARGIN,
      bottom: RENDER_MARGIN,
      left: RENDER_MARGIN,
      right: RENDER_MARGIN,
      background: 'white',
    })
    .toColourspace('b-w')
    .png({compressionLevel: 0})
    .toBuffer();
}

/** Tests for ink above the x-height at the segment's right edge, as in "m²" but not "m". */
export function hasRaisedEnding({
  left,
  top,
  width,
  height,
  darkness,
  peakDarkness,
}: TextSegment): boolean {
  const right = left + width;
  const reach = Math.round(height / 4);
  for (let y = top; y < top + height / 6; y++) {
    for (let x = right - reach; x < right + reach; x++) {
      if (getPixel(darkness, x, y) > peakDarkness * 0.4) {
        return true;
      }
    }
  }
  return false;
}
