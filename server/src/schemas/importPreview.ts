import * as v from 'valibot';
import {
  IMPORT_KINDS,
  type ImportKind,
  getImportFields,
  importRowSchemas,
} from './importRows.js';

export const ENCODINGS = [
  'utf-8',
  'gb18030',
  'big5',
  'utf-16le',
  'windows-1252',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const fieldSchema = v.picklist([
  ...new Set(IMPORT_KINDS.flatMap(getImportFields)),
]);

export const importQuerySchema = v.object({
  kind: v.picklist(IMPORT_KINDS),
  encoding: v.optional(
    v.pipe(v.string(), v.toLowerCase(), v.picklist(ENCODINGS)),
    'utf-8',
  ),
  mapping: v.optional(
    v.pipe(
      v.string(),
      v.description(
        'The field of each column, comma-separated, and empty for an ignored column: `code,name,,unit`. Replaces the detected mapping',
      ),
    ),
  ),
  sheetName: v.optional(
    v.pipe(
      v.string(),
      v.description('Defaults to the sheet with the most recognised headers'),
    ),
  ),
  decimalMark: v.optional(
    v.pipe(
      v.picklist(DECIMAL_MARKS),
      v.description('Resolves ambiguous numbers such as `1,250`'),
    ),
  ),
});
export type ImportQuery = v.InferOutput<typeof importQuerySchema>;

const rowErrorSchema = v.object({
  rowNumber: v.number(),
  /** The header as the file spells it, or the field's name for `missingColumn`. */
  column: v.string(),
  code: v.picklist([
    'missingColumn',
    'required',
    'invalidNumber',
    'ambiguousNumber',
    'outOfRange',
    'tooLong',
    'unknownUnit',
    'unitMismatch',
    'invalidValue',
    'extraCells',
    'duplicateRow',
    'conflictingRow',
  ]),
  field: v.nullable(fieldSchema),
  /** An address such as `D7`. Null for `missingColumn`. */
  cell: v.nullable(v.string()),
  value: v.string(),
});
export type RowError = v.InferOutput<typeof rowErrorSchema>;

const previewSummarySchema = v.object({
  errors: v.array(rowErrorSchema),
  /** Also counts the rows whose errors were cut from `errors`. */
  invalidRowCount: v.number(),
  /** Totals and footer rows, repeated header rows, and a row of units below the header. */
  skippedRowNumbers: v.array(v.number()),
  headerRowNumber: v.number(),
  columns: v.array(
    v.object({
      letter: v.string(),
      header: v.string(),
      samples: v.array(v.string()),
    }),
  ),
  /** The field of each of `columns`. */
  mapping: v.array(v.nullable(fieldSchema)),
  /** Null for a CSV file. */
  sheetName: v.nullable(v.string()),
  sheetNames: v.array(v.string()),
});
export type PreviewSummary = v.InferOutput<typeof previewSummarySchema>;

/** In the response no field is optional, because the defaults have been applied. */
function createPreviewRowSchema(kind: ImportKind): v.GenericSchema {
  const entries: v.ObjectEntries = {rowNumber: v.number()};
  for (const [field, schema] of Object.entries(
    importRowSchemas[kind].entries,
  )) {
    const valueSchema = 'wrapped' in schema ? schema.wrapped : schema;
    entries[field] = v.is(schema, null) ? v.nullable(valueSchema) : valueSchema;
  }
  return v.object(entries);
}

export const importPreviewSchema = v.variant(
  'kind',
  IMPORT_KINDS.map(kind =>
    v.object({
      kind: v.literal(kind),
      rows: v.array(createPreviewRowSchema(kind)),
      ...previewSummarySchema.entries,
    }),
  ),
);
