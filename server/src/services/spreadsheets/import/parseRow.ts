import * as v from 'valibot';
import type {RowError} from '../../../schemas/importPreview.js';
import {
  type ImportField,
  type ImportKind,
  type ImportRow,
  importRowSchemas,
} from '../../../schemas/importRows.js';
import {InvalidCell} from '../cells/cellParser.js';
import {parseCell} from '../cells/parseCell.js';
import {findUnit} from '../cells/vocabulary.js';
import {type CellValue, formatCell} from '../files/sheet.js';
import type {MappedColumn} from './columns.js';

export interface RowFormat {
  kind: ImportKind;
  columns: MappedColumn[];
  minorDigits: number;
}

export type FieldError = Pick<RowError, 'field' | 'code'>;
type FieldValues = Partial<Record<ImportField, unknown>>;

const ERROR_CODE_BY_ISSUE_TYPE: Record<string, RowError['code']> = {
  max_length: 'tooLong',
  min_value: 'outOfRange',
  max_value: 'outOfRange',
  integer: 'invalidNumber',
};

function convertIssue(issue: v.BaseIssue<unknown>): FieldError {
  const isBlank = issue.input === undefined || issue.input === '';
  return {
    field: issue.path?.[0].key as ImportField,
    code: isBlank
      ? 'required'
      : (ERROR_CODE_BY_ISSUE_TYPE[issue.type] ?? 'invalidValue'),
  };
}

/** Either colour column can hold a list. The stock has a colour only when the row names exactly one. */
function mergeColours({colour, colours}: FieldValues): FieldValues {
  const lists = [colours, colour].filter(list => Array.isArray(list));
  const stockColours = lists.at(-1);
  return {
    colours: [...new Set(lists.flat())],
    colour: stockColours?.length === 1 ? stockColours[0] : '',
  };
}

/** Returns the parsed row, or the first error of each invalid field. */
export function parseRow(
  cells: CellValue[],
  {kind, columns, minorDigits}: RowFormat,
): ImportRow | FieldError[] {
  const unitColumn = columns.find(column => column.field === 'unit');
  const productUnit =
    unitColumn && findUnit(formatCell(cells[unitColumn.index]));
  const values: FieldValues = {};
  const errors: FieldError[] = [];
  for (const {index, field, headerUnit, decimalMark} of columns) {
    const value = parseCell(field, cells[index] ?? '', {
      minorDigits,
      decimalMark,
      headerUnit,
      productUnit,
    });
    if (value instanceof InvalidCell) {
      errors.push({field, code: value.code});
    } else {
      values[field] = value;
    }
  }
  if (kind === 'products') {
    Object.assign(values, mergeColours(values));
  }
  const result = v.safeParse(importRowSchemas[kind], values);
  for (const error of result.issues?.map(convertIssue) ?? []) {
    if (!errors.some(({field}) => field === error.field)) {
      errors.push(error);
    }
  }
  return result.success && errors.length === 0 ? result.output : errors;
}
