import {
  type Box,
  clusterBoxes,
  getHorizontalGap,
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
  hasCompleteBlend,
  readSegment,
  verifyReading,
} from './readSegment.js';
import type {Engines, Reading} from './tesseract.js';

/** An orientation is abandoned when none of its first segments is legible. */
const PROBE_SEGMENT_COUNT = 4;
/** Later segments are read only near a caption or value. The rest are the pattern of the cloth. */
const SEARCH_SEGMENT_COUNT = 14;
const LEGIBLE_CONFIDENCE = 75;

const MAX_ROW_GAP = TEXT_HEIGHT * 5;
const MAX_COLUMN_GAP = TEXT_HEIGHT * 25;

/** A row of dots or checks is read confidently too, but as one or two repeated characters. */
function isLegible({text, confidence}: Reading): boolean {
  const characters = new Set(text.toLowerCase().match(/[\p{L}\d%]/gu));
  return confidence >= LEGIBLE_CONFIDENCE && characters.size >= 4;
}

/** A caption, or a value too long to be a misread motif. */
function isLabelEvidence(reading: Reading): boolean {
  const {text, confidence} = reading;
  return (
    (confidence >= LEGIBLE_CONFIDENCE && listCaptionFields(text).length > 0) ||
    (isLegible(reading) && countLabelFields(text) > 0) ||
    hasCompleteBlend(reading)
  );
}

function isNearAny(segment: Box, others: Box[]): boolean {
  return others.some(
    other =>
      getVerticalGap(segment, other) < MAX_ROW_GAP &&
      getHorizontalGap(segment, other) < MAX_COLUMN_GAP,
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
  const evidence: SegmentReading[] = [];
  for (const [index, segment] of segments.entries()) {
    if (
      index === PROBE_SEGMENT_COUNT &&
      evidence.length === 0 &&
      !readings.some(isLegible)
    ) {
      return '';
    }
    if (index < SEARCH_SEGMENT_COUNT || isNearAny(segment, evidence)) {
      const reading = {...segment, ...(await readSegment(engines, segment))};
      readings.push(reading);
      if (isLabelEvidence(reading)) {
        evidence.push(reading);
      }
    }
  }
  const verifiedReadings: SegmentReading[] = [];
  for (const reading of readings.filter(segment =>
    isNearAny(segment, evidence),
  )) {
    const verifiedReading = await verifyReading(engines, reading);
    if (verifiedReading) {
      verifiedReadings.push({...reading, ...verifiedReading});
    }
  }
  return joinReadings(verifiedReadings);
}
