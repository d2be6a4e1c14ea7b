import {FIBRE_TERM} from '../parser/fibres.js';
import {correctFabricTerms} from './correctFabricTerms.js';

interface Correction {
  /** Restricts the correction to lines that match. */
  context?: RegExp;
  pattern: RegExp;
  replacement: string;
}

const WEIGHT_CAPTION = /weight|克重/i;
const WIDTH_CAPTION = /width|门幅|幅宽/i;
const YARN_CAPTION = /yarn|纱支/i;
const FIBRE_PATTERN = new RegExp(FIBRE_TERM, 'i');

/** Look-alike characters, each corrected only where the other reading has no meaning. */
const CORRECTIONS: Correction[] = [
  {pattern: /(?<=\d)o%|%o(?![a-z])/g, replacement: '%'},
  {pattern: /(?<=\d ?)g[il1]m(?=[2?*°])/gi, replacement: 'g/m'},
  // Full-width digits are read with spaces between them.
  {pattern: /(?<![\w.])(\d) (\d) ?(\d?) ?%/g, replacement: '$1$2$3%'},
  {pattern: /(?<=\/yd?)[?*°'’"”^®z](?!2)/gi, replacement: '2'},
  // A "g" is also read as a digit before it, as in "2208g".
  {pattern: /(?<=(?<![\d.])\d{3})[89](?=g)/g, replacement: ''},
  // "45s×45s" before a density.
  {
    pattern:
      /(?<!\d)([2-8]\d)[5s]{1,2} ?[x×*] ?(\d\d)[5s]{1,2}(?=[ /]+\d+ ?[x×*])/gi,
    replacement: '$1s×$2s',
  },
  {
    context: /yarn|density|纱支|密度/i,
    pattern: /(?<=\d[sd]? ?)[x×*]?[%#][x×*]?(?=\d)/gi,
    replacement: '×',
  },
  {pattern: /(?<=\d[sd]? ?)[x×*]{2,3}(?= ?\d)/gi, replacement: '×'},
  {pattern: /(?<=\d ?)g\/m(?:z2|[?*°'’"”^®z])/gi, replacement: 'g/m2'},
  {
    context: WIDTH_CAPTION,
    pattern: /(?<=\d ?)(?:em|crn)\b/gi,
    replacement: 'cm',
  },
  {pattern: /氧纶/g, replacement: '氨纶'},
  {
    pattern: /(?<=(?:width|门幅|幅宽)[\s:]*)(1|2(?=\d\d))(\d\d?)(?= ?[m米]$)/gi,
    replacement: '$1.$2',
  },
  {pattern: /(?<!\d)([3-7]\d)1([3-7]\d)(?=["“”])/g, replacement: '$1/$2'},
  {
    context: WEIGHT_CAPTION,
    pattern: /(?<=\d ?)(?:0o?|o0)z\b/gi,
    replacement: 'oz',
  },
  {
    context: WEIGHT_CAPTION,
    pattern: /(?<=\d)[lI](?=\d| ?[gG])/g,
    replacement: '1',
  },
  {context: WIDTH_CAPTION, pattern: /(?<=\d\d)[°'’*™]$/g, replacement: '"'},
  {
    context: YARN_CAPTION,
    pattern: /(?<=\d)(?:[s$§]{2}|[$§])/gi,
    replacement: 's',
  },
  // "455×205" and "455s": cotton counts of three digits do not end in 5 or 8.
  {
    context: YARN_CAPTION,
    pattern:
      /(?<=(?:count|纱支)\W*(?:\d\d[58]?s? ?[x×*] ?)?\d\d)[58]s?(?= ?[x×*]|$)/gi,
    replacement: 's',
  },
];

/** Digits followed by a percent sign, or by its usual misreadings: "06", "96" and "9%6". */
const SHARE_PATTERN = /(?<![\d.])\d[\d%]{1,6}/g;
const MISREAD_PERCENT_SIGN = /^(?:[09]{0,2}%+[069]{0,2}|[09]{1,2}[06]{1,2})$/;
const MAX_SHARE_COUNT = 5;

/** Returns each way to read `tokens` as percentages that sum to `total`. */
function findPercentSplits(
  [token, ...otherTokens]: string[],
  total: number,
): number[][] {
  if (token === undefined) {
    return total === 0 ? [[]] : [];
  }
  return [1, 2, 3]
    .filter(digitCount => MISREAD_PERCENT_SIGN.test(token.slice(digitCount)))
    .map(digitCount => Number(token.slice(0, digitCount)))
    .flatMap(percent =>
      findPercentSplits(otherTokens, total - percent).map(rest => [
        percent,
        ...rest,
      ]),
    );
}

/** Restores misread percent signs when exactly one reading totals 100. */
function restorePercentSigns(line: string): string {
  const tokens = line.match(SHARE_PATTERN) ?? [];
  if (tokens.length > MAX_SHARE_COUNT || !FIBRE_PATTERN.test(line)) {
    return line;
  }
  const [percents, alternative] = findPercentSplits(tokens, 100);
  return percents && !alternative
    ? line.replace(SHARE_PATTERN, () => `${percents.shift()}%`)
    : line;
}

/** Corrects Tesseract's systematic errors in one line. */
export function correctLine(line: string): string {
  return CORRECTIONS.reduce(
    (text, {context, pattern, replacement}) =>
      !context || context.test(text)
        ? text.replace(pattern, replacement)
        : text,
    restorePercentSigns(
      correctFabricTerms(line.replace(/(?<=\p{sc=Han}) (?=\p{sc=Han})/gu, '')),
    ),
  );
}
