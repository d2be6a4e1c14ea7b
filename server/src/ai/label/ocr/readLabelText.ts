import type {GreyImage} from '../image/greyImage.js';
import {
  type TextRegion,
  findTextRegions,
  straightenRegion,
} from '../image/textRegion.js';
import {findTextSegments, rotateSegments} from '../image/textSegments.js';
import {countLabelFields} from '../parser/parseLabel.js';
import {readSegments} from './readSegments.js';
import type {Engines} from './tesseract.js';

/** One field may come from a heading that is printed in reverse colours. */
const SUFFICIENT_FIELD_COUNT = 2;

/** Tries all four orientations, because a phone held flat records an arbitrary one in EXIF. */
async function readRegion(
  engines: Engines,
  region: TextRegion,
): Promise<string> {
  for (const baseAngle of [0, 90]) {
    const segments = await findTextSegments(
      await straightenRegion(region, baseAngle),
    );
    for (const isUpsideDown of [false, true]) {
      const text = await readSegments(
        engines,
        isUpsideDown ? rotateSegments(segments) : segments,
      );
      if (countLabelFields(text) > 0) {
        return text;
      }
    }
  }
  return '';
}

/** Returns the lines of the label in `image`, or an empty string when no print gives a field. */
export async function readLabelText(
  engines: Engines,
  image: GreyImage,
): Promise<string> {
  let bestText = '';
  for await (const region of findTextRegions(image)) {
    const text = await readRegion(engines, region);
    if (countLabelFields(text) >= SUFFICIENT_FIELD_COUNT) {
      return text;
    }
    bestText ||= text;
  }
  return bestText;
}
