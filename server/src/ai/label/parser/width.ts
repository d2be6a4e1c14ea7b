import {
  type Range,
  findMeasurements,
  isInRange,
  moveUnitAfterNumber,
} from './measurements.js';
import {type Section, getSpecificationText, getValues} from './sections.js';

const CM_PER_INCH = 2.54;
const CENTIMETRE = 'cms?|centimet(?:re|er)s?|厘米|公分';
const INCH = String.raw`"(?:[a-z]+)?|inch(?:es)?|in(?! [a-z]{2})|in(?= (?:wide|tub|open|cut))|ins|英寸|英吋|吋|寸`;
/** Excludes momme ("m/m") and yield ("m/kg"). */
const METRE =
  '(?:m|met(?:re|er)s?|mtr?s?|米)(?! ?(?:/|per|每) ?(?:m|kg|公斤|千克))';
const MILLIMETRE = 'mm|毫米';
const TUBULAR_PATTERN =
  /(?<![a-z])tubular|[圆圓]筒|筒[状狀径]|(?:"|cm|inch)(?:[ (]{0,2}tub(?:e|\b)|t$| ?[x×*] ?2(?![\d.]))/im;
const OPEN_WIDTH_PATTERN = /\bopen\b(?![ -]end)|[开開剖]幅/i;
/** Covers a conversion between inches and centimetres. */
const ROUNDING_TOLERANCE_CM = 4;

const CAPTIONED_RANGE_CM: Range = {min: 1, max: 400};
/** Narrower, because a length without a caption may describe a swatch or a roll. */
const UNCAPTIONED_RANGE_CM: Range = {min: 40, max: 360};

function findWidthsCm(text: string): number[] {
  return [
    ...findMeasurements(text, CENTIMETRE),
    ...findMeasurements(text, INCH).map(inches => inches * CM_PER_INCH),
    ...findMeasurements(text, METRE).map(metres => metres * 100),
    ...findMeasurements(text, MILLIMETRE).map(millimetres => millimetres / 10),
  ];
}

/** The usual widths in metres, inches and centimetres do not overlap. */
function findUnitlessWidthsCm(value: string): number[] {
  return findMeasurements(
    /^[\d./-]+(?![\w./-]| ?(?:[%克米码]|g|oz|[cm]?m\b|y(?:ar)?ds?\b))/i.exec(
      value,
    )?.[0] ?? '',
    '',
  )
    .map(width => {
      if (width < 4) {
        return width * 100;
      }
      return width < 85 ? width * CM_PER_INCH : width;
    })
    .filter(widthCm => isInRange(widthCm, UNCAPTIONED_RANGE_CM));
}

/** On a label that gives both forms, the tubular width is half of another width. */
function isTubularWidth(widthCm: number, text: string): boolean {
  const isHalfOfAnother = findWidthsCm(text).some(
    otherCm => Math.abs(otherCm - widthCm * 2) < ROUNDING_TOLERANCE_CM,
  );
  return (
    TUBULAR_PATTERN.test(text) &&
    (isHalfOfAnother || !OPEN_WIDTH_PATTERN.test(text))
  );
}

/** Returns the unrounded open width: twice the printed width of a tubular knit. */
export function parseWidthCm(sections: Section[]): number | null {
  const values = getValues(sections, 'width').map(moveUnitAfterNumber);
  const text = getSpecificationText(sections);
  const widthCm =
    values
      .flatMap(findWidthsCm)
      .find(width => isInRange(width, CAPTIONED_RANGE_CM)) ??
    values.flatMap(findUnitlessWidthsCm)[0] ??
    findWidthsCm(text).find(width => isInRange(width, UNCAPTIONED_RANGE_CM));
  if (widthCm === undefined) {
    return null;
  }
  return isTubularWidth(widthCm, text) ? widthCm * 2 : widthCm;
}
