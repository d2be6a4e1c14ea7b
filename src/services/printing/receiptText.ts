// Text layout for a printer whose ASCII characters take one column, and whose two-byte GBK characters take two.
import {encode as encodeGbk} from 'gbk.js/dist/gbk';
import {splitIntoChunks, sumBy} from '../../utils/collections';

/** GBK lacks ¥ and −. The other entries keep an English receipt in ASCII. */
const SUBSTITUTES: Record<string, string> = {
  ' · ': ' / ',
  '×': 'x',
  '−': '-',
  '¥': '￥',
};

function isEncodable(text: string): boolean {
  return [...text].every(
    character => /[ -~]/.test(character) || encodeGbk(character)[0] > 0x80,
  );
}

/** Returns `character`, or else its unaccented form, or else a question mark. */
function convertCharacter(character: string): string {
  return (
    [character, character.normalize('NFKD').replace(/\p{M}/gu, '')].find(
      isEncodable,
    ) ?? '?'
  );
}

/** Reduces `text` to printable ASCII and GBK characters, so that no byte of it is a printer command. */
export function sanitizeText(text: string): string {
  return text
    .replace(/ · |[×−¥]/g, match => SUBSTITUTES[match])
    .replace(/\p{Cc}/gu, ' ')
    .replace(/\p{Cf}/gu, '')
    .replace(/[^ -~]/gu, convertCharacter);
}

function measureText(sanitizedText: string): number {
  return sumBy([...sanitizedText], character => (character > '~' ? 2 : 1));
}

function alignRight(sanitizedText: string, columnCount: number): string {
  return ' '.repeat(columnCount - measureText(sanitizedText)) + sanitizedText;
}

function wrapParagraph(paragraph: string, columnCount: number): string[] {
  // A token is an ASCII word that fits a row, or one other character with its closing punctuation.
  const tokenPattern = new RegExp(
    `[!-~]{1,${columnCount}}|.[，。、；：！？）]?`,
    'g',
  );
  const rows: string[] = [];
  let row = '';
  for (const token of sanitizeText(paragraph).match(tokenPattern) ?? []) {
    if (measureText(row + token) > columnCount) {
      rows.push(row.trimEnd());
      row = token.trimStart();
    } else {
      row += token;
    }
  }
  return row === '' ? rows : [...rows, row];
}

export function wrapText(text: string, columnCount: number): string[] {
  return text
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, columnCount));
}

/** Right-aligns `value` on the last row of `label`, or below it when both do not fit. */
export function layOutPair(
  label: string,
  value: string,
  columnCount: number,
): string[] {
  const labelRows = wrapText(label, columnCount);
  const valueRows = wrapText(value, columnCount);
  const lastLabelRow = labelRows.at(-1) ?? '';
  const freeColumnCount = columnCount - measureText(lastLabelRow);
  if (valueRows.length === 1 && measureText(valueRows[0]) < freeColumnCount) {
    return [
      ...labelRows.slice(0, -1),
      lastLabelRow + alignRight(valueRows[0], freeColumnCount),
    ];
  }
  return [...labelRows, ...valueRows.map(row => alignRight(row, columnCount))];
}

const MAX_CELLS_PER_ROW = 5;

/** Right-aligns the ASCII `cells` in equal columns. */
export function layOutGrid(cells: string[], columnCount: number): string[] {
  const cellWidth = Math.max(
    Math.floor(columnCount / MAX_CELLS_PER_ROW),
    ...cells.map(cell => cell.length + 1),
  );
  return splitIntoChunks(cells, Math.floor(columnCount / cellWidth)).map(
    rowCells => rowCells.map(cell => cell.padStart(cellWidth)).join(''),
  );
}
