import Tesseract from 'tesseract.js';
import {hasRaisedEnding, renderSegment} from '../image/segmentImage.js';
import type {TextSegment} from '../image/textSegments.js';
import {parseLabel} from '../parser/parseLabel.js';
import {correctLine} from './correctLine.js';
import {
  type Engines,
  type LineReading,
  type Reading,
  recognizeLine,
} from './tesseract.js';

export type SegmentReading = TextSegment & Reading;

interface Rendering {
  lineHeight: number;
  mode: Tesseract.PSM;
}

const FIRST_RENDERING: Rendering = {
  lineHeight: 40,
  mode: Tesseract.PSM.SINGLE_LINE,
};
/** Tesseract's errors vary with scale and segmentation mode, so these give independent readings. */
const OTHER_RENDERINGS: Rendering[] = [
  {lineHeight: 48, mode: Tesseract.PSM.RAW_LINE},
  {lineHeight: 28, mode: Tesseract.PSM.SINGLE_LINE},
  {lineHeight: 30, mode: Tesseract.PSM.RAW_LINE},
];
const CERTAIN_CONFIDENCE = 93;
/** Below this, the segment is a graphic. */
const MIN_CONFIDENCE = 50;
/** Each model is more reliable in its own script than its confidence shows. */
const SCRIPT_BONUS = 15;
/** Neither model has a "²", so "g/m²" is read as "g/m", "g/nf" and the like. */
const GRAMS_PER_METRE = /(?:g|(?<=\d{3})[89])\/[mnr][^\s)]{0,2}$/;

function countCharacters(text: string): number {
  return text.replaceAll(' ', '').length;
}

/** The Chinese model misreads `"`, `%` and `/`, so the text after the last Chinese character comes from `english`. */
function replaceLatinSuffix(chinese: Reading, english: LineReading): Reading {
  const suffix = /(?<=\p{sc=Han}[ :]+)[^\p{sc=Han} :][^\p{sc=Han}]+$/u.exec(
    chinese.text,
  );
  if (!suffix) {
    return chinese;
  }
  const [closest] = english.words
    .map((_word, index) => {
      const words = english.words.slice(index);
      const text = words.map(word => word.text).join(' ');
      const lengthDifference = Math.abs(
        countCharacters(text) - countCharacters(suffix[0]),
      );
      return {
        text,
        lengthDifference,
        confidence: Math.min(...words.map(word => word.confidence)),
      };
    })
    .sort((first, second) => first.lengthDifference - second.lengthDifference);
  return closest &&
    closest.lengthDifference <= 3 &&
    closest.confidence + SCRIPT_BONUS > chinese.confidence
    ? {
        text: chinese.text.slice(0, suffix.index) + closest.text,
        confidence: Math.max(
          chinese.confidence,
          (chinese.confidence + closest.confidence) / 2,
        ),
      }
    : chinese;
}

async function recognizeBothScripts(
  engines: Engines,
  png: Buffer,
  mode: Tesseract.PSM,
): Promise<Reading> {
  const english = await recognizeLine(engines.english, png, mode);
  if (english.confidence >= CERTAIN_CONFIDENCE && english.text) {
    return english;
  }
  const chinese = await recognizeLine(engines.chinese, png, mode);
  const bonus = /\p{sc=Han}/u.test(chinese.text) ? SCRIPT_BONUS : -SCRIPT_BONUS;
  return chinese.confidence + bonus > english.confidence
    ? replaceLatinSuffix(chinese, english)
    : english;
}

export async function readSegment(
  engines: Engines,
  segment: TextSegment,
  {lineHeight, mode}: Rendering = FIRST_RENDERING,
): Promise<Reading> {
  const png = await renderSegment(segment, lineHeight);
  const {text, confidence} = await recognizeBothScripts(engines, png, mode);
  const restoredText = hasRaisedEnding(segment)
    ? text.replace(GRAMS_PER_METRE, 'g/m2')
    : text;
  return {text: correctLine(restoredText), confidence: text ? confidence : 0};
}

/** Percentages that total 100 confirm a reading of any confidence. */
export function hasCompleteBlend({text}: Reading): boolean {
  return text.includes('%') && parseLabel(text).composition !== null;
}

function isPlausible(reading: Reading): boolean {
  return reading.confidence >= MIN_CONFIDENCE || hasCompleteBlend(reading);
}

function getDigits({text}: Reading): string {
  return text.match(/\d+(?:\.\d+)?/g)?.join(' ') ?? '';
}

/** Returns the readings with the digits that have the highest total confidence, most confident first. */
function selectMajority(readings: Reading[]): Reading[] {
  const sumConfidence = (group: Reading[]): number =>
    group.reduce((sum, {confidence}) => sum + confidence, 0);
  const [majority = []] = readings
    .map(reading =>
      readings.filter(
        other => isPlausible(other) && getDigits(other) === getDigits(reading),
      ),
    )
    .sort((first, second) => sumConfidence(second) - sumConfidence(first));
  return majority.sort((first, second) => second.confidence - first.confidence);
}

/** Reads a doubtful segment again until two readings have the same digits. Returns null for a graphic. */
export async function verifyReading(
  engines: Engines,
  segment: SegmentReading,
): Promise<Reading | null> {
  const readings: Reading[] = [segment];
  for (const rendering of OTHER_RENDERINGS) {
    const [best, confirmation] = selectMajority(readings);
    const isGraphic = !best && readings.length > 1;
    if (
      isGraphic ||
      confirmation ||
      (best && best.confidence >= CERTAIN_CONFIDENCE)
    ) {
      break;
    }
    readings.push(await readSegment(engines, segment, rendering));
  }
  return selectMajority(readings)[0] ?? null;
}
