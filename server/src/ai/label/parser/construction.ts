import {type Section, getSpecificationText, getValues} from './sections.js';

export interface Construction {
  yarnCount: string | null;
  density: string | null;
}

const TIMES = ' ?[x×*] ?';
const START = String.raw`(?<![\d.]|\d[sd]|\d[sd]?${TIMES})`;
const END = String.raw`(?![\da-z]|[.%]\d|${TIMES}\d|\/[1-4](?!\d)| ?(?:[%"]|(?:cm|mm|m|in|g|gsm)\b|厘米|克))`;
const YARN_UNIT = `(?:'?s| ?(?:denier|den|dtex|tex|ne|nm|支)|d)`;
/** One yarn: "40", "45s", "40/2", "32s/2", "Ne 30/1", "JC40" or "75D/72F". */
const YARN = String.raw`(?:n[em] ?|j?c|oe)?(?:\d{4}(?= ?d)|\d{1,3})(?:d/\d{2,3}f?|${YARN_UNIT}?(?:/\d{2,3}f|/[1-4](?!\d))?${YARN_UNIT}?)`;
const YARN_PATTERN = new RegExp(
  String.raw`${START}${YARN}(?:(?:${TIMES}| ?\+ ?)${YARN}){0,3}${END}`,
  'gi',
);
const YARN_MARKER = new RegExp(
  String.raw`\d${YARN_UNIT}|^n[em]|${TIMES}(?:j?c|oe)|\df|/\d${TIMES}|${TIMES}\d+/\d`,
  'i',
);
/** From 5 to 299, which excludes the "2×2" of a rib. */
const COUNT = String.raw`(?:[12]\d\d|[1-9]\d|[5-9])`;
const PAIR_PATTERN = new RegExp(
  String.raw`${START}${COUNT}${TIMES}${COUNT}${END}`,
  'gi',
);
const CAPTIONED_DENSITY_PATTERN =
  /(?<!\d)[1-9]\d\d? ?[x×*/] ?[1-9]\d\d?(?!\d)/i;
const THREAD_COUNT_PATTERN = /(?<![\w.-])[1-4]\d\d ?T(?![a-z/])/i;
/** A pair with a larger number cannot be a cotton count. */
const MAX_UNITLESS_YARN_COUNT = 100;

/** Omits the "s" of a cotton count, which is the default system. */
function formatYarnCount(yarnCount: string): string {
  return yarnCount
    .replace(/'?s| ?支/gi, '')
    .replace(/ ?(?:(?<!te)x|[×*]) ?/gi, ' × ')
    .replace(/ ?\+ ?/g, ' + ')
    .replace(/\d[df]\b/g, unit => unit.toUpperCase());
}

function formatDensity(density: string): string {
  return density
    .replaceAll(' ', '')
    .replace(/[x×*/]/i, ' × ')
    .toUpperCase();
}

/** A weave has more ends than picks. A pair such as 185×220 is a knit's width and weight. */
function isDensityPair(pair: string): boolean {
  const [ends = 0, picks = 0] = pair.split(/[x×*]/i).map(Number);
  return ends > MAX_UNITLESS_YARN_COUNT && ends > picks;
}

function findYarnCount(sections: Section[], text: string): string | undefined {
  const pairs = text.match(PAIR_PATTERN) ?? [];
  const hasSeparateDensity =
    pairs.length > 1 || getValues(sections, 'density').length > 0;
  return (
    getValues(sections, 'yarnCount').join('\n').match(YARN_PATTERN)?.[0] ??
    text.match(YARN_PATTERN)?.find(yarn => YARN_MARKER.test(yarn)) ??
    // Of "40×40 133×72", in either order, the yarn count is the smaller pair.
    (hasSeparateDensity
      ? pairs.toSorted(
          (first, second) => parseInt(first, 10) - parseInt(second, 10),
        )[0]
      : undefined)
  );
}

export function parseConstruction(sections: Section[]): Construction {
  const text = getSpecificationText(
    sections.filter(({field}) => field !== 'density' && field !== 'yarnCount'),
  );
  const densityText = getValues(sections, 'density').join('\n');
  const yarnCount = findYarnCount(sections, text);
  const remainingText = getSpecificationText(sections).replace(
    yarnCount ?? '',
    ' ',
  );
  const density =
    CAPTIONED_DENSITY_PATTERN.exec(densityText)?.[0] ??
    remainingText
      .match(PAIR_PATTERN)
      ?.find(pair => yarnCount || isDensityPair(pair)) ??
    THREAD_COUNT_PATTERN.exec(remainingText)?.[0];
  return {
    yarnCount: yarnCount ? formatYarnCount(yarnCount) : null,
    density: density ? formatDensity(density) : null,
  };
}
