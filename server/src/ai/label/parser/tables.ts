import {CAPTION_PATTERN, listCaptionFields} from './captions.js';

/** From the most to the least certain. */
const CELL_SEPARATORS = [/\s*[\t|]\s*|\s{2,}/, /\s*[/*×]\s*/, /\s+/];

/** Allows a unit in brackets, as in "Width (cm)". */
function isCaption(cell: string): boolean {
  return !/\p{L}/u.test(
    cell.replace(/[(（][^)）]{0,8}[)）]/, '').replace(CAPTION_PATTERN, ''),
  );
}

/** A header has two different captions side by side, where a row of values has a value between them. */
function isHeader(cells: string[]): boolean {
  const fields = cells.map(
    cell => isCaption(cell) && listCaptionFields(cell)[0],
  );
  return (
    !/\d\d|[:：]/.test(cells.join('')) &&
    fields.some(
      (field, index) =>
        field && fields[index + 1] && field !== fields[index + 1],
    )
  );
}

/** Returns null when `header` is not a row of captions over `row`. */
function pairCells(header: string, row: string): string | null {
  const separator = CELL_SEPARATORS.find(pattern =>
    isHeader(header.split(pattern)),
  );
  if (!separator || !/\d/.test(row) || listCaptionFields(row).length > 0) {
    return null;
  }
  const captions = header.trim().split(separator);
  const values = row.trim().split(separator);
  // With a cell missing, no value can be assigned to a caption.
  return captions.length === values.length
    ? captions
        .map((caption, index) => `${caption}: ${values[index]}`)
        .join('\n')
    : row;
}

/** Rewrites a header row over a row of values, or "Width/Weight: 150/200", as one caption and value per line. */
export function transposeTables(text: string): string {
  const lines: string[] = [];
  for (const line of text.split('\n')) {
    const [, header = '', row = ''] = /^([^:：]*)[:：](.*)/.exec(line) ?? [];
    const table = pairCells(lines.at(-1) ?? '', line);
    if (table) {
      lines.pop();
    }
    lines.push(table ?? pairCells(header, row) ?? line);
  }
  return lines.join('\n');
}
