const COMMA_RUN_PATTERN = /(?<![\d.])\d+(?:,\d+)+/g;
const THOUSANDS_PATTERN = /^(?:\d{1,2},\d{3}|\d{3},0\d\d|\d{1,3},\d{3},000)$/;
const ROLL_LIST_PREFIX_PATTERN =
  /(?:rolls|bolts|[条條匹卷])(?:(?!\bat\b|paid|price|deposit|total|[@付收价金共]).)*$/;
const PRICE_PREFIX_PATTERN = /(?:\bat|price|paid|[@\p{Sc}])\s*$/u;
const PRICE_SUFFIX_PATTERN = /^\s*(?:[/€]|(?:a|per|each|eur|euros?)\b)/;
const UNIT_SUFFIX_PATTERN = /^\s*(?:m|metres?|meters?|kg|kilos?|yds?|yards?)\b/;
const FRACTION_PATTERN = /(?<![\d./])(?:(\d+) +)?([13])[/⁄]([24])(?![\d./])/g;
/** The hyphen of "8012-32", which is followed by a colour number. */
const CODE_SUFFIX_PATTERN = /(?<=\d{4})-(?=\d{1,3}(?![\d.]))/g;
const JOINED_DECIMALS_PATTERN = /\d+(?:\.\d{3,4})+\.\d+/g;

function resolveCommas(digits: string, offset: number, text: string): string {
  const prefix = text.slice(0, offset);
  const isInRollList =
    ROLL_LIST_PREFIX_PATTERN.test(prefix) && !/^\d,|,\d$/.test(digits);
  if (isInRollList) {
    return digits;
  }
  if (THOUSANDS_PATTERN.test(digits)) {
    return digits.replaceAll(',', '');
  }
  const suffix = text.slice(offset + digits.length);
  // "At 22,30 metres" has both a price's prefix and a quantity's suffix, so it is two amounts.
  const isOneAmount =
    PRICE_SUFFIX_PATTERN.test(suffix) ||
    PRICE_PREFIX_PATTERN.test(prefix) !== UNIT_SUFFIX_PATTERN.test(suffix);
  return isOneAmount ? digits.replace(/^(\d+),(\d\d?)$/, '$1.$2') : digits;
}

/**
 * A comma groups thousands in "1,200", is a decimal point in "at 8,50", and separates numbers in "two rolls, 50,48".
 * Dictation also writes "eight fifty" as "8:50", and joins a list as "25.324.8".
 */
export function normalizeNumberPunctuation(text: string): string {
  return text
    .replace(COMMA_RUN_PATTERN, resolveCommas)
    .replace(/(?<=\d):(?=\d\d(?!\d))/g, '.')
    .replace(/(?<=^|[\s@\p{Sc}])\.(?=\d)/gu, '0.')
    .replace(FRACTION_PATTERN, (_fraction, whole = 0, numerator, denominator) =>
      String(Number(whole) + numerator / denominator),
    )
    .replace(CODE_SUFFIX_PATTERN, '#')
    .replace(JOINED_DECIMALS_PATTERN, digits => digits.replace(/\.\d/g, '$& '));
}
