const TOLERANCE = String.raw`(?:±|\+\/?-) ?[\d.]+`;
const TOLERANCE_UNIT = String.raw` ?(?:[%"克]|厘米|(?:[cm]m|in|inch|gsm|g|oz)(?![a-z]))?`;
/** The unit stays in "200±5gsm" and "200g±5g/y", where the value needs it. */
const TOLERANCE_PATTERN = new RegExp(
  [
    String.raw`\( ?${TOLERANCE}${TOLERANCE_UNIT} ?\)`,
    `[g克] ?${TOLERANCE}(?= ?[g克])`,
    `(?<=[a-z"米克] ?)${TOLERANCE}${TOLERANCE_UNIT}`,
    `${TOLERANCE} ?%?`,
  ].join('|'),
  'gi',
);
/** The width in a knitter's "185*280g". */
const KNIT_WIDTH_PATTERN = /(?<![\d.])[12]\d\d(?= ?[x×*] ?\d{2,3} ?[g克])/gi;
const MIXED_FRACTION_PATTERN =
  /(?<![\d/.])(\d{1,3})[ -]([1357])\/([248])(?= ?(?:"|in|oz|ounce|英寸|盎司))/gi;

/** Reduces the typographic variants of numbers, quotes and dashes to one form, and removes tolerances. */
export function normalizeText(text: string): string {
  return text
    .replace(/[™®]|(?=[¼-¾⅛-⅞])/g, ' ')
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/(?:(?!\n)[\s\p{C}])+/gu, ' ')
    .replace(/[“”〃]|['‘’′`]{2}/g, '"')
    .replace(/[‐-―−~〜]/g, '-')
    .replace(/[✕✖]/g, '×')
    .replace(/[⁄∕]/g, '/')
    .replace(MIXED_FRACTION_PATTERN, (_match, whole, numerator, denominator) =>
      String(Number(whole) + Number(numerator) / Number(denominator)),
    )
    .replace(/(?<=\d) ?(?:pct|per ?cent)\b/gi, '%')
    .replace(/百分之?百/g, '100%')
    .replace(
      /(?:大?[约約]|\b(?:approx(?:imately)?|about|abt|ca)\b\.?)(?=[ :]*\d)/gi,
      '',
    )
    .replace(
      /(?<![\d,/]|\/(?:m|yd))(\d{1,3}),(\d{1,2})(?= ?(?:%|c?m\b|mt|oz|米))/gi,
      '$1.$2',
    )
    .replace(/(?<![\w,/])(1|[23](?=,\d+ ?mm)),(\d{3})(?!\d| ?cm)/gi, '$1$2')
    .replace(TOLERANCE_PATTERN, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(KNIT_WIDTH_PATTERN, '$&cm')
    .replace(/(?<=\p{sc=Han}) (?=\p{sc=Han})/gu, '')
    .replace(/(?<![\d.])([1-3])米(\d{1,2})(?![\d%a-z克姆支])/gi, '$1.$2米');
}
