// Recognises the rows of a table that are not records.
import {isUnitText} from '../cells/numberParsers.js';
import {CURRENCY_SIGN, parseNumberText} from '../cells/numberText.js';
import {type SheetRow, formatCell, hasValue} from '../files/sheet.js';

const ENGLISH_TOTALS_LABEL =
  /^(grand|sub-?|page)?totals?(due|owed|balance|amount|outstanding|receivables?|payables?|stock|qty|quantity|value)*(:.*|\(.*\)|\d+(items|rows)?)?$/i;
const CHINESE_SUBJECT = '(本页|本月|欠款|余额|应收款?|应付款?|金额|数量|库存)';
const CHINESE_TOTALS_LABEL = new RegExp(
  `^${CHINESE_SUBJECT}*(总?[合总總小共累][计計]|汇总|总[额数和]|总${CHINESE_SUBJECT})${CHINESE_SUBJECT}*([:(\\d].*)?$`,
);
const FOOTER_LABEL =
  /^((制表|制单|审核)人?|(打印|制表|导出)(时间|日期)|(prepared|checked|printed)(by|on)):/i;

function normalizeLabel(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

function isAmountOrUnit(text: string): boolean {
  return !hasLetter(text) || isUnitText(text) || parseNumberText(text) !== null;
}

/** Matches a row without a letter, a digit or an emoji, such as a rule of dashes. */
export function isSeparatorRow({cells}: SheetRow): boolean {
  return !cells.some(cell =>
    /[\p{L}\p{N}\p{Extended_Pictographic}]/u.test(formatCell(cell)),
  );
}

/** "Total" can also be a name, so it must be the row's first value and its only text. */
export function isTotalsOrFooterRow({cells}: SheetRow): boolean {
  const texts = cells.filter(hasValue).map(formatCell);
  const labelIndex = texts.findIndex(hasLetter);
  const label = normalizeLabel(texts[labelIndex] ?? '');
  if (CHINESE_TOTALS_LABEL.test(label)) {
    return true;
  }
  return (
    labelIndex === 0 &&
    (FOOTER_LABEL.test(label) ||
      (ENGLISH_TOTALS_LABEL.test(label) &&
        texts.slice(1).every(isAmountOrUnit)))
  );
}

/** Returns the unit of each column, or null when `row` holds anything but units and currency signs. */
export function parseUnitsRow(row: SheetRow): string[] | null {
  const units = row.cells.map(cell =>
    formatCell(cell)
      .replace(CURRENCY_SIGN, '')
      .replace(/[()[\]（）]/g, ''),
  );
  return units.every(unit => unit === '' || isUnitText(unit)) ? units : null;
}

/** Returns the multiplier that a title such as 单位：万元 gives to amounts of money, or an empty string. */
export function findMoneyMultiplier(titleRows: SheetRow[]): string {
  const titleText = normalizeLabel(
    titleRows.flatMap(row => row.cells.map(formatCell)).join(''),
  );
  return /(?:[单單]位:?|\()(?:人民币)?([千万萬])元/.exec(titleText)?.[1] ?? '';
}
