import {clusterBoxes, getVerticalOverlap, mergeBoxes} from '../image/box.js';
import {
  type GreyImage,
  createPipeline,
  renderPipeline,
} from '../image/greyImage.js';
import {
  type TextRegion,
  findTextRegion,
  straightenRegion,
} from '../image/textRegion.js';
import {type TextSegment, findTextSegments} from '../image/textSegments.js';
import {correctLine} from './correctLine.js';
import {
  MIN_CONFIDENCE,
  type SegmentReading,
  readSegment,
  refineReading,
} from './readSegment.js';
import type {Engines, Reading} from './tesseract.js';

/** A phone held flat over a table records an arbitrary EXIF orientation. */
const BASE_ANGLES = [0, 90, 270, 180];
/** An orientation is abandoned when none of its widest segments is legible. */
const PROBE_SEGMENT_COUNT = 4;
const LEGIBLE_CONFIDENCE = 75;

/** A row of dots or checks is read confidently too, but as one or two repeated characters. */
function isLegible({text, confidence}: Reading): boolean {
  return (
    confidence >= LEGIBLE_CONFIDENCE &&
    new Set(text.toLowerCase().match(/[\p{L}\d%]/gu)).size >= 5
  );
}

function joinReadings(readings: SegmentReading[]): string {
  return clusterBoxes(
    readings,
    (first, second) => getVerticalOverlap(first, second) > 0.4,
  )
    .sort((first, second) => mergeBoxes(first).top - mergeBoxes(second).top)
    .map(row =>
      row
        .sort((first, second) => first.left - second.left)
        .map(({text}) => text)
        .join(' '),
    )
    .map(correctLine)
    .join('\n');
}

/** Returns no readings when the segments are not upright text. */
async function readSegments(
  engines: Engines,
  segments: TextSegment[],
): Promise<SegmentReading[]> {
  const readings: SegmentReading[] = [];
  for (const segment of segments) {
    if (readings.length === PROBE_SEGMENT_COUNT && !readings.some(isLegible)) {
      break;
    }
    readings.push({...segment, ...(await readSegment(engines, segment))});
  }
  return readings.some(isLegible) ? readings : [];
}

async function readRegion(
  engines: Engines,
  region: TextRegion,
  baseAngle: number,
): Promise<string> {
  const segments = await findTextSegments(
    await straightenRegion(region, baseAngle),
  );
  const readings: SegmentReading[] = [];
  for (const reading of await readSegments(engines, segments)) {
    readings.push({...reading, ...(await refineReading(engines, reading))});
  }
  return joinReadings(
    readings.filter(
      ({text, confidence}) => text && confidence >= MIN_CONFIDENCE,
    ),
  );
}

/** Returns the lines of print in `image`, dark on light or light on dark. Empty for bare cloth. */
export async function readLabelText(
  engines: Engines,
  image: GreyImage,
): Promise<string> {
  for (const isInverted of [false, true]) {
    const region = await findTextRegion(
      await renderPipeline(createPipeline(image).negate(isInverted)),
    );
    for (const baseAngle of BASE_ANGLES) {
      const text = region && (await readRegion(engines, region, baseAngle));
      if (text) {
        return text;
      }
    }
  }
  return '';
}
