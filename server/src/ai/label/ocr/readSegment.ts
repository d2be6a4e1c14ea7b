import {type TextSegment, renderSegment} from '../image/textSegments.js';
import {
  type Engines,
  type LineReading,
  type Reading,
  recognizeLine,
} from './tesseract.js';

export type SegmentReading = TextSegment & Reading;

/** Tesseract's errors vary with scale, so a doubtful segment is read again at the next height. */
const LINE_HEIGHTS = [40, 30, 54] as const;
const CERTAIN_CONFIDENCE = 93;
const RETRY_CONFIDENCE = 85;
/** Below this, the segment is a graphic and another attempt is wasted. */
export const MIN_CONFIDENCE = 30;
/** Each model is more reliable in its own script than its confidence shows. */
const SCRIPT_BONUS = 15;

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

export async function readSegment(
  engines: Engines,
  segment: TextSegment,
  lineHeight: number = LINE_HEIGHTS[0],
): Promise<Reading> {
  const png = await renderSegment(segment, lineHeight);
  const english = await recognizeLine(engines.english, png);
  if (english.confidence >= CERTAIN_CONFIDENCE && english.text) {
    return english;
  }
  const chinese = await recognizeLine(engines.chinese, png);
  const bonus = /\p{sc=Han}/u.test(chinese.text) ? SCRIPT_BONUS : -SCRIPT_BONUS;
  return chinese.confidence + bonus > english.confidence
    ? replaceLatinSuffix(chinese, english)
    : english;
}

/** Returns the most confident of the segment's reading and those at other heights. */
export async function refineReading(
  engines: Engines,
  segment: SegmentReading,
): Promise<Reading> {
  let best: Reading = segment;
  for (const lineHeight of LINE_HEIGHTS.slice(1)) {
    if (
      best.confidence >= RETRY_CONFIDENCE ||
      best.confidence < MIN_CONFIDENCE
    ) {
      break;
    }
    const reading = await readSegment(engines, segment, lineHeight);
    best = reading.confidence > best.confidence ? reading : best;
  }
  return best;
}
