import type {DecimalMark} from '../../../schemas/importPreview.js';

const CURRENCY_CODES = [...Intl.supportedValuesOf('currency'), 'RMB'].join('|');
export const CURRENCY_SIGN = new RegExp(
  `(?:US|HK|NT|CN|JP|[ACRS])?\\p{Sc}|人民币|[元圆円块](?!\\d)|Rs\\.?|(?<![A-Z])(?:${CURRENCY_CODES})(?![A-Z])`,
  'u',
);
/** Signs of currencies that are written with a decimal point. `$1.250` stays ambiguous, because pesos use `$` too. */
const POINT_LOCALE_SIGN = /[¥￥元円£₹]|(?<!R)\$ *\d+,/;
const NUMBER_WITH_SUFFIX =
  /^([+-]?) *([.,]?\d(?:[\d.,' ]*\d)?)(e[+-]?\d+)?(.*)$/i;

/** Accepts groups of three digits, and the Indian groups of two. */
const DIGIT_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([,' ]\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d+)?$/,
};

export interface NumberText {
  /** The value under each decimal mark, or null where the text is invalid with that mark. */
  values: Record<DecimalMark, number | null>;
  /** The text after the number, such as a unit. */
  suffix: string;
}

function parseDigits(digits: string, decimalMark: DecimalMark): number | null {
  if (!DIGIT_PATTERNS[decimalMark].test(digits)) {
    return null;
  }
  const [integerPart = '', fractionPart = ''] = digits.split(decimalMark);
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/** Parses a number with an optional currency sign, grouping, accounting parentheses or trailing minus, and suffix. */
export function parseNumberText(text: string): NumberText | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace('−', '-')
    .replaceAll('’', "'")
    .replace(CURRENCY_SIGN, ' ')
    .trim()
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1');
  const [, sign, digits, exponent = '', suffix = ''] =
    NUMBER_WITH_SUFFIX.exec(normalizedText) ?? [];
  if (!digits) {
    return null;
  }
  const getValue = (decimalMark: DecimalMark): number | null => {
    const magnitude = parseDigits(digits, decimalMark);
    return magnitude === null
      ? null
      : magnitude * Number(`${sign}1${exponent}`);
  };
  return {
    values: {'.': getValue('.'), ',': getValue(',')},
    suffix: suffix.trim(),
  };
}

/** Returns the decimal marks that the unambiguous numbers among `texts` use. */
export function findDecimalMarks(texts: Iterable<string>): DecimalMark[] {
  const decimalMarks = new Set<DecimalMark>();
  for (const text of texts) {
    const values = parseNumberText(text)?.values;
    if (values && (values['.'] === null) !== (values[','] === null)) {
      decimalMarks.add(values['.'] === null ? ',' : '.');
    } else if (values && POINT_LOCALE_SIGN.test(text)) {
      decimalMarks.add('.');
    }
  }
  return [...decimalMarks];
}
