import {
  type Range,
  findMeasurements,
  isInRange,
  moveUnitAfterNumber,
} from './measurements.js';
import {type Section, getSpecificationText, getValues} from './sections.js';

const METRES_PER_YARD = 0.9144;
const GRAMS_PER_OUNCE = 28.3495;
const GSM_PER_MOMME = 4.34;
const GSM_RANGE: Range = {min: 10, max: 1500};
const MOMME_RANGE: Range = {min: 3, max: 60};

const GRAM = String.raw`(?:g(?:rams?|rs?|ms?)?\.?|克)`;
const OUNCE = String.raw`(?:oz\.?|ounces?|盎司|安士|安)`;
const PER = ' ?(?:/|per|每) ?';
const METRE = '(?:m|mtr?|met(?:re|er)|米)';
const YARD = '(?:y|yds?|yard|[码碼])';
const SQUARE = String.raw`(?:sq\.?|square|平方?) ?`;
const LINEAR = '(?:l|linear |running )?';
const SQUARED = String.raw`(?:\^?2| 2(?![\d./x×*%]))`;
/** A slash before a number separates two values, as in "220g/180cm". */
const NO_DIVISOR = String.raw`(?!\.?${PER}[^\d ])`;

const GSM = String.raw`g\.?s\.?m|gr?/(?:sm|mq)|g ?m-?2|${GRAM}${PER}(?:${METRE}${SQUARED}|${SQUARE}${METRE}?)`;
const OUNCES_PER_SQUARE_YARD = `osy|${OUNCE}(?:${PER}(?:${YARD}${SQUARED}|${SQUARE}${YARD})|${NO_DIVISOR})`;
const PER_METRE = `${PER}${LINEAR}${METRE}(?!${SQUARED})`;
const PER_YARD = `${PER}${LINEAR}${YARD}(?!${SQUARED})`;
const MOMME = 'momme|mommes|m/m|姆米?';

function findAreaWeights(text: string): number[] {
  // "mm" means momme only on silk.
  const momme = /silk|[真蚕蠶][丝絲]/i.test(text) ? `${MOMME}|mm` : MOMME;
  return [
    ...findMeasurements(text, GSM),
    ...findMeasurements(text, OUNCES_PER_SQUARE_YARD).map(
      ounces => (ounces * GRAMS_PER_OUNCE) / METRES_PER_YARD ** 2,
    ),
    ...findMeasurements(text, momme)
      .filter(value => isInRange(value, MOMME_RANGE))
      .map(value => value * GSM_PER_MOMME),
  ];
}

/** Returns grams per linear metre. */
function findLinearWeights(text: string, sections: Section[]): number[] {
  return [
    ...findMeasurements(text, `glm|${GRAM}${PER_METRE}`),
    ...findMeasurements(text, `gly|${GRAM}${PER_YARD}`).map(
      grams => grams / METRES_PER_YARD,
    ),
    ...findMeasurements(text, OUNCE + PER_YARD).map(
      ounces => (ounces * GRAMS_PER_OUNCE) / METRES_PER_YARD,
    ),
    ...sections
      .filter(({field}) => field === 'linearWeight')
      .map(
        ({caption, value}) =>
          parseFloat(value) / (/[码碼]/.test(caption) ? METRES_PER_YARD : 1),
      ),
  ];
}

/** Returns unrounded grams per square metre. A weight per length needs `widthCm`. */
export function parseGsm(
  sections: Section[],
  widthCm: number | null,
): number | null {
  const values = getValues(sections, 'weight').map(moveUnitAfterNumber);
  const text = [...values, getSpecificationText(sections)].join('\n');
  const linearWeights = findLinearWeights(text, sections);
  const candidates = findAreaWeights(text);
  if (linearWeights.length === 0) {
    // The trade shortens g/m² to "g", and omits the unit after a caption.
    candidates.push(
      ...values.map(value =>
        Number(
          /^(?:\d+[/-])?([\d.]+)(?:$|[,;]| (?!kg|lb|oz|mm|g\w* ?\/|公斤|千克))/i.exec(
            value,
          )?.[1],
        ),
      ),
      ...findMeasurements(text, `(?<=\\d{3} ?|[4-9]\\d ?)${GRAM}${NO_DIVISOR}`),
    );
  } else if (widthCm !== null) {
    candidates.push(...linearWeights.map(grams => grams / (widthCm / 100)));
  }
  return candidates.find(gsm => isInRange(gsm, GSM_RANGE)) ?? null;
}
