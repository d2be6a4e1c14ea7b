// read-excel-file reads an error cell such as #N/A and a formula without a stored result as blank, and 8 with the
// number format 000 as 8. These functions convert them to text before it reads them.

const MAX_PADDED_DIGIT_COUNT = 20;
const STYLED_INTEGER_CELL = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;
/** A formula whose result is empty text has `t="str"`, and does not match. */
const UNCALCULATED_FORMULA_CELL =
  /<c r="(\w+)"(?: s="\d+")?(?: t="n")?><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Returns the digit count of each cell style whose number format pads with zeros, by style index. */
export function findZeroPaddedStyles(stylesXml: string): Map<number, number> {
  const getFormatId = (tag: string): string | undefined =>
    /numFmtId="(\d+)"/.exec(tag)?.[1];
  const digitCountByFormatId = new Map(
    stylesXml
      .match(/<numFmt [^<>]*>/g)
      ?.map(tag => [
        getFormatId(tag),
        /formatCode="(00+)"/.exec(tag)?.[1]?.length,
      ]),
  );
  const styleTags =
    stylesXml.split('<cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  const digitCounts = new Map<number, number>();
  styleTags.forEach((tag, styleIndex) => {
    const digitCount = digitCountByFormatId.get(getFormatId(tag));
    if (digitCount && digitCount <= MAX_PADDED_DIGIT_COUNT) {
      digitCounts.set(styleIndex, digitCount);
    }
  });
  return digitCounts;
}

export function convertToDisplayedText(
  worksheetXml: string,
  zeroPaddedStyles: Map<number, number>,
): string {
  const xml = worksheetXml
    .replaceAll(' t="e"', ' t="str"')
    .replace(UNCALCULATED_FORMULA_CELL, '<c r="$1" t="str"><v>#N/A</v></c>');
  if (zeroPaddedStyles.size === 0) {
    return xml;
  }
  return xml.replace(
    STYLED_INTEGER_CELL,
    (cell: string, address: string, styleIndex: string, digits: string) => {
      const digitCount = zeroPaddedStyles.get(Number(styleIndex));
      return digitCount
        ? `<c r="${address}" t="str"><v>${digits.padStart(digitCount, '0')}</v>`
        : cell;
    },
  );
}
