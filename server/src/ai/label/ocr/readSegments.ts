import {
  clusterBoxes,
  getVerticalGap,
  getVerticalOverlap,
  mergeBoxes,
} from '../image/box.js';
import {TEXT_HEIGHT} from '../image/textRegion.js';
import type {TextSegment} from '../image/textSegments.js';
import {listCaptionFields} from '../parser/captions.js';
import {countLabelFields} from '../parser/parseLabel.js';
import {correctLine} from './correctLine.js';
import {
  type SegmentReading,
  isPlausible,
  readSegment,
  verifyReading,
} from './readSegment.js';
import type {Engines, Reading} from './tesseract.js';

/** An orientation is abandoned when none of its first segments is legible. */
const PROBE_SEGMENT_COUNT = 4;
const LEGIBLE_CONFIDENCE = 75;

const MAX_ROW_GAP = TEXT_HEIGHT * 5;

function hasLabelContent(reading: Reading): boolean {
  const {text} = reading;
  return (
    isPlausible(reading) &&
    (listCaptionFields(text).length > 0 || countLabelFields(text) > 0)
  );
}

/** A row of dots or checks is read confidently too, but as one or two repeated characters. */
function isLegible(reading: Reading): boolean {
  const characters = new Set(reading.text.toLowerCase().match(/[\p{L}\d%]/gu));
  return (
    (reading.confidence >= LEGIBLE_CONFIDENCE && characters.size >= 5) ||
    hasLabelContent(reading)
  );
}

/** Separates rows with line feeds, and the segments of a row with tabs. */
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
        .join('\t'),
    )
    .map(correctLine)
    .join('\n');
}

/** Returns an empty string when `segments` are not the upright text of a label. */
export async function readSegments(
  engines: Engines,
  segments: TextSegment[],
): Promise<string> {
  const readings: SegmentReading[] = [];
  for (const segment of segments) {
    if (readings.length === PROBE_SEGMENT_COUNT && !readings.some(isLegible)) {
      return '';
    }
    readings.push({...segment, ...(await readSegment(engines, segment))});
  }
  const labelReadings = readings.filter(hasLabelContent);
  const verifiedReadings: SegmentReading[] = [];
  for (const reading of readings) {
    // Rows far from every caption and value are the pattern of the cloth.
    const isOnLabel = labelReadings.some(
      other => getVerticalGap(reading, other) < MAX_ROW_GAP,
    );
    const verifiedReading =
      isOnLabel && (await verifyReading(engines, reading));
    if (verifiedReading) {
      verifiedReadings.push({...reading, ...verifiedReading});
    }
  }
  return joinReadings(verifiedReadings);
}
