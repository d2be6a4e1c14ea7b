import * as v from 'valibot';

const MAX_SHEET_COUNT = 50;
const MAX_CELL_COUNT = 2_000_000;

// Limits of Excel.
const MAX_SHEET_NAME_LENGTH = 31;
const MAX_CELL_LENGTH = 32_767;
const MAX_COLUMN_COUNT = 16_384;
const MAX_DATA_ROW_COUNT = 1_048_575;

const cellTextSchema = v.pipe(v.string(), v.maxLength(MAX_CELL_LENGTH));

const sheetSchema = v.pipe(
  v.object({
    name: v.pipe(
      v.string(),
      v.maxLength(MAX_SHEET_NAME_LENGTH),
      v.regex(
        /^(?!')[^[\]:*?/\\]+(?<!')$/,
        'must not be empty, contain [ ] : * ? / \\, or start or end with an apostrophe',
      ),
    ),
    headers: v.pipe(
      v.array(cellTextSchema),
      v.minLength(1),
      v.maxLength(MAX_COLUMN_COUNT),
    ),
    rows: v.pipe(
      v.array(
        v.array(
          v.nullable(v.union([cellTextSchema, v.pipe(v.number(), v.finite())])),
        ),
      ),
      v.maxLength(MAX_DATA_ROW_COUNT),
    ),
  }),
  v.check(
    ({headers, rows}) => rows.every(row => row.length <= headers.length),
    'must have no row that is longer than headers',
  ),
);
export type ExportSheet = v.InferOutput<typeof sheetSchema>;

function hasUniqueNames(sheets: ExportSheet[]): boolean {
  return (
    new Set(sheets.map(({name}) => name.toLowerCase())).size === sheets.length
  );
}

function countCells(sheets: ExportSheet[]): number {
  return sheets.reduce(
    (sum, {headers, rows}) => sum + headers.length * rows.length,
    0,
  );
}

export const exportRequestSchema = v.object({
  sheets: v.pipe(
    v.array(sheetSchema),
    v.minLength(1),
    v.maxLength(MAX_SHEET_COUNT),
    v.check(hasUniqueNames, 'must have unique names'),
    v.check(
      sheets => countCells(sheets) <= MAX_CELL_COUNT,
      `must hold at most ${MAX_CELL_COUNT} cells`,
    ),
  ),
});
